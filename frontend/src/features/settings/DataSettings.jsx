import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import ConfirmDialog from "../../components/ConfirmDialog.jsx";
import Row from "../../components/Row.jsx";
import RowGroup from "../../components/RowGroup.jsx";
import SwitchRow from "../../components/SwitchRow.jsx";
import { useToast } from "../../components/ToastProvider.jsx";
import ConsentDialog from "../chat/ConsentDialog.jsx";
import { deleteLocalData } from "./deleteLocalData.js";
import { useSetting } from "./useSetting.js";

export default function DataSettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [hasChatConsent, setHasChatConsent] = useSetting("hasChatConsent");
  const [dialog, setDialog] = useState(null);

  const closeDialog = () => setDialog(null);

  async function handleDelete() {
    closeDialog();
    try {
      await dispatch(deleteLocalData());
      showToast({ message: t("settings.delete.done") });
    } catch {
      showToast({ message: t("settings.delete.failed") });
    }
  }

  return (
    <>
      <RowGroup label={t("settings.data")}>
        <SwitchRow
          icon="shield-lock-outline"
          title={t("settings.chatConsent")}
          detail={t("settings.chatConsentDetail")}
          isOn={hasChatConsent}
          onChange={(isOn) => (isOn ? setDialog("consent") : setHasChatConsent(false))}
        />
        <Row
          icon="trash-can-outline"
          title={t("settings.delete.action")}
          isDestructive
          onPress={() => setDialog("delete")}
        />
      </RowGroup>
      {dialog === "consent" && <ConsentDialog onAgree={closeDialog} onCancel={closeDialog} />}
      {dialog === "delete" && (
        <ConfirmDialog
          icon="trash-can-outline"
          title={t("settings.delete.title")}
          message={t("settings.delete.message")}
          confirmLabel={t("common.delete")}
          isDestructive
          onConfirm={handleDelete}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
