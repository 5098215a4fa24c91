import { authApi, locales } from '@unaga/core';
import { compact, keyBy, union } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../device/types';
import { createCollection } from '../storage/collection';
import { profiles } from '../store/profiles';
import { watch, type Store } from '../store/store';

const locale = z.enum(locales);

const profileSchema = authApi.profile.reply.and(
  z.object({ id: z.string(), locale, muted: z.boolean() }),
);

const selectionSchema = z.object({
  /** In the order of the profile picker. */
  profileIds: z.array(z.string()),
  openId: z.string().nullable(),
  askedId: z.string().nullable(),
  chosenLocale: locale.nullable(),
  newcomerLocale: locale.nullable(),
  closedBecause: z.string().nullable(),
});

/** Restores the profiles into `store` and saves every later change. Returns the unsubscribe function. */
export async function persistProfiles(storage: KeyValueStorage, store: Store) {
  const profileRecords = createCollection(storage, {
    path: ['profiles'],
    schema: profileSchema,
  });
  // An outdated `openId` would reopen a guardian's screens without the password.
  const selectionRecords = createCollection(storage, {
    path: ['selection'],
    schema: selectionSchema,
    removeIfStale: true,
  });

  const [storedProfiles, storedSelections] = await Promise.all([
    profileRecords.load(),
    selectionRecords.load(),
  ]);
  const { profileIds = [], ...selection } = { ...storedSelections.current };
  const orderedProfiles = compact(
    union(profileIds, Object.keys(storedProfiles)).map(
      id => storedProfiles[id],
    ),
  );
  store.dispatch(
    profiles.actions.restored({
      ...selection,
      held: keyBy(orderedProfiles, ({ id }) => id),
    }),
  );

  return watch(
    store,
    state => state.profiles,
    ({ held, ...current }) => {
      void profileRecords.save(held);
      void selectionRecords.save({
        current: { ...current, profileIds: Object.keys(held) },
      });
    },
  );
}
