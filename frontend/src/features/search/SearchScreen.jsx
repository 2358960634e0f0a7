import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import ChoiceChips from "../../components/ChoiceChips.jsx";
import Screen from "../../components/Screen.jsx";
import SearchField from "../../components/SearchField.jsx";
import TabHeader from "../../components/TabHeader.jsx";
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from "../../data/search/searchArticles.js";
import { spacing } from "../../theme/layout.js";
import RecentSearches from "./RecentSearches.jsx";
import { searchRecorded } from "./searchHistorySlice.js";
import SearchResults from "./SearchResults.jsx";
import { useDebouncedValue } from "./useDebouncedValue.js";

const TYPING_PAUSE_MS = 200;
const SCOPES = ["text", "titles"];

export default function SearchScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [input, setInput] = useState("");
  const [scope, setScope] = useState("text");
  const query = useDebouncedValue(input.trim(), TYPING_PAUSE_MS);

  // A search enters the history when the reader acts on it, not at each pause in typing.
  function recordSearch(recordedQuery) {
    if (recordedQuery.length < MIN_QUERY_LENGTH) return;
    dispatch(searchRecorded({ query: recordedQuery, at: new Date().toISOString() }));
  }

  return (
    <Screen>
      <TabHeader title={t("tabs.search")} />
      <View style={styles.controls}>
        <SearchField
          label={t("search.placeholder")}
          maxLength={MAX_QUERY_LENGTH}
          value={input}
          onChangeText={setInput}
          onSubmitEditing={() => recordSearch(input.trim())}
        />
        <ChoiceChips
          label={t("search.scopeLabel")}
          options={SCOPES.map((value) => ({ value, label: t(`search.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      </View>
      {query.length < MIN_QUERY_LENGTH ? (
        <RecentSearches onSelect={setInput} />
      ) : (
        <SearchResults
          key={`${scope} ${query}`}
          query={query}
          scope={scope}
          onScopeChange={setScope}
          onOpen={() => recordSearch(query)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
});
