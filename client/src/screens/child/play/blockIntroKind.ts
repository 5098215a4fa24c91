import { skillKeys, type AgeBand } from '@unaga/core';

const BLOCKS_BEFORE_REST = 3;

export type BlockIntroKind = 'begin' | 'next' | 'rest';

/**
 * `entryBlock` is the block at which the screen was opened. Under age 6 a rest
 * is suggested after every third block since then, unless only one is left.
 */
export function getBlockIntroKind(
  band: AgeBand,
  entryBlock: number,
  block: number,
): BlockIntroKind {
  const playedCount = block - entryBlock;
  if (playedCount === 0) {
    return 'begin';
  }
  const isRestDue =
    band === 'little' &&
    playedCount % BLOCKS_BEFORE_REST === 0 &&
    block < skillKeys.length - 1;
  return isRestDue ? 'rest' : 'next';
}
