import type { Delivery, Received, remindersApi } from '@unaga/core';
import { firstRow, rows, type Db } from './pool';

export const savePlannedReminder = (
  db: Db,
  signInId: string,
  { reminderTime, delivery }: Received<typeof remindersApi.register>,
) =>
  rows(
    db,
    'UPDATE sign_ins SET planned_reminder = $2, reminder_delivery = $3 WHERE id = $1',
    signInId,
    reminderTime,
    delivery,
  );

/** `planned` holds only the devices that know of the time that is now set. */
export const findReminder = (db: Db, childId: string) =>
  firstRow<{ isSet: boolean; planned: Delivery[] }>(
    db,
    `SELECT reminder_time IS NOT NULL AS "isSet",
            ARRAY(SELECT reminder_delivery FROM sign_ins
                  WHERE child_id = c.id AND planned_reminder = c.reminder_time) AS planned
     FROM children c WHERE id = $1`,
    childId,
  );
