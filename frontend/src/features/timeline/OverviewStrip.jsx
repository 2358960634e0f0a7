import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { getBandPalette } from "../../theme/diagramColors.js";
import { radii, sizes, spacing } from "../../theme/layout.js";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";
import { createEraEntry } from "./formatEntries.js";

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Segments grow with the square root of an era's width, so that short eras can still be hit. */
function layOutSegments(scale, stripWidth) {
  const weights = scale.map(({ width }) => Math.sqrt(width));
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  let endX = 0;
  return scale.map((era, index) => {
    const width = (weights[index] / totalWeight) * stripWidth;
    endX += width;
    return { era, width, endX };
  });
}

/**
 * Every era in one strip of `width`. The segments are too narrow to be separate buttons, so the
 * strip is one slider: a tap or a drag calls `onJump` with the era under the finger.
 */
export default function OverviewStrip({ scale, currentEra, width, onJump }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const segments = layOutSegments(scale, width);
  const currentIndex = scale.findIndex(({ id }) => id === currentEra.id);

  const findEra = (x) => (segments.find(({ endX }) => x < endX) ?? segments.at(-1)).era;
  const scrub = Gesture.Pan()
    .withTestId("overview-scrub")
    .runOnJS(true)
    .onBegin(({ x }) => onJump(findEra(x)))
    .onUpdate(({ x }) => {
      if (findEra(x).id !== currentEra.id) onJump(findEra(x));
    });

  function handleAction({ nativeEvent }) {
    const era = scale[currentIndex + (nativeEvent.actionName === "increment" ? 1 : -1)];
    if (era) onJump(era);
  }

  return (
    <GestureDetector gesture={scrub}>
      <View
        accessible
        role="slider"
        aria-label={t("timeline.overview")}
        aria-valuemin={0}
        aria-valuemax={scale.length - 1}
        aria-valuenow={currentIndex}
        aria-valuetext={createEraEntry(currentEra).label}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={handleAction}
        style={[styles.strip, { width }]}
      >
        {segments.map(({ era, width: segmentWidth }, index) => (
          <View
            key={era.id}
            style={[
              styles.segment,
              !era.period && styles.gap,
              index === currentIndex && styles.current,
              { width: segmentWidth - spacing.xxs, backgroundColor: getBandPalette(era.id).fill },
            ]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    height: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: spacing.xxs,
  },
  segment: { height: 16, borderRadius: radii.small, opacity: 0.8 },
  gap: { height: spacing.xs },
  current: { height: 30, opacity: 1, borderWidth: 2, borderColor: colors.gold },
}));
