import {
  createRandom,
  type Exercise,
  type Purpose,
  type Trial,
} from '@unaga/core';
import { maxBy, meanBy, range } from 'es-toolkit';
import { blindPlayers, playBlind } from '../../core/test/support/players';
import { questionTimes } from './pace';

/** A real trial, with how often each question is guessed and how long it takes. */
export interface MeasuredTrial {
  trial: Trial;
  guesses: number[];
  times: { right: number; wrong: number }[];
}

export type TrialSource = (
  exercise: Exercise,
  level: number,
  purpose: Purpose,
) => MeasuredTrial[];

const TRIALS_PER_LEVEL = 24;
const GUESSES_PER_QUESTION = 12;

export const chanceOfItem = (
  item: number[],
  guesses: number[],
  knowing: number,
) =>
  item.reduce(
    (chance, question) =>
      chance * (knowing + (1 - knowing) * guesses[question]),
    1,
  );

/** Deals from the real generators, and measures guessing through the real judges. */
export function realTrials(seed: number): TrialSource {
  const random = createRandom(seed);
  const measured = new Map<string, MeasuredTrial[]>();

  function measure(exercise: Exercise, level: number, purpose: Purpose) {
    const trials = range(TRIALS_PER_LEVEL).map(() =>
      exercise.generate(level, random.seed(), purpose),
    );
    const asksToHoldStill = trials[0].questions.some(
      question => exercise.solve(question).length === 0,
    );
    const guessers = asksToHoldStill
      ? [blindPlayers.mostly, blindPlayers.halfTheTime]
      : [blindPlayers.random];

    const byGuesser = guessers.map(guesser =>
      trials.map(trial => ({
        trial,
        guesses: trial.questions.map(question =>
          meanBy(range(GUESSES_PER_QUESTION), () =>
            Number(
              playBlind(exercise, question, guesser, random).verdict ===
                'right',
            ),
          ),
        ),
        times: trial.questions.map(question =>
          questionTimes(exercise, trial, question),
        ),
      })),
    );
    return maxBy(byGuesser, all =>
      meanBy(all, ({ trial, guesses }) =>
        chanceOfItem(trial.items[0], guesses, 0),
      ),
    );
  }

  return (exercise, level, purpose) => {
    const key = `${exercise.id}/${level}/${purpose}`;
    if (!measured.has(key)) {
      measured.set(key, measure(exercise, level, purpose));
    }
    return measured.get(key);
  };
}

/** The baseline: every item is one pick among three. */
export const picksAmongThree: TrialSource = (_exercise, _level, purpose) => [
  {
    trial: { purpose, questions: [null], items: [[0]] },
    guesses: [1 / 3],
    times: [{ right: 5400, wrong: 6200 }],
  },
];
