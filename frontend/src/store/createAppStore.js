import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { createPersistence } from "./createPersistence.js";
import { storageStatusSlice } from "./storageStatusSlice.js";

/** Thunks get `{ services, database, persistence }` as their third argument. */
export function createAppStore({ slices, services, database }) {
  const reducer = combineSlices(storageStatusSlice, ...slices);
  const extraArgument = { services, database };
  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk the whole state on each action, and Immer and the schemas cover them.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  extraArgument.persistence = createPersistence({ store, reducer, services });
  return store;
}

export const bindStorage =
  (bindings) =>
  (_dispatch, _getState, { persistence }) =>
    Promise.all(bindings.map(persistence.bind));

export const syncStorage =
  () =>
  (_dispatch, _getState, { persistence }) =>
    persistence.syncAll();
