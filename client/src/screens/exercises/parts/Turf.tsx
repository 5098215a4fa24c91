import type { Size } from '@unaga/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { moods } from '../../../components/scenery/moods';
import { Flower, Tuft } from '../../../components/scenery/parts';
import { radius, space } from '../../../theme';

const grounds = {
  lush: { fill: '#C4EBB4', edge: '#6FBF7B', tuft: '#98D493' },
  dry: { fill: '#E9EDB4', edge: '#BFC877', tuft: '#C5D083' },
};
// As shares of the stage.
const tufts = [
  [0.1, 0.22],
  [0.52, 0.09],
  [0.9, 0.3],
  [0.36, 0.39],
  [0.66, 0.62],
  [0.09, 0.66],
  [0.3, 0.94],
  [0.88, 0.9],
];
const flowers = [
  [0.87, 0.19],
  [0.08, 0.45],
  [0.92, 0.68],
  [0.13, 0.89],
  [0.64, 0.94],
];

/** A patch of steppe that fills the stage behind a scene. */
export const Turf = memo(
  ({ width, height, kind }: Size & { kind: keyof typeof grounds }) => {
    const { fill, edge, tuft } = grounds[kind];
    const palette = { ...moods.day, tuft };
    const placed = ([x, y]: number[]) => ({
      x: x * width,
      y: y * height,
      scale: Math.min(width, height) / 320,
      palette,
    });

    return (
      <>
        <View
          style={[styles.patch, { backgroundColor: fill, borderColor: edge }]}
        />
        <Svg width={width} height={height} style={styles.plants}>
          {tufts.map(place => (
            <Tuft key={place[0]} {...placed(place)} />
          ))}
          {flowers.map(place => (
            <Flower key={place[0]} {...placed(place)} />
          ))}
        </Svg>
      </>
    );
  },
);

const styles = StyleSheet.create({
  patch: {
    position: 'absolute',
    inset: space.tiny,
    borderRadius: radius.header,
    borderWidth: 3,
  },
  plants: { position: 'absolute' },
});
