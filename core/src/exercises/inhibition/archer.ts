import { range } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, pickOne } from '../answers';
import { defineStream } from '../define';
import { levelTable } from '../levelTable';
import { itemsOfRareAndCommon } from '../streams';

export interface Shot {
  bird: boolean;
  /** From the target's start to the moment its centre meets the line. */
  travelMs: number;
  /** How long before that moment a bird flies in. */
  warningMs: number;
  /** How long the target covers the line. */
  zoneMs: number;
}

export const BOW = 'bow';
/** The target rolls on this long past the line, and a shot then is late. */
export const LATE_MS = 250;

const settings = z.object({
  warningMs: z.int(),
  zoneMs: z.int(),
  travelMs: z.int(),
});

const SHOTS = 12;
const BIRDS = 3;
const OPENING_SHOTS = 2;

/** True for a bird. One may follow another, so that no shot after the opening ones is known to be safe. */
function birdsAmongShots(random: Random) {
  const birds = random.sample(range(OPENING_SHOTS, SHOTS), BIRDS);
  return range(SHOTS).map(shot => birds.includes(shot));
}

export const archer = defineStream<Shot, z.infer<typeof settings>>({
  id: 'archer',
  skillKey: 'inhibition',
  minAge: 6,
  view: 'motion',
  feedbackMs: 500,
  settings,
  levels: levelTable(
    ['warningMs', 'zoneMs', 'travelMs'],
    [
      [1100, 800, 1600],
      [900, 720, 1500],
      [760, 640, 1450],
      [640, 560, 1400],
      [550, 480, 1300],
      [500, 440, 1250],
      [460, 400, 1200],
      [420, 360, 1150],
      [400, 340, 1100],
      [380, 320, 1100],
      [360, 300, 1050],
      [345, 280, 1050],
      [330, 270, 1000],
      [315, 260, 1000],
      [300, 250, 950],
      [288, 240, 950],
      [276, 230, 900],
      [264, 220, 900],
      [252, 210, 850],
      [240, 200, 800],
    ],
  ),
  deal(timing, random, purpose) {
    const birds =
      purpose === 'lesson'
        ? [false, false, true, false]
        : birdsAmongShots(random);
    return {
      questions: birds.map(bird => ({ bird, ...timing })),
      items: itemsOfRareAndCommon(birds, random, 1),
    };
  },
  phases: ({ bird, travelMs, warningMs, zoneMs }) => [
    { name: 'ready', ms: 450 },
    {
      name: 'approach',
      ms: travelMs - (bird ? warningMs : zoneMs / 2),
      open: true,
    },
    ...(bird
      ? [{ name: 'warning', ms: warningMs - zoneMs / 2, open: true }]
      : []),
    answerPhase(zoneMs),
    { name: 'late', ms: LATE_MS, open: true },
  ],
  ...pickOne(
    () => [BOW],
    ({ bird }) => (bird ? null : BOW),
  ),
});
