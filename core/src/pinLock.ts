import { MINUTE_MS } from './days';

export interface PinMisses {
  failedPins: number;
  lockedUntil: string | null;
}

const MISSES_TO_LOCK = 5;
export const LOCK_MS = 15 * MINUTE_MS;

export const noMisses: PinMisses = { failedPins: 0, lockedUntil: null };

export const isLocked = ({ lockedUntil }: PinMisses, now: Date) =>
  lockedUntil !== null && Date.parse(lockedUntil) > now.getTime();

/** For a miss while unlocked. A lock that has ended clears the count. */
export function afterMiss(before: PinMisses, now: Date): PinMisses {
  const failedPins = before.lockedUntil ? 1 : before.failedPins + 1;
  const locks = failedPins >= MISSES_TO_LOCK;
  return {
    failedPins,
    lockedUntil: locks ? new Date(now.getTime() + LOCK_MS).toISOString() : null,
  };
}
