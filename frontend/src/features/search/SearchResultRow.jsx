import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText.jsx";
import { openArticle } from "../../components/navigation.js";
import ArticleLinkRow from "../access/ArticleLinkRow.jsx";
import Highlights from "./Highlights.jsx";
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
  const highlight = (text) => <Highlights parts={highlightWords(text, words)} />;
  // A result without a snippet matched by name, which is highlighted already.
  const summary = result.snippet ? highlight(result.summary) : result.summary;

  function handlePress() {
    onOpen();
    openArticle(result.id, hasBodyMatch ? getMatchParameters(result.snippet) : {});
  }

  return (
    <ArticleLinkRow
      article={result}
      renderText={highlight}
      detail={result.alias ? t("search.alias", { alias: result.alias }) : undefined}
      childrenText={hasBodyMatch ? joinParts(result.snippet) : result.summary}
      onPress={handlePress}
    >
      <AppText variant="detail" numberOfLines={result.snippet ? undefined : 2}>
        {hasBodyMatch ? <Highlights parts={result.snippet} /> : summary}
      </AppText>
    </ArticleLinkRow>
  );
}
