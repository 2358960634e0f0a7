import { useTranslation } from "react-i18next";
import { openTab } from "./navigation.js";
import StateScreen from "./StateScreen.jsx";

export default function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <StateScreen
      icon="map-marker-question-outline"
      title={t("notFound.title")}
      message={t("notFound.message")}
      actionLabel={t("notFound.action")}
      onAction={() => openTab("/search")}
    />
  );
}
