import ArticleRow from "../../components/ArticleRow.jsx";
import { openArticle } from "../../components/navigation.js";
import { useLockState } from "./useLockState.js";

/** An ArticleRow that shows the reader's lock state and opens the article. */
export default function ArticleLinkRow({ article, ...rowProps }) {
  const lockState = useLockState(article.id);

  return (
    <ArticleRow
      article={article}
      lockState={lockState}
      onPress={() => openArticle(article.id)}
      {...rowProps}
    />
  );
}
