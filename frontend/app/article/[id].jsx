import RequireArticle from "../../src/components/RequireArticle.jsx";
import ArticleScreen from "../../src/features/reader/ArticleScreen.jsx";

export default function ArticleRoute() {
  return <RequireArticle screen={ArticleScreen} />;
}
