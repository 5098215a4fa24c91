import { FIELD } from '@unaga/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** A layer of SVG that covers a Field and is drawn in its units. */
export function FieldDrawing({
  scale,
  children,
}: {
  scale: number;
  children: ReactNode;
}) {
  return (
    <View style={styles.layer}>
      <Svg
        width={FIELD.width * scale}
        height={FIELD.height * scale}
        viewBox={`0 0 ${FIELD.width} ${FIELD.height}`}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
