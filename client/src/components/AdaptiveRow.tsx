import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { space } from '../theme';
import { Fill, Row } from './Row';

interface Props extends ViewProps {
  leading: ReactNode;
}

/** Lays `children` out beside `leading`, or below it when large text needs the full width. */
export function AdaptiveRow({ leading, children, style, ...rest }: Props) {
  return useIsLargeText() ? (
    <View style={[styles.column, style]} {...rest}>
      {leading}
      <View>{children}</View>
    </View>
  ) : (
    <Row style={style} {...rest}>
      {leading}
      <Fill>{children}</Fill>
    </Row>
  );
}

const styles = StyleSheet.create({ column: { gap: space.small } });
