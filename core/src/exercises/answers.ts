import { range } from 'es-toolkit';
import type { Phase, Play, Tap } from './types';

type Answering<Question> = Omit<Play<Question>, 'phases'>;
type Targets<Question> = (question: Question) => readonly (string | number)[];

export const ANSWER = 'answer';

/** The usual last phase; untimed without `ms`. */
export const answerPhase = (ms?: number | null): Phase =>
  ms ? { name: ANSWER, open: true, ms } : { name: ANSWER, open: true };

export const tapsOn = (targets: readonly (string | number)[]): Tap[] =>
  targets.map(target => ({ target: String(target), phase: ANSWER }));

/** Names targets by their place in a list. */
export const placesOf = (items: readonly unknown[]) => range(items.length);

const isEarly = (tap: Tap) => tap.phase !== ANSWER;

function untapped(options: readonly (string | number)[], taps: readonly Tap[]) {
  return options
    .map(String)
    .filter(option => !taps.some(tap => tap.target === option));
}

/** One tap decides. With a null answer the child must hold still until time runs out. */
export function pickOne<Question>(
  options: Targets<Question>,
  answer: (question: Question) => string | number | null,
): Answering<Question> {
  return {
    targets: question => options(question).map(String),
    judge(question, [tap], expired) {
      const wanted = answer(question);
      if (tap) {
        return wanted !== null && !isEarly(tap) && tap.target === String(wanted)
          ? 'right'
          : 'wrong';
      }
      if (!expired) {
        return null;
      }
      return wanted === null ? 'right' : 'wrong';
    },
    solve(question) {
      const wanted = answer(question);
      return tapsOn(wanted === null ? [] : [wanted]);
    },
  };
}

function collect<Question>(
  answers: Targets<Question>,
  fits: (wanted: string[], target: string, turn: number) => boolean,
): Omit<Answering<Question>, 'targets'> {
  return {
    judge(question, taps, expired) {
      const wanted = answers(question).map(String);
      if (
        taps.some(
          (tap, turn) => isEarly(tap) || !fits(wanted, tap.target, turn),
        )
      ) {
        return 'wrong';
      }
      if (taps.length === wanted.length) {
        return 'right';
      }
      return expired ? 'wrong' : null;
    },
    solve: question => tapsOn(answers(question)),
  };
}

/** Every answer, in any order. The first stray tap ends the question, so there is nothing to confirm. */
export function markAll<Question>(
  options: Targets<Question>,
  answers: Targets<Question>,
): Answering<Question> {
  return {
    targets: (question, taps) => untapped(options(question), taps),
    ...collect(answers, (wanted, target) => wanted.includes(target)),
  };
}

/** How often blind tapping passes `markAll`. */
export const chanceOfMarking = (answers: number, options: number) =>
  range(answers).reduce(
    (chance, found) => (chance * (answers - found)) / (options - found),
    1,
  );

/** The answers in their order. An option that cannot come twice stops responding once tapped. */
export function tapInOrder<Question>(
  options: Targets<Question>,
  answers: Targets<Question>,
  { repeats } = { repeats: false },
): Answering<Question> {
  return {
    targets: (question, taps) =>
      untapped(options(question), repeats ? [] : taps),
    ...collect(answers, (wanted, target, turn) => wanted[turn] === target),
  };
}

/** How often blind tapping passes `tapInOrder` without repeats. */
export const chanceOfOrdering = (answers: number, options: number) =>
  range(answers).reduce((chance, found) => chance / (options - found), 1);
