import { addDays, bandForAge, dayTotal, type Day } from '@unaga/core';
import { range } from 'es-toolkit';
import { selectHeldProfiles } from '../store/profiles';
import type { State } from '../store/store';

const DAYS_AHEAD = 28;
/** Android keeps 50 pending notifications for an app, and iOS 64. */
const MOST_PENDING = 48;

/** All that decides the reminders of each child on this device. */
export const selectReminderFacts = (state: State, today: Day) =>
  selectHeldProfiles(state)
    .filter(profile => profile.kind === 'child')
    .map(({ id, locale, child }) => ({
      childId: id,
      locale,
      nickname: child.nickname,
      band: bandForAge(child.age),
      reminderTime: child.reminderTime,
      doneToday: dayTotal(
        state.practices[id]?.practice.progress.sessions ?? [],
        today,
      ).completed,
    }));

/** The children who have a reminder share the system's slots evenly. */
export function daysToRing(today: Day, doneToday: boolean, sharedBy: number) {
  const slots = Math.min(DAYS_AHEAD, Math.floor(MOST_PENDING / sharedBy));
  return range(slots).map(ahead => addDays(today, ahead + Number(doneToday)));
}
