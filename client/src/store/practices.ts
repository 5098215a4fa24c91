import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Practice } from '@unaga/core';
import { profiles } from './profiles';

interface ChildPractice {
  practice: Practice;
  uploadFailed: boolean;
}

const initialState: Partial<Record<string, ChildPractice>> = {};

export const practices = createSlice({
  name: 'practices',
  initialState,
  reducers: {
    opened(
      state,
      { payload }: PayloadAction<{ childId: string; practice: Practice }>,
    ) {
      state[payload.childId] = {
        practice: payload.practice,
        uploadFailed: false,
      };
    },
    changed(
      state,
      {
        payload: { childId, ...changes },
      }: PayloadAction<{ childId: string } & Partial<ChildPractice>>,
    ) {
      Object.assign(state[childId] ?? {}, changes);
    },
  },
  extraReducers: builder =>
    builder.addCase(profiles.actions.signedOut, (state, { payload }) => {
      delete state[payload.id];
    }),
});
