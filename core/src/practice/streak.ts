import { addDays, type Day } from '../days';

/** All that is needed of a child's completed days, however many there are. */
export interface Streak {
  lastDay: Day | null;
  /** Of the unbroken run that ends on `lastDay`. */
  length: number;
  completedDays: number;
}

export const noStreak: Streak = { lastDay: null, length: 0, completedDays: 0 };

/** Exact for days given in order. A day from before `lastDay` only adds to the count. */
export function withCompletedDay(
  { lastDay, length, completedDays }: Streak,
  day: Day,
): Streak {
  if (lastDay !== null && day <= lastDay) {
    return {
      lastDay,
      length,
      completedDays: completedDays + Number(day < lastDay),
    };
  }
  return {
    lastDay: day,
    length: lastDay === addDays(day, -1) ? length + 1 : 1,
    completedDays: completedDays + 1,
  };
}

/** Until today is complete, the streak counts back from yesterday. */
export const streakOn = ({ lastDay, length }: Streak, today: Day) =>
  lastDay !== null && lastDay >= addDays(today, -1) ? length : 0;
