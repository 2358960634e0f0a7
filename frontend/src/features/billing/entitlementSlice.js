import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";
import { timestampSchema } from "../../store/storedRecord.js";
import { addEntitlement, getPremiumEndTime, NO_ENTITLEMENT } from "./entitlementRules.js";

export const entitlementSchema = v.object({
  ownership: v.boolean(),
  premium: v.boolean(),
  premiumExpiresAt: v.nullable(timestampSchema),
  inTrial: v.boolean(),
  lastVerifiedAt: v.nullable(timestampSchema),
});

const isPremiumActive = (state) => state.checkedTime <= getPremiumEndTime(state.record);

export const entitlementSlice = createSlice({
  name: "entitlement",
  initialState: () => ({
    record: NO_ENTITLEMENT,
    // The time against which Premium's end is compared.
    checkedTime: Date.now(),
    // Orders the store's answers. Only the latest request, made after the last purchase, counts.
    revision: 0,
  }),
  reducers: {
    entitlementLoaded(state, { payload: storedRecord }) {
      const isVerifiedSinceLaunch = state.record.lastVerifiedAt !== null;
      if (!isVerifiedSinceLaunch) state.record = addEntitlement(state.record, storedRecord);
    },
    entitlementGranted(state, { payload: addition }) {
      state.record = addEntitlement(state.record, addition);
      state.revision += 1;
    },
    verificationStarted(state) {
      state.revision += 1;
    },
    entitlementVerified(state, { payload: { record, revision } }) {
      if (revision === state.revision) state.record = record;
    },
    timeChecked(state, { payload: time }) {
      state.checkedTime = time;
    },
  },
  selectors: {
    selectEntitlement: (state) => state.record,
    selectRevision: (state) => state.revision,
    selectIsPremium: isPremiumActive,
    selectHasFullAccess: (state) => state.record.ownership || isPremiumActive(state),
    /** "free", "owner", "trial" or "premium". */
    selectPlan(state) {
      if (isPremiumActive(state)) return state.record.inTrial ? "trial" : "premium";
      return state.record.ownership ? "owner" : "free";
    },
  },
});

export const {
  entitlementLoaded,
  entitlementGranted,
  verificationStarted,
  entitlementVerified,
  timeChecked,
} = entitlementSlice.actions;

export const {
  selectEntitlement,
  selectRevision,
  selectIsPremium,
  selectHasFullAccess,
  selectPlan,
} = entitlementSlice.selectors;

export const entitlementBinding = {
  key: "seshat.entitlement",
  isSecure: true,
  schema: entitlementSchema,
  select: selectEntitlement,
  hydrate: entitlementLoaded,
  isAuthoritative: (state) => selectEntitlement(state).lastVerifiedAt !== null,
};
