import type { Size } from '@unaga/core';
import type { Ink } from '@unaga/core/exercises/figures';
import {
  towers,
  towersAfter,
  type Towers,
} from '@unaga/core/exercises/planning/towers';
import { clamp } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Target } from '../../../player/views/Target';
import { colors, radius, shadows, space } from '../../../theme';
import { Figure } from '../parts/Figure';
import { isExplained } from '../parts/outcomes';
import { MovesLeft } from './MovesLeft';
import { TowerBall } from './TowerBall';
import {
  ballBox,
  GerRoom,
  paint,
  Pegs,
  pegsHeight,
  type PegsLayout,
} from './towerParts';

const PICTURE_SCALE = 0.56;
/** The picture's frame, and the wall that shows above and below it. */
const AROUND_PICTURE = 48;
/** A lifted ball floats this many places above its peg. */
const HOVER = 0.18;

function layOut(stage: Size, heights: number[]) {
  const chest = clamp(stage.height * 0.14, 58, 110);
  const column = Math.min((stage.width - 2 * space.small) / 3, 210);
  const ballsHigh = pegsHeight({ heights, ball: 1 }) * (1 + PICTURE_SCALE) + 1;
  const ball = Math.min(
    column * 0.7,
    (stage.height - chest - AROUND_PICTURE) / ballsHigh,
  );
  return { chest, layout: { heights, column, ball } };
}

const pegLabel = (t: TFunction, balls: Ink[], holds: number) =>
  t(balls.length > 0 ? 'exercises.towers.peg' : 'exercises.towers.emptyPeg', {
    holds,
    balls: balls.map(ink => t(`figures.inks.${ink}`)).join(', '),
  });

const GoalPicture = memo(
  ({
    goal,
    matched,
    ...layout
  }: PegsLayout & { goal: Ink[][]; matched: boolean }) => {
    const { t } = useTranslation();
    const pegs = goal
      .map((balls, peg) => pegLabel(t, balls, layout.heights[peg]))
      .join('. ');

    return (
      <View
        accessible
        role="img"
        aria-label={t('exercises.towers.picture', { pegs })}
        style={[styles.frame, matched && styles.matched]}
      >
        <View>
          <Pegs {...layout} />
          {goal.flatMap((balls, peg) =>
            balls.map((ink, place) => {
              const { size, ...corner } = ballBox(layout, peg, place);
              return (
                <View key={ink} style={[styles.pictured, corner]}>
                  <Figure shape="circle" ink={ink} size={size} />
                </View>
              );
            }),
          )}
        </View>
        {matched && (
          <Pop delayMs={200} style={styles.star}>
            <Picture name="glowing-star" size={layout.column * 0.9} />
          </Pop>
        )}
      </View>
    );
  },
);

function Scene({ question, taps, outcome, stage }: SceneProps<Towers>) {
  const { t } = useTranslation();
  const { heights, goal, moves } = question;
  const { pegs, liftedFrom, movesLeft } = towersAfter(question, taps);
  const { chest, layout } = layOut(stage, heights);
  const matched = movesLeft === 0 && isExplained(outcome);
  const free = pegs.map((balls, peg) =>
    peg !== liftedFrom && balls.length < heights[peg] ? balls.length : null,
  );

  function ballOf(ink: Ink) {
    const peg = pegs.findIndex(balls => balls.includes(ink));
    const place = pegs[peg].indexOf(ink);
    const lifted = peg === liftedFrom && pegs[peg].at(-1) === ink;
    return (
      <TowerBall
        // A new stage size remounts the ball, which would otherwise animate as a move.
        key={`${ink}/${stage.width}/${stage.height}`}
        ink={ink}
        {...ballBox(layout, peg, lifted ? heights[peg] + HOVER : place)}
        clearance={ballBox(layout, 0, heights[0] + HOVER).bottom}
        jump={outcome === 'right' ? layout.ball * 0.2 * (place + 1) : 0}
      />
    );
  }

  return (
    <>
      <GerRoom {...stage} chest={chest} />
      <View style={styles.wall}>
        <GoalPicture
          goal={goal}
          matched={matched}
          heights={heights}
          column={layout.column * PICTURE_SCALE}
          ball={layout.ball * PICTURE_SCALE}
        />
      </View>
      <View style={[styles.toy, { paddingTop: layout.ball }]}>
        <Pegs {...layout} free={liftedFrom === null ? undefined : free} />
        {goal.flat().map(ballOf)}
        <View style={styles.targets}>
          {pegs.map((balls, peg) => (
            <Target
              key={peg}
              id={peg}
              label={pegLabel(t, balls, heights[peg])}
              ring={null}
              style={styles.target}
            />
          ))}
        </View>
      </View>
      <View style={[styles.chest, { height: chest }]}>
        <MovesLeft
          left={movesLeft}
          total={moves}
          hasFailed={outcome === 'wrong'}
          tokenSize={Math.min(chest * 0.4, (stage.width * 0.44) / moves)}
        />
      </View>
    </>
  );
}

export const towersScene = defineScene(towers, { Scene });

const styles = StyleSheet.create({
  wall: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.gap,
  },
  frame: {
    padding: 6,
    borderWidth: 6,
    borderRadius: radius.small,
    borderColor: paint.orange,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  matched: { borderColor: colors.right, backgroundColor: colors.tileGreen },
  pictured: { position: 'absolute' },
  star: { position: 'absolute', top: -space.small, right: -space.side },
  toy: { alignSelf: 'center' },
  targets: { position: 'absolute', inset: 0, flexDirection: 'row' },
  target: { flex: 1 },
  chest: { justifyContent: 'center', paddingTop: 7 },
});
