import { useTranslation } from "react-i18next";
import { openTab } from "./navigation.js";
import Screen from "./Screen.jsx";
import ScreenScrollView from "./ScreenScrollView.jsx";
import StackHeader from "./StackHeader.jsx";
import StateCard from "./StateCard.jsx";

export default function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <StateCard
          icon="map-marker-question-outline"
          title={t("notFound.title")}
          message={t("notFound.message")}
          actionLabel={t("notFound.action")}
          onAction={() => openTab("/search")}
        />
      </ScreenScrollView>
    </Screen>
  );
}
