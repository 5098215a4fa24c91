import { sumBy } from 'es-toolkit';
import type { SessionTime } from '../api/practice';
import { daysFrom, type Day } from '../days';

export const TARGET_MIN = { least: 15, most: 20 };

/** Minutes from several devices on one date add up. */
export function dayTotal(sessions: readonly SessionTime[], day: Day) {
  const ofDay = sessions.filter(session => session.date === day);
  const seconds = sumBy(ofDay, session => session.activeSeconds);
  // A new target applies from the next session, so the lowest one of the day stands.
  const targetMin =
    ofDay.length > 0
      ? Math.min(...ofDay.map(session => session.targetMin))
      : null;
  return {
    seconds,
    targetMin,
    completed: targetMin !== null && seconds >= targetMin * 60,
  };
}

/** The dates from `first` to `last` on which there was any practice. */
export const practiceDays = (
  sessions: readonly SessionTime[],
  first: Day,
  last: Day,
) =>
  daysFrom(first, last).flatMap(date => {
    const { seconds, targetMin, completed } = dayTotal(sessions, date);
    return targetMin && seconds > 0
      ? [{ date, activeSeconds: seconds, targetMin, completed }]
      : [];
  });

/** A session may be reported many times as it grows. It keeps its first date and its largest time. */
export function withSessionTime(
  sessions: readonly SessionTime[],
  { id, date, targetMin, activeSeconds }: SessionTime,
) {
  const known = sessions.find(session => session.id === id) ?? {
    id,
    date,
    targetMin,
    activeSeconds,
  };
  return [
    ...sessions.filter(session => session !== known),
    { ...known, activeSeconds: Math.max(known.activeSeconds, activeSeconds) },
  ];
}
