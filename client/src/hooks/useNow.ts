import { useEffect, useState } from 'react';
import { useDevice } from '../device/context';
import { useOnForeground } from './useOnForeground';

/** The time, renewed on each whole `everyMs` of the clock and whenever the app comes back. */
export function useNow(everyMs: number) {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());

  useOnForeground(() => setNow(clock.now()));
  useEffect(() => {
    const timer = setTimeout(
      () => setNow(clock.now()),
      everyMs - (now.getTime() % everyMs),
    );
    return () => clearTimeout(timer);
  }, [clock, everyMs, now]);

  return now;
}
