import { Path } from 'react-native-svg';

/** A filled outline, or a line if it has a width. */
export type Stroke = readonly [colour: string, d: string, width?: number];

export function Strokes({ of }: { of: readonly Stroke[] }) {
  return of.map(([colour, d, width], layer) =>
    width ? (
      <Path
        key={layer}
        d={d}
        fill="none"
        stroke={colour}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ) : (
      <Path key={layer} d={d} fill={colour} />
    ),
  );
}
