import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Button from "../../components/Button.jsx";
import Card from "../../components/Card.jsx";
import DiagramText from "../../components/DiagramText.jsx";
import { formatEra } from "../../components/formatEra.js";
import IconButton from "../../components/IconButton.jsx";
import IconTile from "../../components/IconTile.jsx";
import LockIcon from "../../components/LockIcon.jsx";
import { openArticle } from "../../components/navigation.js";
import Thumbnail from "../../components/Thumbnail.jsx";
import { getArticle } from "../../data/articles.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { sizes, spacing } from "../../theme/layout.js";
import { useLockState } from "../access/useLockState.js";

// On a shorter screen the card is a single row, to leave the height to the lanes.
const MIN_TALL_SCREEN_HEIGHT = 760;

/** The selected event or band, and the way to its article. `onNext` steps through several. */
export default function EntryCard({ entry, onNext }) {
  const { t } = useTranslation();
  const article = usePackQuery(getArticle, entry.articleId);
  const lockState = useLockState(entry.articleId);
  const isCompact = useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
  const readArticle = () => openArticle(article.id);
  const picture = article ? (
    <Thumbnail item={article} />
  ) : (
    <IconTile icon="timer-sand" size={sizes.thumbnail} />
  );
  const nextButton = onNext && (
    <IconButton icon="skip-next" label={t("timeline.next")} variant="selected" onPress={onNext} />
  );

  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <View style={styles.row}>
        {!isCompact && picture}
        <View style={styles.fill} aria-live="polite">
          <DiagramText variant="eyebrow" color="accent">
            {formatEra(entry.year, entry.endYear)}
          </DiagramText>
          <DiagramText variant={isCompact ? "strong" : "rowTitle"} numberOfLines={2}>
            {entry.label}
          </DiagramText>
        </View>
        {article && <LockIcon lockState={lockState} />}
        {isCompact && nextButton}
        {isCompact && article && (
          <IconButton
            icon="arrow-right"
            label={t("common.readArticle")}
            variant="primary"
            onPress={readArticle}
          />
        )}
      </View>
      {!isCompact && (
        <View style={[styles.row, styles.actions]}>
          {article ? (
            <Button label={t("common.readArticle")} style={styles.read} onPress={readArticle} />
          ) : (
            <DiagramText variant="detail" color="secondary" isCentered style={styles.fill}>
              {t("timeline.hint")}
            </DiagramText>
          )}
          {nextButton}
        </View>
      )}
    </Card>
  );
}

// The heights do not depend on the entry, so that a new selection never moves the lanes.
const styles = StyleSheet.create({
  card: { height: 150, justifyContent: "space-between" },
  compactCard: {
    height: 76,
    justifyContent: "center",
    paddingVertical: 0,
    paddingLeft: spacing.lg,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm + spacing.xxs },
  actions: { height: 48 },
  read: { flex: 1, minHeight: 0, alignSelf: "stretch", paddingVertical: 0 },
  fill: { flex: 1 },
});
