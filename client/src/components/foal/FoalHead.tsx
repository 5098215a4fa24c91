import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { paint } from './palette';
import type { Face } from './poses';

const line = {
  fill: 'none',
  stroke: paint.mane,
  strokeWidth: 2.8,
  strokeLinecap: 'round',
} as const;

const gazes = {
  open: 'translate(0.8 0.4)',
  ahead: 'translate(2 0.6)',
  raised: 'translate(1.4 -1.6)',
};

function Eye({ eyes }: Pick<Face, 'eyes'>) {
  if (eyes === 'laughing') {
    return <Path d="M-8 3q8-13 16 0" {...line} strokeWidth={3.8} />;
  }
  if (eyes === 'asleep') {
    return <Path d="M-8 1q8 9 16 0" {...line} strokeWidth={3.4} />;
  }
  return (
    <>
      <Ellipse rx={10} ry={11.5} fill={paint.glint} />
      <G transform={gazes[eyes]}>
        <Ellipse rx={7.8} ry={9.5} fill={paint.eye} />
        <Circle cx={2.5} cy={-3.8} r={3.1} fill={paint.glint} />
        <Circle cx={-2.6} cy={4} r={1.4} fill={paint.glint} />
      </G>
    </>
  );
}

const mouths = {
  smile: <Path d="M22 0q9 9 22 3" {...line} />,
  wondering: <Path d="M25 1q7 8 15 2" {...line} />,
  open: (
    <>
      <Path d="M21-2q12 4 25 1c-1 15-22 17-25-1z" fill={paint.mane} />
      <Path d="M27 8q6-6 13 0-6 5.5-13 0z" fill={paint.cheek} />
    </>
  ),
};

/** Drawn around the top of the neck. */
export function FoalHead({ eyes, mouth }: Face) {
  return (
    <G transform="scale(0.96)">
      <Path
        d="M-14-60q-12-5-22-1 0 6 4 10-7 0-12 4 2 7 8 9-6 2-9 7 4 6 11 6-4 4-5 9 8 4 18 0z"
        fill={paint.mane}
      />
      <Path d="M14-60c0-11 6-20 15-24 7 9 8 22 3 34z" fill={paint.shade} />
      <Path d="M21-59q0-11 7-17 4 9 1 20z" fill={paint.ear} />
      <Path
        d="M-28-27c0-22 15-35 35-35 19 0 31 11 35 26 2 8 6 13 11 18L20 7C-8 11-28-2-28-27z"
        fill={paint.coat}
      />
      <Path d="M-22-42c-9-12-9-28-4-39 13 4 22 13 23 25z" fill={paint.coat} />
      <Path d="M-18-50q-7-10-4.5-23 10 5 12.5 17z" fill={paint.ear} />
      <Path
        d="M15-49c7 3 7 10 8 16q1 8 7 14l-13 5q1-9-3-18-4-10 1-17z"
        fill={paint.blaze}
      />
      <Path
        d="M53-18c12 12 8 31-8 35-14 4-29 1-34-9-5-11 2-21 14-26 10-4 22-6 28 0z"
        fill={paint.cream}
      />
      <Path
        d="M-9-59q-3-10 0-17 5 1 8 5 2-10 10-14 4 6 4 13 4-4 10-4 3 9 0 16 4 6 2 14-7-1-10-6-4 8-13 8 2-4 0-7-6 3-13 0 3-3 2-8z"
        fill={paint.mane}
      />
      <Ellipse cx={-9} cy={-9} rx={7} ry={4.8} fill={paint.cheek} />
      <G transform="translate(-1 -27)">
        <Eye eyes={eyes} />
      </G>
      <G transform="translate(33 -32) scale(0.74 0.88)">
        <Eye eyes={eyes} />
      </G>
      <Path
        d="M34-9l1 2M49-12v2"
        {...line}
        stroke={paint.nostril}
        strokeWidth={4.4}
      />
      {mouths[mouth]}
    </G>
  );
}
