import type { Outcome } from '../../../player/scene';

/** Whether the scene now shows the answer, and the reason for it. */
export const isExplained = (outcome: Outcome | null) =>
  outcome === 'right' || outcome === 'shown';
