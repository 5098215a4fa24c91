import { familiesApi } from '@unaga/core';
import { pick } from 'es-toolkit';
import type { KeyValueStorage } from '../device/types';
import { createCollection } from '../storage/collection';
import { familyData } from '../store/familyData';
import { lastDashboards } from '../store/lastDashboards';
import { watch, type Store } from '../store/store';

const selectDashboard = familyData.endpoints.dashboard.select();

/** Keeps a guardian's last Dashboard on the device for as long as their profile is there. */
export async function persistDashboards(
  store: Store,
  storage: KeyValueStorage,
) {
  const { kept } = lastDashboards.actions;
  const dashboards = createCollection(storage, {
    path: ['dashboards'],
    schema: familiesApi.dashboard.reply,
  });
  const stored = await dashboards.load();

  watch(store, state => state.lastDashboards, dashboards.save);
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
