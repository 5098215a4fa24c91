import { range } from 'es-toolkit';

/** A calendar date as `YYYY-MM-DD`, never an instant. Such strings sort in time order. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const dayAt = (instantMs: number, utcOffsetMin: number): Day =>
  new Date(instantMs + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);

export const utcOffsetOf = (time: Date) => -time.getTimezoneOffset();

export const localDay = (time: Date) =>
  dayAt(time.getTime(), utcOffsetOf(time));

export const addDays = (day: Day, days: number) =>
  dayAt(Date.parse(day) + days * DAY_MS, 0);

export const mondayOf = (day: Day) =>
  addDays(day, -((new Date(day).getUTCDay() + 6) % 7));

/** Both ends included. */
export const daysFrom = (first: Day, last: Day) =>
  range(Date.parse(first), Date.parse(last) + DAY_MS, DAY_MS).map(ms =>
    dayAt(ms, 0),
  );

export function monthOf(day: Day) {
  const firstOf = (inMonth: Day) => `${inMonth.slice(0, 8)}01`;
  const first = firstOf(day);
  return { first, last: addDays(firstOf(addDays(first, 31)), -1) };
}

export function ageOn(birthDate: Day, day: Day) {
  const years = Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return day.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
