import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useDiagramFontScale } from "../../components/DiagramText.jsx";
import { playSelectionHaptic } from "../../components/haptics.js";
import IconButton from "../../components/IconButton.jsx";
import Screen, { useTopInset } from "../../components/Screen.jsx";
import StackHeader from "../../components/StackHeader.jsx";
import { useFloatingBarOffset } from "../../components/useBottomInset.js";
import { contentColumn, sizes, spacing } from "../../theme/layout.js";
import EntryCard from "./EntryCard.jsx";
import EntryList from "./EntryList.jsx";
import { createEraEntry } from "./formatEntries.js";
import { countLanes, layOutTimeline, MIN_LANE_COUNT } from "./layOutTimeline.js";
import OverviewStrip from "./OverviewStrip.jsx";
import TimelineCanvas from "./TimelineCanvas.jsx";
import { convertYearToX, findEraByX } from "./timeScale.js";
import { useTimelineScroll } from "./useTimelineScroll.js";

// Without an article the timeline opens at the start of the Old Kingdom.
const OPENING_YEAR = -2686;
// The distance from the left edge at which an article's entry appears, and the current era is read.
const FOCUS_X = 100;

/** The timeline, or its list. `articleEntries` are highlighted, and it opens at the first of them. */
export default function TimelineView({ bands, events, articleEntries }) {
  const { t } = useTranslation();
  const columnWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  const fontScale = useDiagramFontScale();
  const paddingTop = useTopInset();
  const paddingBottom = useFloatingBarOffset();
  const [laneCount, setLaneCount] = useState(MIN_LANE_COUNT);
  const [selectedEntry, setSelectedEntry] = useState(articleEntries[0] ?? null);
  const [isListShown, setIsListShown] = useState(false);

  const layout = useMemo(() => {
    // The article's events come first, so that they have first choice of lane.
    const isArticleEvent = (event) => articleEntries.includes(event);
    const orderedEvents = [
      ...events.filter(isArticleEvent),
      ...events.filter((event) => !isArticleEvent(event)),
    ];
    return layOutTimeline(bands, orderedEvents, { laneCount, fontScale });
  }, [bands, events, articleEntries, laneCount, fontScale]);
  const { scale } = layout;

  const getEntryOffset = ({ year }) => Math.max(0, convertYearToX(scale, year) - FOCUS_X);
  const scroll = useTimelineScroll(
    selectedEntry
      ? getEntryOffset(selectedEntry)
      : convertYearToX(scale, OPENING_YEAR) - spacing.gutter,
  );
  const currentEra = findEraByX(scale, scroll.offset + FOCUS_X + 1);
  const eraEntry = createEraEntry(currentEra);
  const articleEntryIndex = articleEntries.findIndex(({ id }) => id === selectedEntry?.id);
  const hasNextEntry = articleEntries.length > 1 && articleEntryIndex >= 0;

  function jumpToEra(era) {
    playSelectionHaptic();
    setSelectedEntry(null);
    scroll.scrollTo(era.x - spacing.gutter);
  }

  function selectNextEntry() {
    const entry = articleEntries[(articleEntryIndex + 1) % articleEntries.length];
    setSelectedEntry(entry);
    scroll.scrollTo(getEntryOffset(entry));
  }

  const header = (
    <>
      <StackHeader
        title={t("views.timeline")}
        subtitle={eraEntry.label}
        action={
          <IconButton
            icon={isListShown ? "timeline-clock-outline" : "format-list-bulleted"}
            label={isListShown ? t("timeline.showTimeline") : t("timeline.showList")}
            variant="square"
            onPress={() => setIsListShown(!isListShown)}
          />
        }
      />
      <OverviewStrip
        scale={scale}
        currentEra={currentEra}
        width={columnWidth - 2 * spacing.gutter}
        onJump={jumpToEra}
      />
    </>
  );

  if (isListShown) {
    return (
      <Screen>
        {header}
        <EntryList
          key={currentEra.id}
          era={currentEra}
          scale={scale}
          bands={bands}
          events={events}
          articleEntries={articleEntries}
          onJump={jumpToEra}
        />
      </Screen>
    );
  }

  return (
    <Screen isFullBleed>
      <View style={[contentColumn, { paddingTop }]}>{header}</View>
      <TimelineCanvas
        layout={layout}
        scroll={scroll}
        highlightedIds={[...articleEntries, selectedEntry].map((entry) => entry?.id)}
        onSelect={setSelectedEntry}
        onHeightChange={(height) => setLaneCount(countLanes(height))}
      />
      <View style={[contentColumn, styles.footer, { paddingBottom }]}>
        <EntryCard entry={selectedEntry ?? eraEntry} onNext={hasNextEntry && selectNextEntry} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
