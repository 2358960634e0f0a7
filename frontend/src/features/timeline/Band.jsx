import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import DiagramText, { useDiagramFontScale } from "../../components/DiagramText.jsx";
import { estimateTextWidth } from "../../components/estimateTextWidth.js";
import { formatEra } from "../../components/formatEra.js";
import { clamp } from "../../components/geometry.js";
import Touchable from "../../components/Touchable.jsx";
import { radii, sizes, spacing } from "../../theme/layout.js";
import { useTheme } from "../../theme/ThemeProvider.jsx";
import { textStyles } from "../../theme/typography.js";
import { shortenBandName } from "./entries.js";
import { getLaneTop } from "./layOutTimeline.js";

const BAR_GAP = 2;

/**
 * A period or dynasty bar, `barWidth` wide inside a touch target of `width`. Its name slides along
 * the bar with `scrollOffset`, a shared value, to stay in view. Without `onPress` it is plain text.
 */
export default function Band(props) {
  const { entry, x, width, barWidth = width, lane, fill, textColor } = props;
  const { scrollOffset, isSelected, onPress } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontSize = textStyles.label.fontSize * useDiagramFontScale();
  const visibleWidth = barWidth - BAR_GAP;
  const name = shortenBandName(entry.label, visibleWidth - spacing.md, fontSize);
  const nameWidth = estimateTextWidth(name, fontSize);
  const padding = Math.min(spacing.md, (visibleWidth - nameWidth) / 2);
  const maxShift = visibleWidth - nameWidth - padding;

  const nameStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(scrollOffset.value - x + spacing.gutter, padding, maxShift) }],
  }));

  const frame = [styles.frame, { left: x, top: getLaneTop(lane), width }];
  const bar = (
    <View style={[styles.bar, { width: visibleWidth, backgroundColor: fill }]}>
      {isSelected && <View style={[styles.outline, { borderColor: colors.gold }]} />}
      <Animated.View style={[{ width: nameWidth }, nameStyle]}>
        <DiagramText color={textColor}>{name}</DiagramText>
      </Animated.View>
    </View>
  );
  if (!onPress) return <View style={frame}>{bar}</View>;

  const label = t("timeline.entryLabel", {
    // Voice control needs the visible text, which may be only a number, in the label.
    label: entry.label.includes(name) ? entry.label : `${entry.label} (${name})`,
    date: formatEra(entry.year, entry.endYear),
  });
  return (
    <Touchable
      aria-label={isSelected ? t("timeline.highlighted", { label }) : label}
      style={frame}
      onPress={() => onPress(entry)}
    >
      {bar}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", height: sizes.touchTarget },
  bar: { flex: 1, justifyContent: "center", borderRadius: radii.thumbnail - spacing.xs },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderRadius: radii.thumbnail - spacing.xs,
  },
});
