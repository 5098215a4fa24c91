import { authApi } from '@unaga/core';
import { z } from 'zod';
import type { Api } from '../api/api';
import { isUnauthorised } from '../api/ApiError';
import type { SecretStore } from '../device/types';
import { parseStored } from '../storage/records';
import { createSerialQueue } from '../lib/serialQueue';
import { createRetryingTask } from '../lib/retryingTask';

const SECRET_NAME = 'ended';

const endedSchema = z.object({
  id: z.string(),
  kind: z.enum(['guardian', 'child']),
  refreshToken: z.string(),
});

type Ended = z.infer<typeof endedSchema>;

/**
 * Keeps the last token of each profile that has left the device, and opens nothing with it.
 * It lets a sign-out reach the server later, and asks whether a child whose practice is still here has been removed.
 */
export function createEndedSignIns(
  secrets: SecretStore,
  { send }: Api,
  onChildRemoved: (childId: string) => Promise<void>,
) {
  const enqueue = createSerialQueue();
  const read = async () =>
    parseStored(z.array(endedSchema), await secrets.read(SECRET_NAME)) ?? [];
  const change = (edit: (all: Ended[]) => Ended[]) =>
    enqueue(async () =>
      secrets.write(SECRET_NAME, JSON.stringify(edit(await read()))),
    );

  /** Ends the sign-in on the server if it is still open there, and says whether its child is gone. */
  async function revoke({ refreshToken }: Ended) {
    try {
      const { accessToken } = await send(authApi.refresh, {
        input: { refreshToken },
      });
      await send(authApi.signOut, {}, accessToken);
      return { childRemoved: false };
    } catch (error) {
      if (!isUnauthorised(error)) {
        throw error;
      }
      return { childRemoved: error.detail.code === 'child_removed' };
    }
  }

  const revocation = createRetryingTask(async () => {
    const all = await enqueue(read);
    for (const [place, ended] of all.entries()) {
      const { childRemoved } = await revoke(ended);
      if (childRemoved) {
        await onChildRemoved(ended.id);
      }
      const superseded = all.slice(place + 1).some(({ id }) => id === ended.id);
      if (childRemoved || superseded || ended.kind === 'guardian') {
        await change(kept =>
          kept.filter(
            ({ refreshToken }) => refreshToken !== ended.refreshToken,
          ),
        );
      }
    }
  });

  return {
    revocation,
    async add(ended: Ended) {
      await change(kept => [...kept, ended]);
      revocation.request();
    },
  };
}
