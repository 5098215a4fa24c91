import { ANSWER, FIELD } from '@unaga/core';
import {
  GATE,
  sheepNotWolf,
  type Visitor,
} from '@unaga/core/exercises/inhibition/sheepNotWolf';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { useFlourish } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { colors } from '../../../theme';

const VISITOR = { x: 152, y: 270 };
const VISITOR_SIZE = 170;
const flock = [
  { x: 46, y: 52 },
  { x: 100, y: 38 },
  { x: 252, y: 50 },
];
const posts = [14, 50, 86, 206, 242, 278];

const Pen = memo(({ scale, open }: { scale: number; open: boolean }) => (
  <Svg
    width={FIELD.width * scale}
    height={FIELD.height * scale}
    viewBox={`0 0 ${FIELD.width} ${FIELD.height}`}
  >
    <Rect
      width={FIELD.width}
      height={FIELD.height}
      rx={28}
      fill={colors.hill}
    />
    <Path d="M104 130h96q10 130 70 262H34q60-132 70-262z" fill="#EFDDB5" />
    <Path
      d="M4 106h90M4 134h90M210 106h90M210 134h90"
      stroke="#C58F5B"
      strokeWidth={9}
      strokeLinecap="round"
    />
    <Path
      d={
        open
          ? 'M94 106l22-40M94 134l22-40M116 62v38M210 106l-22-40M210 134l-22-40M188 62v38'
          : 'M96 106h112M96 134h112M100 134l104-28'
      }
      stroke="#E8703A"
      strokeWidth={9}
      strokeLinecap="round"
    />
    {posts.map(x => (
      <Rect key={x} x={x} y={88} width={12} height={66} rx={6} fill="#A06A3B" />
    ))}
  </Svg>
));

function Scene({ question, phase, taps, outcome, stage }: SceneProps<Visitor>) {
  const { t } = useTranslation();
  const scale = fieldScale(stage);
  const letIn = taps.length > 0 && outcome !== 'wrong';
  const entering = useFlourish(letIn, 300);
  const leaving = useFlourish(
    taps.length === 0 && outcome !== null && outcome !== 'wrong',
    300,
  );

  const walking = useAnimatedStyle(() => ({
    opacity: 1 - leaving.value,
    transform: [
      { translateY: -215 * scale * entering.value },
      { translateX: -70 * scale * leaving.value },
      { scale: 1 - 0.68 * entering.value },
    ],
  }));
  const who = question.wolf ? 'wolf' : 'lamb';

  return (
    <Field scale={scale}>
      <Target
        id={GATE}
        label={t(`exercises.sheep_not_wolf.${phase === ANSWER ? who : 'gate'}`)}
        ring={null}
        style={StyleSheet.absoluteFill}
      >
        <Pen scale={scale} open={letIn} />
        {flock.map(place => (
          <View key={place.x} style={squareAt(place, 54, scale)}>
            <Picture name="lamb" size={54 * scale} />
          </View>
        ))}
        {phase === ANSWER && (
          <Animated.View
            style={[squareAt(VISITOR, VISITOR_SIZE, scale), walking]}
          >
            <Picture name={who} size={VISITOR_SIZE * scale} />
          </Animated.View>
        )}
      </Target>
    </Field>
  );
}

export const sheepNotWolfScene = defineScene(sheepNotWolf, {
  Scene,
  showsDeadline: false,
});
