import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { Api } from '../api/api';
import { chat } from './chat';
import { familyData } from './familyData';
import { lastDashboards } from './lastDashboards';
import { practices } from './practices';
import { profiles } from './profiles';
import { sharing } from './sharing';
import { storageStatus } from './storageStatus';

const reducer = combineSlices(
  profiles,
  practices,
  chat,
  sharing,
  lastDashboards,
  storageStatus,
  familyData,
);

export type State = ReturnType<typeof reducer>;

export const createStore = (api: Api) =>
  configureStore({
    reducer,
    devTools: false,
    middleware: defaults =>
      // The development checks walk the whole state on every answer, which stutters a game.
      defaults({
        thunk: { extraArgument: api },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(familyData.middleware),
  });

export type Store = ReturnType<typeof createStore>;

/** Calls `onChange` whenever the selected value is another than before. */
export function watch<Value>(
  store: Store,
  select: (state: State) => Value,
  onChange: (value: Value) => void,
) {
  let last = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== last) {
      last = value;
      onChange(value);
    }
  });
}
