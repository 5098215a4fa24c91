import { clamp, mapValues, uniq } from 'es-toolkit';
import type { Progress } from '../api/practice';
import { addDays, DAY_MS, dayAt, type Day } from '../days';

/**
 * Translates between a device's clock, which may be wrong, and the server's.
 * `playedAfter` is the server time at which the device last had nothing unsent. It reveals a clock that changed between play and upload.
 */
export function deviceClock(
  sentAt: string,
  utcOffsetMin: number,
  serverNowMs: number,
  playedAfter?: string | null,
) {
  const sentMs = Date.parse(sentAt);
  const skewMs = serverNowMs - sentMs;
  // Whole days only: a clock that is a few minutes out around midnight still decides the child's date.
  const skewDays = Math.round(skewMs / DAY_MS);
  const deviceToday = dayAt(sentMs, utcOffsetMin);
  const today = addDays(deviceToday, skewDays);
  const onDevice = (day: Day) => addDays(day, -skewDays);

  const playedAfterMs = playedAfter
    ? Math.min(Date.parse(playedAfter), serverNowMs)
    : 0;
  const lastSyncDay = playedAfter ? dayAt(playedAfterMs, utcOffsetMin) : today;
  const unsyncedDayCount =
    (Date.parse(today) - Date.parse(lastSyncDay)) / DAY_MS;
  // One day of tolerance, for a skew of hours or a change of time zone.
  const earliestDay = playedAfter ? addDays(lastSyncDay, -1) : '';

  // A stamp from after the upload shows that the clock was reset in between, so the present skew says nothing of it.
  return {
    today,
    /** Never before the device's previous record or `playedAfter`, and never in the future. */
    playedAtMs(stamp: string, previousMs: number) {
      const stampMs = Date.parse(stamp);
      const skewApplies =
        stampMs <= sentMs && stampMs + skewMs >= playedAfterMs;
      const earliestMs = Math.max(previousMs, playedAfterMs);
      return clamp(
        skewApplies ? stampMs + skewMs : stampMs,
        earliestMs,
        Math.max(serverNowMs, earliestMs),
      );
    },
    /** `uploadDays` are all the session dates of the upload. Consecutive impossible ones become the days up to today. */
    playedOn(day: Day, uploadDays: Day[]) {
      const candidates =
        day <= deviceToday ? [addDays(day, skewDays), day] : [day];
      const possibleDay = candidates.find(
        candidate => candidate >= earliestDay && candidate <= today,
      );
      if (possibleDay) {
        return possibleDay;
      }
      const runEndDay = addDays(day, unsyncedDayCount);
      const laterDays = uniq(uploadDays).filter(
        other => other > day && other <= runEndDay,
      );
      return addDays(today, -laterDays.length);
    },
    forDevice: ({ skills, streak, sessions }: Progress): Progress => ({
      skills:
        skills &&
        mapValues(skills, skill => ({
          ...skill,
          practisedOn: skill.practisedOn && onDevice(skill.practisedOn),
        })),
      streak: {
        ...streak,
        lastDay: streak.lastDay && onDevice(streak.lastDay),
      },
      sessions: sessions.map(session => ({
        ...session,
        date: onDevice(session.date),
      })),
    }),
  };
}

export type DeviceClock = ReturnType<typeof deviceClock>;
