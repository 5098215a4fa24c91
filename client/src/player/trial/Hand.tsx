import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Picture } from '../../components/Picture';
import { colors, radius, shadows } from '../../theme';
import { usePlayer } from '../context';
import { squareAt } from '../views/Field';
import {
  getHandSize,
  getPointingPose,
  getRestingPose,
  type HandPose,
} from './handPose';

interface Props {
  /** Null hides the hand, so that it never rests on a wrong answer. */
  target: string | null;
  views: Map<string, View>;
  /** How long the hand waits before it moves to `target`. */
  delayMs: number;
  travelMs: number;
  /** The hand presses each time this grows. */
  pressCount: number;
  /** Shows an open palm: the right answer is to touch nothing. */
  holding: boolean;
}

/** Within the picture, as fractions of its size. */
const FINGERTIP = { x: 0.4, y: 0.04 };
const FADE_MS = 150;

// The hand is the instruction, so it moves under reduced motion too.
const animateTo = (value: number, duration: number, delayMs = 0) =>
  withDelay(
    delayMs,
    withTiming(value, { duration, reduceMotion: ReduceMotion.Never }),
    ReduceMotion.Never,
  );

export function Hand({
  target,
  views,
  delayMs,
  travelMs,
  pressCount,
  holding,
}: Props) {
  const { stage } = usePlayer();
  const size = getHandSize(stage);
  const initialPose = getRestingPose(stage);
  const layer = useRef<View>(null);
  const x = useSharedValue(initialPose.x);
  const y = useSharedValue(initialPose.y);
  const tiltDegrees = useSharedValue(initialPose.tiltDegrees);
  const direction = useSharedValue<number>(initialPose.direction);
  const opacity = useSharedValue(0);
  const pressDepth = useSharedValue(0);

  useEffect(() => {
    function animatePose(pose: HandPose, startMs: number, duration: number) {
      x.value = animateTo(pose.x, duration, startMs);
      y.value = animateTo(pose.y, duration, startMs);
      tiltDegrees.value = animateTo(pose.tiltDegrees, duration, startMs);
      direction.value = animateTo(pose.direction, 0, startMs + duration / 2);
    }

    const view = target === null ? undefined : views.get(target);
    if (holding) {
      animatePose(getRestingPose(stage), 0, 0);
      opacity.value = animateTo(1, FADE_MS);
    } else if (view) {
      layer.current?.measureInWindow((originX, originY) =>
        view.measureInWindow((left, top, width, height) => {
          const bounds = { x: left - originX, y: top - originY, width, height };
          animatePose(getPointingPose(bounds, stage), delayMs, travelMs);
        }),
      );
      opacity.value = animateTo(1, FADE_MS, delayMs);
    } else {
      opacity.value = animateTo(0, FADE_MS);
      animatePose(getRestingPose(stage), FADE_MS, 0);
    }
  }, [
    target,
    holding,
    pressCount,
    views,
    delayMs,
    travelMs,
    stage,
    x,
    y,
    tiltDegrees,
    direction,
    opacity,
  ]);

  useEffect(() => {
    if (pressCount > 0) {
      pressDepth.value = withSequence(
        ReduceMotion.Never,
        animateTo(1, 70),
        animateTo(0, 180),
      );
    }
  }, [pressCount, pressDepth]);

  const handStyle = useAnimatedStyle(() => ({
    opacity: opacity.value,
    transform: [
      { translateX: x.value },
      { translateY: y.value },
      { scaleX: direction.value },
      { rotate: `${-tiltDegrees.value}deg` },
      { scale: 1 - 0.2 * pressDepth.value },
    ],
  }));
  const touchStyle = useAnimatedStyle(() => ({ opacity: pressDepth.value }));

  return (
    <View ref={layer} collapsable={false} style={styles.layer}>
      {/* Centred on the fingertip, which makes it the transform origin. */}
      <Animated.View style={[squareAt({ x: 0, y: 0 }, 2, size), handStyle]}>
        <Animated.View
          style={[
            squareAt({ x: 1, y: 1 }, 0.7, size),
            styles.touch,
            touchStyle,
          ]}
        />
        <View
          style={squareAt(
            { x: 1.5 - FINGERTIP.x, y: 1.5 - FINGERTIP.y },
            1,
            size,
          )}
        >
          {holding && <View style={styles.disc} />}
          <View>
            <Picture name={holding ? 'raised-hand' : 'pointer'} size={size} />
          </View>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  touch: {
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.track,
  },
  disc: {
    position: 'absolute',
    inset: -10,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
