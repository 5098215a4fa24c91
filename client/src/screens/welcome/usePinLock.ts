import { useCallback, useState } from 'react';
import { useDevice } from '../../device/context';

/** Counted from the wait, not from the unlock time, since this device's clock may be wrong. */
export function usePinLock() {
  const { clock } = useDevice();
  const [untilMs, setUntilMs] = useState<number | null>(null);
  const lockFor = useCallback(
    (waitMs: number) =>
      setUntilMs(waitMs > 0 ? clock.now().getTime() + waitMs : null),
    [clock],
  );
  return { untilMs, lockFor };
}

export type PinLock = ReturnType<typeof usePinLock>;
