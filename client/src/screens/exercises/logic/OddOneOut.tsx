import type { Size } from '@unaga/core';
import {
  findRelation,
  isRelation,
  oddOneOut,
  type OddOneOut,
} from '@unaga/core/exercises/logic/oddOneOut';
import { isEqual, uniqWith } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { moods } from '../../../components/scenery/moods';
import { Cloud } from '../../../components/scenery/parts';
import { Text } from '../../../components/Text';
import { defineScene, type SceneProps } from '../../../player/scene';
import { useFlourish } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { colors, radius, space } from '../../../theme';
import { figureName } from '../parts/Figure';
import { isExplained } from '../parts/outcomes';
import { KITE, KiteDrawing } from './KiteDrawing';

const LARGEST_SCALE = 2;
const clouds = [
  [0.06, 0.1, 0.9],
  [0.97, 0.3, 1.1],
  [0.45, 0.49, 0.8],
  [0.02, 0.7, 1],
];

const Sky = memo(({ width, height }: Size) => (
  <Svg width={width} height={height} style={styles.layer}>
    {clouds.map(([x, y, scale]) => (
      <Cloud
        key={y}
        x={x * width}
        y={y * height}
        scale={(scale * width) / 304}
        palette={moods.day}
      />
    ))}
    <Path
      d={`M0 ${height * 0.95}q${width * 0.25} ${-height * 0.04} ${width * 0.5} ${height * 0.01}T${width} ${height * 0.94}V${height}H0z`}
      fill={colors.hill}
    />
  </Svg>
));

function Swoop({ on, children }: { on: boolean; children: ReactNode }) {
  const progress = useFlourish(on, 900);
  const swooping = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: `${interpolate(progress.value, [0, 0.3, 0.7, 1], [0, -10, 8, 0])}deg`,
      },
    ],
  }));
  return <Animated.View style={swooping}>{children}</Animated.View>;
}

function Scene({ question, outcome, stage, band }: SceneProps<OddOneOut>) {
  const { t } = useTranslation();
  const { kites, odd, reasons } = question;
  const sky = {
    width: stage.width - 2 * space.small,
    height: stage.height - 2 * space.small,
  };
  const scaleIn = (columns: number) =>
    Math.min(
      (sky.width / columns - space.inset) / KITE.width,
      (sky.height / Math.ceil(kites.length / columns) - space.large) /
        KITE.height,
      LARGEST_SCALE,
    );
  const columns = scaleIn(3) > scaleIn(2) ? 3 : 2;
  const scale = scaleIn(columns);
  const width = Math.floor((sky.width - space.small) / columns);
  const height = KITE.height * scale + space.inset;
  // Where the other kites are identical, there is nothing to fade.
  const explained = isExplained(outcome) && uniqWith(kites, isEqual).length > 2;
  const relation = findRelation(question);

  return (
    <View style={[styles.kites, sky]}>
      <View style={styles.sky}>
        <Sky {...sky} />
      </View>
      {kites.map((kite, place) => (
        <Target
          key={place}
          id={place}
          label={t('exercises.odd_one_out.kite', {
            sail: figureName(t, { shape: kite.sailShape, ink: kite.sailInk }),
            charm: figureName(t, {
              shape: kite.charmShape,
              ink: kite.charmInk,
            }),
            left: kite.bows[0],
            right: kite.bows[1],
          })}
          ring={radius.header}
          style={{ width, height }}
        >
          <Swoop on={outcome === 'right' && place === odd}>
            <KiteDrawing
              kite={kite}
              scale={scale}
              reasons={explained ? reasons : null}
            />
          </Swoop>
        </Target>
      ))}
      {explained && relation && band !== 'little' && (
        <View style={styles.ruleRow}>
          <View style={styles.rule}>
            <Text variant="label" color="onDark" maxFontSizeMultiplier={1.2}>
              {t(`exercises.odd_one_out.rules.${relation}`)}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

export const oddOneOutScene = defineScene(oddOneOut, {
  Scene,
  lines: ({ rule }) =>
    isRelation(rule)
      ? {
          prompt: 'exercises.odd_one_out.say.relationPrompt',
          lesson:
            rule === 'match'
              ? 'exercises.odd_one_out.say.matchLesson'
              : 'exercises.odd_one_out.say.countLesson',
        }
      : undefined,
});

const styles = StyleSheet.create({
  kites: {
    margin: space.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    justifyContent: 'space-evenly',
  },
  sky: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: radius.header,
    backgroundColor: '#CDEBFF',
  },
  ruleRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.tiny,
    zIndex: 2,
    alignItems: 'center',
  },
  rule: {
    paddingVertical: space.tiny,
    paddingHorizontal: space.gap,
    borderRadius: radius.round,
    backgroundColor: colors.right,
  },
  layer: { position: 'absolute' },
});
