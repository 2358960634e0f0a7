import { useTranslation } from "react-i18next";
import { openArticle } from "../../components/navigation.js";
import ArticleLinkRow from "../access/ArticleLinkRow.jsx";
import HighlightedText from "./HighlightedText.jsx";
import { highlightWords } from "./highlightWords.js";

const joinParts = (parts) => parts.map(({ text }) => text).join("");

/** The reader's route parameters for the first match of `snippet`, and the text that follows it. */
function getMatchParameters(snippet) {
  const matchIndex = snippet.findIndex(({ isMatch }) => isMatch);
  const [passage] = joinParts(snippet.slice(matchIndex)).split(/…| · /);
  return { find: snippet[matchIndex].text, passage };
}

export default function SearchResultRow({ result, words, onOpen }) {
  const { t } = useTranslation();
  const hasBodyMatch = result.snippet?.length > 0;

  function handlePress() {
    onOpen();
    openArticle(result.id, hasBodyMatch ? getMatchParameters(result.snippet) : {});
  }

  return (
    <ArticleLinkRow
      article={result}
      title={<HighlightedText variant="rowTitle" parts={highlightWords(result.title, words)} />}
      detail={result.alias ? t("search.alias", { alias: result.alias }) : undefined}
      accessibilityHint={hasBodyMatch ? joinParts(result.snippet) : result.summary}
      onPress={handlePress}
    >
      {hasBodyMatch ? (
        <HighlightedText variant="detail" parts={result.snippet} />
      ) : (
        <HighlightedText
          variant="detail"
          numberOfLines={result.snippet ? undefined : 2}
          parts={highlightWords(result.summary, result.snippet ? words : [])}
        />
      )}
    </ArticleLinkRow>
  );
}
