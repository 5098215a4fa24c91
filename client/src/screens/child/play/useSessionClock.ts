import { elapse, idleLimitMs, turnDay } from '@unaga/core';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useDevice } from '../../../device/context';
import type { Rule } from '../../../sync/practiceController';

const TICK_MS = 5000;

interface Ticking {
  running: boolean;
  activeMs: number;
  nextDeadlineMs: number;
}

/** Feeds active time to the session. Returns a function that brings it up to this instant. */
export function useSessionClock(
  { running, activeMs, nextDeadlineMs }: Ticking,
  apply: (rule: Rule) => void,
) {
  const { clock } = useDevice();
  const countedTo = useRef(0);

  useLayoutEffect(() => {
    countedTo.current = clock.monotonic();
  }, [clock, running]);

  function catchUp() {
    const now = clock.monotonic();
    // A longer gap means that the app was frozen, not that the child played.
    const ms = Math.min(now - countedTo.current, idleLimitMs(false));
    countedTo.current = now;
    apply(before => elapse(before, ms));
    apply(turnDay);
  }

  const tick = useEffectEvent(catchUp);
  useEffect(() => {
    if (running) {
      const timer = setInterval(
        () => tick(),
        Math.ceil(Math.min(TICK_MS, nextDeadlineMs)),
      );
      return () => clearInterval(timer);
    }
  }, [running, activeMs, nextDeadlineMs]);

  return catchUp;
}
