import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";
import { timestampSchema } from "../../store/storedRecord.js";

const MAX_ENTRY_COUNT = 20;

/** Keeps the first entry of each query, whatever its case. */
function limitEntries(entries) {
  const queries = entries.map(({ query }) => query.toLowerCase());
  return entries
    .filter((_, index) => queries.indexOf(queries[index]) === index)
    .slice(0, MAX_ENTRY_COUNT);
}

/** The state is a list of `{ query, at }`, newest first. */
export const searchHistorySlice = createSlice({
  name: "searchHistory",
  initialState: [],
  reducers: {
    searchHistoryLoaded: (state, { payload }) => limitEntries([...state, ...payload]),
    searchRecorded: (state, { payload }) => limitEntries([payload, ...state]),
    searchRemoved: (state, { payload }) => state.filter(({ query }) => query !== payload),
    searchHistoryCleared: () => [],
  },
});

export const { searchRecorded, searchRemoved, searchHistoryCleared } = searchHistorySlice.actions;
export const selectSearchHistory = searchHistorySlice.selectSlice;

export const searchHistoryBinding = {
  key: "seshat.searchHistory",
  schema: v.array(v.object({ query: v.string(), at: timestampSchema })),
  select: selectSearchHistory,
  hydrate: searchHistorySlice.actions.searchHistoryLoaded,
};
