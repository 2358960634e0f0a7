import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import StateScreen from "../../components/StateScreen.jsx";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { listArticlePlaceIds } from "../../data/places.js";
import MapView from "./MapView.jsx";

/** `article` is null when the map opens from Explore. */
export default function MapScreen({ article }) {
  const { t } = useTranslation();
  const articlePlaceIds = usePackQuery(listArticlePlaceIds, article?.id);

  if (article && articlePlaceIds.length === 0) {
    return (
      <StateScreen
        headerTitle={t("views.map")}
        headerSubtitle={article.title}
        icon="map-marker-off-outline"
        title={t("map.emptyTitle")}
        message={t("map.emptyMessage")}
        actionLabel={t("map.emptyAction")}
        onAction={() => router.replace("/map")}
      />
    );
  }
  return <MapView article={article} articlePlaceIds={articlePlaceIds} />;
}
