import { Circle, G, Path } from 'react-native-svg';
import { paint } from './palette';
import { type Leg, pinnedAt, type Stance } from './poses';

function Legs({ legs, coat }: { legs: Leg[]; coat: string }) {
  return legs.map(({ line, ankle }) => (
    <G key={line}>
      <Path
        d={`${line} ${ankle[0]} ${ankle[1]}`}
        fill="none"
        stroke={coat}
        strokeWidth={12}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G transform={pinnedAt(ankle)}>
        <Path d="M-6-1q6-3 12 0l1.5 11h-14.5z" fill={paint.cream} />
        <Path
          d="M-7 9H7.3l1.5 6q.5 3-2.5 3H-5q-2.6 0-2.5-3z"
          fill={paint.mane}
        />
      </G>
    </G>
  ));
}

/** The legs, trunk, neck and scarf, in canvas coordinates. */
export function FoalBody({ stance }: { stance: Stance }) {
  const trunk = pinnedAt(stance.trunk);
  return (
    <>
      <Legs legs={stance.farLegs} coat={paint.shade} />
      <G transform={trunk}>
        <Path
          d="M10-62L-8-60q-2 6 3 10l-8 2q-1 7 6 10l-7 4q1 7 9 8l-4 5 20 4z"
          fill={paint.mane}
        />
        <Path
          d="M-41 0c0-15 11-23 25-22C0-20 6-24 8-48l32 4c-1 14 2 26 2 40 0 18-14 27-38 27S-41 20-41 0z"
          fill={paint.coat}
        />
        <Path d="M-18 22c4-12 26-12 32 .6q-16 1.6-32-.6z" fill={paint.cream} />
        <Path d="M-41-1q0 16 2 26l11 5C-20 24-13 16-14 4z" fill={paint.coat} />
        <G fill={paint.cream}>
          <Circle cx={-26} cy={-10} r={3} />
          <Circle cx={-17} cy={-13} r={2} />
          <Circle cx={-18} cy={-5} r={2.3} />
        </G>
      </G>
      <Legs legs={stance.nearLegs} coat={paint.coat} />
      <G transform={trunk}>
        <Path
          d="M28-14C20-10 14-4 12 5l6-2 3 5c6-6 9-13 9-21z"
          fill={paint.scarfShade}
        />
        <Path
          d="M29-14c-1 9 1 16 5 22l3-5 6 1c-1-8-5-14-11-19z"
          fill={paint.scarf}
        />
        <Path
          d="M5-34q16 11 35 6 4 4 2 11C28-11 10-15 0-24q0-7 5-10z"
          fill={paint.scarf}
        />
        <Circle cx={30} cy={-15} r={5} fill={paint.scarfShade} />
      </G>
    </>
  );
}

/** Drawn around its root. */
export function FoalTail() {
  return (
    <>
      <Path
        d="M4-2C-6-14-24-10-27 6c-1 8-2 14-8 19q6 2 10-1 0 7-4 12C-12 36-8 22-8 12q1-7 10-5z"
        fill={paint.mane}
      />
      <Path
        d="M-8-2C-20-2-16 14-20 22"
        fill="none"
        stroke={paint.maneLight}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  );
}
