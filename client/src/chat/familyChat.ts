import { compact } from 'es-toolkit';
import type { Api } from '../api/api';
import type { LiveLine } from '../api/live';
import type { KeyValueStorage } from '../device/types';
import { memberOf, type HeldProfile } from '../store/profiles';
import type { Store } from '../store/store';
import { createChatArchive } from './chatArchive';
import { keepChat, type ChatKeeper } from './chatKeeper';

function chatterOf(profile?: HeldProfile) {
  const familyId = profile && memberOf(profile).familyId;
  return familyId ? { id: profile.id, familyId } : null;
}

/** The chat of whichever profile is open. */
export function createFamilyChat(
  storage: KeyValueStorage,
  api: Api,
  store: Store,
) {
  let keeper: ChatKeeper | null = null;

  return {
    follow(profile: HeldProfile | undefined, line: LiveLine | null) {
      const chatter = chatterOf(profile);
      keeper?.close();
      keeper =
        chatter &&
        line &&
        keepChat(
          chatter,
          line,
          createChatArchive(storage, chatter),
          api,
          store,
        );
    },
    catchUp: () => keeper?.catchUp(),
    markRead: (seq: number) => keeper?.markRead(seq),
    pageBack: async (before: number) => keeper?.pageBack(before),

    /** For a profile that is about to be signed out. Its unsent messages wait for its next sign-in, unless it no longer exists. */
    async forget(profileId: string, removed: boolean) {
      const { [profileId]: leaving, ...others } =
        store.getState().profiles.held;
      const chatter = chatterOf(leaving);
      const stillRead = compact(Object.values(others).map(chatterOf)).some(
        ({ familyId }) => familyId === chatter?.familyId,
      );
      if (chatter) {
        const archive = createChatArchive(storage, chatter);
        await Promise.all([
          (removed || !stillRead) && archive.removeThread(),
          removed && archive.removeOwn(),
        ]);
      }
    },
  };
}
