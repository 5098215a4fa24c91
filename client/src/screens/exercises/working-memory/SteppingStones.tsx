import { ANSWER, type Size } from '@unaga/core';
import {
  hopPhase,
  steppingStones,
  type SteppingStones,
} from '@unaga/core/exercises/working-memory/steppingStones';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { Target } from '../../../player/views/Target';
import { colors } from '../../../theme';

const ripples = [
  [0.44, 0.07],
  [0.03, 0.32],
  [0.86, 0.36],
  [0.45, 0.5],
  [0.05, 0.68],
  [0.84, 0.72],
  [0.4, 0.95],
];
// The water runs on under the home indicator.
const OVERFLOW = 80;

const River = memo(({ width, height }: Size) => (
  <Svg width={width} height={height + OVERFLOW} style={styles.layer}>
    <Path
      d={`M0 10Q${width * 0.25} -6 ${width * 0.5} 6T${width} 4V${height + OVERFLOW}H0z`}
      fill={colors.water}
    />
    <Path
      d={ripples
        .map(([x, y]) => `M${x * width} ${y * height}q8 -6 16 0t16 0`)
        .join('')}
      fill="none"
      stroke={colors.card}
      strokeOpacity={0.7}
      strokeWidth={3}
      strokeLinecap="round"
    />
  </Svg>
));

const stoneColors = {
  waiting: { top: '#C3CEDA', side: '#93A1B2' },
  ready: { top: '#EEF1F5', side: '#9AA6B5' },
  stepped: { top: '#FDEBAE', side: '#D9B45C' },
  lit: { top: colors.sun, side: '#E39B24' },
};

const Stone = memo(
  ({ size, look }: { size: number; look: keyof typeof stoneColors }) => (
    <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.layer}>
      <Circle
        cx={50}
        cy={52}
        r={48}
        fill={look === 'lit' ? colors.tileYellow : colors.card}
        opacity={look === 'lit' ? 0.9 : 0.25}
      />
      <Ellipse cx={50} cy={56} rx={42} ry={36} fill={stoneColors[look].side} />
      <Ellipse cx={50} cy={49} rx={42} ry={35} fill={stoneColors[look].top} />
      <Path
        d="M22 40q6-14 22-17"
        fill="none"
        stroke={colors.card}
        strokeOpacity={0.6}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  ),
);

function Scene({
  question,
  phase,
  taps,
  outcome,
  stage,
}: SceneProps<SteppingStones>) {
  const { t } = useTranslation();
  const { stones, stoneSize, path } = question;
  const scale = fieldScale(stage);
  const size = stoneSize * scale;
  const frogOn =
    phase === ANSWER
      ? Number(taps.at(-1))
      : path.find((_, step) => hopPhase(step) === phase);

  function lookOf(stone: number) {
    if (stone === frogOn) {
      return 'lit';
    }
    if (phase !== ANSWER) {
      return 'waiting';
    }
    return taps.includes(String(stone)) ? 'stepped' : 'ready';
  }

  return (
    <>
      <River {...stage} />
      <Field scale={scale}>
        {stones.map((centre, stone) => (
          <Target
            key={stone}
            id={stone}
            label={t('exercises.stepping_stones.stone', { number: stone + 1 })}
            ring={null}
            style={squareAt(centre, stoneSize, scale)}
          >
            <Stone size={size} look={lookOf(stone)} />
            {stone === frogOn && (
              <Pop>
                <Picture name="frog" size={size * 0.6} />
              </Pop>
            )}
            {outcome === 'right' && lookOf(stone) === 'stepped' && (
              <Pop delayMs={60 * path.indexOf(stone)}>
                <Picture name="lotus" size={size * 0.5} />
              </Pop>
            )}
          </Target>
        ))}
      </Field>
    </>
  );
}

export const steppingStonesScene = defineScene(steppingStones, { Scene });

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
