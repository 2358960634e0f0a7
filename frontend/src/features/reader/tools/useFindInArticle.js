import { useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { findMatches, findPassageMatchIndex } from "./findMatches.js";

const CLOSED = { isOpen: false, query: "", matchIndex: 0 };

function groupHighlights(matches, matchIndex) {
  const highlightsByBlock = new Map();
  matches.forEach((match, index) => {
    if (!highlightsByBlock.has(match.blockIndex)) highlightsByBlock.set(match.blockIndex, []);
    highlightsByBlock.get(match.blockIndex).push({ ...match, isCurrent: index === matchIndex });
  });
  return highlightsByBlock;
}

/** The state of find in article. A search result opens it through the `find` and `passage` parameters. */
export function useFindInArticle(blocks) {
  const { find, passage = "" } = useLocalSearchParams();
  const [state, setState] = useState(() => {
    if (!find) return CLOSED;
    const query = String(find);
    return {
      isOpen: true,
      query,
      matchIndex: findPassageMatchIndex(blocks, query, String(passage)),
    };
  });

  const { query, matchIndex } = state;
  const matches = useMemo(() => findMatches(blocks, query), [blocks, query]);
  const highlightsByBlock = useMemo(
    () => groupHighlights(matches, matchIndex),
    [matches, matchIndex],
  );
  const currentAnchor = useMemo(() => {
    const match = matches[matchIndex];
    if (!match) return null;
    return {
      blockIndex: match.blockIndex,
      ratio: match.start / blocks[match.blockIndex].text.length,
    };
  }, [blocks, matches, matchIndex]);

  return {
    ...state,
    matchCount: matches.length,
    highlightsByBlock,
    currentAnchor,
    open: () => setState({ ...CLOSED, isOpen: true }),
    close: () => setState(CLOSED),
    setQuery: (newQuery) => setState({ isOpen: true, query: newQuery, matchIndex: 0 }),
    moveMatch: (step) =>
      setState({
        ...state,
        matchIndex: (matchIndex + step + matches.length) % (matches.length || 1),
      }),
  };
}
