import { countRemainingChoices, isArticleReadable } from "./accessRules.js";
import {
  accessBinding,
  accessCopyBinding,
  freeChoiceSpent,
  selectAllowance,
  selectUnlocks,
} from "./accessSlice.js";

/**
 * Unlocks an article if it is locked and a choice remains, and resolves to whether it did. The
 * Unlock is stored before the state changes. Rejects, with no choice spent, if storage fails.
 */
export const spendFreeChoice =
  (articleId) =>
  async (_dispatch, _getState, { database, persistence }) => {
    // The copy may hold Unlocks that the first record lacks. Android can refuse to decrypt it for
    // good, which must not block the reader's choices.
    await persistence.load(accessCopyBinding).catch(() => {});
    return persistence.commit(accessBinding, (state) => {
      const { total } = selectAllowance(state);
      const hasChoice = countRemainingChoices(database, selectUnlocks(state), total) > 0;
      if (!hasChoice || isArticleReadable(state, articleId)) return null;
      return freeChoiceSpent({ articleId, unlockedAt: new Date().toISOString() });
    });
  };
