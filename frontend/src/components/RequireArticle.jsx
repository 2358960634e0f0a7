import { useLocalSearchParams } from "expo-router";
import { getArticle } from "../data/articles.js";
import { usePackQuery } from "../data/DatabaseContext.js";
import NotFoundScreen from "./NotFoundScreen.jsx";

/** Renders `screen` with the article that the route's `id` names, or the not-found screen. */
export default function RequireArticle({ screen: ArticleScreen }) {
  const { id } = useLocalSearchParams();
  const article = usePackQuery(getArticle, String(id));

  return article ? <ArticleScreen key={article.id} article={article} /> : <NotFoundScreen />;
}
