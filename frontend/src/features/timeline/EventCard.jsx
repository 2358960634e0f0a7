import { memo } from "react";
import { useTranslation } from "react-i18next";
import DiagramText from "../../components/DiagramText.jsx";
import { formatEra } from "../../components/formatEra.js";
import Thumbnail from "../../components/Thumbnail.jsx";
import Touchable from "../../components/Touchable.jsx";
import { getArticle } from "../../data/articles.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { radii, shadows, sizes, spacing } from "../../theme/layout.js";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";
import { EVENT_CARD, getLaneTop } from "./layOutTimeline.js";

/** An event as a flag whose top left corner marks its year. `card` comes from layOutTimeline. */
function EventCard({ card, isHighlighted, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { event, x, width, lane } = card;
  const article = usePackQuery(getArticle, event.articleId);
  const label = t("timeline.entryLabel", {
    label: event.label,
    date: formatEra(event.year, event.endYear),
  });

  return (
    <Touchable
      aria-label={isHighlighted ? t("timeline.highlighted", { label }) : label}
      style={[
        styles.card,
        isHighlighted && styles.highlighted,
        { left: x, top: getLaneTop(lane), width },
      ]}
      onPress={() => onPress(event)}
    >
      <Thumbnail item={article} size={EVENT_CARD.pictureSize} isRound />
      <DiagramText numberOfLines={2} style={styles.label}>
        {event.label}
      </DiagramText>
    </Touchable>
  );
}

export default memo(EventCard);

const useStyles = createThemedStyles((colors) => ({
  card: {
    position: "absolute",
    height: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: EVENT_CARD.gap,
    paddingLeft: EVENT_CARD.padding - 1,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    borderTopLeftRadius: 0,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  highlighted: { backgroundColor: colors.selected, borderColor: colors.gold },
  label: { flex: 1, fontSize: EVENT_CARD.fontSize, lineHeight: EVENT_CARD.lineHeight },
}));
