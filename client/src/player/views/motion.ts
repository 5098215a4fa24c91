import { useLayoutEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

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
      elapsed.value = withTiming(ms, {
        duration: ms,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      });
    }
  }, [state, ms, elapsed]);

  return elapsed;
}

/** For decoration: eases from 0 to 1 when `on` turns true, and snaps back when it turns false. */
export function useFlourish(on: boolean, ms = 350) {
  const progress = useSharedValue(0);

  useLayoutEffect(() => {
    progress.value = on ? withTiming(1, { duration: ms }) : 0;
  }, [on, ms, progress]);

  return progress;
}
