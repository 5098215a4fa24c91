import { useLayoutEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** A count that takes `ms` to run evenly through its latest step. The motion is the task, so it runs under reduced motion too. */
export function useSteps(step: number, ms: number) {
  const from = Math.max(step - 1, 0);
  const count = useSharedValue(from);

  useLayoutEffect(() => {
    count.value = from;
    count.value = withTiming(step, {
      duration: ms,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
  }, [from, step, ms, count]);

  return count;
}
