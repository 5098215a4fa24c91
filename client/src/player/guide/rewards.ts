import type { Purpose, Verdict } from '@unaga/core';

/** What the guide shows of the answers given in one exercise. */
export interface Rewards {
  flowerCount: number;
  /** Consecutive right answers in scored practice. */
  streak: number;
}

export const initialRewards: Rewards = { flowerCount: 0, streak: 0 };

/** A placement answer has the same effect whatever its `verdict`, so that none is marked wrong. */
export function countAnswer(
  { flowerCount, streak }: Rewards,
  purpose: Purpose,
  verdict: Verdict,
): Rewards {
  const isRight = verdict === 'right';
  return {
    flowerCount: flowerCount + (isRight || purpose === 'placement' ? 1 : 0),
    streak: isRight && purpose === 'practice' ? streak + 1 : 0,
  };
}
