import { ANSWER, FIELD, type Point, type Size } from '@unaga/core';
import {
  copiesIn,
  findThemAll,
  SKY,
  type Kite,
  type KiteSky,
} from '@unaga/core/exercises/attention/findThemAll';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { moods } from '../../../components/scenery/moods';
import { Cloud } from '../../../components/scenery/parts';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { Target } from '../../../player/views/Target';
import { colors, radius, space } from '../../../theme';
import { figureName } from '../parts/Figure';
import { isExplained } from '../parts/outcomes';
import { KitePicture } from './KitePicture';

const HILL = FIELD.height - SKY.height;
const MODEL_SIZE = HILL - 2;
const PREVIEW_SIZE = 190;
const clouds = [
  [0.2, 0.13],
  [0.8, 0.33],
  [0.3, 0.6],
];

const Sky = memo(({ width, height, scale }: Size & { scale: number }) => (
  <View style={styles.sky}>
    <Svg width={width} height={height}>
      {clouds.map(([x, y]) => (
        <Cloud
          key={x}
          x={x * width}
          y={y * height}
          scale={scale * 1.2}
          palette={{ ...moods.day, cloud: '#E6F5FF' }}
        />
      ))}
      <Path
        d={`M0 ${height - 52 * scale}q${width / 2} ${-56 * scale} ${width} 0V${height}H0z`}
        fill={colors.hill}
      />
    </Svg>
  </View>
));

function Scene({ question, phase, taps, outcome, stage }: SceneProps<KiteSky>) {
  const { t } = useTranslation();
  const { model, kites, places, kiteSize } = question;
  const copies = useMemo(() => copiesIn(question), [question]);
  const found = taps.map(Number).filter(kite => copies.includes(kite));
  const explained = isExplained(outcome);

  // A taller stage spreads the kites over more sky.
  const scale = fieldScale(stage);
  const field = {
    width: FIELD.width,
    height: (stage.height - 2 * space.small) / scale,
  };
  const placeOf = (kite: number): Point => ({
    x: places[kite].x,
    y: (places[kite].y * (field.height - HILL)) / SKY.height,
  });
  const home = { x: field.width / 2, y: field.height - HILL / 2 };
  const tallyWidth =
    20 * (copies.length > 4 ? Math.ceil(copies.length / 2) : 4) + 4;
  const stringTo = ({ x, y }: Point) =>
    `M${home.x} ${home.y}Q${x} ${(y + home.y) / 2} ${x} ${y}`;
  const nameOf = (kite: Kite) =>
    t(`exercises.find_them_all.${kite.tail}`, { figure: figureName(t, kite) });

  return (
    <>
      <Sky {...stage} scale={scale} />
      <Field scale={scale} field={field}>
        {explained && (
          <Svg
            width={field.width * scale}
            height={field.height * scale}
            viewBox={`0 0 ${field.width} ${field.height}`}
          >
            <Path
              d={found.map(placeOf).map(stringTo).join('')}
              fill="none"
              stroke={colors.childDeep}
              strokeWidth={2}
            />
          </Svg>
        )}
        <View
          style={[StyleSheet.absoluteFill, phase !== ANSWER && styles.unseen]}
        >
          {kites.map((kite, index) => (
            <Target
              key={index}
              id={index}
              label={nameOf(kite)}
              ring={outcome === 'wrong' ? radius.round : null}
              style={squareAt(placeOf(index), kiteSize, scale)}
            >
              {found.includes(index) && (
                <View style={[StyleSheet.absoluteFill, styles.disc]} />
              )}
              <View
                style={explained && !copies.includes(index) && styles.faded}
              >
                <KitePicture {...kite} size={kiteSize * scale * 0.96} />
              </View>
            </Target>
          ))}
        </View>
        {phase !== ANSWER && (
          <Pop
            style={[
              squareAt(
                { x: home.x, y: (field.height - HILL) / 2 },
                PREVIEW_SIZE,
                scale,
              ),
              styles.disc,
            ]}
          >
            <KitePicture {...model} size={PREVIEW_SIZE * scale * 0.8} />
          </Pop>
        )}
        <View style={squareAt({ x: 56, y: home.y + 4 }, 54, scale)}>
          <Picture name="ger" size={54 * scale} />
        </View>
        <View
          accessible
          role="img"
          aria-label={t('exercises.find_them_all.model', {
            kite: nameOf(model),
            left: copies.length - found.length,
          })}
          style={[squareAt(home, MODEL_SIZE, scale), styles.disc]}
        >
          <Pop>
            <KitePicture {...model} size={MODEL_SIZE * scale * 0.86} />
          </Pop>
        </View>
        <View
          style={[
            squareAt({ x: 246, y: home.y + 12 }, tallyWidth, scale),
            styles.tally,
          ]}
        >
          {copies.map((_, turn) => (
            <View
              key={turn}
              style={[
                styles.pip,
                turn < found.length && styles.filled,
                { width: 16 * scale, height: 16 * scale, margin: 2 * scale },
              ]}
            />
          ))}
        </View>
      </Field>
    </>
  );
}

export const findThemAllScene = defineScene(findThemAll, {
  Scene,
  lines: ({ search }) =>
    search === 'threeFeatures'
      ? {
          prompt: 'exercises.find_them_all.say.tailsPrompt',
          lesson: 'exercises.find_them_all.say.tailsLesson',
        }
      : undefined,
});

const styles = StyleSheet.create({
  sky: {
    position: 'absolute',
    inset: space.tiny,
    top: space.small,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: '#CFEBFF',
  },
  unseen: { opacity: 0 },
  faded: { opacity: 0.25 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.childDeep,
    backgroundColor: colors.card,
  },
  tally: {
    pointerEvents: 'none',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
  },
  pip: {
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.childDeep,
    backgroundColor: colors.card,
  },
  filled: { backgroundColor: colors.childDeep },
});
