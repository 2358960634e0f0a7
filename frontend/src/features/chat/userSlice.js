import { createSlice } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import * as v from "valibot";

/** The random id under which the chat server counts this installation's messages. */
export const userSlice = createSlice({
  name: "user",
  initialState: { userId: null },
  reducers: {
    userLoaded: (_state, { payload }) => payload,
  },
});

const userBinding = {
  key: "seshat.user",
  isSecure: true,
  schema: v.object({ userId: v.pipe(v.string(), v.uuid()) }),
  select: userSlice.selectSlice,
  hydrate: userSlice.actions.userLoaded,
};

/** Resolves to the stored id, and creates one on first use. */
export const getUserId =
  () =>
  async (dispatch, getState, { persistence }) => {
    await persistence.bind(userBinding);
    const selectUserId = () => userSlice.selectSlice(getState()).userId;
    if (!selectUserId()) dispatch(userSlice.actions.userLoaded({ userId: randomUUID() }));
    return selectUserId();
  };
