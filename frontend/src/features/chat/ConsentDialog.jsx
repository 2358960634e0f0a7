import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../components/ConfirmDialog.jsx";
import { useSetting } from "../settings/useSetting.js";

/** Says what chat sends, and records the reader's agreement before it calls `onAgree`. */
export default function ConsentDialog({ onAgree, onCancel }) {
  const { t } = useTranslation();
  const [, setHasConsent] = useSetting("hasChatConsent");

  function handleConfirm() {
    setHasConsent(true);
    onAgree();
  }

  return (
    <ConfirmDialog
      icon="shield-lock-outline"
      title={t("chat.consent.title")}
      message={t("chat.consent.message")}
      confirmLabel={t("chat.consent.agree")}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
}
