import { createSelector, createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";
import { selectHasKeyFailed } from "../../store/storageStatusSlice.js";
import { TEXT_SCALES } from "../../theme/typography.js";

export const THEME_PREFERENCES = ["system", "light", "dark"];

const DEFAULT_SETTINGS = {
  isOnboarded: false,
  theme: "system",
  textScale: 1,
  hasChatConsent: false,
  isNotificationDenied: false,
  reminder: { enabled: false, timeOfDay: "19:00", weekdays: [1, 2, 3, 4, 5, 6, 7] },
};

const settingsSchema = v.partial(
  v.object({
    isOnboarded: v.boolean(),
    theme: v.picklist(THEME_PREFERENCES),
    textScale: v.picklist(TEXT_SCALES),
    hasChatConsent: v.boolean(),
    isNotificationDenied: v.boolean(),
    reminder: v.object({
      enabled: v.boolean(),
      timeOfDay: v.pipe(v.string(), v.isoTime()),
      weekdays: v.array(v.picklist(DEFAULT_SETTINGS.reminder.weekdays)),
    }),
  }),
);

/** The state holds only what the reader changed, so a default is never written over a choice. */
export const settingsSlice = createSlice({
  name: "settings",
  initialState: {},
  reducers: {
    settingsLoaded: (state, { payload }) => ({ ...payload, ...state }),
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectSettings: createSelector([(state) => state], (state) => ({
      ...DEFAULT_SETTINGS,
      ...state,
    })),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;

export const settingsBinding = {
  key: "seshat.settings",
  schema: settingsSchema,
  select: settingsSlice.selectSlice,
  hydrate: settingsSlice.actions.settingsLoaded,
};

/** While the stored settings cannot be read, the defaults say nothing about what the reader chose. */
export function selectAreSettingsUnknown(state) {
  return selectHasKeyFailed(state, settingsBinding.key) && !selectSettings(state).isOnboarded;
}
