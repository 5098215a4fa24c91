import type { Point } from '@unaga/core';
import type { Trot } from '@unaga/core/exercises/attention/watchTheHorse';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Picture } from '../../../components/Picture';
import type { Outcome } from '../../../player/scene';
import { useFlourish, useTaskClock } from '../../../player/views/motion';

export interface Ring {
  centre: Point;
  radius: number;
  horseSize: number;
}

interface Props {
  trot: Trot;
  horse: number;
  ring: Ring;
  moving: boolean;
  /** For a trial's first question, whose new start position would otherwise look like a leap. */
  fadesIn: boolean;
  outcome: Outcome | null;
}

/** The share of a step spent in the air; for the rest the horse stands on its stone. */
const AIRBORNE = 0.7;
const STEP_HEIGHT = 0.11;
const LANDING_MS = 500;
const FADE_IN_MS = 550;

export function CirclingHorse({
  trot,
  horse,
  ring,
  moving,
  fadesIn,
  outcome,
}: Props) {
  const { marks, steps, stepMs, windowMs } = trot;
  const { centre, radius, horseSize } = ring;
  const start = trot.starts[horse];
  const { leap, lift } = horse === trot.leaper ? trot : { leap: 1, lift: 1 };
  const replaying = outcome === 'shown';

  const elapsed = useTaskClock(
    outcome ? 'stopped' : moving ? 'running' : 'waiting',
    steps * stepMs + windowMs,
  );
  // Every answer leaves the horse where the leap ended, which is where the next run begins.
  const landing = useTaskClock(
    replaying || outcome === 'right' ? 'running' : 'waiting',
    LANDING_MS,
  );

  const fade = useFlourish(fadesIn, FADE_IN_MS);

  const circling = useAnimatedStyle(() => {
    const from = replaying ? steps : elapsed.value / stepMs;
    const time = from + ((steps + 1 - from) * landing.value) / LANDING_MS;
    const step = Math.floor(time);
    const flown = Math.min(1, (time - step) / AIRBORNE);
    const leaping = step === steps;
    const mark =
      start +
      step +
      (step > steps ? leap - 1 : 0) +
      flown * (leaping ? leap : 1);
    const angle = (2 * Math.PI * mark) / marks;
    const height =
      Math.sin(Math.PI * flown) * STEP_HEIGHT * (leaping ? lift : 1);
    return {
      opacity: fadesIn ? fade.value : 1,
      transform: [
        { translateX: centre.x + radius * Math.sin(angle) - horseSize / 2 },
        {
          translateY:
            centre.y - radius * Math.cos(angle) - horseSize * (0.88 + height),
        },
        { scaleX: Math.cos(angle) > 0 ? -1 : 1 },
      ],
    };
  });

  return (
    <Animated.View style={[styles.horse, circling]}>
      <Picture name="horse" size={horseSize} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  horse: { position: 'absolute', pointerEvents: 'none' },
});
