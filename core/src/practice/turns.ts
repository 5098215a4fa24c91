import type { Purpose } from '../exercises';

/** In a demonstration the foal plays. A try is the child's, but unscored. */
export type TurnKind = 'demonstration' | 'try' | 'scored';

export interface Turn {
  kind: TurnKind;
  triesLeft: number;
  /** Right tries in a row during a lesson, and misses in a row after it. */
  run: number;
}

const LESSON_TRIES = { placement: 1, practice: 6 };
const RIGHT_TRIES_TO_PASS = 2;
const MISSES_BEFORE_HELP = 3;
const scored: Turn = { kind: 'scored', triesLeft: 0, run: 0 };

type ScoredPurpose = Exclude<Purpose, 'lesson'>;

export const firstTurn = (purpose: ScoredPurpose, taught: boolean): Turn =>
  taught
    ? scored
    : { kind: 'demonstration', triesLeft: LESSON_TRIES[purpose], run: 0 };

const runOf = (outcome: boolean, before: number, results: readonly boolean[]) =>
  results.reduce((run, result) => (result === outcome ? run + 1 : 0), before);

/** What follows a turn whose items came out as `results`. */
export function nextTurn(
  turn: Turn,
  results: readonly boolean[],
  purpose: ScoredPurpose,
): Turn {
  switch (turn.kind) {
    case 'demonstration':
      return turn.triesLeft > 0 ? { ...turn, kind: 'try' } : scored;
    case 'try': {
      const run = runOf(true, turn.run, results);
      const triesLeft = turn.triesLeft - results.length;
      return run >= RIGHT_TRIES_TO_PASS || triesLeft <= 0
        ? scored
        : { kind: 'try', triesLeft, run };
    }
    case 'scored': {
      const run = runOf(false, turn.run, results);
      // Help in a test would tell the child that the answers were wrong.
      const needsHelp = purpose === 'practice' && run >= MISSES_BEFORE_HELP;
      return needsHelp
        ? { ...scored, kind: 'demonstration' }
        : { ...scored, run };
    }
  }
}
