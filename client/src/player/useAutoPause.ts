import { idleLimitMs } from '@unaga/core';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/context';

/** Pauses when the app leaves the foreground or nobody has touched it for a while. */
export function useAutoPause(paused: boolean, onPause: () => void) {
  const { clock } = useDevice();
  const [idleLimit, setIdleLimit] = useState<number>(idleLimitMs(false));
  const lastTouch = useRef(0);
  const pause = useEffectEvent(onPause);
  const resetIdleTimer = useCallback(() => {
    lastTouch.current = clock.monotonic();
  }, [clock]);

  useEffect(() => {
    if (!paused) {
      resetIdleTimer();
      const subscription = AppState.addEventListener(
        'change',
        state => state !== 'active' && pause(),
      );
      return () => subscription.remove();
    }
  }, [paused, resetIdleTimer]);

  useEffect(() => {
    if (paused) {
      return;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    function check() {
      const left = lastTouch.current + idleLimit - clock.monotonic();
      if (left > 0) {
        timer = setTimeout(check, left);
      } else {
        pause();
      }
    }
    check();
    return () => clearTimeout(timer);
  }, [paused, idleLimit, clock]);

  const hasTimedOutSinceTouch = useRef(false);
  const [absenceCount, setAbsenceCount] = useState(0);
  const reportTimeout = useCallback(() => {
    const isAbsent = hasTimedOutSinceTouch.current;
    hasTimedOutSinceTouch.current = !isAbsent;
    if (isAbsent) {
      setAbsenceCount(count => count + 1);
    }
    return { isAbsent };
  }, []);
  useEffect(() => {
    if (absenceCount > 0) {
      pause();
    }
  }, [absenceCount]);

  /** Sees each touch on its way down, and claims none. */
  function noteTouch() {
    resetIdleTimer();
    hasTimedOutSinceTouch.current = false;
    return false;
  }

  const autoPause = useMemo(
    () => ({ resetIdleTimer, setIdleLimit, reportTimeout }),
    [resetIdleTimer, reportTimeout],
  );
  return { noteTouch, autoPause };
}
