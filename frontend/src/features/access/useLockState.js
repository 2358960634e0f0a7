import { useSelector } from "react-redux";
import { selectLockState } from "./accessRules.js";

export function useLockState(articleId) {
  return useSelector((state) => selectLockState(state, articleId));
}
