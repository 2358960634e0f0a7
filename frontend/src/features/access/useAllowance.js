import { useSelector } from "react-redux";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { countRemainingChoices } from "./accessRules.js";
import { selectAllowance, selectUnlocks } from "./accessSlice.js";

export function useAllowance() {
  const unlocks = useSelector(selectUnlocks);
  const { total } = useSelector(selectAllowance);
  const remainingCount = usePackQuery(countRemainingChoices, unlocks, total);
  return { total, remainingCount };
}
