import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { familiesApi, Reply } from '@unaga/core';
import { profiles } from './profiles';

type ByGuardian = Partial<Record<string, Reply<typeof familiesApi.dashboard>>>;

/** What the Dashboard shows each guardian until the server answers. */
export const lastDashboards = createSlice({
  name: 'lastDashboards',
  initialState: {} as ByGuardian,
  reducers: {
    kept: (state, { payload }: PayloadAction<ByGuardian>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(profiles.actions.signedOut, (state, { payload }) => {
      delete state[payload.id];
    }),
});
