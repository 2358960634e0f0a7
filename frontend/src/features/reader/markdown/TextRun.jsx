import { useContext } from "react";
import { Text } from "react-native";
import { createThemedStyles } from "../../../theme/ThemeProvider.jsx";
import { fonts } from "../../../theme/typography.js";
import { ArticleTextContext, BlockContext } from "./MarkdownContext.js";

// The signs have thin strokes, and are hard to read at the size of the text.
const HIEROGLYPH_FONT_SIZE = 23;
const HIEROGLYPH_PATTERN = /([\u{13000}-\u{1342F}]+)/u;

/** Cuts `text`, which starts at `offset` in its block, where each highlight starts and ends. */
function splitAtHighlights(text, offset, highlights) {
  const parts = [];
  let position = 0;
  for (const highlight of highlights) {
    const start = Math.max(highlight.start - offset, position);
    const end = Math.min(highlight.end - offset, text.length);
    if (start < end) {
      parts.push(
        { text: text.slice(position, start) },
        { text: text.slice(start, end), highlight },
      );
      position = end;
    }
  }
  return [...parts, { text: text.slice(position) }];
}

/** The text of one Markdown leaf, with its find highlights and its hieroglyphs in their own font. */
export default function TextRun({ node }) {
  const styles = useStyles();
  const { highlights } = useContext(BlockContext);
  const { textScale } = useContext(ArticleTextContext);

  function renderText(text) {
    return text.split(HIEROGLYPH_PATTERN).map((run, index) =>
      index % 2 === 0 ? (
        run
      ) : (
        <Text
          key={index}
          style={[styles.hieroglyphs, { fontSize: HIEROGLYPH_FONT_SIZE * textScale }]}
        >
          {run}
        </Text>
      ),
    );
  }

  return splitAtHighlights(node.content, node.textOffset, highlights).map(
    ({ text, highlight }, index) =>
      highlight ? (
        <Text key={index} style={highlight.isCurrent ? styles.currentMatch : styles.match}>
          {renderText(text)}
        </Text>
      ) : (
        renderText(text)
      ),
  );
}

const useStyles = createThemedStyles((colors) => ({
  hieroglyphs: { fontFamily: fonts.hieroglyphs },
  match: { backgroundColor: colors.selected, color: colors.text },
  currentMatch: { backgroundColor: colors.gold, color: colors.onGold },
}));
