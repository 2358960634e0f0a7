import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DiagramText from "../../components/DiagramText.jsx";
import { formatArticleEra } from "../../components/formatEra.js";
import LockIcon from "../../components/LockIcon.jsx";
import { openArticle } from "../../components/navigation.js";
import Thumbnail from "../../components/Thumbnail.jsx";
import Touchable from "../../components/Touchable.jsx";
import { radii, shadows, spacing } from "../../theme/layout.js";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";
import { useLockState } from "../access/useLockState.js";

const RING_WIDTH = 2;
const BADGE_SIZE = 18;

/** The picture, lock state and title of one node of layOutGraph. It opens the article. */
export default function GraphNode({ node, isCenter = false }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { article, box, size, fontSize, lineHeight, lineCount } = node;
  const lockState = useLockState(article.id);
  const detail = formatArticleEra(article);

  return (
    <Touchable
      aria-label={t(`articleLabel.${lockState}`, { title: article.title, detail })}
      style={[styles.node, { left: box.x, top: box.y, width: box.width, height: box.height }]}
      onPress={() => openArticle(article.id)}
    >
      <View style={[styles.ring, isCenter && styles.centerRing]}>
        <Thumbnail item={article} size={size - 2 * RING_WIDTH} isRound />
        {lockState !== "owned" && (
          <View style={styles.badge}>
            <LockIcon lockState={lockState} size={12} />
          </View>
        )}
      </View>
      <DiagramText
        isCentered
        allowFontScaling={false}
        numberOfLines={lineCount}
        style={[styles.title, { fontSize, lineHeight }]}
      >
        {article.title}
      </DiagramText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  node: { position: "absolute", alignItems: "center", gap: spacing.xxs },
  ring: {
    padding: RING_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  centerRing: { backgroundColor: colors.gold, boxShadow: `0 0 0 2px ${colors.gold}` },
  badge: {
    position: "absolute",
    top: 0,
    right: -spacing.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  // The background hides the edges that pass behind the title.
  title: { maxWidth: "100%", borderRadius: radii.small, backgroundColor: colors.page },
}));
