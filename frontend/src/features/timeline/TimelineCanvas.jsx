import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { openArticle } from "../../components/navigation.js";
import Sheet from "../../components/Sheet.jsx";
import { sortByYear } from "./entries.js";
import EntryRow from "./EntryRow.jsx";
import { formatYearRange } from "./formatEntries.js";
import { sliceTimeline } from "./layOutTimeline.js";
import TimelineContent from "./TimelineContent.jsx";

// Items are mounted this many points beyond each edge of the screen.
const OVERSCAN = 320;

/** The scrolling lanes. `scroll` is the result of useTimelineScroll. */
export default function TimelineCanvas({
  layout,
  scroll,
  highlightedIds,
  onSelect,
  onHeightChange,
}) {
  const { width } = useWindowDimensions();
  const [overflowEvents, setOverflowEvents] = useState(null);
  const { offset, liveOffset, scrollProps } = scroll;

  function openEventArticle({ articleId }) {
    setOverflowEvents(null);
    openArticle(articleId);
  }

  return (
    <>
      <ScrollView
        testID="timeline-lanes"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.lanes}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        <Animated.ScrollView
          testID="timeline-scroll"
          horizontal
          showsHorizontalScrollIndicator={false}
          {...scrollProps}
        >
          <View style={{ width: layout.width, minHeight: layout.height }}>
            <TimelineContent
              slice={sliceTimeline(layout, offset - OVERSCAN, offset + width + OVERSCAN)}
              scrollOffset={liveOffset}
              highlightedIds={highlightedIds}
              onSelect={onSelect}
              onShowEvents={setOverflowEvents}
            />
          </View>
        </Animated.ScrollView>
      </ScrollView>
      {overflowEvents && (
        <Sheet title={formatYearRange(overflowEvents)} onClose={() => setOverflowEvents(null)}>
          {sortByYear(overflowEvents).map((event) => (
            <EntryRow key={event.id} entry={event} onPress={() => openEventArticle(event)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lanes: { flexGrow: 1 },
});
