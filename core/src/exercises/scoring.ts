import type { Trial, Verdict } from './types';

const lastOf = (item: readonly number[]) => Math.max(...item);

/**
 * Whether each decided item was right, in the order they were decided; `verdicts` is in question order.
 * A practice item waits for all its questions, so that a stream cut short is not skewed towards misses.
 * A placement item ends at its first miss.
 */
export function itemResults(
  trial: Trial,
  verdicts: readonly Verdict[],
): boolean[] {
  const missed = (item: readonly number[]) =>
    item.some(index => verdicts[index] === 'wrong');
  return trial.items
    .filter(
      item =>
        lastOf(item) < verdicts.length ||
        (trial.purpose === 'placement' && missed(item)),
    )
    .sort((first, second) => lastOf(first) - lastOf(second))
    .map(item => !missed(item));
}

export function isTrialOver(trial: Trial, verdicts: readonly Verdict[]) {
  return (
    verdicts.length === trial.questions.length ||
    (trial.purpose === 'placement' &&
      itemResults(trial, verdicts).includes(false))
  );
}
