import { createSlice } from "@reduxjs/toolkit";

export const storageStatusSlice = createSlice({
  name: "storageStatus",
  initialState: { failedKeys: [] },
  reducers: {
    storageFailed(state, { payload: key }) {
      if (!state.failedKeys.includes(key)) state.failedKeys.push(key);
    },
    storageSucceeded(state, { payload: key }) {
      if (state.failedKeys.includes(key)) state.failedKeys.splice(state.failedKeys.indexOf(key), 1);
    },
  },
  selectors: {
    selectHasStorageFailed: (state) => state.failedKeys.length > 0,
    selectHasKeyFailed: (state, key) => state.failedKeys.includes(key),
  },
});

export const { storageFailed, storageSucceeded } = storageStatusSlice.actions;
export const { selectHasStorageFailed, selectHasKeyFailed } = storageStatusSlice.selectors;
