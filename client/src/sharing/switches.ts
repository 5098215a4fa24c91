import { noop, pickBy } from 'es-toolkit';
import type { KeyValueStorage } from '../device/types';
import {
  reportsHere,
  selectSharing,
  sharing,
  type ChildSharing,
} from '../store/sharing';
import { watch, type State, type Store } from '../store/store';
import { parseStored, storageKey } from '../sync/stored';

const KEY = storageKey('sharing');

/** The switch of each child on this device, kept in storage so that a background run finds it. */
export async function openSwitches(storage: KeyValueStorage, store: Store) {
  const isSignedIn = (childId: string) =>
    store.getState().profiles.held[childId]?.kind === 'child';

  const stored = parseStored<State['sharing']>(
    (await storage.read([KEY]))[KEY],
  );
  const stop = watch(
    store,
    state => state.sharing,
    value =>
      storage
        .write({ [KEY]: JSON.stringify(value) })
        // On a full disk, an old "on" must not outlive a switch-off.
        .catch(() => storage.remove([KEY]))
        .catch(noop),
  );
  if (stored) {
    store.dispatch(
      sharing.actions.restored(pickBy(stored, (_, id) => isSignedIn(id))),
    );
  }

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
