import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import Chip from "../../components/Chip.jsx";
import IconButton from "../../components/IconButton.jsx";
import { openArticle } from "../../components/navigation.js";
import Screen from "../../components/Screen.jsx";
import SectionHeader from "../../components/SectionHeader.jsx";
import TabHeader from "../../components/TabHeader.jsx";
import Thumbnail from "../../components/Thumbnail.jsx";
import { getArticleBySeed } from "../../data/articles.js";
import { listCategories } from "../../data/categories.js";
import { getPackSummary } from "../../data/credits.js";
import { useDatabase, usePackQuery } from "../../data/DatabaseContext.js";
import { spacing } from "../../theme/layout.js";
import ArticleList from "./ArticleList.jsx";
import ViewCards from "./ViewCards.jsx";

function CategoryChips() {
  const categories = usePackQuery(listCategories);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.chips}
      contentContainerStyle={styles.chipContent}
    >
      {categories.map((category) => (
        <Chip
          key={category.id}
          label={category.name}
          leading={<Thumbnail item={category} size={30} isRound />}
          onPress={() => router.push(`/category/${category.id}`)}
        />
      ))}
    </ScrollView>
  );
}

export default function ExploreScreen() {
  const { t } = useTranslation();
  const database = useDatabase();
  const { articleCount } = usePackQuery(getPackSummary);

  function openRandomArticle() {
    openArticle(getArticleBySeed(database, Math.floor(Math.random() * articleCount)).id);
  }

  return (
    <Screen>
      <TabHeader title={t("tabs.explore")}>
        <IconButton
          icon="dice-5-outline"
          label={t("library.random")}
          variant="square"
          onPress={openRandomArticle}
        />
      </TabHeader>
      <ArticleList
        header={
          <>
            <ViewCards />
            <CategoryChips />
            <SectionHeader title={t("library.allArticles", { articleCount })} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -spacing.gutter },
  chipContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
