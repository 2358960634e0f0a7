import { useState } from "react";
import { listArticles } from "../../data/articles.js";
import { useDatabase } from "../../data/DatabaseContext.js";

const PAGE_SIZE = 60;

/** Reads listArticles a page at a time, so that opening a list costs the same in any library. */
export function useArticlePages(options) {
  const database = useDatabase();
  const optionsJson = JSON.stringify(options);
  const readPage = (offset) => listArticles(database, { ...options, limit: PAGE_SIZE, offset });
  const readFirstPage = () => ({ optionsJson, articles: readPage(0) });
  const [pages, setPages] = useState(readFirstPage);

  if (pages.optionsJson !== optionsJson) setPages(readFirstPage());

  function loadNextPage() {
    const page = readPage(pages.articles.length);
    if (page.length > 0) setPages({ optionsJson, articles: [...pages.articles, ...page] });
  }

  return { articles: pages.articles, loadNextPage };
}
