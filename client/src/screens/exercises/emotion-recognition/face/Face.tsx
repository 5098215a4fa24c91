import type {
  Expression,
  Look,
  Person,
  Portrait,
} from '@unaga/core/exercises/emotion-recognition/faces';
import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import Svg from 'react-native-svg';
import { oval } from '../../parts/paths';
import { cast } from './cast';
import { covers, type Cover } from './covers';
import { Head } from './Head';
import { Strokes } from './Strokes';

export const calm: Look = { feeling: 'happy', strength: 0 };

export const wholeFace = (look: Look) => ({
  brows: look,
  eyes: look,
  mouth: look,
});

export function FaceCanvas({
  size,
  children,
}: {
  size: number;
  children: ReactNode;
}) {
  return (
    <Svg width={size} height={size} viewBox="-60 0 120 120" aria-hidden>
      {children}
    </Svg>
  );
}

/** All that lies behind the head: the deel with its standing collar, hair and ears. */
export function Bust({ person }: { person: Person }) {
  const { deel, trim, skin, behind } = cast[person];
  return (
    <Strokes
      of={[
        [deel, 'M-46 120Q-42 106-20 102V96H20V102Q42 106 46 120z'],
        [
          trim,
          'M-20 103Q-14 113 0 113Q14 113 20 103M0 107v6q-2 5-14 5H-26',
          2.4,
        ],
        ...behind,
        [skin.shade, oval(-40, 67, 5.5, 7.5) + oval(40, 67, 5.5, 7.5)],
      ]}
    />
  );
}

interface Props {
  person: Person;
  size: number;
  cover?: Cover;
}

function PartByPart({
  person,
  size,
  cover,
  ...expression
}: Props & Expression) {
  return (
    <FaceCanvas size={size}>
      <Bust person={person} />
      <Head person={person} {...expression} />
      <Strokes of={cast[person].inFront} />
      {cover && <Strokes of={covers[cover]} />}
    </FaceCanvas>
  );
}

/** A head and shoulders whose brows, eyes and mouth are set one by one. */
export const MixedFace = memo(PartByPart, isEqual);

/** A head and shoulders that show one feeling. */
export function Face({ feeling, strength, ...rest }: Props & Portrait) {
  return <MixedFace {...rest} {...wholeFace({ feeling, strength })} />;
}
