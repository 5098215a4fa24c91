import { chunk, sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { PictureName } from '../../pictures';
import { answerPhase, placesOf, tapsOn } from '../answers';
import { defineExercise } from '../define';
import { FIELD, scatter, type Point, type Size } from '../geometry';
import { levelTable } from '../levelTable';

const unlike = [
  'automobile',
  'banana',
  'carrot',
  'deciduous-tree',
  'fish',
  'frog',
  'ger',
  'grapes',
  'horse',
  'rainbow',
  'sailboat',
  'soccer-ball',
  'sun',
  'umbrella',
] as const satisfies PictureName[];

/** Pictures that share their colours, so that only the outline tells them apart. */
const families = [
  [
    'banana',
    'bell',
    'carrot',
    'cat-face',
    'crescent-moon',
    'crown',
    'dumpling',
    'fire',
    'fox',
    'key',
    'star',
    'sun',
    'sunflower',
    'teddy-bear',
    'tiger-face',
  ],
  [
    'bear',
    'cow',
    'dog-face',
    'eagle',
    'elephant',
    'fiddle',
    'goat',
    'hedgehog',
    'horse',
    'lamb',
    'marmot',
    'owl',
    'snail',
    'wolf',
    'yak',
  ],
  [
    'automobile',
    'balloon',
    'bicycle',
    'butterfly',
    'drum',
    'kite',
    'lady-beetle',
    'mushroom',
    'rainbow',
    'red-apple',
    'rocket',
    'strawberry',
    'tulip',
    'watermelon',
    'wrapped-gift',
  ],
] as const satisfies PictureName[][];

type Motif = (typeof unlike)[number] | (typeof families)[number][number];

interface Patch extends Point {
  picture: Motif;
  /** Degrees. */
  turn: number;
  /** As a share of the largest. */
  scale: number;
}

export interface TwinRugs {
  /** The upper rug's, then the lower rug's, placed in the field. */
  patches: Patch[];
  patchSize: number;
  /** Either may be tapped; the hand shows the first. */
  twins: number[];
  windowMs: number | null;
}

const RUG_GAP = 12;
export const RUG: Size = {
  width: FIELD.width,
  height: (FIELD.height - RUG_GAP) / 2,
};
export const rugTops = [0, RUG.height + RUG_GAP];

const settings = z.object({
  perRug: z.int(),
  turned: z.boolean(),
  alike: z.boolean(),
  windowMs: z.int(),
});

function patchSizeFor(perRug: number) {
  if (perRug <= 3) {
    return perRug === 2 ? 116 : 96;
  }
  return perRug <= 6 ? 78 : 66;
}

export const quickTwin = defineExercise<TwinRugs, z.infer<typeof settings>>({
  id: 'quick_twin',
  skillKey: 'processing_speed',
  minAge: 3,
  view: 'pick',
  feedbackMs: 750,
  settings,
  levels: levelTable(
    ['perRug', 'turned', 'alike', 'windowMs'],
    [
      [2, false, false, 12000],
      [2, false, false, 8000],
      [3, false, false, 8000],
      [3, false, false, 6000],
      [3, false, false, 4500],
      [4, false, false, 5000],
      [4, false, false, 4200],
      [4, true, false, 4000],
      [5, true, false, 4400],
      [5, true, false, 4000],
      [5, true, false, 3600],
      [5, true, true, 4200],
      [5, true, true, 3800],
      [6, true, true, 4400],
      [6, true, true, 4000],
      [6, true, true, 3600],
      [7, true, true, 4200],
      [7, true, true, 3800],
      [7, true, true, 3400],
      [7, true, true, 3000],
    ],
  ),
  guessChance: ({ perRug }) => 1 / perRug,
  ask({ perRug, turned, alike, windowMs }, random) {
    const [twin, ...others] = random.sample<Motif>(
      alike ? random.pick(families) : unlike,
      2 * perRug - 1,
    );
    const patchSize = patchSizeFor(perRug);
    // Three large touch areas need the rug's whole width; their pictures still clear its border.
    const inset = { x: perRug === 3 ? 6 : 14, y: 14 };
    const cloth = {
      width: RUG.width - 2 * inset.x,
      height: RUG.height - 2 * inset.y,
    };

    const laid = chunk(others, perRug - 1).flatMap((own, rug) => {
      const pictures = [twin, ...own];
      return scatter(perRug, patchSize, random, cloth).map(
        ({ x, y }, place) => ({
          picture: pictures[place],
          x: inset.x + x,
          y: rugTops[rug] + inset.y + y,
          turn: turned ? random.int(-60, 60) : 0,
          scale: turned ? random.real(0.75, 1) : 1,
        }),
      );
    });
    // From the top down, which is the order that a screen reader follows.
    const patches = sortBy(laid, ['y', 'x']);
    const twins = random.shuffle(
      placesOf(patches).filter(patch => patches[patch].picture === twin),
    );
    return { patches, patchSize, twins, windowMs };
  },
  phases: ({ windowMs }) => [{ name: 'ready', ms: 500 }, answerPhase(windowMs)],
  targets: ({ patches }) => placesOf(patches).map(String),
  judge({ twins }, [tap], expired) {
    if (tap) {
      return twins.includes(Number(tap.target)) ? 'right' : 'wrong';
    }
    return expired ? 'wrong' : null;
  },
  solve: ({ twins }) => tapsOn([twins[0]]),
});
