import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import AppText from "../../components/AppText.jsx";
import Card from "../../components/Card.jsx";
import Chip from "../../components/Chip.jsx";
import ChipRow from "../../components/ChipRow.jsx";
import { openArticle } from "../../components/navigation.js";
import Thumbnail from "../../components/Thumbnail.jsx";
import { useAnnouncement } from "../../components/useAnnouncement.js";
import { listArticlesByIds } from "../../data/articles.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { radii, spacing } from "../../theme/layout.js";
import { useTheme } from "../../theme/ThemeProvider.jsx";
import { useSetting } from "../settings/useSetting.js";

export function PendingBubble() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card role="status" style={[styles.bubble, styles.pending]}>
      <ActivityIndicator color={colors.accent} aria-hidden />
      <AppText color="secondary">{t("chat.pending")}</AppText>
    </Card>
  );
}

/** The answer is plain text, so it can neither load a picture nor open a link. */
export default function AnswerBubble({ message, isNew, onLayout }) {
  const { t } = useTranslation();
  const [textScale] = useSetting("textScale");
  const citedArticles = usePackQuery(listArticlesByIds, message.citedArticleIds);
  useAnnouncement(isNew ? message.text : null);

  return (
    <Card style={styles.bubble} onLayout={isNew ? onLayout : undefined}>
      <AppText variant="articleBody" scale={textScale} selectable>
        {message.text}
      </AppText>
      {citedArticles.length > 0 && (
        <AppText variant="eyebrow" color="accent">
          {t("chat.sources")}
        </AppText>
      )}
      <ChipRow>
        {citedArticles.map((article) => (
          <Chip
            key={article.id}
            label={article.title}
            aria-label={t("chat.sourceLabel", { title: article.title })}
            leading={<Thumbnail item={article} size={28} isRound />}
            onPress={() => openArticle(article.id)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: "flex-start",
    maxWidth: "94%",
    gap: spacing.sm,
    padding: spacing.lg,
    borderBottomLeftRadius: radii.small,
  },
  pending: { flexDirection: "row", alignItems: "center" },
});
