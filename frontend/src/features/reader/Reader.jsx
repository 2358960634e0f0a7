import { useEffect, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import ProgressBar from "../../components/ProgressBar.jsx";
import Screen from "../../components/Screen.jsx";
import { useBottomInset } from "../../components/useBottomInset.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { contentColumn, spacing } from "../../theme/layout.js";
import { useReadingPosition } from "../reading/useReadingPosition.js";
import { useSetting } from "../settings/useSetting.js";
import ArticleBlock from "./ArticleBlock.jsx";
import ArticleTopBar, { useIsPastCover } from "./ArticleTopBar.jsx";
import { loadArticleContent } from "./loadArticleContent.js";
import { ArticleTextContext } from "./markdown/MarkdownContext.js";
import ReaderFooter from "./ReaderFooter.jsx";
import ReaderHeader from "./ReaderHeader.jsx";
import FindBar from "./tools/FindBar.jsx";
import LinkPreviewSheet from "./tools/LinkPreviewSheet.jsx";
import ToolBar from "./tools/ToolBar.jsx";
import { useFindInArticle } from "./tools/useFindInArticle.js";
import { useReadAloud } from "./tools/useReadAloud.js";
import { useMountedCount } from "./useMountedCount.js";
import { useReaderScroll } from "./useReaderScroll.js";

// The position of a match within its block is an estimate, so it is shown with text above it.
const MATCH_MARGIN = 120;

export default function Reader({ article }) {
  const paddingBottom = useBottomInset();
  const { blocks, cover, locators } = usePackQuery(loadArticleContent, article.id);
  const mountedCount = useMountedCount(blocks.length);
  const [textScale] = useSetting("textScale");
  const [previewedId, setPreviewedId] = useState(null);
  const [isPastCover, updateOffset] = useIsPastCover();
  const { initialFraction, reportFraction } = useReadingPosition(article.id);
  const [displayedFraction, setDisplayedFraction] = useState(initialFraction);
  const find = useFindInArticle(blocks);

  const scroll = useReaderScroll({
    blockCount: blocks.length,
    initialTarget: { fraction: initialFraction },
    textScale,
    onScroll({ offset, fraction }) {
      updateOffset(offset);
      reportFraction(fraction);
      setDisplayedFraction(Math.round(fraction * 100) / 100);
    },
  });
  const { model, scrollToAnchor } = scroll;
  const speech = useReadAloud(blocks, (blockIndex) => scrollToAnchor({ blockIndex, ratio: 0 }));
  const textContext = useMemo(() => ({ textScale, onLinkLongPress: setPreviewedId }), [textScale]);

  useEffect(() => {
    if (find.currentAnchor) scrollToAnchor({ ...find.currentAnchor, margin: MATCH_MARGIN });
  }, [find.currentAnchor, scrollToAnchor]);

  return (
    <Screen background="reader" isFullBleed isTopDark={!isPastCover}>
      <ArticleTextContext value={textContext}>
        <ScrollView
          testID="article-scroll"
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentColumn}
          {...scroll.scrollViewProps}
        >
          <ReaderHeader article={article} cover={cover} onHeightChange={model.setHeaderHeight} />
          {blocks.slice(0, mountedCount).map((block, index) => (
            <ArticleBlock
              key={index}
              block={block}
              index={index}
              highlights={find.highlightsByBlock.get(index)}
              onHeightChange={model.setBlockHeight}
            />
          ))}
          {mountedCount === blocks.length && (
            <>
              <ReaderFooter article={article} locators={locators} />
              <View
                key={scroll.layoutKey}
                testID="article-end"
                style={styles.end}
                onLayout={scroll.handleEndLayout}
              />
            </>
          )}
        </ScrollView>
      </ArticleTextContext>

      <ProgressBar fraction={displayedFraction} style={styles.progress} />
      <View style={[styles.tools, { paddingBottom }]}>
        {find.isOpen ? (
          <FindBar find={find} />
        ) : (
          <ToolBar
            article={article}
            blocks={blocks}
            scrollFraction={displayedFraction}
            scroll={scroll}
            speech={speech}
            onFind={find.open}
          />
        )}
      </View>
      <ArticleTopBar article={article} isPastCover={isPastCover} />
      {previewedId && (
        <LinkPreviewSheet articleId={previewedId} onClose={() => setPreviewedId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  end: { height: spacing.xs },
  progress: { height: 3, borderRadius: 0 },
  tools: { ...contentColumn, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
