import type { PictureName, Size } from '@unaga/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { Picture } from '../components/Picture';
import { moods } from '../components/scenery/moods';
import { Flower, Tuft } from '../components/scenery/parts';
import { squareAt } from './views/Field';

/** From far to near. `x` and `y` are percentages of the stage, and `size` is a percentage of its width. */
const pictures: { name: PictureName; x: number; y: number; size: number }[] = [
  { name: 'evergreen-tree', x: 15, y: 0, size: 12 },
  { name: 'evergreen-tree', x: 6, y: 2, size: 16 },
  { name: 'ger', x: 63, y: 0, size: 16 },
  { name: 'ger', x: 84, y: 4, size: 28 },
  { name: 'yak', x: 13, y: 15, size: 16 },
  { name: 'camel-calf', x: 88, y: 25, size: 18 },
  { name: 'crane', x: 11, y: 31, size: 15 },
  { name: 'lamb', x: 14, y: 49, size: 18 },
];
const plants = [
  { Plant: Tuft, x: 32, y: 6 },
  { Plant: Flower, x: 44, y: 9 },
  { Plant: Tuft, x: 94, y: 15 },
  { Plant: Flower, x: 28, y: 22 },
  { Plant: Tuft, x: 72, y: 28 },
  { Plant: Flower, x: 92, y: 39 },
  { Plant: Tuft, x: 88, y: 51 },
  { Plant: Flower, x: 82, y: 46 },
  { Plant: Tuft, x: 90, y: 63 },
  { Plant: Tuft, x: 88, y: 79 },
  { Plant: Flower, x: 10, y: 84 },
  { Plant: Flower, x: 90, y: 88 },
  { Plant: Tuft, x: 13, y: 95 },
  { Plant: Tuft, x: 84, y: 96 },
];
const palette = moods.day;

/** Furnishes the grass of the player's backdrop while no exercise covers it. */
export const Campsite = memo(({ width, height }: Size) => {
  const unit = Math.min(width, height * 0.7) / 100;
  const toStagePoint = (x: number, y: number) => ({
    x: (x * width) / 100,
    y: (y * height) / 100,
  });

  return (
    <View aria-hidden style={[styles.layer, { width, height }]}>
      <Svg width={width} height={height}>
        <G transform={`scale(${width / 100} ${height / 100})`}>
          <Path
            d="M82 9C78 16 42 14 40 26 39 35 52 39 44 48 36 56 14 58 14 69 14 82 86 83 86 68 86 60 70 58 72 46 73 35 54 32 54 26 55 19 86 19 87 9z"
            fill={palette.hill}
          />
          <Ellipse cx={6} cy={36} rx={25} ry={5.6} fill={palette.farHill} />
          <Ellipse cx={6} cy={36} rx={22} ry={4.4} fill={palette.water} />
        </G>
        {plants.map(({ Plant, x, y }) => (
          <Plant
            key={y}
            {...toStagePoint(x, y)}
            scale={unit * (0.22 + y * 0.003)}
            palette={palette}
          />
        ))}
      </Svg>
      {pictures.map(({ name, x, y, size }) => (
        <View key={x} style={squareAt(toStagePoint(x, y), size * unit, 1)}>
          <Picture name={name} size={size * unit} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
});
