import {
  dayTotal,
  noStreak,
  withCompletedDay,
  withSessionTime,
  type Day,
  type DeviceClock,
  type SessionRecord,
  type SessionTime,
} from '@unaga/core';
import { keyBy, sortBy, uniq } from 'es-toolkit';
import type { ChildRow } from '../db/children';
import type { Db } from '../db/pool';
import { readCompletedDays } from '../db/sessions';

/** Keeps the longest copy of each session, dated by the server's clock. */
export function normalizeSessions(
  records: SessionRecord[],
  clock: DeviceClock,
) {
  const longestCopies = Object.values(
    keyBy(sortBy(records, ['activeSeconds']), record => record.id),
  );
  const uploadDays = records.map(record => record.date);
  return longestCopies.map(record => ({
    ...record,
    date: clock.playedOn(record.date, uploadDays),
  }));
}

/** Also returns the days that `uploaded` adds time to, and those that it completes, in order. */
export function mergeSessions(stored: SessionTime[], uploaded: SessionTime[]) {
  const merged = uploaded.reduce(withSessionTime, stored);
  const days = uniq(merged.map(({ date }) => date)).sort();
  return {
    mergedSessions: merged,
    extendedDays: days.filter(
      day => dayTotal(merged, day).seconds > dayTotal(stored, day).seconds,
    ),
    completedDays: days.filter(
      day =>
        dayTotal(merged, day).completed && !dayTotal(stored, day).completed,
    ),
  };
}

export async function computeStreak(
  db: Db,
  { id, streak }: ChildRow,
  newDays: Day[],
) {
  // A day that arrives late may join two runs, so only then is the whole history counted again.
  const isLate = newDays.some(day => streak.lastDay && day < streak.lastDay);
  return isLate
    ? [...(await readCompletedDays(db, id)), ...newDays]
        .sort()
        .reduce(withCompletedDay, noStreak)
    : newDays.reduce(withCompletedDay, streak);
}
