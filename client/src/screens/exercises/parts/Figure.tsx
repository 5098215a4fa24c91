import type { Ink, Shape } from '@unaga/core/exercises/figures';
import { range } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { memo, useId } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

/** Each fills a box of 100 × 100. */
export const shapePaths: Record<Shape, string> = {
  circle: 'M8 50a42 42 0 1 0 84 0a42 42 0 1 0-84 0z',
  square: 'M12 12h76v76H12z',
  triangle: 'M50 9l44 78H6z',
  star: 'M50 6l14 28 31 5-22 22 5 31-28-14-28 14 5-31L5 39l31-5z',
  heart:
    'M50 90C22 68 6 54 6 35a22 22 0 0 1 44-5a22 22 0 0 1 44 5c0 19-16 33-44 55z',
  diamond: 'M50 4l34 46-34 46-34-46z',
  hexagon: 'M28 11h44l22 39-22 39H28L6 50z',
  moon: 'M70 8a44 44 0 1 0 18 72A40 40 0 0 1 70 8z',
};

const steps = range(6).map(step => 5 + step * 18);
const across = steps.map(y => `M0 ${y}h100`).join('');
const down = steps.map(x => `M${x} 0v100`).join('');

export const inkStyles: Record<
  Ink,
  {
    fill: string;
    edge: string;
    pattern?: { d: string; stroke: string; strokeWidth: number };
  }
> = {
  red: { fill: '#E5484D', edge: '#A8262B' },
  blue: {
    fill: '#2F7DE1',
    edge: '#1B529B',
    pattern: { d: across, stroke: '#CFE4FF', strokeWidth: 6 },
  },
  yellow: {
    fill: '#FCD53F',
    edge: '#A97700',
    pattern: {
      d: steps
        .flatMap((y, row) => steps.map(x => `M${x + (row % 2) * 9} ${y}h.1`))
        .join(''),
      stroke: '#A97700',
      strokeWidth: 8,
    },
  },
  green: {
    fill: '#2FA35A',
    edge: '#1A6B39',
    pattern: { d: across + down, stroke: '#D1FAE5', strokeWidth: 3 },
  },
  violet: {
    fill: '#8B5CF6',
    edge: '#5630B0',
    pattern: { d: down, stroke: '#E9DFFF', strokeWidth: 6 },
  },
  orange: {
    fill: '#FB8C3C',
    edge: '#B0500D',
    pattern: {
      d: steps.map(y => `M-4 ${y + 4}${'l9-8 9 8'.repeat(6)}`).join(''),
      stroke: '#FFF1E0',
      strokeWidth: 4,
    },
  },
};

/** Any outline in a 100 × 100 box, filled with an ink and its pattern. Goes inside an Svg. */
export function Inked({ outline, ink }: { outline: string; ink: Ink }) {
  const id = useId();
  const { fill, edge, pattern } = inkStyles[ink];

  return (
    <G>
      <Path d={outline} fill={fill} />
      {pattern && (
        <>
          <Defs>
            <ClipPath id={id}>
              <Path d={outline} />
            </ClipPath>
          </Defs>
          <Path
            {...pattern}
            fill="none"
            strokeLinecap="round"
            clipPath={`url(#${id})`}
          />
        </>
      )}
      <Path
        d={outline}
        fill="none"
        stroke={edge}
        strokeWidth={5}
        strokeLinejoin="round"
      />
    </G>
  );
}

export const Figure = memo(
  ({ shape, ink, size }: { shape: Shape; ink: Ink; size: number }) => (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Inked outline={shapePaths[shape]} ink={ink} />
    </Svg>
  ),
);

export const figureName = (
  t: TFunction,
  { shape, ink }: { shape: Shape; ink: Ink },
) =>
  t('figures.named', {
    ink: t(`figures.inks.${ink}`),
    shape: t(`figures.shapes.${shape}`),
  });
