import {
  MAX_PAYLOAD_BYTES,
  openRecords,
  practiceApi,
  RECORDS_PER_UPLOAD,
  utcOffsetOf,
  type PracticeRecord,
} from '@unaga/core';
import { isEqual, takeWhile } from 'es-toolkit';
import type { Api } from '../api/api';
import { unreachable } from '../api/ApiError';
import type { Clock } from '../device/types';
import type { Archive } from './archive';

// Room in each upload for the open test, the open session and the envelope.
const RESERVED_RECORDS = 2;
const RESERVED_BYTES = 4096;

/** encodeURI writes each UTF-8 byte as one character or one escape. */
const countJsonBytes = (value: unknown) =>
  encodeURI(JSON.stringify(value)).replace(/%../g, '%').length;

/** Returns the oldest queued records that fit one upload. A record that fits none is set aside. */
async function readBatch(archive: Archive) {
  for (;;) {
    const { entries, hasMore } = await archive.readOldest(
      RECORDS_PER_UPLOAD - RESERVED_RECORDS,
    );
    let byteCount = RESERVED_BYTES;
    const batch = takeWhile(entries, ({ record }) => {
      byteCount += countJsonBytes(record);
      return byteCount <= MAX_PAYLOAD_BYTES;
    });

    if (batch.length > 0 || entries.length === 0) {
      return { batch, hasMore: hasMore || batch.length < entries.length };
    }
    await archive.setAside([entries[0].key]);
  }
}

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
    const { practice, deviceId, playedAfter, nextSequence } =
      archive.getState();
    const { batch, hasMore } = await readBatch(archive);
    const now = clock.now();
    const open = openRecords(practice);
    const reply = await api.sendAs(childId, practiceApi.sync, {
      id: childId,
      input: {
        deviceId,
        playedAfter,
        sentAt: now.toISOString(),
        utcOffsetMin: utcOffsetOf(now),
        records: [...batch.map(({ record }) => record), ...open],
        repeat: batch.length === 0 && isEqual(open, lastOpen),
      },
    });

    const findKeys = (ids: string[]) =>
      batch
        .filter(({ record }) => ids.includes(record.id))
        .map(({ key }) => key);
    const rejectedKeys = findKeys(reply.rejected.map(({ id }) => id));
    const acceptedKeys = findKeys(reply.accepted);
    await archive.setAside(rejectedKeys);
    await archive.acknowledge(acceptedKeys);
    if (rejectedKeys.length + acceptedKeys.length < batch.length) {
      throw unreachable();
    }
    if (!hasMore) {
      return {
        ...reply,
        open,
        isCurrent: () => archive.getState().nextSequence === nextSequence,
      };
    }
  }
}
