import { eraseThreads } from "../chat/threadStorage.js";
import { readingBinding, readingCleared } from "../reading/readingSlice.js";
import { savedBinding, savedCleared } from "../saved/savedSlice.js";
import { searchHistoryBinding, searchHistoryCleared } from "../search/searchHistorySlice.js";

/** Keeps Unlocks, the allowance, the entitlement, the user id and settings. Rejects if storage fails. */
export const deleteLocalData =
  () =>
  (dispatch, _getState, { persistence }) =>
    Promise.all([
      persistence.erase(savedBinding, savedCleared()),
      persistence.erase(readingBinding, readingCleared()),
      persistence.erase(searchHistoryBinding, searchHistoryCleared()),
      dispatch(eraseThreads()),
    ]);
