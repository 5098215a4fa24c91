import { range } from 'es-toolkit';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { GerInterior } from './GerInterior';
import { createGroundPath, StageBackdrop } from './StageBackdrop';

// In field units.
const ROOF_HEIGHT = 36;
const PLANK_WIDTH = 26;

/** A ger with a wooden floor, on which red furniture stands out. `floorTop` is in dp from the top of the stage. */
export const GerBackdrop = memo(({ floorTop }: { floorTop: number }) => (
  <StageBackdrop>
    {({ bounds, scale }) => {
      const floorY = bounds.top + floorTop / scale;
      const plankSeams = range(floorY, bounds.bottom, PLANK_WIDTH)
        .map(y => `M${bounds.left} ${y}H${bounds.right}`)
        .join('');
      return (
        <>
          <GerInterior
            bounds={bounds}
            wallY={bounds.top + ROOF_HEIGHT}
            floorY={floorY}
          />
          <Path d={createGroundPath(bounds, floorY)} fill="#DDB682" />
          <Path d={plankSeams} stroke="#CDA26B" strokeWidth={2} />
        </>
      );
    }}
  </StageBackdrop>
));
