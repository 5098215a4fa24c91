import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { usePlayer } from '../context';
import { Target } from './Target';

interface Props {
  id: string | number;
  label: string;
  /** The touch area's width, the gap around the key included. */
  size: number;
  height?: number;
  children: ReactNode;
}

/** A target drawn as a thick key. */
export function Key({ id, label, size, height = size, children }: Props) {
  const { band } = usePlayer();
  const corner = Math.min(radius.card, Math.min(size, height) * 0.22);

  return (
    <Target
      id={id}
      label={label}
      ring={corner + 2}
      style={{ width: size, height }}
    >
      <View
        style={[
          styles.face,
          band === 'teen' && styles.calm,
          { borderRadius: corner },
        ]}
      >
        {children}
      </View>
    </Target>
  );
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    inset: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderBottomWidth: 6,
    borderColor: colors.keyEdge,
    backgroundColor: colors.card,
  },
  calm: { borderColor: colors.violetEdge },
});
