import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import AppText from "../../components/AppText.jsx";
import { openTab } from "../../components/navigation.js";
import Screen from "../../components/Screen.jsx";
import ScreenList from "../../components/ScreenList.jsx";
import StateCard from "../../components/StateCard.jsx";
import TabHeader from "../../components/TabHeader.jsx";
import { listArticlesByIds } from "../../data/articles.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { spacing } from "../../theme/layout.js";
import SavedRow from "./SavedRow.jsx";
import { selectSavedIds } from "./savedSlice.js";

export default function SavedScreen() {
  const { t } = useTranslation();
  const articles = usePackQuery(listArticlesByIds, useSelector(selectSavedIds));

  return (
    <Screen>
      <TabHeader title={t("saved.title")} />
      <ScreenList
        data={articles}
        // The key resets the swipe when the list recycles a row for another article.
        renderItem={({ item }) => <SavedRow key={item.id} article={item} />}
        ListHeaderComponent={
          articles.length > 0 ? (
            <AppText variant="detail" color="secondary" style={styles.hint}>
              {t("saved.hint", { count: articles.length })}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <StateCard
            icon="bookmark-outline"
            title={t("saved.emptyTitle")}
            message={t("saved.emptyMessage")}
            actionLabel={t("common.exploreLibrary")}
            onAction={() => openTab("/explore")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: spacing.md },
});
