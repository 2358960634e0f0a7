import { useMemo } from "react";
import Markdown from "react-native-markdown-display";
import { BlockContext } from "./MarkdownContext.js";
import { markdownRules } from "./markdownRules.jsx";
import { markdownParser } from "./parseBlocks.js";

const NO_HIGHLIGHTS = [];

/** One node of parseBlocks. Highlights travel by context: new props would remount the Markdown. */
export default function MarkdownBlock({
  node,
  variant = "articleBody",
  highlights = NO_HIGHLIGHTS,
}) {
  const nodes = useMemo(() => [node], [node]);
  const block = useMemo(() => ({ variant, highlights }), [variant, highlights]);

  return (
    <BlockContext value={block}>
      <Markdown rules={markdownRules} markdownit={markdownParser}>
        {nodes}
      </Markdown>
    </BlockContext>
  );
}
