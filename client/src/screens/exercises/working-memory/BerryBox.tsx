import type { Point } from '@unaga/core';
import type { BoxLabel } from '@unaga/core/exercises/working-memory/peekOnce';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { squareAt } from '../../../player/views/Field';
import { colors } from '../../../theme';
import { SnakeDrawing } from './SnakeDrawing';

const LABEL = { x: 50, y: 62 };

const Front = memo(({ label, size }: { label: BoxLabel; size: number }) => (
  <View>
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d="M5 22h90v68a9 9 0 0 1-9 9H14a9 9 0 0 1-9-9z" fill="#4C9BDC" />
      <Path d="M5 22h90v4H5z" fill="#1B3F73" />
      <Rect x={9} y={29} width={82} height={66} rx={7} fill={colors.card} />
      {typeof label !== 'string' && <SnakeDrawing snake={label} at={LABEL} />}
    </Svg>
    {typeof label === 'string' && (
      <View style={squareAt(LABEL, 62, size / 100)}>
        <Picture name={label} size={size * 0.62} />
      </View>
    )}
  </View>
));

const Lid = memo(({ size }: { size: number }) => (
  <Svg width={size} height={size * 0.28} viewBox="0 0 100 28">
    <Path d="M3 25v-6Q3 7 17 7h66q14 0 14 12v6z" fill="#2F73BF" />
    <Path d="M20 7h6v18h-6zM74 7h6v18h-6zM50 10l5 5-5 5-5-5z" fill="#FFD97A" />
  </Svg>
));

interface Props {
  label: BoxLabel;
  /** Its place before each tap. */
  route: Point[];
  /** Where the boxes meet to be shuffled. */
  heap: Point;
  /** Runs through one whole number for each peek and the shuffle after it. */
  peeks: SharedValue<number>;
  /** The peek that took its berry, if one has. */
  emptiedAt: number | null;
  /** Stays open, apart from any peek. */
  open: boolean;
  size: number;
  scale: number;
}

export const BerryBox = memo(
  ({ label, route, heap, peeks, emptiedAt, open, size, scale }: Props) => {
    const side = size * scale;
    const held = useDerivedValue(() =>
      withTiming(Number(open), { duration: 180 }),
    );
    const sincePeek = useDerivedValue(() =>
      emptiedAt === null ? 0 : peeks.value - emptiedAt,
    );

    const shuffling = useAnimatedStyle(() => {
      const turn = Math.floor(peeks.value);
      const from = route[turn];
      const to = route[Math.min(turn + 1, route.length - 1)];
      const along = (axis: 'x' | 'y') =>
        scale *
        interpolate(
          peeks.value - turn,
          [0.42, 0.66, 0.74, 1],
          [from[axis], heap[axis], heap[axis], to[axis]],
          'clamp',
        );
      return {
        transform: [{ translateX: along('x') }, { translateY: along('y') }],
      };
    });
    const lifting = useAnimatedStyle(() => {
      const lift = Math.max(
        held.value,
        interpolate(
          sincePeek.value,
          [0, 0.1, 0.34, 0.44],
          [0, 1, 1, 0],
          'clamp',
        ),
      );
      return {
        transform: [
          { translateY: -0.22 * side * lift },
          { rotate: `${-16 * lift}deg` },
        ],
      };
    });
    const rising = useAnimatedStyle(() => ({
      opacity: interpolate(sincePeek.value, [0.3, 0.42], [1, 0], 'clamp'),
      transform: [
        {
          translateY:
            -side *
            Math.max(
              0.34 * held.value,
              interpolate(
                sincePeek.value,
                [0, 0.16, 0.42],
                [0, 0.5, 0.66],
                'clamp',
              ),
            ),
        },
      ],
    }));

    return (
      <Animated.View style={[squareAt({ x: 0, y: 0 }, size, scale), shuffling]}>
        <Animated.View style={[styles.lid, lifting]}>
          <Lid size={side} />
        </Animated.View>
        <Animated.View
          style={[squareAt({ x: 56, y: 46 }, 40, side / 100), rising]}
        >
          <Picture name="strawberry" size={side * 0.4} />
        </Animated.View>
        <Front label={label} size={side} />
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({ lid: { position: 'absolute' } });
