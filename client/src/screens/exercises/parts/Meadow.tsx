import { FIELD } from '@unaga/core';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { Flower, Tuft } from '../../../components/scenery/parts';
import {
  createGroundPath,
  StageBackdrop,
  type BackdropCanvas,
} from './StageBackdrop';

/** In field units, above and below the field, so that none is mistaken for a target. */
const plants = [
  { Plant: Tuft, x: 26, y: -26 },
  { Plant: Flower, x: 74, y: -34 },
  { Plant: Tuft, x: 222, y: -32 },
  { Plant: Flower, x: 276, y: -27 },
  { Plant: Flower, x: 24, y: 420 },
  { Plant: Tuft, x: 84, y: 442 },
  { Plant: Tuft, x: 214, y: 422 },
  { Plant: Flower, x: 268, y: 440 },
];
const MIN_PLANT_DEPTH = 24;
const PLANT_RADIUS = 8;

/** SVG elements for a `StageBackdrop`. */
export function MeadowGround({
  bounds,
  palette,
}: Omit<BackdropCanvas, 'scale'>) {
  // The field is centred, and `bounds.bottom` lies below the screen's edge.
  const stageBottom = FIELD.height - bounds.top;
  const visiblePlants = plants.filter(
    ({ y }) =>
      y >= bounds.top + MIN_PLANT_DEPTH && y <= stageBottom - PLANT_RADIUS,
  );

  return (
    <>
      <Path
        d={createGroundPath(bounds, bounds.top + 8, 4)}
        fill={palette.farHill}
      />
      <Path d={createGroundPath(bounds, 230, -12)} fill={palette.hill} />
      {visiblePlants.map(({ Plant, x, y }) => (
        <Plant key={x} x={x} y={y} scale={1} palette={palette} />
      ))}
    </>
  );
}

/** The backdrop for outdoor scenes that draw no scenery of their own. */
export const Meadow = memo(() => (
  <StageBackdrop>{canvas => <MeadowGround {...canvas} />}</StageBackdrop>
));
