import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import AppText from "../../components/AppText.jsx";
import Chip from "../../components/Chip.jsx";
import IconButton from "../../components/IconButton.jsx";
import { goBack } from "../../components/navigation.js";
import { useAndroidBack } from "../../components/useAndroidBack.js";
import { contentColumn, radii, shadows, spacing } from "../../theme/layout.js";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";
import { maxFontScales } from "../../theme/typography.js";
import PlaceArticles from "./PlaceArticles.jsx";
import { hasArticleList } from "./selection.js";

const SWIPE_DISTANCE = 16;
const MAX_CHIP_COUNT = 60;

/** The places of `selection` as chips, and their articles. The map stays usable above it. */
export default function PlacePanel({ selection, viewport, onChange, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, places, activePlace } = selection;
  const isListShown = hasArticleList(selection);
  const height =
    isExpanded && isListShown
      ? viewport.height - viewport.topInset - spacing.md
      : viewport.bottomInset;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.fixed };

  // The panel of an article opens with the screen, so back returns straight to the article.
  useAndroidBack(selection.isArticle ? goBack : onClose);

  const swipe = Gesture.Pan()
    .withTestId("panel-swipe")
    .runOnJS(true)
    .activeOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationY, velocityY }) => {
      const isUpward = translationY + velocityY < 0;
      if (isUpward || isExpanded) setIsExpanded(isUpward && isListShown);
      else onClose();
    });

  return (
    <View style={[styles.panel, { height }]} onAccessibilityEscape={onClose}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.titles} aria-live="polite">
            <AppText role="heading" variant="section" color="heading" {...textProps}>
              {activePlace?.name ?? title}
            </AppText>
            <AppText variant="detail" color="secondary" {...textProps}>
              {activePlace
                ? t("common.articleCount", { count: activePlace.articleCount })
                : t("map.placeCount", { count: places.length })}
            </AppText>
          </View>
          {isListShown && (
            <IconButton
              icon={isExpanded ? "chevron-down" : "chevron-up"}
              label={isExpanded ? t("map.collapse") : t("map.expand")}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </View>
      </GestureDetector>
      {places.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chips}
          contentContainerStyle={styles.chipContent}
        >
          {places.slice(0, MAX_CHIP_COUNT).map((place) => (
            <Chip
              key={place.id}
              role="checkbox"
              label={place.name}
              isSelected={place === activePlace}
              onPress={() =>
                onChange({ ...selection, activePlace: place === activePlace ? null : place })
              }
            />
          ))}
        </ScrollView>
      )}
      {isListShown && (
        <PlaceArticles key={activePlace?.id} places={activePlace ? [activePlace] : places} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    ...contentColumn,
    marginTop: "auto",
    borderTopLeftRadius: radii.picture,
    borderTopRightRadius: radii.picture,
    backgroundColor: colors.page,
    boxShadow: shadows.floating,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    userSelect: "none",
  },
  titles: { flex: 1 },
  chips: { flexGrow: 0, flexShrink: 0 },
  chipContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
