import { isEqual, range } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, chanceOfOrdering, tapInOrder } from '../answers';
import { defineExercise } from '../define';
import { inks } from '../figures';
import { levelTable } from '../levelTable';
import { bestOf } from '../search';
import { faces, solidShapes, type Token } from '../tokens';

export interface WhoLivesWhere {
  doors: number;
  /** In the order they are asked about. */
  residents: { token: Token; door: number }[];
  /** The doors that open for a look, turn by turn. */
  visits: number[][];
  /** How long each resident is on view. */
  lookMs: number;
}

/** From the easiest to tell apart: pictures, figures of different shapes, and figures that share their shapes and inks. */
const likenesses = ['pictures', 'figures', 'alike'] as const;

const SHARED_INKS = 3;

function drawResidents(
  count: number,
  likeness: (typeof likenesses)[number],
  random: Random,
): Token[] {
  if (likeness === 'pictures') {
    return random.sample(faces, count);
  }
  const palette = random.shuffle(inks);
  if (likeness === 'figures') {
    return random
      .sample(solidShapes, count)
      .map((shape, place) => ({ shape, ink: palette[place % inks.length] }));
  }
  const relatives = random
    .sample(solidShapes, Math.ceil(count / SHARED_INKS))
    .flatMap(shape =>
      palette.slice(0, SHARED_INKS).map(ink => ({ shape, ink })),
    );
  return random.sample(relatives, count);
}

const settings = z.object({
  residents: z.int(),
  doors: z.int(),
  likeness: z.enum(likenesses),
  lookMs: z.int(),
});

export const visitPhase = (visit: number) => `visit-${visit}`;

/**
 * Retracing the visits, forwards or backwards, must not bring everyone home.
 * Two doors have no third order, so they open together.
 */
function planVisits(asked: number[], random: Random) {
  if (asked.length <= 2) {
    return [asked];
  }
  const retraced = [asked, [...asked].reverse()];
  return bestOf(
    40,
    () => random.shuffle(asked),
    order => Number(retraced.some(known => isEqual(known, order))),
  ).map(door => [door]);
}

export const whoLivesWhere = defineExercise<
  WhoLivesWhere,
  z.infer<typeof settings>
>({
  id: 'who_lives_where',
  skillKey: 'visual_memory',
  minAge: 3,
  view: 'order',
  feedbackMs: 1100,
  settings,
  levels: levelTable(
    ['residents', 'doors', 'likeness', 'lookMs'],
    [
      [1, 3, 'pictures', 2800],
      [2, 3, 'pictures', 2200],
      [2, 4, 'pictures', 1800],
      [3, 4, 'pictures', 2200],
      [3, 6, 'pictures', 2000],
      [4, 6, 'pictures', 2200],
      [4, 6, 'pictures', 1600],
      [5, 6, 'pictures', 2000],
      [5, 8, 'pictures', 1800],
      [6, 8, 'pictures', 1800],
      [5, 6, 'figures', 2000],
      [5, 8, 'figures', 2000],
      [6, 8, 'figures', 2000],
      [7, 9, 'figures', 2000],
      [6, 9, 'alike', 2000],
      [7, 9, 'alike', 2000],
      [7, 12, 'alike', 2000],
      [8, 12, 'alike', 2000],
      [9, 12, 'alike', 2000],
      [10, 12, 'alike', 2000],
    ],
  ),
  guessChance: ({ residents, doors }) => chanceOfOrdering(residents, doors),
  ask({ residents: count, doors, likeness, lookMs }, random) {
    const homes = random.sample(range(doors), count);
    const residents = drawResidents(count, likeness, random).map(
      (token, turn) => ({ token, door: homes[turn] }),
    );
    return { doors, residents, visits: planVisits(homes, random), lookMs };
  },
  phases: ({ visits, lookMs }) => [
    { name: 'ready', ms: 600 },
    ...visits.map((opened, visit) => ({
      name: visitPhase(visit),
      ms: lookMs * opened.length,
    })),
    { name: 'wait', ms: 800 },
    answerPhase(),
  ],
  ...tapInOrder(
    ({ doors }) => range(doors),
    ({ residents }) => residents.map(({ door }) => door),
  ),
});
