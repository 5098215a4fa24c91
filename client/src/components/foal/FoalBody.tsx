import { Circle, G, Path } from 'react-native-svg';
import { paint } from './palette';
import { type Leg, pinnedAt, type Stance } from './poses';

function Legs({ legs, coat }: { legs: Leg[]; coat: string }) {
  return legs.map(({ line, ankle, thigh }) => (
    <G key={line}>
      {thigh && <Path d={thigh} fill={coat} />}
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
        <Path d="M8-48l32 4v24H2q6-10 6-28z" fill={paint.shade} />
        <Path
          d="M-41 0c0-14 10-23 24-22q12 1 22-5l34 5q3 9 3 19c0 18-14 27-40 27S-41 19-41 0z"
          fill={paint.coat}
        />
        <Path d="M-24 21c6-12 32-13 41 2Q-4 25.7-24 21z" fill={paint.cream} />

        <G fill={paint.cream}>
          <Circle cx={-26} cy={-10} r={3} />
          <Circle cx={-17} cy={-13} r={2} />
          <Circle cx={-18} cy={-5} r={2.3} />
        </G>
      </G>
      <Legs legs={stance.nearLegs} coat={paint.coat} />
      {stance.creases && (
        <Path
          d={stance.creases}
          fill="none"
          stroke={paint.shade}
          strokeWidth={2.4}
          strokeLinecap="round"
        />
      )}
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
