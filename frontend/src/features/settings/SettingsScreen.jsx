import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText.jsx";
import Row from "../../components/Row.jsx";
import RowGroup from "../../components/RowGroup.jsx";
import Screen from "../../components/Screen.jsx";
import ScreenScrollView from "../../components/ScreenScrollView.jsx";
import StackHeader from "../../components/StackHeader.jsx";
import { useToast } from "../../components/ToastProvider.jsx";
import { ManageSubscriptionRow, PlanRow } from "../billing/PlanRows.jsx";
import { useRestore } from "../billing/useRestore.js";
import ReminderSettings from "../reminders/ReminderSettings.jsx";
import AppearanceControls from "./AppearanceControls.jsx";
import DataSettings from "./DataSettings.jsx";

export default function SettingsScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { isRestoring, restore } = useRestore((message) => showToast({ message }));

  const documents = [
    { icon: "creative-commons", title: t("licences.title"), href: "/settings/licences" },
    { icon: "file-document-outline", title: t("legal.terms.title"), href: "/settings/terms" },
    { icon: "shield-account-outline", title: t("legal.privacy.title"), href: "/settings/privacy" },
  ];

  return (
    <Screen>
      <StackHeader title={t("settings.title")} />
      <ScreenScrollView>
        <RowGroup label={t("settings.plan")}>
          <PlanRow onPress={() => router.push("/upgrade")} />
          <Row
            icon="restore"
            title={t("billing.restorePurchases")}
            detail={isRestoring ? t("billing.restoring") : undefined}
            disabled={isRestoring}
            onPress={restore}
          />
          <ManageSubscriptionRow />
        </RowGroup>
        <RowGroup label={t("settings.reading")}>
          <AppearanceControls />
        </RowGroup>
        <ReminderSettings />
        <RowGroup label={t("settings.about")}>
          {documents.map(({ icon, title, href }) => (
            <Row key={href} icon={icon} title={title} onPress={() => router.push(href)} />
          ))}
        </RowGroup>
        <DataSettings />
        <AppText variant="detail" color="secondary" isCentered>
          {t("settings.version", { version: Constants.expoConfig.version })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
