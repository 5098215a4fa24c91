import {
  archer,
  BOW,
  LATE_MS,
  type Shot,
} from '@unaga/core/exercises/inhibition/archer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { useFlourish, useTaskClock } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { TargetArea } from '../../../player/views/TargetArea';
import { colors, radius } from '../../../theme';
import { isExplained } from '../parts/outcomes';
import { Arrow, Bow, Butt, FestivalCamp, MARK, Range } from './ArcheryRange';

const RUN_UP = 154;
const ARROW = { x: MARK.x, y: 324 };
const ARROW_SIZE = 100;
const BOW_SIZE = 128;
const FLOWN_SCALE = 0.55;
const BIRD = { x: MARK.x, y: 196 };
const BIRD_SIZE = 84;

function Scene({ question, phase, taps, outcome, stage }: SceneProps<Shot>) {
  const { t } = useTranslation();
  const { bird, travelMs, zoneMs } = question;
  const scale = fieldScale(stage);
  const speed = RUN_UP / travelMs;
  // The target covers the line for exactly as long as a shot counts.
  const buttSize = speed * zoneMs;
  const birdIsIn = bird && phase !== 'ready' && phase !== 'approach';
  // No arrow ever flies at the bird.
  const loosed = taps.length > 0 && !birdIsIn;
  const hit = loosed && outcome !== 'wrong';
  const explained = isExplained(outcome);

  const rolling = outcome ? 'stopped' : 'running';
  const elapsed = useTaskClock(
    phase === 'ready' ? 'waiting' : rolling,
    travelMs + zoneMs / 2 + LATE_MS,
  );
  // Timers and frames can differ a little, so a hit is always drawn on the target.
  const hitWithin = outcome === 'shown' ? 0 : buttSize * 0.4;
  const reach = hit ? hitWithin : RUN_UP;
  const sliding = useAnimatedStyle(() => ({
    transform: [
      {
        translateX:
          clamp((elapsed.value - travelMs) * speed, -reach, reach) * scale,
      },
    ],
  }));

  const flown = useFlourish(loosed, 110);
  const jammed = useFlourish(outcome === 'wrong' && !loosed);
  const flight =
    (hit ? MARK.y : MARK.y - 70) + (ARROW_SIZE * FLOWN_SCALE) / 2 - ARROW.y;
  const flying = useAnimatedStyle(() => ({
    transform: [
      { translateY: flight * scale * flown.value },
      { rotate: `${14 * Math.sin(4 * Math.PI * jammed.value)}deg` },
      { scale: 1 - (1 - FLOWN_SCALE) * flown.value },
    ],
  }));

  return (
    <TargetArea id={BOW} style={stage}>
      <Range />
      <Field scale={scale}>
        <FestivalCamp scale={scale} />
        <Animated.View style={[squareAt(MARK, buttSize, scale), sliding]}>
          <Butt size={buttSize * scale} />
        </Animated.View>
        <Bow scale={scale} drawn={!loosed} />
        <Animated.View style={[squareAt(ARROW, ARROW_SIZE, scale), flying]}>
          <Arrow size={ARROW_SIZE * scale} />
        </Animated.View>
        {birdIsIn && (
          <View style={[squareAt(BIRD, BIRD_SIZE, scale), styles.bird]}>
            <Picture name="swallow" size={BIRD_SIZE * 0.8 * scale} />
          </View>
        )}
        {explained && (
          <Pop
            delayMs={80}
            style={squareAt({ x: MARK.x - 44, y: bird ? 170 : 100 }, 44, scale)}
          >
            <Picture name={bird ? 'red-heart' : 'sparkles'} size={44 * scale} />
          </Pop>
        )}
        <Target
          id={BOW}
          label={t(`exercises.archer.${birdIsIn ? 'bird' : 'bow'}`)}
          ring={null}
          style={squareAt(ARROW, BOW_SIZE, scale)}
        />
      </Field>
    </TargetArea>
  );
}

export const archerScene = defineScene(archer, { Scene, showsDeadline: false });

const styles = StyleSheet.create({
  bird: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.amber,
    backgroundColor: colors.card,
  },
});
