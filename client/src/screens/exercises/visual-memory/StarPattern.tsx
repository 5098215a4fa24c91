import { ANSWER, FIELD, type Point } from '@unaga/core';
import { distance } from '@unaga/core/exercises/geometry';
import {
  starPattern,
  type StarPattern,
} from '@unaga/core/exercises/visual-memory/starPattern';
import { minBy, range, without } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path, Rect } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { moods } from '../../../components/scenery/moods';
import { MountainRange, RANGE } from '../../../components/scenery/parts';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { useFlourish } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { colors, radius } from '../../../theme';
import { lineThrough } from '../parts/paths';
import { createGroundPath, StageBackdrop } from '../parts/StageBackdrop';

const SKY = { x: FIELD.width / 2, y: 196, side: 288 };
const GER = { x: 232, y: 364 };

const nightPalette = {
  ...moods.dusk,
  farMountain: '#28336D',
  mountain: '#323F7E',
  mountainShade: '#2C3874',
};
const MOUNTAIN_SCALE = 0.5;
const distantStars =
  'M22 38h.1M84 18h.1M108 36h.1M198 16h.1M224 37h.1M256 20h.1M282 34h.1M40-24h.1M96-44h.1M138-14h.1M190-38h.1M244-16h.1M270-46h.1';

const Night = memo(() => (
  <StageBackdrop>
    {({ bounds }) => {
      const { left, top, width, height } = bounds;
      const rangeWidth = RANGE.width * MOUNTAIN_SCALE;
      return (
        <>
          <Rect
            x={left}
            y={top}
            width={width}
            height={height}
            rx={radius.header}
            fill="#1D2657"
          />
          <Path
            d="M48 13a14 14 0 1 0 12 23a13 13 0 0 1-12-23z"
            fill="#FFF1BF"
          />
          <Path
            d={distantStars}
            stroke={colors.mountain}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
          {range(Math.ceil(width / rangeWidth)).map(index => (
            <MountainRange
              key={index}
              x={left + index * rangeWidth}
              y={374}
              scale={MOUNTAIN_SCALE}
              palette={nightPalette}
            />
          ))}
          <Path d={createGroundPath(bounds, 374, 3)} fill="#2C6468" />
          <Path d={createGroundPath(bounds, 418, -9)} fill="#25565C" />
        </>
      );
    }}
  </StageBackdrop>
));

/** The shortest lines that join all the stars, as a star chart draws them. */
function chartLines(joined: Point[], loose: Point[]): string {
  const nearest = minBy(
    joined.flatMap(from => loose.map(to => ({ from, to }))),
    ({ from, to }) => distance(from, to),
  );
  if (!nearest) {
    return '';
  }
  const { from, to } = nearest;
  return (
    lineThrough([from, to]) + chartLines([...joined, to], without(loose, to))
  );
}

function Constellation({ stars, scale }: { stars: Point[]; scale: number }) {
  const drawn = useFlourish(true);
  const appearing = useAnimatedStyle(() => ({ opacity: drawn.value }));

  return (
    <Animated.View style={[styles.chart, appearing]}>
      <FieldPanel scale={scale}>
        <Path
          d={chartLines(stars.slice(0, 1), stars.slice(1))}
          stroke={colors.tileYellow}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </FieldPanel>
    </Animated.View>
  );
}

interface StarProps {
  look: 'dim' | 'waiting' | 'lit' | 'gone';
  size: number;
}

const Star = memo(({ look, size }: StarProps) => (
  <View
    style={[
      styles.patch,
      styles[look],
      { inset: size * 0.04, borderRadius: size * 0.2 },
    ]}
  >
    {look === 'lit' ? (
      <Pop>
        <Picture name="star" size={size * 0.74} />
      </Pop>
    ) : (
      <Icon name="star-four-points" size={size * 0.26} color="mountain" />
    )}
  </View>
));

function Scene({ question, phase, taps, stage }: SceneProps<StarPattern>) {
  const { t } = useTranslation();
  const { columns, rows, lit } = question;
  const scale = fieldScale(stage);
  const size = SKY.side / columns;
  const cells = range(rows).flatMap(row =>
    range(columns).map(column => ({
      row,
      column,
      x: SKY.x + (column - (columns - 1) / 2) * size,
      y: SKY.y + (row - (rows - 1) / 2) * size,
    })),
  );
  const answering = phase === ANSWER;
  const shining = lit.filter(
    cell => phase === 'look' || taps.includes(String(cell)),
  );
  const complete = answering && shining.length === lit.length;

  function lookOf(cell: number) {
    if (shining.includes(cell)) {
      return 'lit';
    }
    if (complete) {
      return 'gone';
    }
    return answering ? 'waiting' : 'dim';
  }

  return (
    <>
      <Night />
      <Field scale={scale}>
        <View style={squareAt(GER, 48, scale)}>
          <Picture name="ger" size={48 * scale} />
        </View>
        {complete && (
          <Constellation stars={lit.map(cell => cells[cell])} scale={scale} />
        )}
        {cells.map(({ row, column, ...centre }, cell) => (
          <Target
            key={cell}
            id={cell}
            label={t(
              `exercises.star_pattern.${shining.includes(cell) ? 'litStar' : 'star'}`,
              { row: row + 1, column: column + 1 },
            )}
            ring={lit.includes(cell) ? null : size * 0.22 * scale}
            style={squareAt(centre, size, scale)}
          >
            <Star look={lookOf(cell)} size={size * scale} />
          </Target>
        ))}
      </Field>
    </>
  );
}

export const starPatternScene = defineScene(starPattern, { Scene });

const styles = StyleSheet.create({
  chart: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  patch: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#3B4A94',
  },
  dim: { opacity: 0.45 },
  waiting: { borderWidth: 1.5, borderColor: '#8394DE' },
  lit: { backgroundColor: 'rgba(150, 170, 255, 0.3)' },
  gone: { opacity: 0.16 },
});
