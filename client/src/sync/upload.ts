import {
  openRecords,
  practiceApi,
  RECORDS_PER_UPLOAD,
  utcOffsetOf,
} from '@unaga/core';
import type { Api } from '../api/api';
import { unreachable } from '../api/ApiError';
import type { Clock } from '../device/types';
import type { Archive } from './archive';

const MOST_OPEN_RECORDS = 2;

/**
 * Sends the queue in batches until it is empty, and returns the server's last reply.
 * `isCurrent` says whether that reply still accounts for every final record.
 */
export async function uploadAll(
  api: Api,
  clock: Clock,
  childId: string,
  archive: Archive,
) {
  for (;;) {
    const { practice, deviceId, queuedEver } = archive.current();
    const { queued, more } = await archive.oldest(
      RECORDS_PER_UPLOAD - MOST_OPEN_RECORDS,
    );
    const now = clock.now();
    const reply = await api.sendAs(childId, practiceApi.sync, {
      id: childId,
      input: {
        deviceId,
        sentAt: now.toISOString(),
        utcOffsetMin: utcOffsetOf(now),
        records: [
          ...queued.map(({ record }) => record),
          ...openRecords(practice),
        ],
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
        isCurrent: () => archive.current().queuedEver === queuedEver,
      };
    }
  }
}
