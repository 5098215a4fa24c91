import { FIELD, type PictureName, type Point } from '@unaga/core';
import { pointBetween } from '@unaga/core/exercises/geometry';
import { range } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { squareAt } from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { colors } from '../../../theme';
import { lineThrough } from '../parts/paths';

export const DRUM_AT = { x: FIELD.width / 2, y: 280 };
export const PICTURE_SIZE = 100;
/** A picture's share of its cloud. */
const IN_CLOUD = 0.56;

interface Sky {
  size: number;
  /** Where a picture is at each age: on the drum, in each cloud, and gone. */
  stops: Point[];
  /** The cloud to compare the drum with. */
  marked: Point;
  /** Halfway between that cloud and the drum. */
  link: Point;
}

export function skyFor(back: number): Sky {
  const size = Math.min(104, 280 / back);
  const clouds = range(back + 1).map(cloud => ({
    x: FIELD.width / 2 + ((back - 1) / 2 - cloud) * size,
    y: 72,
  }));
  const marked = clouds[back - 1];
  const link = pointBetween(marked, DRUM_AT, 0.41);
  return { size, stops: [DRUM_AT, ...clouds], marked, link };
}

export const Bearings = memo(
  ({ sky: { size, stops, marked }, scale }: { sky: Sky; scale: number }) => (
    <FieldPanel scale={scale}>
      <Path
        d={lineThrough([marked, DRUM_AT])}
        stroke={colors.sun}
        strokeWidth={5}
      />
      {stops.slice(1, -2).map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={size * 0.3} fill="#A3D2F5" />
      ))}
      <Circle
        cx={marked.x}
        cy={marked.y}
        r={size * 0.5}
        fill="#4C9BDC"
        stroke={colors.sun}
        strokeWidth={5}
      />
    </FieldPanel>
  ),
);

interface DrifterProps {
  picture?: PictureName;
  /** Its place in the stream, and the stream's own. */
  turn: number;
  turns: SharedValue<number>;
  /** How clearly the picture shows once it is in its cloud. */
  clarity: number;
  sky: Sky;
  scale: number;
}

/** A picture that has left the drum, wrapped in a cloud that moves on with each beat. */
export const Drifter = memo(
  ({
    picture,
    turn,
    turns,
    clarity,
    sky: { size, stops },
    scale,
  }: DrifterProps) => {
    const ages = range(stops.length);
    const xs = stops.map(({ x }) => x * scale);
    const ys = stops.map(({ y }) => y * scale);

    const drifting = useAnimatedStyle(() => {
      const age = turns.value - turn;
      return {
        opacity: interpolate(age, ages.slice(-2), [1, 0], 'clamp'),
        transform: [
          { translateX: interpolate(age, ages, xs, 'clamp') },
          { translateY: interpolate(age, ages, ys, 'clamp') },
          {
            scale: interpolate(
              age,
              [0, 1],
              [PICTURE_SIZE / (size * IN_CLOUD), 1],
              'clamp',
            ),
          },
        ],
      };
    });
    const gathering = useAnimatedStyle(() => ({
      opacity: interpolate(turns.value - turn, [0.2, 0.9], [0, 1], 'clamp'),
    }));
    const hiding = useAnimatedStyle(() => ({
      opacity: interpolate(turns.value - turn, [0.7, 1], [1, clarity], 'clamp'),
    }));

    return (
      <Animated.View
        style={[squareAt({ x: 0, y: 0 }, size, scale), styles.cloud, drifting]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, gathering]}>
          <Svg width={size * scale} height={size * scale} viewBox="0 0 100 100">
            <Path
              d="M24 74a17 17 0 0 1-6-32 17 17 0 0 1 17-17 19 19 0 0 1 33 2 16 16 0 0 1 15 16 17 17 0 0 1-7 31 18 18 0 0 1-26 4 18 18 0 0 1-26-4z"
              fill={colors.card}
            />
          </Svg>
        </Animated.View>
        {picture && (
          <Animated.View style={hiding}>
            <Picture name={picture} size={size * IN_CLOUD * scale} />
          </Animated.View>
        )}
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  cloud: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
