import { useTranslation } from "react-i18next";
import { formatEra } from "../../components/formatEra.js";
import { getArticle } from "../../data/articles.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import ArticleLinkRow from "../access/ArticleLinkRow.jsx";

/** An event or band as a row that opens its article. */
export default function EntryRow({ entry, ...rowProps }) {
  const { t } = useTranslation();
  const article = usePackQuery(getArticle, entry.articleId);
  const date = formatEra(entry.year, entry.endYear);
  const isOwnTitle = entry.label.includes(article.title);

  return (
    <ArticleLinkRow
      article={{ ...article, title: entry.label }}
      detail={isOwnTitle ? date : t("timeline.rowDetail", { date, title: article.title })}
      {...rowProps}
    />
  );
}
