import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { restorePurchases } from "./billingThunks.js";

/** Runs Restore, and passes the sentence that reports its outcome to `onResult`. */
export function useRestore(onResult) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restore() {
    setIsRestoring(true);
    const outcome = await dispatch(restorePurchases());
    setIsRestoring(false);
    onResult(t(`billing.restoreOutcomes.${outcome}`));
  }

  return { isRestoring, restore };
}
