import type { Feeling } from '@unaga/core/exercises/emotion-recognition/faces';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { oval } from '../../parts/paths';
import { wholeFace } from './Face';
import { Head } from './Head';

const DISC = oval(0, 66, 41);

function Disc({ feeling, size }: { feeling: Feeling; size: number }) {
  return (
    <Svg width={size} height={size} viewBox="-43 23 86 86" aria-hidden>
      <Head
        person="boyWithTuft"
        patch={DISC}
        {...wholeFace({ feeling, strength: 1 })}
      />
      <Path d={DISC} fill="none" stroke="#B67A4F" strokeWidth={2.5} />
    </Svg>
  );
}

/** A feeling by itself, on a round face that is nobody's. */
export const Mask = memo(Disc);
