import type { Point } from '@unaga/core';
import { useLayoutEffect } from 'react';
import {
  cancelAnimation,
  clamp,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const evenly = (to: number, ms: number) =>
  withTiming(to, {
    duration: ms,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never,
  });

/**
 * For motion that is the task: milliseconds that run evenly from 0 to `ms`, also under reduced motion.
 * `waiting` returns them to 0, and `stopped` holds them where they are.
 */
export function useTaskClock(
  state: 'waiting' | 'running' | 'stopped' | 'ended',
  ms: number,
) {
  const elapsed = useSharedValue(state === 'ended' ? ms : 0);

  useLayoutEffect(() => {
    if (state === 'stopped') {
      cancelAnimation(elapsed);
      return;
    }
    elapsed.value = state === 'ended' ? ms : 0;
    if (state === 'running') {
      elapsed.value = evenly(ms, ms);
    }
  }, [state, ms, elapsed]);

  return elapsed;
}

/** A count that takes `ms` to run evenly through its latest step. The motion is the task, so it runs under reduced motion too. */
export function useSteps(step: number, ms: number) {
  const from = Math.max(step - 1, 0);
  const count = useSharedValue(from);

  useLayoutEffect(() => {
    count.value = from;
    count.value = evenly(step, ms);
  }, [from, step, ms, count]);

  return count;
}

/** Where someone is after so many steps from point to point, and the whole of the step under way. */
export function alongRoute(route: readonly Point[], steps: number) {
  'worklet';
  const last = route.length - 1;
  const made = clamp(Math.floor(steps), 0, last);
  const from = route[made];
  const to = route[Math.min(made + 1, last)];
  const stride = { x: to.x - from.x, y: to.y - from.y };
  return {
    x: from.x + stride.x * (steps - made),
    y: from.y + stride.y * (steps - made),
    stride,
  };
}

/** For decoration: eases from 0 to 1 when `on` turns true, and snaps back when it turns false. */
export function useFlourish(on: boolean, ms = 350) {
  const progress = useSharedValue(0);

  useLayoutEffect(() => {
    progress.value = on ? withTiming(1, { duration: ms }) : 0;
  }, [on, ms, progress]);

  return progress;
}
