import { ANSWER, FIELD, type Size } from '@unaga/core';
import {
  hopPhase,
  SHALLOWS,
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
import {
  Field,
  fieldScale,
  squareAt,
  UNDER_HOME_BAR,
} from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { Target } from '../../../player/views/Target';
import { colors, radius } from '../../../theme';
import { DottedTrail } from '../parts/DottedTrail';
import { isExplained } from '../parts/outcomes';
import { Frog } from './Frog';

const ripples = [
  [0.76, 0.08],
  [0.03, 0.32],
  [0.86, 0.36],
  [0.45, 0.5],
  [0.05, 0.68],
  [0.84, 0.72],
  [0.4, 0.95],
];
const PAD = { x: FIELD.width / 2, y: SHALLOWS - 22 };

const River = memo(({ width, height }: Size) => (
  <Svg width={width} height={height + UNDER_HOME_BAR} style={styles.layer}>
    <Path
      d={`M0 10Q${width * 0.25} -6 ${width * 0.5} 6T${width} 4V${height + UNDER_HOME_BAR}H0z`}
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

const LilyPad = memo(({ scale }: { scale: number }) => (
  <FieldPanel scale={scale}>
    <Path
      d="M0 0l30 9a37 15 0 1 1 7-10z"
      transform={`translate(${PAD.x} ${PAD.y + 6})`}
      fill="#2E9150"
      stroke="#23753F"
      strokeWidth={2}
      strokeLinejoin="round"
    />
  </FieldPanel>
));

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
  const answering = phase === ANSWER;
  const hops = path.findIndex((_, step) => hopPhase(step) === phase) + 1;
  const visited = answering ? taps.map(Number) : path.slice(0, hops);
  const route = visited.map(stone => stones[stone]);

  function lookOf(stone: number) {
    if (stone === visited.at(-1)) {
      return outcome === 'wrong' ? 'waiting' : 'lit';
    }
    if (!answering) {
      return 'waiting';
    }
    return visited.includes(stone) ? 'stepped' : 'ready';
  }

  return (
    <>
      <River {...stage} />
      <Field scale={scale}>
        <LilyPad scale={scale} />
        {isExplained(outcome) && (
          <FieldPanel scale={scale}>
            <DottedTrail points={route} color={colors.card} dotSize={6} />
          </FieldPanel>
        )}
        {stones.map((centre, stone) => (
          <Target
            key={stone}
            id={stone}
            label={t('exercises.stepping_stones.stone', { number: stone + 1 })}
            ring={outcome === 'wrong' ? radius.round : null}
            style={squareAt(centre, stoneSize, scale)}
          >
            <Stone size={size} look={lookOf(stone)} />
            {outcome === 'right' && lookOf(stone) === 'stepped' && (
              <Pop delayMs={60 * path.indexOf(stone)}>
                <Picture name="lotus" size={size * 0.5} />
              </Pop>
            )}
          </Target>
        ))}
        <Frog
          key={`${answering}/${outcome === 'shown'}`}
          route={[PAD, ...route]}
          size={stoneSize * 0.74}
          scale={scale}
        />
      </Field>
    </>
  );
}

export const steppingStonesScene = defineScene(steppingStones, { Scene });

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
