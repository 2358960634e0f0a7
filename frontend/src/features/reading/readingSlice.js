import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";
import { mergeUnique } from "../../store/mergeUnique.js";
import { timestampSchema } from "../../store/storedRecord.js";

const findReadingState = (state, id) => state.find(({ articleId }) => articleId === id);

/** The state is a list of `{ articleId, scrollFraction, lastOpenedAt }`, last opened first. */
export const readingSlice = createSlice({
  name: "reading",
  initialState: [],
  reducers: {
    readingLoaded: (state, { payload }) => mergeUnique(state, payload, "articleId"),
    articleOpened(state, { payload: { articleId, lastOpenedAt } }) {
      const scrollFraction = findReadingState(state, articleId)?.scrollFraction ?? 0;
      return mergeUnique([{ articleId, scrollFraction, lastOpenedAt }], state, "articleId");
    },
    positionSaved(state, { payload: { articleId, scrollFraction } }) {
      const readingState = findReadingState(state, articleId);
      if (readingState) readingState.scrollFraction = scrollFraction;
    },
    readingCleared: () => [],
  },
  selectors: {
    selectReadingStates: (state) => state,
    selectScrollFraction: (state, id) => findReadingState(state, id)?.scrollFraction ?? 0,
  },
});

export const { articleOpened, positionSaved, readingCleared } = readingSlice.actions;
export const { selectReadingStates, selectScrollFraction } = readingSlice.selectors;

export const readingBinding = {
  key: "seshat.reading",
  schema: v.array(
    v.object({
      articleId: v.string(),
      scrollFraction: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
      lastOpenedAt: timestampSchema,
    }),
  ),
  select: selectReadingStates,
  hydrate: readingSlice.actions.readingLoaded,
};
