import { useSelector } from "react-redux";
import { isArticleReadable } from "../access/accessRules.js";
import Preview from "./Preview.jsx";
import Reader from "./Reader.jsx";

/** Every way into an article ends here. Only Reader queries the body. */
export default function ArticleScreen({ article }) {
  const isReadable = useSelector((state) => isArticleReadable(state, article.id));

  return isReadable ? <Reader article={article} /> : <Preview article={article} />;
}
