import type { Point } from '@unaga/core';
import { pointBetween } from '@unaga/core/exercises/geometry';
import {
  SNAKE_SIDE,
  type Snake,
} from '@unaga/core/exercises/working-memory/snakes';
import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../../theme';

const STEP = { x: 30, y: 23 };
/** How much of a stroke a bend takes up. */
const BEND = 0.4;
const SKIN = '#23864A';

const written = ({ x, y }: Point) => `${x} ${y}`;

/** Goes inside an Svg. */
export function SnakeDrawing({ snake, at }: { snake: Snake; at: Point }) {
  const points = snake.map(point => ({
    x: at.x + ((point % SNAKE_SIDE) - 1) * STEP.x,
    y: at.y + (Math.floor(point / SNAKE_SIDE) - 1) * STEP.y,
  }));
  const [head] = points;
  const bends = points
    .slice(1, -1)
    .map(
      (corner, before) =>
        `L${written(pointBetween(corner, points[before], BEND))}Q${written(corner)} ${written(pointBetween(corner, points[before + 2], BEND))}`,
    );
  const body = `M${written(head)}${bends.join('')}L${written(points[points.length - 1])}`;

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={body} stroke={SKIN} strokeWidth={8} />
      <Path
        d={body}
        stroke={colors.sun}
        strokeWidth={2.6}
        strokeDasharray="0.1 8"
      />
      <Circle cx={head.x} cy={head.y} r={8} fill={SKIN} />
      <Path
        d={`M${head.x - 2.8} ${head.y - 1}h.1m5.5 0h.1`}
        stroke={colors.card}
        strokeWidth={3.4}
      />
    </G>
  );
}
