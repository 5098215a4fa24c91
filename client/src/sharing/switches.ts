import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../device/types';
import { createCollection } from '../storage/collection';
import {
  reportsHere,
  selectSharing,
  sharing,
  type ChildSharing,
} from '../store/sharing';
import { watch, type Store } from '../store/store';

const sharingSchema = z.object({
  switchOffs: z.int().nullable(),
  offOwed: z.boolean(),
  onMap: z.boolean(),
  viewers: z.array(z.string()),
  access: z.enum(['refused', 'inFront', 'always']).nullable(),
  trouble: z.enum(['noFix', 'unsent']).nullable(),
});

/** The switch of each child on this device, kept in storage so that a background run finds it. */
export async function openSwitches(storage: KeyValueStorage, store: Store) {
  const isSignedIn = (childId: string) =>
    store.getState().profiles.held[childId]?.kind === 'child';

  // On a full disk, an old "on" must not outlive a switch-off.
  const records = createCollection(storage, {
    path: ['sharing'],
    schema: sharingSchema,
    removeIfStale: true,
  });
  const stored = await records.load();
  const stop = watch(store, state => state.sharing, records.save);
  store.dispatch(
    sharing.actions.restored(pickBy(stored, (_, id) => isSignedIn(id))),
  );

  const of = (childId: string) => selectSharing(store.getState(), childId);

  function openChild() {
    const { openId } = store.getState().profiles;
    return openId !== null && isSignedIn(openId) ? openId : null;
  }

  return {
    of,
    openChild,
    stop,
    /** The child whose place this device sends now: one who switched on here, and whose profile is open. */
    reportingChild() {
      const childId = openChild();
      return childId && reportsHere(of(childId)) ? childId : null;
    },
    filterChildIds: (predicate: (state: ChildSharing) => boolean) =>
      Object.keys(store.getState().sharing).filter(id => predicate(of(id))),
    change(childId: string, changes: Partial<ChildSharing>) {
      if (isSignedIn(childId)) {
        store.dispatch(sharing.actions.changed({ childId, ...changes }));
      }
    },
  };
}
