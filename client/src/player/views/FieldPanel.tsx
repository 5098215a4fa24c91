import { FIELD } from '@unaga/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { radius } from '../../theme';

interface Props {
  scale: number;
  /** Without it the panel is a clear layer over another. */
  color?: string;
  /** SVG elements, in field units. */
  children: ReactNode;
}

/** A drawing that covers a Field and is cut to its round corners. */
export function FieldPanel({ scale, color, children }: Props) {
  return (
    <View style={[styles.panel, { backgroundColor: color }]}>
      {/* A phone rounds an Svg's size down, which would leave a bare line along the edge. */}
      <Svg
        width={Math.ceil(FIELD.width * scale)}
        height={Math.ceil(FIELD.height * scale)}
        preserveAspectRatio="none"
        viewBox={`0 0 ${FIELD.width} ${FIELD.height}`}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.header,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
