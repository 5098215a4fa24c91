import { ANSWER } from '@unaga/core';
import {
  marmot,
  type Burrower,
  type Burrows,
} from '@unaga/core/exercises/processing-speed/marmot';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Grid } from '../../../player/views/Grid';
import { useTaskClock } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { space } from '../../../theme';
import { Hillside } from './Hillside';

const RISE_MS = 70;
const MAX_BURROW_SIZE = 340;
const treats = [
  'strawberry',
  'carrot',
  'grapes',
  'red-apple',
  'ear-of-corn',
  'watermelon',
] as const;

interface BurrowProps {
  animal: Burrower | null;
  out: boolean;
  size: number;
}

/** The animal waits, already drawn, below the rim, so that none of its time goes on drawing it. */
const Burrow = memo(({ animal, out, size }: BurrowProps) => {
  const height = size * 0.7;
  const elapsed = useTaskClock(out ? 'running' : 'waiting', RISE_MS);
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: height * (1 - elapsed.value / RISE_MS) }],
  }));
  const box = { width: size, height: size };

  return (
    <View style={box}>
      <Svg {...box} viewBox="0 0 100 100" style={styles.layer}>
        <Path d="M4 80q6-28 46-28t46 28q0 13-46 13T4 80z" fill="#C99A62" />
        <Ellipse cx={50} cy={70} rx={31} ry={12} fill="#4A2E26" />
      </Svg>
      <View
        style={[styles.shaft, { height: size * 0.79 }, !out && styles.empty]}
      >
        <Animated.View style={rising}>
          {animal && <Picture name={animal} size={height} />}
        </Animated.View>
      </View>
      <Svg {...box} viewBox="0 0 100 100" style={styles.layer}>
        <Path
          d="M4 80q4-10 15-10 8 7 31 7t31-7q11 0 15 10 0 13-46 13T4 80z"
          fill="#DDB47C"
        />
        <Path
          d="M17 81h3M33 86h1M60 86h4M79 81h1"
          stroke="#B98850"
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

function Scene({
  question,
  index,
  phase,
  taps,
  outcome,
  stage,
}: SceneProps<Burrows>) {
  const { t } = useTranslation();
  // The same pattern on every screen, since its shape is part of the difficulty.
  const columns = Math.round(Math.sqrt(question.holes.length));
  const rows = Math.ceil(question.holes.length / columns);
  const cell = Math.floor(
    Math.min(
      (stage.width - 2 * space.gap) / columns,
      (stage.height - 2 * space.inset) / rows,
      MAX_BURROW_SIZE,
    ),
  );
  const fed = outcome === 'right' || outcome === 'noted';
  const tooEarly = outcome === 'wrong' && phase !== ANSWER;

  function isOut(animal: Burrower | null) {
    if (outcome === null) {
      return animal !== null && phase === ANSWER;
    }
    if (outcome === 'wrong') {
      return animal !== null && !tooEarly && taps.length > 0;
    }
    return animal === 'marmot';
  }

  return (
    // A mound fills only the lower half of its cell, so the grid is raised to look centred.
    <View style={[styles.stage, { paddingBottom: cell * 0.14 }]}>
      <Hillside {...stage} margin={(stage.height - rows * cell) / 2} />
      <Grid columns={columns} cell={cell}>
        {question.holes.map((animal, hole) => (
          <Target
            key={hole}
            id={hole}
            label={
              animal && isOut(animal)
                ? t(`pictures.${animal}`)
                : t('exercises.marmot.hole', { number: hole + 1 })
            }
            ring={null}
            style={{ width: cell, height: cell }}
          >
            <Burrow animal={animal} out={isOut(animal)} size={cell} />
            {fed && animal === 'marmot' && (
              <Pop style={[styles.layer, { top: cell * 0.47 }]}>
                <Picture
                  name={treats[index % treats.length]}
                  size={cell * 0.28}
                />
              </Pop>
            )}
            {tooEarly && taps[0] === String(hole) && (
              <Pop style={styles.layer}>
                <Picture name="hourglass-not-done" size={cell * 0.42} />
              </Pop>
            )}
          </Target>
        ))}
      </Grid>
    </View>
  );
}

export const marmotScene = defineScene(marmot, { Scene, showsDeadline: false });

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
  layer: { position: 'absolute' },
  shaft: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  empty: { opacity: 0 },
});
