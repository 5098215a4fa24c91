import { isEqual, range, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, placesOf, tapInOrder } from '../answers';
import { defineExercise } from '../define';
import type { Ink, Shape } from '../figures';
import { levelTable } from '../levelTable';
import { clearInks, hangingShapes } from './clearFigures';

export interface Bead {
  shape: Shape;
  ink: Ink;
  small: boolean;
}

/** One pattern along the string, and the features that follow it. */
interface Strand {
  features: (keyof Bead)[];
  /** How many beads each of its repeats takes, in order; the last may run past the string's end. */
  repeats: number[];
}

export interface BeadString {
  beads: Bead[];
  options: Bead[];
  /** The options to thread, in order. */
  answers: number[];
  strands: Strand[];
}

const settings = z.object({
  /** The length of each independent pattern, longest first. */
  cycles: z.array(z.union([z.int(), z.literal('growing')])).readonly(),
  gaps: z.int(),
  /** Whether the other beads of the pattern are offered too. */
  rivals: z.boolean(),
});
type Settings = z.infer<typeof settings>;

const FEWEST_OPTIONS = 3;
const unitsByLength: Record<number, string[]> = {
  2: ['01'],
  3: ['001', '011', '012'],
  4: ['0011', '0001', '0102', '0112', '0121', '0122'],
  5: ['00011', '00101', '01011', '01021', '01122', '01202'],
};
const growingRepeats = [
  (run: number) => '0' + '1'.repeat(run),
  (run: number) => '0'.repeat(run) + '1',
];

/** A pattern's repeats, each a string with one value a bead, and enough of them for any string. */
function repeatsOf(
  cycle: Settings['cycles'][number],
  mostValues: number,
  random: Random,
) {
  if (cycle === 'growing') {
    return range(1, 6).map(random.pick(growingRepeats));
  }
  const unit = random.pick(
    unitsByLength[cycle].filter(
      values => uniq([...values]).length <= mostValues,
    ),
  );
  return range(8).map(() => unit);
}

/** Every cycle is shown twice. A growing pattern is shown three times, and stops where its run must be counted. */
function shownCount(cycles: Settings['cycles'], random: Random) {
  const [longest] = cycles;
  return longest === 'growing'
    ? random.int(12, 13)
    : 2 * longest + random.int(0, Math.min(longest - 1, 2));
}

function ask({ cycles, gaps, rivals }: Settings, random: Random): BeadString {
  const someShapes = random.shuffle(hangingShapes);
  const someInks = random.shuffle(clearInks);
  const [shapeStrand, inkStrand] =
    cycles.length > 1 ? random.shuffle([0, 1]) : [0, 0];
  const smallValue = random.int(0, 1);
  const beadOf = (values: number[]): Bead => ({
    shape: someShapes[values[shapeStrand]],
    ink: someInks[values[inkStrand]],
    small: values[2] === smallValue,
  });

  // Three values only where every combination still fits the tray.
  const repeats = cycles.map((cycle, strand) =>
    repeatsOf(cycle, strand === 0 && cycles.length < 3 ? 3 : 2, random),
  );
  const patterns = repeats.map(strand => [...strand.join('')].map(Number));
  const shown = shownCount(cycles, random);
  const string = range(shown + gaps).map(place =>
    patterns.map(pattern => pattern[place]),
  );

  function offered() {
    if (!rivals) {
      return [string[shown], [2], [3]];
    }
    if (cycles.length === 1) {
      return range(FEWEST_OPTIONS).map(value => [value]);
    }
    return patterns.reduce<number[][]>(
      (partial, pattern) => {
        const values = random.shuffle(uniq(pattern));
        return partial.flatMap(before =>
          values.map(value => [...before, value]),
        );
      },
      [[]],
    );
  }
  // A full tray stays sorted by feature, so that a bead is quick to find.
  const options = cycles.length > 1 ? offered() : random.shuffle(offered());

  return {
    beads: string.slice(0, shown).map(beadOf),
    options: options.map(beadOf),
    answers: string
      .slice(shown)
      .map(values => options.findIndex(option => isEqual(option, values))),
    strands: repeats.map((ofStrand, strand) => ({
      features: (['shape', 'ink', 'small'] as const).filter(
        (_, feature) => [shapeStrand, inkStrand, 2][feature] === strand,
      ),
      repeats: ofStrand.map(repeat => repeat.length),
    })),
  };
}

export const beadString = defineExercise<BeadString, Settings>({
  id: 'bead_string',
  skillKey: 'logic',
  minAge: 3,
  view: 'order',
  feedbackMs: 1400,
  settings,
  levels: levelTable(
    ['cycles', 'gaps', 'rivals'],
    [
      [[2], 1, false],
      [[2], 1, true],
      [[2], 2, true],
      [[3], 1, true],
      [[3], 2, true],
      [[4], 3, true],
      [[5], 3, true],
      [['growing'], 3, true],
      [[3, 2], 2, true],
      [[3, 2], 3, true],
      [[4, 3], 2, true],
      [[4, 3], 3, true],
      [[5, 3], 3, true],
      [[5, 4], 4, true],
      [['growing', 3], 3, true],
      [[4, 3, 2], 2, true],
      [[4, 3, 2], 4, true],
      [[5, 3, 2], 4, true],
      [[5, 4, 3], 3, true],
      [[5, 4, 3], 4, true],
    ],
  ),
  guessChance: () => 1 / FEWEST_OPTIONS,
  ask,
  phases: () => [answerPhase()],
  ...tapInOrder(
    ({ options }) => placesOf(options),
    ({ answers }) => answers,
    { repeats: true },
  ),
});
