import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { shallowEqual, useSelector } from "react-redux";
import IconButton from "../../components/IconButton.jsx";
import { openTab } from "../../components/navigation.js";
import Screen from "../../components/Screen.jsx";
import ScreenScrollView from "../../components/ScreenScrollView.jsx";
import SectionHeader from "../../components/SectionHeader.jsx";
import TabHeader from "../../components/TabHeader.jsx";
import { listArticlesByIds, listFeaturedArticles } from "../../data/articles.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import UnlockBanner from "../access/UnlockBanner.jsx";
import { selectHasFullAccess } from "../billing/entitlementSlice.js";
import ArticleCarousel from "../library/ArticleCarousel.jsx";
import CategoryGrid from "../library/CategoryGrid.jsx";
import { selectReadingStates } from "../reading/readingSlice.js";
import { selectSavedIds } from "../saved/savedSlice.js";
import ContinueCard from "./ContinueCard.jsx";
import DailyArticleCard from "./DailyArticleCard.jsx";
import FirstArticleCard from "./FirstArticleCard.jsx";

const CAROUSEL_LENGTH = 10;

const selectRecentIds = (state) => selectReadingStates(state).map(({ articleId }) => articleId);

export default function HomeScreen() {
  const { t } = useTranslation();
  const hasFullAccess = useSelector(selectHasFullAccess);
  const recentIds = useSelector(selectRecentIds, shallowEqual);
  const savedIds = useSelector(selectSavedIds);
  const recentArticles = usePackQuery(listArticlesByIds, recentIds, CAROUSEL_LENGTH);
  const savedArticles = usePackQuery(listArticlesByIds, savedIds, CAROUSEL_LENGTH);
  const featuredArticles = usePackQuery(listFeaturedArticles, CAROUSEL_LENGTH);

  return (
    <Screen>
      <TabHeader eyebrow={t("app.name")} title={t("home.title")}>
        <IconButton
          icon="cog-outline"
          label={t("settings.title")}
          variant="square"
          onPress={() => router.push("/settings")}
        />
      </TabHeader>
      <ScreenScrollView>
        {recentArticles[0] ? <ContinueCard article={recentArticles[0]} /> : <FirstArticleCard />}
        {!hasFullAccess && <UnlockBanner />}

        <SectionHeader
          title={t("home.featured")}
          actionLabel={t("common.seeAll")}
          onAction={() => router.push("/featured")}
        />
        <ArticleCarousel articles={featuredArticles} size="large" />

        {recentArticles.length > 1 && (
          <>
            <SectionHeader title={t("home.recent")} />
            <ArticleCarousel articles={recentArticles} />
          </>
        )}
        {savedArticles.length > 0 && (
          <>
            <SectionHeader
              title={t("saved.title")}
              actionLabel={t("common.seeAll")}
              onAction={() => openTab("/saved")}
            />
            <ArticleCarousel articles={savedArticles} />
          </>
        )}

        <SectionHeader title={t("home.daily")} />
        <DailyArticleCard />
        <SectionHeader title={t("home.browse")} />
        <CategoryGrid />
      </ScreenScrollView>
    </Screen>
  );
}
