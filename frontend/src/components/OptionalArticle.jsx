import { useLocalSearchParams } from "expo-router";
import { getArticle } from "../data/articles.js";
import { usePackQuery } from "../data/DatabaseContext.js";
import NotFoundScreen from "./NotFoundScreen.jsx";

/** Renders `screen` with the article of the route's `articleId`, or null if the route has none. */
export default function OptionalArticle({ screen: ArticleScreen }) {
  const { articleId = "" } = useLocalSearchParams();
  const article = usePackQuery(getArticle, String(articleId));

  if (articleId && !article) return <NotFoundScreen />;
  return <ArticleScreen key={article?.id} article={article} />;
}
