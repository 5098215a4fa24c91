import type { SignedInDevice } from '@unaga/core';
import type { Caller } from '../auth/access';
import { firstRow, rows, type Db } from './pool';

/** A guardian's own and the children's, never another guardian's. */
const IN_CARE = '(s.guardian_id = $1 OR s.child_id = ANY ($2))';

export const listDevices = (db: Db, { id, childIds, signInId }: Caller) =>
  rows<SignedInDevice>(
    db,
    `SELECT s.id, s.device_name AS name, s.id = $3 AS current, s.refreshed_at AS "lastUsedAt",
            CASE WHEN c.id IS NOT NULL
              THEN json_build_object('id', c.id, 'nickname', c.nickname, 'avatar', c.avatar) END AS child
     FROM sign_ins s LEFT JOIN children c ON c.id = s.child_id
     WHERE ${IN_CARE}
     ORDER BY current DESC, c.position NULLS FIRST, s.refreshed_at DESC`,
    id,
    childIds,
    signInId,
  );

export const deleteDevice = (
  db: Db,
  { id, childIds }: Caller,
  signInId: string,
) =>
  firstRow(
    db,
    `DELETE FROM sign_ins s WHERE ${IN_CARE} AND s.id = $3 RETURNING id`,
    id,
    childIds,
    signInId,
  );
