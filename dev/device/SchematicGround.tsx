import { range } from 'es-toolkit';
import { colors } from '../../client/src/theme';

const SIDE = 480;
const BLOCK = 60;

const parks = [
  [1, 1, 2, 1],
  [5, 3, 1, 2],
  [3, 7, 2, 1],
];
const RIVER = 'M-240 370q120-60 240 0t240 0 240 0 240 0';

/** An endless made-up town. It is no real place, and the pins are not on its streets. */
export function SchematicGround({ x, y }: { x: number; y: number }) {
  const steps = range(0, SIDE, BLOCK);

  return (
    <svg width="100%" height="100%" aria-hidden>
      <pattern
        id="town"
        width={SIDE}
        height={SIDE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${x} ${y}) rotate(-12) scale(0.8)`}
      >
        <rect width={SIDE} height={SIDE} fill={colors.card} />
        {steps.flatMap(left =>
          steps.map(top => (
            <g
              key={`${left} ${top}`}
              transform={`translate(${left} ${top}) rotate(${((left * left + top * 7) % 7) * 90} 30 30)`}
            >
              <rect x={3} y={3} width={54} height={54} rx={6} fill="#F1EDE4" />
              <path
                d="M11 11h22v12H11zM39 11h10v30H39zM11 31h14v18H11z"
                fill="#E7E1D4"
              />
            </g>
          )),
        )}
        {parks.map(([left, top, across, down]) => (
          <rect
            key={left}
            x={left * BLOCK + 3}
            y={top * BLOCK + 3}
            width={across * BLOCK - 6}
            height={down * BLOCK - 6}
            rx={6}
            fill="#CDEBC5"
          />
        ))}
        <path d={RIVER} fill="none" stroke="#CDEBC5" strokeWidth={58} />
        <path d={RIVER} fill="none" stroke="#A9DDF7" strokeWidth={24} />
        <path d="M0 180h480M240 0v480" stroke="#FCE7A8" strokeWidth={10} />
      </pattern>
      <rect width="100%" height="100%" fill="url(#town)" />
    </svg>
  );
}
