import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import StateScreen from "../../components/StateScreen.jsx";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { listBands, listEvents } from "../../data/timeline.js";
import { listArticleEntries } from "./entries.js";
import TimelineView from "./TimelineView.jsx";

/** `article` is null when the timeline opens from Explore. */
export default function TimelineScreen({ article }) {
  const { t } = useTranslation();
  const bands = usePackQuery(listBands);
  const events = usePackQuery(listEvents);
  const articleEntries = useMemo(
    () => (article ? listArticleEntries(article.id, bands, events) : []),
    [article, bands, events],
  );

  if (article && articleEntries.length === 0) {
    return (
      <StateScreen
        headerTitle={t("views.timeline")}
        headerSubtitle={article.title}
        icon="timeline-question-outline"
        title={t("timeline.emptyTitle")}
        message={t("timeline.emptyMessage")}
        actionLabel={t("timeline.emptyAction")}
        onAction={() => router.replace("/timeline")}
      />
    );
  }
  return <TimelineView bands={bands} events={events} articleEntries={articleEntries} />;
}
