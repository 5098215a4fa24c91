import { useEffect, useEffectEvent } from 'react';

/** Calls back after `ms`, counted afresh whenever it changes. Null holds it. */
export function useTimeout(callback: () => void, ms: number | null) {
  const fire = useEffectEvent(callback);

  useEffect(() => {
    if (ms !== null) {
      const timer = setTimeout(() => fire(), ms);
      return () => clearTimeout(timer);
    }
  }, [ms]);
}
