import { deleteOldAlerts } from '../db/alerts';
import { deleteLapsedCodes } from '../db/emailCodes';
import { deleteLapsedSignIns } from '../db/signIns';
import type { Services } from '../services';

export async function cleanUp({ pool, now }: Services) {
  await deleteLapsedSignIns(pool, now());
  await deleteLapsedCodes(pool, now());
  await deleteOldAlerts(pool, now());
}
