import { range } from 'es-toolkit';
import { Circle, G, Path } from 'react-native-svg';
import type { Palette } from './moods';

interface Props {
  x: number;
  y: number;
  scale: number;
  palette: Palette;
}

const placed = ({ x, y, scale }: Omit<Props, 'palette'>) =>
  `translate(${x} ${y}) scale(${scale})`;

export function Cloud({ palette, ...place }: Props) {
  return (
    <Path
      transform={placed(place)}
      d="M-28 12a10 10 0 0 1 0-20h2a18 18 0 0 1 34-4 12 12 0 0 1 18 7h3a8.5 8.5 0 0 1 0 17z"
      fill={palette.cloud}
    />
  );
}

export const SUN_RADIUS = 30;

export function Sun({ palette, ...place }: Props) {
  return (
    <G transform={placed(place)} fill={palette.sun}>
      <Circle r={SUN_RADIUS} fillOpacity={0.25} />
      <Circle r={SUN_RADIUS - 8} />
    </G>
  );
}

export const RANGE = { width: 400, height: 62 };

/** Rises from y, with a foot below it for the hills to cover. Ranges join end to end. */
export function MountainRange({ palette, ...place }: Props) {
  return (
    <G transform={placed(place)}>
      <Path
        d="M0-20L18-36q6-5 12 0l50 30 48-38q6-5 12 0l60 40 82-32q6-3 12 0l46 26 38 10 22.5-20.4V40H0z"
        fill={palette.farMountain}
      />
      <Path
        d="M-1-2L62-48q8-6 16 0l58 44 56-54q8-8 16 0l72 58 64-34q8-4 16 0l41 32V40H-1z"
        fill={palette.mountain}
      />
      <Path
        d="M70-51q4 0 8 3l58 44-30 34-28-44 6-12zM200-62q4 0 8 4l72 58-36 30-36-48 6-14zM352-36q4 0 8 2l41 32-16 32-28-38 4-10z"
        fill={palette.mountainShade}
      />
    </G>
  );
}

export function Tuft({ palette, ...place }: Props) {
  return (
    <Path
      transform={placed(place)}
      d="M-5 0q-1-5-5-9 6 1 8 5 0-6 2-10 3 4 3 10 3-4 8-4-4 3-5 8z"
      fill={palette.tuft}
    />
  );
}

export function Flower({ palette, ...place }: Props) {
  return (
    <G transform={placed(place)}>
      {range(0, 360, 72).map(angle => (
        <Circle
          key={angle}
          cy={-3.4}
          r={2.5}
          transform={`rotate(${angle})`}
          fill={palette.petal}
        />
      ))}
      <Circle r={2} fill={palette.sun} />
    </G>
  );
}
