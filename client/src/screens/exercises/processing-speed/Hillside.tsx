import type { PictureName, Size } from '@unaga/core';
import { memo } from 'react';
import { View } from 'react-native';
import { Picture } from '../../../components/Picture';
import { squareAt } from '../../../player/views/Field';
import { Turf } from '../parts/Turf';

interface Decoration {
  name: PictureName;
  /** A fraction of the stage's width. */
  x: number;
  /** A fraction of the margin, from the top edge. */
  y: number;
  /** A fraction of the margin. */
  size: number;
}

const decorations: Decoration[] = [
  { name: 'evergreen-tree', x: 0.24, y: 0.42, size: 0.42 },
  { name: 'evergreen-tree', x: 0.13, y: 0.58, size: 0.6 },
  { name: 'ovoo', x: 0.78, y: 0.55, size: 0.8 },
];
const MIN_MARGIN = 50;

/** Dry grass, decorated only in the `margin` dp above the burrows. */
export const Hillside = memo(
  ({ width, height, margin }: Size & { margin: number }) => {
    const unit = Math.min(margin, width * 0.34);

    return (
      <>
        <Turf width={width} height={height} kind="dry" />
        {margin >= MIN_MARGIN &&
          decorations.map(({ name, x, y, size }) => (
            <View
              key={x}
              style={squareAt({ x: x * width, y: y * unit }, size * unit, 1)}
            >
              <Picture name={name} size={size * unit} />
            </View>
          ))}
      </>
    );
  },
);
