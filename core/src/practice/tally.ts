import type { Score } from './adaptation';

/** What one answered question adds: the items that it decided, often none in a stream. */
export interface Scored {
  results: boolean[];
  reactionMs: number | null;
}

export interface Tally extends Score {
  reactions: number;
  reactionMsSum: number;
}

export const emptyTally: Tally = {
  correct: 0,
  total: 0,
  reactions: 0,
  reactionMsSum: 0,
};

export const withScored = (
  tally: Tally,
  { results, reactionMs }: Scored,
): Tally => ({
  correct: tally.correct + results.filter(Boolean).length,
  total: tally.total + results.length,
  reactions: tally.reactions + Number(reactionMs !== null),
  reactionMsSum: tally.reactionMsSum + (reactionMs ?? 0),
});

export const attemptFigures = ({
  correct,
  total,
  reactions,
  reactionMsSum,
}: Tally) => ({
  correct,
  total,
  reactionMsAvg: Math.round(reactionMsSum / Math.max(reactions, 1)),
});
