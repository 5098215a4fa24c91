import {
  ageOn,
  bandForAge,
  localDay,
  MINUTE_MS,
  newPractice,
  startPlaying,
} from '@unaga/core';
import { useCallback } from 'react';
import { useNow } from '../../hooks/useNow';
import { useAppSelector, useChildProfile, useRuntime } from '../../store/hooks';
import type { Rule } from '../../sync/practiceController';

/** The open child's practice, and the way to change it. */
export function usePractice() {
  const { id, child } = useChildProfile();
  const { practiceControllers, store } = useRuntime();
  const practice = useAppSelector(
    state => state.practices[id]?.practice ?? newPractice,
  );
  const today = localDay(useNow(MINUTE_MS));
  // The device's date brings a birthday while offline; the server's age outlasts a clock set back.
  const age = Math.max(child.age, ageOn(child.birthDate, today));

  const apply = useCallback(
    (rule: Rule) => practiceControllers.get(id)?.apply(rule),
    [practiceControllers, id],
  );
  const sync = useCallback(
    () => practiceControllers.get(id)?.sync.request(),
    [practiceControllers, id],
  );

  /** Starts or resumes today's play. False if the day has no time left. */
  function play() {
    apply((before, moment) =>
      startPlaying(before, { age, targetMin: child.dailyTargetMin }, moment),
    );
    return store.getState().practices[id]?.practice.session?.running ?? false;
  }

  return { practice, today, age, band: bandForAge(age), apply, sync, play };
}
