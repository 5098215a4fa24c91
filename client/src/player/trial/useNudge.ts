import type { AgeBand } from '@unaga/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePlayer } from '../context';

const idleTimeoutsMs: Record<AgeBand, number | null> = {
  little: 7000,
  middle: 20_000,
  teen: null,
};

interface Options {
  /** Identifies the awaited tap. Null while no answer is awaited. */
  inputKey: string | null;
  hasDeadline: boolean;
  onIdle(): void;
}

/** Counts the reminders for the awaited tap: one after an idle timeout, and one for each touch that misses every target. */
export function useNudge({ inputKey, hasDeadline, onIdle }: Options) {
  const { band, paused, isRepeating } = usePlayer();
  const [latest, setLatest] = useState({ inputKey, count: 0 });
  const timeoutMs = idleTimeoutsMs[band];
  const canNudge = inputKey !== null && timeoutMs !== null;
  const nudgeCount = latest.inputKey === inputKey ? latest.count : 0;

  const addNudge = () => setLatest({ inputKey, count: nudgeCount + 1 });
  const handleTimeout = useEffectEvent(() => {
    addNudge();
    onIdle();
  });

  useEffect(() => {
    if (canNudge && !hasDeadline && !paused && !isRepeating) {
      const timer = setTimeout(() => handleTimeout(), timeoutMs);
      return () => clearTimeout(timer);
    }
  }, [canNudge, inputKey, hasDeadline, paused, isRepeating, timeoutMs]);

  /** Never claims the touch: a thumb resting on the stage would then block the targets. */
  function handleStrayTouch() {
    if (canNudge) {
      addNudge();
    }
    return false;
  }

  return { nudgeCount, handleStrayTouch };
}
