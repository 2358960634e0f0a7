import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import DiagramText from "../../components/DiagramText.jsx";
import Touchable from "../../components/Touchable.jsx";
import { getBandPalette } from "../../theme/diagramColors.js";
import { radii, sizes, spacing } from "../../theme/layout.js";
import { createThemedStyles, useTheme } from "../../theme/ThemeProvider.jsx";
import Band from "./Band.jsx";
import { createBandEntry } from "./entries.js";
import EventCard from "./EventCard.jsx";
import { createEraEntry, formatTickYear, formatYearRange } from "./formatEntries.js";
import { getLaneTop } from "./layOutTimeline.js";

const STEM_TOP = getLaneTop(-1) + sizes.touchTarget;

/** The items of `slice`, a result of sliceTimeline, each at its position in the scrolled content. */
export default function TimelineContent(props) {
  const { slice, scrollOffset, highlightedIds, onSelect, onShowEvents } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const isHighlighted = ({ id }) => highlightedIds.includes(id);

  return (
    <>
      {slice.ticks.map(({ year, x }) => (
        <View key={year} aria-hidden style={[styles.tick, { left: x }]}>
          <View style={styles.gridLine} />
          <DiagramText variant="caption" color="secondary">
            {formatTickYear(year)}
          </DiagramText>
        </View>
      ))}
      {slice.cards.map(({ event, x, lane }) => (
        <View
          key={event.id}
          style={[
            styles.stem,
            isHighlighted(event) && styles.highlightedStem,
            { left: x, height: getLaneTop(lane) - STEM_TOP + 1 },
          ]}
        />
      ))}
      {slice.eras.map((era) => (
        <Band
          key={era.id}
          entry={createEraEntry(era)}
          x={era.x}
          width={era.width}
          lane={-1}
          fill={getBandPalette(era.id).fill}
          textColor="onPicture"
          scrollOffset={scrollOffset}
          isSelected={isHighlighted(era)}
          onPress={era.period && onSelect}
        />
      ))}
      {slice.dynasties.map(({ band, eraId, ...frame }) => (
        <Band
          key={band.id}
          {...frame}
          entry={createBandEntry(band)}
          fill={getBandPalette(eraId)[isDark ? "dark" : "light"]}
          textColor="text"
          scrollOffset={scrollOffset}
          isSelected={isHighlighted(band)}
          onPress={onSelect}
        />
      ))}
      {slice.cards.map((card) => (
        <EventCard
          key={card.event.id}
          card={card}
          isHighlighted={isHighlighted(card.event)}
          onPress={onSelect}
        />
      ))}
      {slice.overflows.map(({ events, x, width, lane }) => (
        <Touchable
          key={x}
          aria-label={t("timeline.moreLabel", {
            count: events.length,
            date: formatYearRange(events),
          })}
          style={[
            styles.overflow,
            events.some(isHighlighted) && styles.highlightedOverflow,
            { left: x, top: getLaneTop(lane), width },
          ]}
          onPress={() => onShowEvents(events)}
        >
          <DiagramText color="accent">{t("timeline.more", { count: events.length })}</DiagramText>
        </Touchable>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tick: {
    position: "absolute",
    top: spacing.xxs,
    bottom: 0,
    paddingLeft: spacing.xs,
  },
  gridLine: { ...StyleSheet.absoluteFill, width: 1, opacity: 0.3, backgroundColor: colors.outline },
  stem: { position: "absolute", top: STEM_TOP, width: 1, backgroundColor: colors.outline },
  highlightedStem: { width: 2, backgroundColor: colors.gold },
  overflow: {
    position: "absolute",
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  highlightedOverflow: { backgroundColor: colors.selected, borderColor: colors.gold },
}));
