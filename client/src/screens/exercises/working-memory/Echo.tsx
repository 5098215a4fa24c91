import { ANSWER } from '@unaga/core';
import {
  DRIFT_MS,
  DRUM,
  echo,
  isEcho,
  type Beat,
} from '@unaga/core/exercises/working-memory/echo';
import { range } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { useFlourish, useSteps } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { colors, radius } from '../../../theme';
import { Bearings, Drifter, DRUM_AT, PICTURE_SIZE, skyFor } from './EchoClouds';
import { Drum, Gorge } from './Gorge';

const DRUM_SIZE = 180;

function linkIcon(beat: Beat, revealed: boolean) {
  if (beat.earlier.length < beat.back) {
    return 'eye';
  }
  if (!revealed) {
    return 'help';
  }
  return isEcho(beat) ? 'equal' : 'not-equal-variant';
}

function Scene({ question, index, phase, outcome, stage }: SceneProps<Beat>) {
  const { t } = useTranslation();
  const { picture, back, earlier, hint } = question;
  const scale = fieldScale(stage);
  const sky = useMemo(() => skyFor(back), [back]);
  const turns = useSteps(index, DRIFT_MS);
  const matches = isEcho(question);
  // Letting a picture pass rightly needs no proof, and one would only crowd the memory.
  const revealed = outcome !== null && (matches || outcome !== 'right');
  const sounding = useFlourish(revealed && matches && outcome !== 'wrong', 380);

  const ringing = useAnimatedStyle(() => ({
    opacity: interpolate(sounding.value, [0, 0.1, 0.7, 1], [0, 1, 0.8, 0]),
    transform: [{ scale: 1 + 0.45 * sounding.value }],
  }));

  return (
    <>
      <Gorge />
      <Field scale={scale}>
        <Bearings sky={sky} scale={scale} />
        <View
          style={[
            squareAt(sky.link, 38, scale),
            styles.centred,
            styles.link,
            revealed && (matches ? styles.same : styles.unlike),
          ]}
        >
          <Icon
            name={linkIcon(question, revealed)}
            size={24 * scale}
            color={revealed && matches ? 'onDark' : 'text'}
          />
        </View>
        <Animated.View
          style={[squareAt(DRUM_AT, DRUM_SIZE, scale), styles.ring, ringing]}
        />
        <Target
          id={DRUM}
          label={
            phase === ANSWER
              ? t('exercises.echo.drumShowing', {
                  picture: t(`pictures.${picture}`),
                })
              : t('exercises.echo.drum')
          }
          ring={null}
          style={squareAt(DRUM_AT, DRUM_SIZE, scale)}
        >
          <Drum size={DRUM_SIZE * scale} />
          {phase === ANSWER && (
            <Pop>
              <Picture name={picture} size={PICTURE_SIZE * scale} />
            </Pop>
          )}
        </Target>
        {range(Math.min(index, back + 1)).map(cloud => (
          <Drifter
            key={index - cloud}
            picture={earlier[cloud]}
            turn={index - cloud - 1}
            turns={turns}
            clarity={revealed && cloud === back - 1 ? 1 : hint}
            sky={sky}
            scale={scale}
          />
        ))}
      </Field>
    </>
  );
}

const distances: Partial<Record<number, 'two' | 'three' | 'four'>> = {
  2: 'two',
  3: 'three',
  4: 'four',
};

export const echoScene = defineScene(echo, {
  Scene,
  showsDeadline: false,
  lines({ back }) {
    const distance = distances[back];
    return (
      distance && {
        prompt: `exercises.echo.say.${distance}Prompt`,
        lesson: `exercises.echo.say.${distance}Lesson`,
      }
    );
  },
});

const styles = StyleSheet.create({
  centred: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  link: {
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.sun,
    backgroundColor: colors.card,
  },
  same: { borderColor: colors.card, backgroundColor: colors.right },
  unlike: { borderColor: colors.card, backgroundColor: colors.amber },
  ring: {
    borderRadius: radius.round,
    borderWidth: 6,
    borderColor: colors.card,
  },
});
