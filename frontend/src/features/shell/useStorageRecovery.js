import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useToast } from "../../components/ToastProvider.jsx";
import { useAppStateListener } from "../../components/useAppStateListener.js";
import { syncStorage } from "../../store/createAppStore.js";
import { selectHasStorageFailed } from "../../store/storageStatusSlice.js";

/** Tells the reader when storage fails, and retries whenever the app leaves or returns. */
export function useStorageRecovery() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const hasStorageFailed = useSelector(selectHasStorageFailed);

  useEffect(() => {
    if (!hasStorageFailed) return;
    showToast({
      message: t("errors.storage"),
      actionLabel: t("common.retry"),
      onAction: () => dispatch(syncStorage()),
    });
  }, [hasStorageFailed, dispatch, showToast, t]);

  useAppStateListener(() => dispatch(syncStorage()));
}
