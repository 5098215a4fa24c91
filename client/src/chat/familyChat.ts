import type { Api } from '../api/api';
import type { LiveConnection } from '../api/live';
import type { KeyValueStorage } from '../device/types';
import { memberOf, type HeldProfile } from '../store/profiles';
import type { Store } from '../store/store';
import { createChatArchive } from './chatArchive';
import { startChatController, type ChatController } from './chatController';

function getChatOwner(profile?: HeldProfile) {
  const familyId = profile && memberOf(profile).familyId;
  return familyId ? { id: profile.id, familyId } : null;
}

/** The chat of whichever profile is open. */
export function createFamilyChat(
  storage: KeyValueStorage,
  api: Api,
  store: Store,
) {
  let controller: ChatController | null = null;

  return {
    follow(
      profile: HeldProfile | undefined,
      connection: LiveConnection | null,
    ) {
      const owner = getChatOwner(profile);
      controller?.close();
      controller =
        owner &&
        connection &&
        startChatController(
          owner,
          connection,
          createChatArchive(storage, owner),
          api,
          store,
        );
    },
    catchUp: () => controller?.catchUp(),
    markRead: (seq: number) => controller?.markRead(seq),
    pageBack: async (before: number) => controller?.pageBack(before),

    /** Deletes the stored thread with the family's last profile, or when it holds a removed child's messages. */
    async releaseThread(profileId: string, isChildRemoved: boolean) {
      const { [profileId]: profile, ...otherProfiles } =
        store.getState().profiles.held;
      const owner = getChatOwner(profile);
      const hasOtherReader = Object.values(otherProfiles).some(
        other => getChatOwner(other)?.familyId === owner?.familyId,
      );
      if (owner && (isChildRemoved || !hasOtherReader)) {
        await createChatArchive(storage, owner).removeThread();
      }
    },
  };
}
