import { clamp, mapValues } from 'es-toolkit';
import type { Progress } from '../api/practice';
import { addDays, DAY_MS, dayAt, type Day } from '../days';

/** Translates between a device's clock, which may be wrong, and the server's. */
export function deviceClock(
  sentAt: string,
  utcOffsetMin: number,
  serverNowMs: number,
) {
  const sentMs = Date.parse(sentAt);
  const skewMs = serverNowMs - sentMs;
  // Whole days only: a clock that is a few minutes out around midnight still decides the child's date.
  const skewDays = Math.round(skewMs / DAY_MS);
  const deviceToday = dayAt(sentMs, utcOffsetMin);
  const today = addDays(deviceToday, skewDays);
  const onDevice = (day: Day) => addDays(day, -skewDays);

  // A stamp from after the upload shows that the clock was reset in between, so the present skew says nothing of it.
  return {
    today,
    /** Never before the device's previous record, and never in the future. */
    playedAtMs(stamp: string, previousMs: number) {
      const stampMs = Date.parse(stamp);
      return clamp(
        stampMs > sentMs ? stampMs : stampMs + skewMs,
        previousMs,
        Math.max(serverNowMs, previousMs),
      );
    },
    playedOn(day: Day) {
      if (day <= deviceToday) {
        return addDays(day, skewDays);
      }
      return day < today ? day : today;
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
