import { ANSWER, FIELD, type Size } from '@unaga/core';
import { cellPoint } from '@unaga/core/exercises/cells';
import {
  secretFavourite,
  type Meal,
} from '@unaga/core/exercises/flexibility/secretFavourite';
import { range } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { useFlourish } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { colors, radius, space } from '../../../theme';
import { MeadowGround } from '../parts/Meadow';
import {
  createGroundPath,
  StageBackdrop,
  type StageBounds,
} from '../parts/StageBackdrop';
import { Dish, treatName, Wish } from './Treats';

const YAK = { x: 84, y: 112 };
const YAK_SIZE = 150;
const THOUGHT = { x: 236, y: 62 };
const CLOTH_Y = 196;
const CLOTH_PADDING = 8;
const maxDishSizes: Record<number, number> = { 2: 140, 3: 98, 4: 128 };

/** Centres the dishes on the visible part of the cloth, which is deeper on a tall stage. The result is in field units, from the stage's top-left corner. */
function getDishLayout(dishCount: number, stage: Size, scale: number) {
  const stageHeight = stage.height / scale;
  const clothHeight = (FIELD.height + stageHeight) / 2 - CLOTH_Y;
  const centre = {
    x: stage.width / scale / 2,
    y: stageHeight - clothHeight / 2,
  };
  const rowCount = dishCount === 4 ? 2 : 1;
  const columnCount = dishCount / rowCount;
  const columnWidth = maxDishSizes[dishCount];
  const dishSize = Math.min(
    columnWidth,
    (clothHeight - 2 * CLOTH_PADDING) / rowCount,
  );
  const dishCentres = range(dishCount).map(index => {
    const { x: column, y: row } = cellPoint(index, columnCount);
    return {
      x: centre.x + (column - (columnCount - 1) / 2) * columnWidth,
      y: centre.y + (row - (rowCount - 1) / 2) * dishSize,
    };
  });
  return { dishSize, dishCentres };
}

const CHECK_GAP = 38;

const createCheckPath = ({ left, right, bottom }: StageBounds) =>
  [
    ...range(Math.floor(left), Math.ceil(right), CHECK_GAP).map(
      x => `M${x} ${CLOTH_Y}V${bottom}`,
    ),
    ...range(CLOTH_Y + 22, Math.ceil(bottom), CHECK_GAP).map(
      y => `M${left} ${y}H${right}`,
    ),
  ].join('');

const Picnic = memo(() => (
  <StageBackdrop>
    {({ bounds, palette }) => (
      <>
        <MeadowGround bounds={bounds} palette={palette} />
        <Path d={createGroundPath(bounds, CLOTH_Y)} fill="#3E7FA8" />
        <Path d={createCheckPath(bounds)} stroke="#4B8CB4" strokeWidth={14} />
        <Path
          d={`M${bounds.left} ${CLOTH_Y}H${bounds.right}`}
          stroke="#F3C777"
          strokeWidth={5}
        />
        <Circle cx={THOUGHT.x} cy={THOUGHT.y} r={52} fill={colors.card} />
        <Circle cx={174} cy={92} r={8} fill={colors.card} />
        <Circle cx={162} cy={105} r={4.5} fill={colors.card} />
      </>
    )}
  </StageBackdrop>
));

const Secret = memo(({ scale }: { scale: number }) => (
  <FieldPanel scale={scale}>
    <Path
      d={`M${THOUGHT.x - 15} 48c0-20 31-20 31-1 0 13-16 11-16 24m0 16v.1`}
      fill="none"
      stroke={colors.violet}
      strokeWidth={9}
      strokeLinecap="round"
    />
  </FieldPanel>
));

type Mood = 'waiting' | 'pleased' | 'refusing';

/** It hops for a treat that it likes, and shakes its head at any other. */
function Yak({ mood, scale }: { mood: Mood; scale: number }) {
  const hop = useFlourish(mood === 'pleased', 600);
  const shake = useFlourish(mood === 'refusing', 480);
  const reacting = useAnimatedStyle(() => ({
    transform: [
      { translateY: -14 * scale * Math.abs(Math.sin(2 * Math.PI * hop.value)) },
      { rotate: `${7 * Math.sin(4 * Math.PI * shake.value)}deg` },
    ],
  }));

  return (
    <Animated.View style={[squareAt(YAK, YAK_SIZE, scale), reacting]}>
      <Picture name="yak" size={YAK_SIZE * scale} />
      {mood === 'pleased' && (
        <Pop style={squareAt({ x: 40, y: 12 }, 42, scale)}>
          <Picture name="red-heart" size={42 * scale} />
        </Pop>
      )}
    </Animated.View>
  );
}

function Scene({ question, phase, taps, outcome, stage }: SceneProps<Meal>) {
  const { t } = useTranslation();
  const { treats, liked, favourite, hinted, explains, reminders } = question;
  const scale = fieldScale(stage);
  const { dishSize, dishCentres } = getDishLayout(treats.length, stage, scale);
  const refused = taps.map(Number).filter(dish => dish !== liked);
  const fed = refused.length < taps.length;
  const revealed = hinted || (fed && (explains || outcome === 'shown'));
  const unfed = refused.length > 0 ? 'refusing' : 'waiting';

  return (
    <>
      <Picnic />
      <Field scale={scale}>
        <Yak
          key={refused.length}
          mood={fed ? 'pleased' : unfed}
          scale={scale}
        />
        {revealed && (
          <Pop
            key={`wish-${favourite.look}`}
            style={squareAt(THOUGHT, 72, scale)}
          >
            <View
              accessible
              role="img"
              aria-label={treatName(t, treats[liked])}
            >
              <Wish {...favourite} size={72 * scale} />
            </View>
          </Pop>
        )}
        {!revealed && fed && (
          <Pop style={squareAt(THOUGHT, 80, scale)}>
            <Dish treat={treats[liked]} size={80 * scale} />
          </Pop>
        )}
        {!revealed && !fed && <Secret scale={scale} />}
        {reminders.length > 0 && (
          <View style={[styles.reminders, { top: 128 * scale }]}>
            <Picture name="red-heart" size={20 * scale} />
            {reminders.map((treat, place) => (
              <Dish key={place} treat={treat} size={52 * scale} />
            ))}
          </View>
        )}
      </Field>
      {treats.map((treat, dish) => (
        <Target
          key={dish}
          id={dish}
          label={treatName(t, treat)}
          ring={null}
          style={squareAt(dishCentres[dish], dishSize, scale)}
        >
          {phase === ANSWER && (
            <Pop
              style={
                (fed ? dish !== liked : refused.includes(dish)) &&
                styles.refused
              }
            >
              <Dish treat={treat} size={dishSize * 0.96 * scale} />
            </Pop>
          )}
        </Target>
      ))}
    </>
  );
}

export const secretFavouriteScene = defineScene(secretFavourite, {
  Scene,
  lines({ hint, features }) {
    const say = 'exercises.secret_favourite.say';
    const kind = (['secret', 'feature', 'count', 'plate'] as const)[
      features - 1
    ];
    return hint === 'never'
      ? { prompt: `${say}.prompt`, lesson: `${say}.${kind}Lesson` }
      : undefined;
  },
});

const styles = StyleSheet.create({
  refused: { opacity: 0.3 },
  reminders: {
    position: 'absolute',
    right: space.small,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    paddingLeft: space.small,
    borderRadius: radius.round,
    backgroundColor: colors.tileYellow,
  },
});
