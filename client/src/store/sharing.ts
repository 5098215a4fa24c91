import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationAccess } from '../device/location';
import { profiles } from './profiles';

/** One child's location sharing, as this device knows it. It never holds a place. */
export interface ChildSharing {
  /** The server's count of switch-offs when the child switched on here. Null unless this device reports. */
  switchOffs: number | null;
  /** The server has yet to hear of a switch-off made here. */
  offOwed: boolean;
  /** Guardians see a place, from this device or another. */
  onMap: boolean;
  viewers: string[];
  access: LocationAccess | null;
  /** Why the latest report failed. */
  trouble: 'noFix' | 'unsent' | null;
}

const neverShared: ChildSharing = {
  switchOffs: null,
  offOwed: false,
  onMap: false,
  viewers: [],
  access: null,
  trouble: null,
};

type ByChild = Partial<Record<string, ChildSharing>>;

export const sharing = createSlice({
  name: 'sharing',
  initialState: {} as ByChild,
  selectors: {
    selectSharing: (state, childId: string) => state[childId] ?? neverShared,
  },
  reducers: {
    restored: (_, { payload }: PayloadAction<ByChild>) => payload,
    changed(
      state,
      {
        payload: { childId, ...changes },
      }: PayloadAction<Partial<ChildSharing> & { childId: string }>,
    ) {
      state[childId] ??= { ...neverShared };
      Object.assign(state[childId], changes);
    },
  },
  extraReducers: builder =>
    builder.addCase(profiles.actions.signedOut, (state, { payload }) => {
      delete state[payload.id];
    }),
});

export const { selectSharing } = sharing.selectors;

export const reportsHere = ({ switchOffs }: ChildSharing) =>
  switchOffs !== null;

export const isSwitchedOn = (state: ChildSharing) =>
  reportsHere(state) || (state.onMap && !state.offOwed);
