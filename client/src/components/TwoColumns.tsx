import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../hooks/useIsTablet';
import { space } from '../theme';

interface Props {
  first: ReactNode;
  second: ReactNode;
}

/** Lays `first` and `second` out side by side on a tablet, and stacks them on a phone. */
export function TwoColumns({ first, second }: Props) {
  const isTablet = useIsTablet();
  const columnStyle = [styles.stack, isTablet && styles.column];

  return (
    <View style={[styles.stack, isTablet && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.inset },
  row: { flexDirection: 'row', gap: space.side },
  column: { flex: 1 },
});
