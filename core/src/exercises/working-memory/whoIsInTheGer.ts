import { range, uniq, without } from 'es-toolkit';
import { z } from 'zod';
import type { PictureName } from '../../pictures';
import type { Random } from '../../random';
import { answerPhase, chanceOfMarking, markAll } from '../answers';
import { defineExercise } from '../define';
import { levelTable } from '../levelTable';
import { bestOf } from '../search';

const guests = [
  'camel-calf',
  'cow',
  'crane',
  'duck',
  'hedgehog',
  'herding-dog',
  'horse',
  'lamb',
  'marmot',
  'snow-leopard',
  'turtle',
  'yak',
] as const satisfies PictureName[];

export type Guest = (typeof guests)[number];

export interface Walk {
  guest: Guest;
  ger: number;
  enters: boolean;
}

export interface WhoIsInTheGer {
  gers: number;
  walks: Walk[];
  /** The ger that the child is asked about, which shows only at the end. */
  asked: number;
  inside: Guest[];
  options: Guest[];
  walkMs: number;
}

const settings = z.object({
  gers: z.int(),
  /** How many are in each ger at the end. It never holds more than one above that. */
  staying: z.int(),
  exits: z.int(),
  /** Fewer than the exits, so that someone who left is always among the options. */
  returns: z.int(),
  options: z.int(),
  walkMs: z.int(),
});
type Settings = z.infer<typeof settings>;

export const walkPhase = (walk: number) => `walk-${walk}`;

function comeAndGo(
  { gers, staying, exits, returns }: Settings,
  random: Random,
) {
  const strangers = random.shuffle(guests);
  const homes = range(gers).map((): Guest[] => []);
  const busiest = random.int(0, gers - 1);
  const exitsFrom = range(exits).map(exit => (busiest + exit) % gers);
  const walks: Walk[] = [];
  let away: Guest[] = [];
  let returnsDue = returns;

  function isPossible({ ger, enters }: Omit<Walk, 'guest'>) {
    const exitDue = exitsFrom.includes(ger);
    // Guests leave only a full ger, and never empty it, so the child cannot start afresh.
    return enters
      ? homes[ger].length < staying + Number(exitDue)
      : exitDue && homes[ger].length >= Math.max(staying, 2);
  }

  function arrival() {
    const rested = away.filter(guest => guest !== walks.at(-1)?.guest);
    if (returnsDue > 0 && rested.length > 0 && random.chance(0.6)) {
      returnsDue--;
      return random.pick(rested);
    }
    return strangers.splice(0, 1)[0];
  }

  const moves = range(gers).flatMap(ger =>
    [true, false].map(enters => ({ ger, enters })),
  );
  while (walks.length < gers * staying + 2 * exits) {
    const { ger, enters } = random.pick(moves.filter(isPossible));
    const guest = enters ? arrival() : random.pick(homes[ger]);
    if (enters) {
      homes[ger].push(guest);
      away = without(away, guest);
    } else {
      homes[ger] = without(homes[ger], guest);
      away.push(guest);
      exitsFrom.splice(exitsFrom.indexOf(ger), 1);
    }
    walks.push({ guest, ger, enters });
  }
  return { walks, homes, strangers, returnsDue };
}

export const whoIsInTheGer = defineExercise<WhoIsInTheGer, Settings>({
  id: 'who_is_in_the_ger',
  skillKey: 'working_memory',
  minAge: 3,
  view: 'set',
  feedbackMs: 1200,
  settings,
  levels: levelTable(
    ['gers', 'staying', 'exits', 'returns', 'options', 'walkMs'],
    [
      [1, 1, 0, 0, 3, 2400],
      [1, 1, 1, 0, 3, 2200],
      [1, 2, 1, 0, 4, 2000],
      [1, 2, 2, 0, 5, 1800],
      [1, 3, 1, 0, 6, 1800],
      [1, 3, 2, 0, 6, 1800],
      [1, 4, 1, 0, 8, 1800],
      [1, 4, 2, 0, 8, 1800],
      [1, 4, 3, 1, 8, 1800],
      [1, 5, 2, 0, 12, 1800],
      [1, 5, 3, 1, 12, 1700],
      [1, 5, 4, 2, 12, 1600],
      [2, 2, 4, 1, 8, 1700],
      [2, 2, 5, 2, 8, 1600],
      [2, 3, 2, 0, 12, 1700],
      [2, 3, 3, 1, 12, 1700],
      [2, 3, 4, 1, 12, 1650],
      [2, 3, 4, 2, 12, 1550],
      [2, 3, 4, 3, 12, 1400],
      [2, 3, 4, 3, 12, 1200],
    ],
  ),
  guessChance: ({ staying, options }) => chanceOfMarking(staying, options),
  ask(level, random) {
    const { walks, homes, strangers } = bestOf(
      80,
      () => comeAndGo(level, random),
      ({ returnsDue }) => returnsDue,
    );
    const asked = random.int(0, level.gers - 1);
    const seen = uniq(walks.map(({ guest }) => guest));
    return {
      gers: level.gers,
      walks,
      asked,
      inside: homes[asked],
      options: random.shuffle([...seen, ...strangers].slice(0, level.options)),
      walkMs: level.walkMs,
    };
  },
  phases: ({ walks, walkMs }) => [
    { name: 'ready', ms: 500 },
    ...walks.map((_, walk) => ({ name: walkPhase(walk), ms: walkMs })),
    answerPhase(),
  ],
  ...markAll(
    ({ options }) => options,
    ({ inside }) => inside,
  ),
});
