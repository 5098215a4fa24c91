import type { Point } from '@unaga/core';
import { pointBetween } from '@unaga/core/exercises/geometry';
import { exitsOf } from '@unaga/core/exercises/planning/maze';
import {
  trailAfter,
  wayHome,
  type WayHome,
} from '@unaga/core/exercises/planning/wayHome';
import { difference } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { Target } from '../../../player/views/Target';
import { colors, radius } from '../../../theme';
import { Meadow } from '../parts/Meadow';
import { lineThrough } from '../parts/paths';
import { CELL, cellCentre, MazeMeadow } from './MazeMeadow';
import { WALK_MS, Walker } from './Walker';

const LARGEST_SCALE = 2;

function headingOf(from: Point, to: Point) {
  if (from.x === to.x) {
    return to.y < from.y ? 'up' : 'down';
  }
  return to.x < from.x ? 'left' : 'right';
}

function Scene({ question, taps, outcome, stage }: SceneProps<WayHome>) {
  const { t } = useTranslation();
  const { columns, rows, paths, home, keys } = question;
  const field = { width: columns * CELL, height: rows * CELL };
  const scale = Math.min(fieldScale(stage, field), LARGEST_SCALE);
  const size = CELL * scale;
  const centreOf = (cell: number) => cellCentre(cell, columns);
  const boxOf = (cell: number) => squareAt(centreOf(cell), CELL, scale);

  const trail = trailAfter(question, taps);

  const here = trail[trail.length - 1];
  const keysLeft = difference(keys, trail);
  const isIn = here === home && keysLeft.length === 0;
  const disc = { width: size * 0.68, height: size * 0.68 };
  const exits = exitsOf(question, trail);
  const isPathEnd = (cell: number) => paths[cell].length === 1;
  const points = trail.map(centreOf);
  const steps = isPathEnd(here) ? stoppingShort(points) : points;
  const tracks = lineThrough(isIn ? points : steps);

  return (
    <>
      <Meadow />
      <Field scale={scale} field={field}>
        <MazeMeadow maze={question} scale={scale} />
        <Svg
          width={columns * size}
          height={rows * size}
          viewBox={`0 0 ${field.width} ${field.height}`}
          style={styles.layer}
        >
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path
              d={tracks}
              stroke={isIn ? colors.sun : '#E3A857'}
              strokeWidth={47}
            />
            <Path
              d={tracks}
              stroke="#84532F"
              strokeWidth={9}
              strokeDasharray={[1, 24]}
            />
          </G>
        </Svg>
        <View
          accessible
          role="img"
          aria-label={t('pictures.ger')}
          style={[boxOf(home), styles.centred]}
        >
          <Picture name="ger" size={size * 0.82} />
          {keysLeft.length > 0 && (
            <View style={styles.lock}>
              <Picture name="locked" size={size * 0.5} />
            </View>
          )}
        </View>
        {keys.map((key, place) => (
          <View key={key} style={[boxOf(key), styles.centred]}>
            {keysLeft.includes(key) ? (
              <View
                accessible
                role="img"
                aria-label={t('pictures.key')}
                style={[styles.disc, styles.key, disc]}
              >
                <Picture name="key" size={size * 0.48} />
              </View>
            ) : (
              <Pop key={String(isIn)} delayMs={isIn ? 70 * place : 0}>
                <Picture name="tulip" size={size * 0.6} />
              </Pop>
            )}
          </View>
        ))}
        {/* The exit just taken stays, unseen, for the hand to point at. */}
        {[...taps.slice(-1).map(Number), ...exits].map(exit => {
          const heading = headingOf(centreOf(here), centreOf(exit));
          // An arrow makes room for whatever stands on its cell.
          const crowded = keysLeft.includes(exit) || isPathEnd(exit);
          const arrow = crowded ? 42 : 62;
          const towardsFoal = pointBetween(
            centreOf(exit),
            centreOf(here),
            crowded ? 0.45 : 0,
          );
          const within = {
            x: towardsFoal.x % CELL,
            y: towardsFoal.y % CELL,
          };
          return (
            <Target
              key={exit}
              id={exit}
              label={t(
                `exercises.way_home.${exits.includes(exit) ? heading : 'walked'}`,
              )}
              ring={null}
              style={boxOf(exit)}
            >
              {exits.includes(exit) && (
                <Pop
                  delayMs={taps.length > 0 ? WALK_MS / 2 : 0}
                  style={[styles.disc, squareAt(within, arrow, scale)]}
                >
                  <Icon
                    name={`arrow-${heading}-bold`}
                    size={arrow * scale * 0.74}
                    color="onDark"
                  />
                </Pop>
              )}
            </Target>
          );
        })}
        <Walker
          key={String(outcome === 'shown')}
          size={size * 0.78}
          trail={steps.map(({ x, y }) => ({
            x: x * scale,
            y: y * scale,
          }))}
        >
          <Picture name="foal-head" size={size * 0.78} />
        </Walker>
        {isIn && (
          <Pop
            delayMs={WALK_MS / 2}
            style={[boxOf(home), styles.centred, styles.welcome]}
          >
            <Picture name="red-heart" size={size * 0.45} />
          </Pop>
        )}
      </Field>
    </>
  );
}

/** At the end of the way the foal stops just before the ger or the rock, so that both stay in sight. */
function stoppingShort(points: Point[]) {
  const [from, to] = points.slice(-2);
  return [...points.slice(0, -1), pointBetween(from, to, 0.25)];
}

export const wayHomeScene = defineScene(wayHome, {
  Scene,
  lines: ({ keys }) =>
    keys > 0
      ? {
          prompt: 'exercises.way_home.say.keysPrompt',
          lesson: 'exercises.way_home.say.keysLesson',
        }
      : undefined,
});

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  lock: { position: 'absolute', bottom: 0, alignSelf: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.card,
    backgroundColor: colors.childDeep,
  },
  key: { backgroundColor: colors.violetDeep },

  welcome: { zIndex: 2, pointerEvents: 'none' },
});
