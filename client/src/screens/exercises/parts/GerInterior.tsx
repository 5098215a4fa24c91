import { FIELD } from '@unaga/core';
import { range } from 'es-toolkit';
import { Path } from 'react-native-svg';
import { lattice } from './paths';
import { createGroundPath, type StageBounds } from './StageBackdrop';

const CENTER_X = FIELD.width / 2;
const RAFTER_GAP = 38;
const LATTICE_GAP = 46;
const MEANDER_PERIOD = 24;

interface Props {
  bounds: StageBounds;
  /** Where the roof meets the wall, in field units. */
  wallY: number;
  /** Where the wall meets the rug, in field units. */
  floorY: number;
}

/** SVG elements for a `StageBackdrop`: roof poles, a lattice wall and a rug. */
export function GerInterior({ bounds, wallY, floorY }: Props) {
  const { left, top, width } = bounds;
  const raftersPerSide = Math.ceil(width / RAFTER_GAP);
  const topGap = Math.max(RAFTER_GAP - (wallY - top) / 6, RAFTER_GAP / 2);
  const rafters = range(-raftersPerSide, raftersPerSide + 1)
    .map(
      index =>
        `M${CENTER_X + index * topGap} ${top}L${CENTER_X + index * RAFTER_GAP} ${wallY}`,
    )
    .join('');
  const meander = 'h8v-10h12v10h4'.repeat(Math.ceil(width / MEANDER_PERIOD));

  return (
    <>
      <Path d={createGroundPath(bounds, top)} fill="#FBF1DD" />
      <Path
        d={lattice({ width, height: floorY - wallY }, LATTICE_GAP)}
        transform={`translate(${left} ${wallY})`}
        stroke="#F3E3C6"
        strokeWidth={5}
      />
      <Path
        d={`${rafters}M${left} ${wallY}h${width}`}
        stroke="#F3B585"
        strokeWidth={6}
      />
      <Path d={`M${left} ${top}h${width}`} stroke="#E8703A" strokeWidth={14} />
      <Path d={createGroundPath(bounds, floorY)} fill="#8F3530" />
      <Path d={createGroundPath(bounds, floorY + 20)} fill="#B5483F" />
      <Path
        d={`M${left} ${floorY + 15}${meander}`}
        fill="none"
        stroke="#F3C777"
        strokeWidth={2.5}
      />
    </>
  );
}
