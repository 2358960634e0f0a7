import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import AppText from "../../components/AppText.jsx";
import Button from "../../components/Button.jsx";
import ConfirmDialog from "../../components/ConfirmDialog.jsx";
import { playSuccessHaptic } from "../../components/haptics.js";
import Notice from "../../components/Notice.jsx";
import { useToast } from "../../components/ToastProvider.jsx";
import { spendFreeChoice } from "./spendFreeChoice.js";
import { useAllowance } from "./useAllowance.js";

/** The buttons under a locked article. */
export default function FreeChoiceActions({ article }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { total, remainingCount } = useAllowance();
  const [status, setStatus] = useState("idle");

  const openUpgrade = () => router.push("/upgrade");

  async function handleConfirm() {
    setStatus("saving");
    try {
      const isSpent = await dispatch(spendFreeChoice(article.id));
      setStatus("idle");
      if (!isSpent) return;
      playSuccessHaptic();
      showToast({ message: t("access.unlocked", { count: remainingCount - 1 }) });
    } catch {
      setStatus("failed");
    }
  }

  if (remainingCount === 0) {
    return (
      <>
        <AppText variant="detail" color="secondary" isCentered>
          {t("access.allUsed", { total })}
        </AppText>
        <Button label={t("access.upgrade")} onPress={openUpgrade} />
      </>
    );
  }

  return (
    <>
      {status === "failed" && <Notice isAlert message={t("access.choiceFailed")} />}
      <Button
        label={t("access.useChoice", { count: remainingCount })}
        isBusy={status === "saving"}
        onPress={() => setStatus("confirming")}
      />
      <Button label={t("access.unlockAll")} variant="secondary" onPress={openUpgrade} />
      {status === "confirming" && (
        <ConfirmDialog
          icon="key-variant"
          title={t("access.confirmTitle", { title: article.title })}
          message={t("access.confirmMessage", { count: remainingCount })}
          confirmLabel={t("access.confirm")}
          onConfirm={handleConfirm}
          onCancel={() => setStatus("idle")}
        />
      )}
    </>
  );
}
