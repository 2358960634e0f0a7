import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Notice from "../../components/Notice.jsx";
import ScreenList from "../../components/ScreenList.jsx";
import ScreenScrollView from "../../components/ScreenScrollView.jsx";
import SectionHeader from "../../components/SectionHeader.jsx";
import StateCard from "../../components/StateCard.jsx";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { SEARCH_PAGE_SIZE, searchArticles } from "../../data/search/searchArticles.js";
import { spacing } from "../../theme/layout.js";
import CategoryGrid from "../library/CategoryGrid.jsx";
import SearchResultRow from "./SearchResultRow.jsx";

const MAX_RESULT_COUNT = 200;

/** Results derive from `query` during render, so an older search can never replace a newer one. */
export default function SearchResults({ query, scope, onScopeChange, onOpen }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(SEARCH_PAGE_SIZE);
  const { results, words, correction } = usePackQuery(searchArticles, query, { scope, limit });

  function handleEndReached() {
    if (results.length === limit && limit < MAX_RESULT_COUNT) setLimit(limit + SEARCH_PAGE_SIZE);
  }

  if (results.length === 0) {
    return (
      <ScreenScrollView>
        <StateCard
          icon="text-box-search-outline"
          title={t("search.emptyTitle")}
          message={t(`search.emptyMessage.${scope}`)}
          actionLabel={t("search.searchText")}
          onAction={scope === "titles" ? () => onScopeChange("text") : undefined}
        />
        <SectionHeader title={t("search.tryCategory")} />
        <CategoryGrid />
      </ScreenScrollView>
    );
  }

  return (
    <ScreenList
      data={results}
      renderItem={({ item }) => <SearchResultRow result={item} words={words} onOpen={onOpen} />}
      onEndReached={handleEndReached}
      ListHeaderComponent={
        correction && (
          <Notice
            icon="spellcheck"
            isAlert
            message={t("search.correction", { correction })}
            style={styles.correction}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  correction: { marginBottom: spacing.md },
});
