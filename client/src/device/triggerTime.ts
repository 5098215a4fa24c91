import type { Day } from '@unaga/core';
import { parseISO } from 'date-fns';

/** Uses the device's wall clock, so a daylight saving change does not shift `reminderTime`. */
export const getTriggerTimeMs = (day: Day, reminderTime: string) =>
  parseISO(`${day}T${reminderTime}`).getTime();
