import {
  openRecords,
  practiceApi,
  RECORDS_PER_UPLOAD,
  utcOffsetOf,
  type PracticeRecord,
} from '@unaga/core';
import { isEqual } from 'es-toolkit';
import type { Api } from '../api/api';
import { unreachable } from '../api/ApiError';
import type { Clock } from '../device/types';
import type { Archive } from './archive';

const MOST_OPEN_RECORDS = 2;

/**
 * Sends the queue in batches until it is empty, and returns the server's last reply.
 * `isCurrent` says whether that reply still accounts for every final record, and `open` is the next upload's `lastOpen`.
 */
export async function uploadAll(
  api: Api,
  clock: Clock,
  childId: string,
  archive: Archive,
  lastOpen: PracticeRecord[] | null,
) {
  for (;;) {
    const { practice, deviceId, queuedEver } = archive.current();
    const { queued, more } = await archive.oldest(
      RECORDS_PER_UPLOAD - MOST_OPEN_RECORDS,
    );
    const now = clock.now();
    const open = openRecords(practice);
    const reply = await api.sendAs(childId, practiceApi.sync, {
      id: childId,
      input: {
        deviceId,
        sentAt: now.toISOString(),
        utcOffsetMin: utcOffsetOf(now),
        records: [...queued.map(({ record }) => record), ...open],
        repeat: queued.length === 0 && isEqual(open, lastOpen),
      },
    });

    const keysOf = (ids: string[]) =>
      queued
        .filter(({ record }) => ids.includes(record.id))
        .map(({ key }) => key);
    const refused = keysOf(reply.rejected.map(({ id }) => id));
    const confirmed = keysOf(reply.accepted);
    await archive.setAside(refused);
    await archive.confirm(confirmed);
    if (refused.length + confirmed.length < queued.length) {
      throw unreachable();
    }
    if (!more) {
      return {
        ...reply,
        open,
        isCurrent: () => archive.current().queuedEver === queuedEver,
      };
    }
  }
}
