import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const storageStatus = createSlice({
  name: 'storageStatus',
  initialState: { saveFailed: false },
  selectors: {
    /** True while a change exists only in memory. */
    selectSaveFailed: state => state.saveFailed,
  },
  reducers: {
    flushed(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.saveFailed = payload.failed;
    },
  },
});

export const { selectSaveFailed } = storageStatus.selectors;
