import { useEffect } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { FoalPose } from './poses';

const IDLE_EVERY_MS = 3200;
const HOPS = 3;
/** As a share of the foal's size. */
const HOP_HEIGHT = 0.09;

const swing = (angles: number[], duration: number) =>
  withSequence(...angles.map(angle => withTiming(angle, { duration })));

const hops = () =>
  withRepeat(
    withSequence(
      withTiming(HOP_HEIGHT, {
        duration: 220,
        easing: Easing.out(Easing.quad),
      }),
      withTiming(0, { duration: 200, easing: Easing.in(Easing.quad) }),
    ),
    HOPS,
  );

export function useFoalMotion(pose: FoalPose, size: number, still: boolean) {
  const frozen = useReducedMotion() || still;
  const swish = useSharedValue(0);
  const nod = useSharedValue(0);
  const lift = useSharedValue(0);

  useEffect(() => {
    if (frozen) {
      return;
    }
    if (pose === 'cheering') {
      lift.set(hops());
    }
    // A timer rather than a looping animation, so that no frame is worked between moves.
    let moves = 0;
    const timer = setInterval(() => {
      moves += 1;
      if (pose === 'resting') {
        nod.set(swing([2, 0], 1200));
      } else if (moves % 2 === 0) {
        nod.set(swing([4, -1, 0], 340));
      } else {
        swish.set(swing([16, -6, 10, 0], 190));
      }
    }, IDLE_EVERY_MS);
    return () => {
      clearInterval(timer);
      [swish, nod, lift].forEach(motion => motion.set(0));
    };
  }, [frozen, pose, swish, nod, lift]);

  return {
    tail: useAnimatedStyle(() => ({
      transform: [{ rotate: `${swish.get()}deg` }],
    })),
    head: useAnimatedStyle(() => ({
      transform: [{ rotate: `${nod.get()}deg` }],
    })),
    whole: useAnimatedStyle(() => ({
      transform: [{ translateY: -lift.get() * size }],
    })),
  };
}
