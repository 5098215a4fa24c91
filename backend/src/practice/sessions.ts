import {
  dayTotal,
  noStreak,
  withCompletedDay,
  withSessionTime,
  type Day,
  type DeviceClock,
  type SessionRecord,
} from '@unaga/core';
import { keyBy, sortBy, uniq } from 'es-toolkit';
import type { ChildRow } from '../db/children';
import type { Db } from '../db/pool';
import {
  readCompletedDays,
  readSessionsAround,
  saveCompletedDays,
  saveSessions,
} from '../db/sessions';

async function completeDays(
  db: Db,
  { id, streak: before }: ChildRow,
  days: Day[],
) {
  // A day that arrives late may join two runs, so only then is the whole history counted again.
  const late = before.lastDay !== null && days[0] < before.lastDay;
  const streak = late
    ? [...(await readCompletedDays(db, id)), ...days]
        .sort()
        .reduce(withCompletedDay, noStreak)
    : days.reduce(withCompletedDay, before);
  await saveCompletedDays(db, id, days, streak);
  return streak;
}

/** Stores the sessions and the days that they complete. Returns today's sessions, the streak and the days that gained time. */
export async function takeSessions(
  db: Db,
  child: ChildRow,
  records: SessionRecord[],
  clock: DeviceClock,
) {
  const longestOfEach = Object.values(
    keyBy(sortBy(records, ['activeSeconds']), record => record.id),
  );
  const uploadDays = records.map(record => record.date);
  const sent = longestOfEach.map(record => ({
    ...record,
    date: clock.playedOn(record.date, uploadDays),
  }));

  const before = await readSessionsAround(
    db,
    child.id,
    [clock.today, ...sent.map(({ date }) => date)],
    sent.map(({ id }) => id),
  );
  const after = sent.reduce(withSessionTime, before);
  const days = uniq(after.map(({ date }) => date));
  const grownDays = days.filter(
    day => dayTotal(after, day).seconds > dayTotal(before, day).seconds,
  );
  const completed = days
    .filter(
      day => dayTotal(after, day).completed && !dayTotal(before, day).completed,
    )
    .sort();

  if (sent.length > 0) {
    await saveSessions(db, child.id, sent);
  }
  return {
    grownDays,
    sessions: after.filter(({ date }) => date === clock.today),
    streak:
      completed.length > 0
        ? await completeDays(db, child, completed)
        : child.streak,
  };
}
