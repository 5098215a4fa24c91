import { range } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, pickOne, placesOf } from '../answers';
import { defineExercise } from '../define';
import { inks } from '../figures';
import { levelTable } from '../levelTable';
import { solidShapes, toys, type FigureToken, type Token } from '../tokens';

export interface WhatChanged {
  before: Token[];
  after: Token[];
  changed: number;
  lookMs: number;
}

/** How long the curtain takes to open or close. */
export const CURTAIN_MS = 260;
/** Long enough for the after-image to fade, so that the change cannot be seen as a flicker. */
const HIDDEN_MS = 900;

const settings = z.object({
  things: z.int(),
  /** How many of a figure's features may be the one that changes; 0 shows toys instead. */
  features: z.int(),
  lookMs: z.int(),
});

const featuresBySubtlety = ['ink', 'shape', 'emblem'] as const;
const emblems = ['circle', 'triangle', 'star', 'heart', 'moon'] as const;

/**
 * A value for each thing and a last one to change to. They come out of one bag,
 * so that a repeated or a lone value hardly hints at the change, before it or after.
 */
function drawWithSpare<Value>(
  values: readonly Value[],
  things: number,
  random: Random,
) {
  const copies = Math.ceil((things + 1) / values.length);
  return random.sample(
    range(copies).flatMap(() => values),
    things + 1,
  );
}

function changeToy(things: number, random: Random) {
  const [changedTo, ...before] = random.sample(toys, things + 1);
  return { before, changed: random.int(0, things - 1), changedTo };
}

function changeFigure(things: number, features: number, random: Random) {
  const inPlay = featuresBySubtlety.slice(0, features);
  const drawn = {
    ink: drawWithSpare(inks, things, random),
    shape: drawWithSpare(solidShapes, things, random),
    emblem: drawWithSpare(emblems, things, random),
  };
  const before = range(things).map((place): FigureToken => ({
    shape: drawn.shape[place],
    ink: drawn.ink[place],
    ...(inPlay.includes('emblem') && { emblem: drawn.emblem[place] }),
  }));

  const feature = random.pick(inPlay);
  const spare = drawn[feature][things];
  const changed = random.pick(
    range(things).filter(place => drawn[feature][place] !== spare),
  );
  return {
    before,
    changed,
    changedTo: { ...before[changed], [feature]: spare },
  };
}

export const whatChanged = defineExercise<
  WhatChanged,
  z.infer<typeof settings>
>({
  id: 'what_changed',
  skillKey: 'visual_memory',
  minAge: 3,
  placementFromAge: 3,
  view: 'pick',
  feedbackMs: 1100,
  settings,
  levels: levelTable(
    ['things', 'features', 'lookMs'],
    [
      [3, 0, 4000],
      [3, 0, 3000],
      [4, 0, 3500],
      [4, 0, 2500],
      [4, 1, 2200],
      [4, 1, 1500],
      [5, 1, 2000],
      [5, 1, 1500],
      [5, 1, 1100],
      [6, 1, 1800],
      [6, 1, 1400],
      [6, 2, 2000],
      [6, 2, 1500],
      [7, 2, 1800],
      [7, 2, 1400],
      [8, 2, 1500],
      [7, 3, 2000],
      [8, 3, 2000],
      [8, 3, 1500],
      [8, 3, 1000],
    ],
  ),
  guessChance: ({ things }) => 1 / things,
  ask({ things, features, lookMs }, random) {
    const { before, changed, changedTo } =
      features === 0
        ? changeToy(things, random)
        : changeFigure(things, features, random);
    const after = before.map((token, place) =>
      place === changed ? changedTo : token,
    );
    return { before, after, changed, lookMs };
  },
  phases: ({ lookMs }) => [
    { name: 'ready', ms: 450 },
    { name: 'look', ms: CURTAIN_MS + lookMs },
    { name: 'hidden', ms: CURTAIN_MS + HIDDEN_MS },
    answerPhase(),
  ],
  ...pickOne(
    ({ after }) => placesOf(after),
    ({ changed }) => changed,
  ),
});
