import { ANSWER, type Size } from '@unaga/core';
import {
  TROT,
  watchTheHorse,
  type Trot,
} from '@unaga/core/exercises/attention/watchTheHorse';
import { onCircle } from '@unaga/core/exercises/geometry';
import { range } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { squareAt } from '../../../player/views/Field';
import { Target } from '../../../player/views/Target';
import { TargetArea } from '../../../player/views/TargetArea';
import { colors, radius as corners, shadows, space } from '../../../theme';
import { isExplained } from '../parts/outcomes';
import { Turf } from '../parts/Turf';
import { CirclingHorse, type Ring } from './CirclingHorse';

function ringIn({ width, height }: Size): Ring {
  const side = Math.min(width - 2 * space.small, height);
  const horseSize = side * 0.22;
  return {
    centre: { x: width / 2, y: height / 2 + horseSize * 0.24 },
    radius: (side - horseSize * 1.2) / 2,
    horseSize,
  };
}

const Track = memo(({ width, height, marks }: Size & { marks: number }) => {
  const { centre, radius } = ringIn({ width, height });
  const stoneSize = radius * Math.min(0.2, 3.6 / marks);
  const stones = range(marks)
    .map(mark => onCircle(centre, radius, mark / marks))
    .map(({ x, y }) => `M${x} ${y}h.1`)
    .join('');

  return (
    <Svg width={width} height={height} style={styles.layer}>
      <Circle
        cx={centre.x}
        cy={centre.y}
        r={radius}
        fill="none"
        stroke="#F3E2BC"
        strokeWidth={radius * 0.34}
      />
      <Path
        d={stones}
        stroke="#7F8B9C"
        strokeWidth={stoneSize}
        strokeLinecap="round"
      />
      <Path
        d={stones}
        stroke="#C3CEDA"
        strokeWidth={stoneSize * 0.7}
        strokeLinecap="round"
      />
    </Svg>
  );
});

/** Marks the leap from stone to stone, with a star on each stone that it cleared. */
function Leap({ trot, paddock }: { trot: Trot; paddock: Size }) {
  const { starts, leaper, steps, leap, marks } = trot;
  const { centre, radius } = ringIn(paddock);
  const stones = range(leap + 1).map(mark =>
    onCircle(centre, radius, (starts[leaper] + steps + mark) / marks),
  );
  const starSize = radius * 0.28;

  return (
    <>
      <Svg {...paddock} style={styles.layer}>
        <Path
          d={`M${stones[0].x} ${stones[0].y}A${radius} ${radius} 0 0 1 ${stones[leap].x} ${stones[leap].y}`}
          fill="none"
          stroke={colors.child}
          strokeOpacity={0.85}
          strokeWidth={radius * 0.34}
          strokeLinecap="round"
        />
      </Svg>
      {stones.slice(1, -1).map((stone, turn) => (
        <Pop
          key={turn}
          delayMs={70 * turn}
          style={squareAt(stone, starSize, 1)}
        >
          <Picture name="star" size={starSize} />
        </Pop>
      ))}
    </>
  );
}

function Scene({
  question,
  index,
  phase,
  taps,
  outcome,
  stage,
}: SceneProps<Trot>) {
  const { t } = useTranslation();
  const { starts, leaper, marks } = question;
  const paddock = {
    width: stage.width,
    height: (stage.height - 2 * space.inset) / starts.length,
  };
  const ring = ringIn(paddock);
  const isTooEarly = outcome === 'wrong' && phase === TROT;

  return (
    <View style={styles.stage}>
      <Turf {...stage} kind="lush" />
      {starts.length === 1 && (
        <>
          <View style={styles.camp}>
            <Picture name="ger" size={stage.width * 0.17} />
          </View>
          <View style={styles.well}>
            <Picture name="well" size={stage.width * 0.14} />
          </View>
        </>
      )}
      {starts.map((_, horse) => (
        <TargetArea key={horse} id={horse} style={paddock}>
          <Track {...paddock} marks={marks} />
          {horse === leaper && isExplained(outcome) && (
            <Leap trot={question} paddock={paddock} />
          )}
          <Target
            id={horse}
            label={t(
              `exercises.watch_the_horse.${horse === leaper && phase === ANSWER ? 'leapt' : 'trotting'}`,
              { number: horse + 1 },
            )}
            ring={corners.round}
            style={squareAt(ring.centre, ring.radius * 0.96, 1)}
          >
            <View style={styles.mat}>
              <Picture
                name={
                  isTooEarly && taps[0] === String(horse)
                    ? 'hourglass-not-done'
                    : 'drum'
                }
                size={ring.radius * 0.6}
              />
            </View>
          </Target>
          <CirclingHorse
            key={index}
            trot={question}
            horse={horse}
            ring={ring}
            moving={phase === TROT || phase === ANSWER}
            fadesIn={index === 0}
            outcome={outcome}
          />
        </TargetArea>
      ))}
    </View>
  );
}

export const watchTheHorseScene = defineScene(watchTheHorse, {
  Scene,
  showsDeadline: false,
  lines: ({ horses }) =>
    horses > 1
      ? {
          prompt: 'exercises.watch_the_horse.say.pairPrompt',
          lesson: 'exercises.watch_the_horse.say.pairLesson',
        }
      : undefined,
});

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
  layer: { position: 'absolute' },
  camp: { position: 'absolute', top: space.inset, left: space.side },
  well: { position: 'absolute', bottom: space.inset, right: space.side },
  mat: {
    position: 'absolute',
    inset: space.tiny,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
