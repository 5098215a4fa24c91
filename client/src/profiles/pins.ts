import { matchesDevicePin, pinLock, sharedDeviceApi } from '@unaga/core';
import { z } from 'zod';
import type { Api } from '../api/api';
import type { Device } from '../device/types';
import { parseStored } from '../storage/records';
import { createSerialQueue } from '../lib/serialQueue';

const keptPinSchema = z.object({
  pinHash: z.string(),
  failedPins: z.int(),
  lockedUntil: z.iso.datetime().nullable(),
});

type KeptPin = z.infer<typeof keptPinSchema>;

const secretName = (childId: string) => `pin.${childId}`;

/** Checks children's PINs with no server, under the server's five-miss rule. */
export function createPinChecker(
  { secrets, clock }: Pick<Device, 'secrets' | 'clock'>,
  api: Api,
) {
  const enqueue = createSerialQueue();

  const write = (childId: string, kept: KeptPin) =>
    secrets.write(secretName(childId), JSON.stringify(kept));

  const waitOf = (kept: KeptPin | null) =>
    kept?.lockedUntil
      ? Math.max(Date.parse(kept.lockedUntil) - clock.now().getTime(), 0)
      : 0;

  async function read(childId: string) {
    const kept = parseStored(
      keptPinSchema,
      await secrets.read(secretName(childId)),
    );
    // A clock that was set back must not lock a child out for days.
    if (kept && waitOf(kept) > pinLock.LOCK_MS) {
      kept.lockedUntil = new Date(
        clock.now().getTime() + pinLock.LOCK_MS,
      ).toISOString();
      await write(childId, kept);
    }
    return kept;
  }

  /** Zero when the child may try. */
  const lockedForMs = (childId: string) =>
    enqueue(async () => waitOf(await read(childId)));

  return {
    lockedForMs,

    /** A miss is stored before it is answered, so closing the app takes none back. */
    admits: (childId: string, pin: string) =>
      enqueue(async () => {
        const kept = await read(childId);
        if (!kept || pinLock.isLocked(kept, clock.now())) {
          return false;
        }
        const right = matchesDevicePin(kept.pinHash, pin);
        if (!right || kept.failedPins > 0) {
          await write(childId, {
            ...kept,
            ...(right
              ? pinLock.noMisses
              : pinLock.afterMiss(kept, clock.now())),
          });
        }
        return right;
      }),

    hashOf: (childId: string) =>
      enqueue(async () => (await read(childId))?.pinHash),

    /** For each contact with the server: a PIN that was reset takes over and ends a lock, and guardians learn of a lock that stands. */
    async syncWithServer(childId: string, pinHash: string) {
      await enqueue(async () => {
        if ((await read(childId))?.pinHash !== pinHash) {
          await write(childId, { pinHash, ...pinLock.noMisses });
        }
      });
      const remainingMs = await lockedForMs(childId);
      if (remainingMs > 0) {
        await api.sendAs(childId, sharedDeviceApi.reportLock, {
          id: childId,
          input: { remainingMs },
        });
      }
    },

    forget: (childId: string) =>
      enqueue(() => secrets.remove(secretName(childId))),
  };
}

export type PinChecker = ReturnType<typeof createPinChecker>;
