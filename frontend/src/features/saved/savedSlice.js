import { createSelector, createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";
import { mergeUnique } from "../../store/mergeUnique.js";
import { timestampSchema } from "../../store/storedRecord.js";

function addSavedArticles(state, savedArticles) {
  return mergeUnique(state, savedArticles, "articleId").sort((a, b) =>
    b.savedAt.localeCompare(a.savedAt),
  );
}

/** The state is a list of `{ articleId, savedAt }`, newest first. */
export const savedSlice = createSlice({
  name: "saved",
  initialState: [],
  reducers: {
    savedLoaded: (state, { payload }) => addSavedArticles(state, payload),
    articleSaved: (state, { payload }) => addSavedArticles([payload], state),
    articleUnsaved: (state, { payload }) => state.filter(({ articleId }) => articleId !== payload),
    savedCleared: () => [],
  },
  selectors: {
    selectSavedArticle: (state, id) => state.find(({ articleId }) => articleId === id),
    selectSavedIds: createSelector([(state) => state], (state) =>
      state.map(({ articleId }) => articleId),
    ),
  },
});

export const { articleSaved, articleUnsaved, savedCleared } = savedSlice.actions;
export const { selectSavedArticle, selectSavedIds } = savedSlice.selectors;

export const savedBinding = {
  key: "seshat.saved",
  schema: v.array(v.object({ articleId: v.string(), savedAt: timestampSchema })),
  select: savedSlice.selectSlice,
  hydrate: savedSlice.actions.savedLoaded,
};
