import { familiesApi } from '@unaga/core';
import { noop, pick } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../device/types';
import { familyData } from '../store/familyData';
import { lastDashboards } from '../store/lastDashboards';
import { watch, type Store } from '../store/store';
import { parseStored, storageKey } from './stored';

const KEY = storageKey('dashboards');
const byGuardian = z.record(z.string(), familiesApi.dashboard.reply).catch({});
const selectDashboard = familyData.endpoints.dashboard.select();

/** Keeps a guardian's last Dashboard on the device for as long as their profile is there. */
export async function keepDashboards(store: Store, storage: KeyValueStorage) {
  const { kept } = lastDashboards.actions;
  const stored = byGuardian.parse(
    parseStored((await storage.read([KEY]))[KEY]),
  );

  watch(
    store,
    state => state.lastDashboards,
    value =>
      storage
        .write({ [KEY]: JSON.stringify(value) })
        // On a full disk, no copy is better than that of a guardian who has left.
        .catch(() => storage.remove([KEY]))
        .catch(noop),
  );
  watch(
    store,
    state => selectDashboard(state).data,
    dashboard => {
      const { openId } = store.getState().profiles;
      if (dashboard && openId) {
        store.dispatch(kept({ [openId]: dashboard }));
      }
    },
  );
  store.dispatch(
    kept(pick(stored, Object.keys(store.getState().profiles.held))),
  );
}
