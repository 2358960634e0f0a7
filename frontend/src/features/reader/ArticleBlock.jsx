import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/layout.js";
import FactsPanel from "./FactsPanel.jsx";
import Figure from "./Figure.jsx";
import MarkdownBlock from "./markdown/MarkdownBlock.jsx";

/** Blocks are spaced by padding, so that their heights add up to their offsets. */
function ArticleBlock({ block, index, highlights, onHeightChange }) {
  return (
    <View
      testID="article-block"
      style={block.headingLevel > 0 ? styles.heading : styles.block}
      onLayout={(event) => onHeightChange(index, event.nativeEvent.layout.height)}
    >
      {block.facts && <FactsPanel facts={block.facts} />}
      {block.image && <Figure image={block.image} />}
      {block.node && <MarkdownBlock node={block.node} highlights={highlights} />}
    </View>
  );
}

export default memo(ArticleBlock);

const styles = StyleSheet.create({
  block: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
