import { createSlice } from "@reduxjs/toolkit";

/** The reminder itself is a setting. This state is not stored. */
export const remindersSlice = createSlice({
  name: "reminders",
  initialState: { isPermissionDenied: false },
  reducers: {
    permissionChecked(state, { payload: isGranted }) {
      state.isPermissionDenied = !isGranted;
    },
  },
  selectors: {
    selectIsPermissionDenied: (state) => state.isPermissionDenied,
  },
});

export const { permissionChecked } = remindersSlice.actions;
export const { selectIsPermissionDenied } = remindersSlice.selectors;
