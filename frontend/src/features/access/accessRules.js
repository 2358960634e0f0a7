import { listArticlesByIds } from "../../data/articles.js";
import { selectHasFullAccess } from "../billing/entitlementSlice.js";
import { selectUnlocks } from "./accessSlice.js";

/** The one rule that decides whether an article's body may be shown. */
export function isArticleReadable(state, articleId) {
  return (
    selectHasFullAccess(state) ||
    selectUnlocks(state).some((unlock) => unlock.articleId === articleId)
  );
}

export function selectLockState(state, articleId) {
  if (selectHasFullAccess(state)) return "owned";
  return isArticleReadable(state, articleId) ? "unlocked" : "locked";
}

/** An Unlock of an article that the pack lacks is kept, but does not count as used. */
export function countRemainingChoices(database, unlocks, total) {
  const articleIds = unlocks.map(({ articleId }) => articleId);
  return Math.max(0, total - listArticlesByIds(database, articleIds).length);
}
