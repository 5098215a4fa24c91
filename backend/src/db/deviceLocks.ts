import { firstRow, type Db } from './pool';

/** Nothing if the child is locked already, so that a repeated report neither lengthens the lock nor is told twice. */
export const saveDeviceLock = (
  db: Db,
  signInId: string,
  until: Date,
  now: Date,
) =>
  firstRow<{ deviceName: string | null }>(
    db,
    `UPDATE children c SET locked_until = $2
     FROM sign_ins s
     WHERE s.id = $1 AND c.id = s.child_id AND (c.locked_until > $3) IS NOT TRUE
     RETURNING s.device_name AS "deviceName"`,
    signInId,
    until,
    now,
  );
