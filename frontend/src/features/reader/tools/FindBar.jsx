import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText.jsx";
import IconButton from "../../../components/IconButton.jsx";
import SearchField from "../../../components/SearchField.jsx";
import { useAndroidBack } from "../../../components/useAndroidBack.js";
import { useAnnouncement } from "../../../components/useAnnouncement.js";
import { MAX_QUERY_LENGTH } from "../../../data/search/searchArticles.js";
import { spacing } from "../../../theme/layout.js";

const STEPS = [
  { name: "previous", icon: "chevron-up", step: -1 },
  { name: "next", icon: "chevron-down", step: 1 },
];

/** `find` is the result of useFindInArticle. */
export default function FindBar({ find }) {
  const { t } = useTranslation();
  const countText =
    find.query && t("reader.matchCount", { count: find.matchCount, number: find.matchIndex + 1 });
  useAnnouncement(countText);
  useAndroidBack(find.close);

  return (
    <View style={styles.bar}>
      <SearchField
        label={t("reader.find")}
        autoFocus={find.query === ""}
        maxLength={MAX_QUERY_LENGTH}
        value={find.query}
        style={styles.field}
        trailing={
          <AppText variant="detail" color="secondary" style={styles.count}>
            {countText}
          </AppText>
        }
        onChangeText={find.setQuery}
      />
      {STEPS.map(({ name, icon, step }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`reader.match.${name}`)}
          variant="plain"
          disabled={find.matchCount === 0}
          onPress={() => find.moveMatch(step)}
        />
      ))}
      <IconButton icon="close" label={t("reader.closeFind")} variant="plain" onPress={find.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center" },
  field: { flex: 1, marginRight: spacing.xs },
  count: { paddingRight: spacing.sm },
});
