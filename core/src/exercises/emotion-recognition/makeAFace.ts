import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, tapsOn } from '../answers';
import { defineExercise } from '../define';
import { levelTable } from '../levelTable';
import {
  children,
  feelings,
  type FacePart,
  type Feeling,
  type Look,
  type Person,
} from './faces';

export interface Piece extends Look {
  id: string;
  part: FacePart;
}

export interface MakeAFace {
  friend: Person;
  /** Whose felt portrait the child completes. */
  sitter: Person;
  model: Record<FacePart, Look>;
  /** One row for each missing part, from the top of the face down. */
  rows: Piece[][];
  /** How long the friend shows the feeling before hiding; null if the friend stays in view. */
  lookMs: number | null;
}

const partsByCount: FacePart[][] = [
  ['mouth'],
  ['brows', 'mouth'],
  ['brows', 'eyes', 'mouth'],
];

/** The mouths that people really wear under each feeling's eyes. Every mouth comes twice, so none is the likelier. */
const blendedMouths: Record<Feeling, Feeling[]> = {
  happy: ['surprised', 'disgusted'],
  sad: ['happy', 'scared'],
  angry: ['sad', 'disgusted'],
  scared: ['angry', 'sad'],
  surprised: ['happy', 'scared'],
  disgusted: ['angry', 'surprised'],
};

const SHADES = [0.5, 1];

const isWideEyed = ({ feeling }: Look) =>
  feeling === 'scared' || feeling === 'surprised';

function fits({ model }: MakeAFace, piece: Piece) {
  const wanted = model[piece.part];
  // Fear and surprise both open the eyes wide, so either pair serves for either.
  return piece.part === 'eyes' && isWideEyed(wanted)
    ? isWideEyed(piece)
    : piece.feeling === wanted.feeling && piece.strength === wanted.strength;
}

export const placedPieces = ({ rows }: MakeAFace, ids: readonly string[]) =>
  rows.flat().filter(({ id }) => ids.includes(id));

const inFull = (feeling: Feeling): Look => ({ feeling, strength: 1 });

/** The wanted mouth and two others, each slight and strong side by side. */
function shadedMouths(wanted: Feeling, random: Random): Look[] {
  const others = random.sample(
    feelings.filter(feeling => feeling !== wanted),
    2,
  );
  return random
    .shuffle([wanted, ...others])
    .flatMap(feeling => SHADES.map(strength => ({ feeling, strength })));
}

const settings = z.object({
  parts: z.int(),
  choices: z.int(),
  /** How many feelings the choices are drawn from. */
  feelings: z.int(),
  /** In a blend the mouth shows another feeling than the eyes; with shades its strength counts too. */
  model: z.enum(['plain', 'blend', 'shades']),
  lookMs: z.int().nullable(),
});

export const makeAFace = defineExercise<MakeAFace, z.infer<typeof settings>>({
  id: 'make_a_face',
  skillKey: 'emotion_recognition',
  minAge: 3,
  view: 'board',
  feedbackMs: 1200,
  settings,
  levels: levelTable(
    ['parts', 'choices', 'feelings', 'model', 'lookMs'],
    [
      [1, 2, 3, 'plain', null],
      [1, 3, 3, 'plain', null],
      [2, 2, 3, 'plain', null],
      [2, 3, 4, 'plain', null],
      [2, 4, 4, 'plain', null],
      [3, 3, 5, 'plain', null],
      [3, 4, 5, 'plain', null],
      [3, 4, 5, 'plain', 4000],
      [3, 5, 5, 'plain', 2500],
      [3, 6, 6, 'plain', 1800],
      [3, 6, 6, 'blend', 4000],
      [3, 6, 6, 'blend', 2800],
      [3, 6, 6, 'blend', 2000],
      [3, 6, 6, 'blend', 1400],
      [3, 6, 6, 'shades', 2600],
      [3, 6, 6, 'shades', 2000],
      [3, 6, 6, 'shades', 1500],
      [3, 6, 6, 'shades', 1100],
      [3, 6, 6, 'shades', 800],
      [3, 6, 6, 'shades', 550],
    ],
  ),
  guessChance: ({ parts, choices }) => (parts === 3 ? 2 : 1) / choices ** parts,
  ask(level, random) {
    const [friend, sitter] = random.sample(children, 2);
    // Every row offers the same feelings; otherwise the one common to all would be the answer.
    const offered = random.sample(
      feelings.slice(0, level.feelings),
      level.choices,
    );
    const upper = inFull(random.pick(offered));
    const shaded = level.model === 'shades';
    const mouth =
      level.model === 'plain'
        ? upper
        : {
            feeling: random.pick(blendedMouths[upper.feeling]),
            strength: shaded ? random.pick(SHADES) : 1,
          };
    const looksFor = (part: FacePart) =>
      shaded && part === 'mouth'
        ? shadedMouths(mouth.feeling, random)
        : random.shuffle(offered).map(inFull);

    return {
      friend,
      sitter,
      model: { brows: upper, eyes: upper, mouth },
      rows: partsByCount[level.parts - 1].map(part =>
        looksFor(part).map((look, place) => ({
          ...look,
          part,
          id: `${part}-${place}`,
        })),
      ),
      lookMs: level.lookMs,
    };
  },
  phases: ({ lookMs }) => [
    ...(lookMs === null
      ? []
      : [
          { name: 'ready', ms: 700 },
          { name: 'look', ms: lookMs },
        ]),
    answerPhase(),
  ],
  targets: ({ rows }, taps) =>
    rows
      .map(row => row.map(({ id }) => id))
      .filter(ids => !taps.some(({ target }) => ids.includes(target)))
      .flat(),
  judge(question, taps) {
    const placed = placedPieces(
      question,
      taps.map(({ target }) => target),
    );
    if (!placed.every(piece => fits(question, piece))) {
      return 'wrong';
    }
    return placed.length === question.rows.length ? 'right' : null;
  },
  solve: ({ rows, model }) =>
    tapsOn(
      rows
        .flat()
        .filter(
          ({ part, feeling, strength }) =>
            feeling === model[part].feeling &&
            strength === model[part].strength,
        )
        .map(({ id }) => id),
    ),
});
