import { chunk, range, takeRight, uniq } from 'es-toolkit';
import { z } from 'zod';
import { answerPhase, placesOf, tapsOn } from '../answers';
import { defineStream } from '../define';
import { levelTable } from '../levelTable';
import { serveSpells, type Serving, type Treat } from './treats';

/** When the yak's thought shows its favourite, most helpful first. */
export const hints = ['always', 'atShift', 'never'] as const;

export interface Meal extends Serving {
  /** The yak's thought shows the favourite from the start. */
  hinted: boolean;
  /** Nothing so far tells which dish is liked, so the child may try them in turn, unscored. */
  exploring: boolean;
  /** A right answer reveals the favourite. */
  explains: boolean;
  /** The last treats liked. Old ones stay for the meal of a shift, or their going would announce it. */
  reminders: Treat[];
  /** In a lesson the hand first offers the old favourite, to show it being refused. */
  slip: number | null;
  serveMs: number;
  windowMs: number | null;
}

const settings = z.object({
  hint: z.enum(hints),
  features: z.int(),
  shiftsFeature: z.boolean(),
  reminders: z.int(),
  dishes: z.int(),
  windowMs: z.int().nullable(),
});

const SERVE_MS = 300;
const NEW_HINT_MS = 1400;

export const secretFavourite = defineStream<Meal, z.infer<typeof settings>>({
  id: 'secret_favourite',
  skillKey: 'flexibility',
  minAge: 3,
  view: 'pick',
  feedbackMs: 750,
  settings,
  levels: levelTable(
    ['hint', 'features', 'shiftsFeature', 'reminders', 'dishes', 'windowMs'],
    [
      ['always', 1, false, 0, 2, null],
      ['atShift', 1, false, 0, 2, null],
      ['atShift', 1, false, 0, 3, null],
      ['never', 1, false, 0, 2, null],
      ['never', 1, false, 0, 3, null],
      ['never', 2, false, 2, 3, null],
      ['never', 2, true, 2, 3, null],
      ['never', 2, true, 1, 3, null],
      ['never', 2, true, 0, 3, null],
      ['never', 2, true, 0, 4, null],
      ['never', 3, true, 1, 3, null],
      ['never', 3, true, 0, 3, null],
      ['never', 3, true, 0, 4, null],
      ['never', 3, true, 0, 4, 5000],
      ['never', 3, true, 0, 4, 3800],
      ['never', 4, true, 0, 4, 6000],
      ['never', 4, true, 0, 4, 4800],
      ['never', 4, true, 0, 4, 3900],
      ['never', 4, true, 0, 4, 3200],
      ['never', 4, true, 0, 4, 2600],
    ],
  ),
  deal(level, random, purpose) {
    const { hint, features, dishes, windowMs } = level;
    const lesson = purpose === 'lesson';
    // One liked treat names a food. It takes two to tell which of several features counts.
    const clues = hint === 'never' ? Math.min(features, 2) : 0;
    const run = dishes === 2 ? 2 : 1;
    // The opening treat may also fit the last stream's favourite, and so pass unnoticed.
    const cluesIn = (spell: number) =>
      clues === 2 && spell === 0 && !lesson ? 3 : clues;
    const lengths = range(lesson || features > 1 ? 2 : 3).map(spell =>
      lesson
        ? Math.max(2, clues + run)
        : cluesIn(spell) + random.int(2, clues > 0 ? 3 : 4),
    );
    const remembered = lesson && features > 1 ? clues : level.reminders;

    const spells = serveSpells(lengths, level, random);
    const questions = spells.flatMap((spell, order) =>
      spell.map((serving, turn) => ({
        ...serving,
        hinted: hint === 'always' || (hint === 'atShift' && turn === 0),
        exploring: turn < cluesIn(order),
        explains: features === 1 || (lesson && turn > 0),
        reminders: takeRight(
          turn > 0 ? spell.slice(0, turn) : (spells[order - 1] ?? []),
          remembered,
        ).map(({ treats, liked }) => treats[liked]),
        slip: lesson && clues > 0 && turn === 0 ? serving.former : null,
        serveMs: hint !== 'never' && turn === 0 ? NEW_HINT_MS : SERVE_MS,
        windowMs: lesson ? null : windowMs,
      })),
    );
    const scored = placesOf(questions).filter(
      meal => !questions[meal].exploring,
    );
    return {
      questions,
      items: chunk(scored, run).filter(item => item.length === run),
    };
  },
  phases: ({ serveMs, windowMs }) => [
    { name: 'serve', ms: serveMs },
    answerPhase(windowMs),
  ],
  targets: ({ treats }) => placesOf(treats).map(String),
  judge({ liked, exploring }, taps, expired) {
    const offered = taps.map(({ target }) => Number(target));
    if (offered.at(-1) === liked) {
      return 'right';
    }
    const knewBetter = exploring
      ? uniq(offered).length < offered.length
      : offered.length > 0;
    return knewBetter || expired ? 'wrong' : null;
  },
  solve: ({ liked, slip }) => tapsOn(slip === null ? [liked] : [slip, liked]),
});
