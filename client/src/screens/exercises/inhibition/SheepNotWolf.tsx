import { ANSWER, FIELD } from '@unaga/core';
import {
  GATE,
  sheepNotWolf,
  type Visitor,
} from '@unaga/core/exercises/inhibition/sheepNotWolf';
import { range } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { useFlourish } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { colors } from '../../../theme';
import { Greenery } from '../parts/Greenery';

const VISITOR = { x: 152, y: 272 };
const VISITOR_SIZE = 176;
const PENNED_SIZE = 46;
const FIRST_FLOCK = 2;
const wolves = ['grey-wolf', 'grey-wolf-cloaked', 'grey-wolf-hooded'] as const;
const posts = [16, 54, 92, 212, 250, 288].map(x => `M${x} 106v52`).join('');
const stalls = [1, 5, 3, 0, 6, 2, 4];

/** The pen fills from the back, so that each newcomer stands in front. */
function placeInPen(sheep: number) {
  const row = Math.floor(sheep / stalls.length);
  const stall = stalls[sheep % stalls.length];
  return {
    x: 30 + stall * 39 + (row % 2) * 12,
    y: 30 + row * 21 + ((stall + 1) % 2) * 6,
  };
}

const Pen = memo(({ scale }: { scale: number }) => (
  <FieldPanel scale={scale} color={colors.hill}>
    <Path d="M0 0h304v150H0z" fill="#6FBF7B" />
    <Path d="M100 150h104q14 120 80 242H20q66-122 80-242z" fill="#CBA472" />
    <Path
      d="M0 120h92M0 144h92M212 120h92M212 144h92"
      stroke="#DDB07C"
      strokeWidth={9}
    />
    <Path d={posts} stroke="#A06A3B" strokeWidth={12} strokeLinecap="round" />
    <Greenery at="28,214 268,204 274,292 58,190 22,316 40,262 248,232" />
  </FieldPanel>
));

const Gate = memo(({ scale, open }: { scale: number; open: boolean }) => (
  <FieldPanel scale={scale}>
    <Path
      d={
        open
          ? 'M100 120l16-30v26l-16 28zM204 120l-16-30v26l16 28z'
          : 'M102 118h46v28h-46zl46 28M202 118h-46v28h46zl-46 28'
      }
      fill="none"
      stroke="#E8703A"
      strokeWidth={7}
      strokeLinejoin="round"
    />
  </FieldPanel>
));

const Flock = memo(({ count, scale }: { count: number; scale: number }) =>
  range(count).map(sheep => (
    <View key={sheep} style={squareAt(placeInPen(sheep), PENNED_SIZE, scale)}>
      <Picture name="lamb" size={PENNED_SIZE * scale} />
    </View>
  )),
);

function Scene({ question, phase, taps, outcome, stage }: SceneProps<Visitor>) {
  const { t } = useTranslation();
  const { wolf, disguise, penned } = question;
  const scale = fieldScale(stage);
  const opened = taps.length > 0 && outcome !== 'wrong';
  // While the answer is shown the visitor stays, for the hand to point at or hold back from.
  const moving = outcome === 'right' || outcome === 'noted';
  const entering = useFlourish(moving && opened, 360);
  const leaving = useFlourish(moving && !opened, 400);
  const shaking = useFlourish(outcome === 'wrong');
  const home = placeInPen(FIRST_FLOCK + penned);

  const walking = useAnimatedStyle(() => ({
    opacity: 1 - leaving.value ** 2,
    transform: [
      { translateY: (home.y - VISITOR.y) * scale * entering.value },
      { translateX: (home.x - VISITOR.x) * scale * entering.value ** 5 },
      { translateX: 64 * scale * leaving.value },
      { translateX: 8 * Math.sin(4 * Math.PI * shaking.value) },
      { scale: 1 - (1 - PENNED_SIZE / VISITOR_SIZE) * entering.value },
    ],
  }));
  const who = wolf ? 'wolf' : 'lamb';

  return (
    <Field scale={scale}>
      <Pen scale={scale} />
      <Flock count={FIRST_FLOCK + penned} scale={scale} />
      <Gate scale={scale} open={opened} />
      {phase === ANSWER && (
        <Animated.View
          style={[squareAt(VISITOR, VISITOR_SIZE, scale), walking]}
        >
          <Picture
            name={wolf ? wolves[disguise] : 'lamb'}
            size={VISITOR_SIZE * scale}
          />
        </Animated.View>
      )}
      {wolf && outcome !== null && outcome !== 'noted' && (
        <Pop style={squareAt({ x: 152, y: 128 }, 56, scale)}>
          <Picture name="locked" size={56 * scale} />
        </Pop>
      )}
      <Target
        id={GATE}
        label={t(`exercises.sheep_not_wolf.${phase === ANSWER ? who : 'gate'}`)}
        ring={null}
        style={[styles.yard, { height: (FIELD.height - 100) * scale }]}
      />
    </Field>
  );
}

export const sheepNotWolfScene = defineScene(sheepNotWolf, {
  Scene,
  showsDeadline: false,
  lines: ({ disguise }) =>
    disguise > 0
      ? {
          prompt: 'exercises.sheep_not_wolf.say.prompt',
          lesson: 'exercises.sheep_not_wolf.say.disguiseLesson',
        }
      : undefined,
});

const styles = StyleSheet.create({
  yard: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
