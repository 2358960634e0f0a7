import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import AppText from "../../components/AppText.jsx";
import Chip from "../../components/Chip.jsx";
import ChipRow from "../../components/ChipRow.jsx";
import Icon from "../../components/Icon.jsx";
import IconButton from "../../components/IconButton.jsx";
import RowGroup from "../../components/RowGroup.jsx";
import ScreenScrollView from "../../components/ScreenScrollView.jsx";
import SectionHeader from "../../components/SectionHeader.jsx";
import Touchable from "../../components/Touchable.jsx";
import { spacing } from "../../theme/layout.js";
import CategoryGrid from "../library/CategoryGrid.jsx";
import { searchHistoryCleared, searchRemoved, selectSearchHistory } from "./searchHistorySlice.js";

/** What Search shows before there is a query. */
export default function RecentSearches({ onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const history = useSelector(selectSearchHistory);

  return (
    <ScreenScrollView>
      {history.length > 0 && (
        <>
          <SectionHeader
            title={t("search.recent")}
            actionLabel={t("search.clearRecent")}
            onAction={() => dispatch(searchHistoryCleared())}
          />
          <RowGroup>
            {history.map(({ query }) => (
              <View key={query} style={styles.row}>
                <Touchable style={styles.query} onPress={() => onSelect(query)}>
                  <Icon name="history" size={20} color="secondary" />
                  <AppText numberOfLines={1} style={styles.text}>
                    {query}
                  </AppText>
                </Touchable>
                <IconButton
                  icon="close"
                  label={t("search.removeRecent", { query })}
                  variant="plain"
                  onPress={() => dispatch(searchRemoved(query))}
                />
              </View>
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeader title={t("search.try")} />
      <ChipRow>
        {t("search.suggestions", { returnObjects: true }).map((query) => (
          <Chip key={query} label={query} icon="magnify" onPress={() => onSelect(query)} />
        ))}
      </ChipRow>
      <SectionHeader title={t("home.browse")} />
      <CategoryGrid />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  query: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { flex: 1 },
});
