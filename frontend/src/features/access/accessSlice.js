import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";
import { mergeUnique } from "../../store/mergeUnique.js";
import { timestampSchema } from "../../store/storedRecord.js";

export const DEFAULT_ALLOWANCE = 5;

const accessSchema = v.object({
  unlocks: v.array(
    v.object({
      articleId: v.string(),
      unlockedAt: timestampSchema,
      source: v.picklist(["free_choice", "legacy"]),
    }),
  ),
  allowance: v.object({ total: v.pipe(v.number(), v.integer()), migratedLegacy: v.boolean() }),
});

export const accessSlice = createSlice({
  name: "access",
  initialState: { unlocks: [], allowance: { total: DEFAULT_ALLOWANCE, migratedLegacy: false } },
  reducers: {
    /** Adds Unlocks and allowance from storage or the earlier app. It never takes any away. */
    accessMerged(state, { payload: { unlocks, allowance } }) {
      state.unlocks = mergeUnique(state.unlocks, unlocks, "articleId");
      state.allowance.total = Math.max(state.allowance.total, allowance.total);
      state.allowance.migratedLegacy ||= allowance.migratedLegacy;
    },
    freeChoiceSpent(state, { payload: { articleId, unlockedAt } }) {
      state.unlocks.push({ articleId, unlockedAt, source: "free_choice" });
    },
  },
  selectors: {
    selectUnlocks: (state) => state.unlocks,
    selectAllowance: (state) => state.allowance,
  },
});

export const { accessMerged, freeChoiceSpent } = accessSlice.actions;
export const { selectUnlocks, selectAllowance } = accessSlice.selectors;

export const accessBinding = {
  key: "seshat.access",
  schema: accessSchema,
  select: accessSlice.selectSlice,
  hydrate: accessMerged,
};

/** Either store can be empty after a reinstall or a device restore, so each repairs the other. */
export const accessCopyBinding = { ...accessBinding, key: "seshat.accessCopy", isSecure: true };
