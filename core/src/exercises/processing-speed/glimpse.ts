import { range } from 'es-toolkit';
import { z } from 'zod';
import type { PictureName } from '../../pictures';
import { answerPhase, placesOf, tapInOrder } from '../answers';
import { defineExercise } from '../define';
import { levelTable } from '../levelTable';

const fliers = [
  'balloon',
  'butterfly',
  'duck',
  'eagle',
  'honeybee',
  'kite',
  'lady-beetle',
  'little-owl',
  'rocket',
] as const satisfies PictureName[];

type Flier = (typeof fliers)[number];
type Light = Extract<PictureName, 'star' | 'rainbow' | 'crescent-moon'>;

export interface Glimpse {
  flier: Flier;
  options: Flier[];
  /** What shows between the spokes around it; empty at levels without a star. */
  gaps: (Light | null)[];
  /** At 60 a second. */
  frames: number;
}

export const GAPS = 8;
export const LOOK = 'look';

const FRAME_MS = 1000 / 60;
/** The clouds part midway between two frames, so that jitter neither adds a frame nor drops one. */
export const PARTING_MS = 6.5 * FRAME_MS;
const COVERED_MS = 500;

export const closingMs = ({ frames }: Glimpse) =>
  PARTING_MS + frames * FRAME_MS;

/** What shows at the edge, easiest first: a moon has the star's colour, and a rainbow has not. */
export const edges = ['none', 'star', 'rainbow', 'crescent-moon'] as const;

const settings = z.object({
  edge: z.enum(edges),
  clutter: z.int(),
  options: z.int(),
  frames: z.int(),
});

const answersOf = ({ flier, gaps }: Glimpse) =>
  gaps.length > 0 ? [flier, gaps.indexOf('star')] : [flier];

export const glimpse = defineExercise<Glimpse, z.infer<typeof settings>>({
  id: 'glimpse',
  skillKey: 'processing_speed',
  minAge: 5,
  view: 'pick',
  settings,
  levels: levelTable(
    ['edge', 'clutter', 'options', 'frames'],
    [
      ['none', 0, 3, 66],
      ['none', 0, 3, 48],
      ['none', 0, 3, 34],
      ['none', 0, 3, 24],
      ['none', 0, 4, 18],
      ['none', 0, 4, 12],
      ['star', 0, 4, 22],
      ['star', 0, 4, 15],
      ['star', 0, 4, 12],
      ['rainbow', 3, 4, 13],
      ['rainbow', 7, 4, 12],
      ['rainbow', 7, 4, 9],
      ['crescent-moon', 3, 4, 12],
      ['crescent-moon', 3, 4, 10],
      ['crescent-moon', 5, 4, 10],
      ['crescent-moon', 7, 4, 9],
      ['crescent-moon', 7, 4, 7],
      ['crescent-moon', 7, 4, 6],
      ['crescent-moon', 7, 4, 5],
      ['crescent-moon', 7, 4, 4],
    ],
  ),
  guessChance: ({ edge, options }) =>
    1 / options / (edge === 'none' ? 1 : GAPS),
  ask({ edge, clutter, options: count, frames }, random) {
    const options = random.sample(fliers, count);
    const gaps: Glimpse['gaps'] =
      edge === 'none'
        ? []
        : [
            'star',
            ...range(GAPS - 1).map(gap => (gap < clutter ? edge : null)),
          ];
    return {
      flier: random.pick(options),
      options,
      gaps: random.shuffle(gaps),
      frames,
    };
  },
  phases: question => [
    { name: 'ready', ms: 900 },
    { name: LOOK, ms: Math.round(closingMs(question)) + COVERED_MS },
    answerPhase(),
  ],
  ...tapInOrder(({ options }) => options, answersOf),
  targets: ({ options, gaps }, taps) =>
    taps.length === 0 ? options : placesOf(gaps).map(String),
});
