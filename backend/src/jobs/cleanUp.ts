import { deleteLapsedSignIns } from '../db/signIns';
import type { Services } from '../services';

export async function cleanUp({ pool, now }: Pick<Services, 'pool' | 'now'>) {
  await deleteLapsedSignIns(pool, now());
}
