import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Chip from "../../components/Chip.jsx";
import IconTile from "../../components/IconTile.jsx";
import Thumbnail from "../../components/Thumbnail.jsx";
import { spacing } from "../../theme/layout.js";

/** What an empty conversation shows: questions about `article`, or about Egypt at large. */
export default function Suggestions({ article, disabled, onSelect }) {
  const { t } = useTranslation();
  const questions = t(article ? "chat.articleSuggestions" : "chat.suggestions", {
    returnObjects: true,
    title: article?.title,
  });

  return (
    <View style={styles.suggestions}>
      {article ? <Thumbnail item={article} /> : <IconTile icon="creation" size={64} />}
      <AppText role="heading" variant="articleHeading" isCentered>
        {t("chat.emptyTitle")}
      </AppText>
      <AppText color="secondary" isCentered style={styles.message}>
        {t("chat.emptyMessage")}
      </AppText>
      {questions.map((question) => (
        <Chip
          key={question}
          label={question}
          disabled={disabled}
          onPress={() => onSelect(question)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  message: { marginBottom: spacing.sm },
});
