import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText.jsx";
import Card from "../../../components/Card.jsx";
import IconButton from "../../../components/IconButton.jsx";
import Sheet from "../../../components/Sheet.jsx";
import { spacing } from "../../../theme/layout.js";
import { maxFontScales } from "../../../theme/typography.js";
import { computeMinutesLeft } from "../../reading/readingTime.js";
import AppearanceControls from "../../settings/AppearanceControls.jsx";
import ContentsSheet from "./ContentsSheet.jsx";
import { useShareCitation } from "./useShareCitation.js";

/** `scroll` and `speech` are the results of useReaderScroll and useReadAloud. */
export default function ToolBar({ article, blocks, scrollFraction, scroll, speech, onFind }) {
  const { t } = useTranslation();
  const shareCitation = useShareCitation(article);
  const [sheet, setSheet] = useState(null);

  const closeSheet = () => setSheet(null);

  function handleSectionSelect(blockIndex) {
    closeSheet();
    scroll.scrollToAnchor({ blockIndex, ratio: 0 });
  }

  const tools = [
    {
      icon: "format-list-bulleted",
      label: t("reader.contents"),
      onPress: () => setSheet({ name: "contents", blockIndex: scroll.getCurrentBlockIndex() }),
    },
    { icon: "text-search", label: t("reader.find"), onPress: onFind },
    {
      icon: "format-size",
      label: t("reader.appearance"),
      onPress: () => setSheet({ name: "appearance" }),
    },
    speech.isSpeaking
      ? { icon: "stop", label: t("reader.stopReading"), variant: "selected", onPress: speech.stop }
      : {
          icon: "volume-high",
          label: t("reader.readAloud"),
          onPress: () => speech.speakFrom(scroll.getCurrentBlockIndex()),
        },
    { icon: "share-variant-outline", label: t("reader.share"), onPress: shareCitation },
  ];

  return (
    <View style={styles.bar}>
      {tools.map((tool, index) => (
        <IconButton key={index} variant="plain" {...tool} />
      ))}
      <AppText
        variant="label"
        color="secondary"
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={styles.timeLeft}
      >
        {t("reading.timeLeft", { count: computeMinutesLeft(article.wordCount, scrollFraction) })}
      </AppText>
      {sheet?.name === "contents" && (
        <ContentsSheet
          blocks={blocks}
          currentBlockIndex={sheet.blockIndex}
          onSelect={handleSectionSelect}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === "appearance" && (
        <Sheet title={t("reader.appearance")} onClose={closeSheet}>
          <Card style={styles.appearance}>
            <AppearanceControls />
          </Card>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  timeLeft: { width: 76, paddingRight: spacing.xs, textAlign: "right" },
  appearance: { padding: 0 },
});
