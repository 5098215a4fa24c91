import type { Trial, Verdict } from './types';

export interface Score {
  correct: number;
  total: number;
}

/** Counts the items whose questions have all been answered; `verdicts` is in question order. */
export function scoreTrial(trial: Trial, verdicts: readonly Verdict[]): Score {
  const answered = trial.items.filter(item =>
    item.every(index => index < verdicts.length),
  );
  const right = answered.filter(item =>
    item.every(index => verdicts[index] === 'right'),
  );
  return { correct: right.length, total: answered.length };
}

/** A placement item ends at its first miss. Null while it is still open. */
export function placementVerdict(
  trial: Trial,
  verdicts: readonly Verdict[],
): Verdict | null {
  const [item] = trial.items;
  if (item.some(index => verdicts[index] === 'wrong')) {
    return 'wrong';
  }
  return item.every(index => verdicts[index] === 'right') ? 'right' : null;
}
