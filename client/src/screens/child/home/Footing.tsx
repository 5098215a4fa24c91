import { Ellipse, G, Path } from 'react-native-svg';
import type { Palette } from '../../../components/scenery/moods';

/** Each is drawn around the foot of a picture 100 wide. */
const footings = {
  shadow: ({ tuft }: Palette) => (
    <Ellipse cx={-5} cy={-3} rx={33} ry={6} fill={tuft} fillOpacity={0.55} />
  ),
  burrow: ({ earth, hole }: Palette) => (
    <>
      <Ellipse cy={-4} rx={66} ry={20} fill={earth} />
      <Path d="M-34 0c-22-4-16-18 34-18S56-4 34 0z" fill={hole} />
    </>
  ),
  pond: ({ water, hill, cloud }: Palette) => (
    <>
      <Path
        d="M-80 0c0-24 50-32 100-30s96 12 96 34-40 30-80 28C0 30-10 22-40 20-64 18-80 12-80 0z"
        fill={water}
        stroke={hill}
        strokeWidth={6}
      />
      <Path
        d="M-56-4h20M-12 2h30M16 18h16"
        stroke={cloud}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  ),
};

export type FootingKind = keyof typeof footings;

interface Props {
  kind: FootingKind;
  x: number;
  y: number;
  size: number;
  palette: Palette;
}

/** The patch of ground that makes a picture stand in the scene rather than float over it. */
export function Footing({ kind, x, y, size, palette }: Props) {
  return (
    <G transform={`translate(${x} ${y}) scale(${size / 100})`}>
      {footings[kind](palette)}
    </G>
  );
}
