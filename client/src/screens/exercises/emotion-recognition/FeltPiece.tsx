import type {
  FacePart,
  Person,
} from '@unaga/core/exercises/emotion-recognition/faces';
import type { Piece } from '@unaga/core/exercises/emotion-recognition/makeAFace';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { oval } from '../parts/paths';
import { cast } from './face/cast';
import { FaceCanvas } from './face/Face';
import { Head } from './face/Head';

interface Patch {
  halfWidth: number;
  top: number;
  height: number;
}

/** Each holds its part at any feeling. */
const patches: Record<FacePart, Patch> = {
  brows: { halfWidth: 33, top: 31, height: 31 },
  eyes: { halfWidth: 33, top: 47, height: 32 },
  mouth: { halfWidth: 24, top: 73, height: 31 },
};

const gaps: Record<FacePart, string> = {
  brows: oval(-18, 46, 11, 4) + oval(18, 46, 11, 4),
  eyes: oval(-18, 62, 9, 7) + oval(18, 62, 9, 7),
  mouth: oval(0, 88, 15, 8.5),
};

function outlineOf({ halfWidth, top, height }: Patch) {
  const [across, down] = [2 * halfWidth - 12, height - 12];
  return `M${6 - halfWidth} ${top}h${across}q6 0 6 6v${down}q0 6-6 6h${-across}q-6 0-6-6v${-down}q0-6 6-6z`;
}

interface Props {
  person: Person;
  piece: Piece;
  width: number;
  height: number;
}

function Cutout({ person, piece, width, height }: Props) {
  const patch = patches[piece.part];
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-patch.halfWidth} ${patch.top} ${2 * patch.halfWidth} ${patch.height}`}
      aria-hidden
    >
      <Head
        person={person}
        patch={outlineOf(patch)}
        {...{ [piece.part]: piece }}
      />
    </Svg>
  );
}

/** One part of a face on its own patch of felt. */
export const FeltPiece = memo(Cutout);

/** Stitches that mark where the missing parts of a face go. */
export function Gaps({
  person,
  parts,
  size,
}: {
  person: Person;
  parts: FacePart[];
  size: number;
}) {
  return (
    <FaceCanvas size={size}>
      {parts.map(part => (
        <Path
          key={part}
          d={gaps[part]}
          fill="#FFFFFF"
          fillOpacity={0.25}
          stroke={cast[person].skin.line}
          strokeWidth={1.3}
          strokeDasharray="3 2.5"
        />
      ))}
    </FaceCanvas>
  );
}
