import { analyzeMarkdown } from "../library/analyzeMarkdown.js";

// Orders a ruler after a predecessor without passing the next year.
const SUCCESSION_STEP = 0.01;

/**
 * Sorts by the start of the era, then by title. A ruler whose era is a whole dynasty's span follows
 * the predecessor that the facts panel links to.
 */
export function sortByDate(articles) {
  const articlesById = new Map(articles.map((article) => [article.id, article]));
  const sortYears = new Map();

  function getSortYear({ id, facts, eraStartYear, eraEndYear }) {
    if (sortYears.has(id)) return sortYears.get(id);
    // Set first, so that a cycle of predecessors ends here.
    sortYears.set(id, eraStartYear);
    const [predecessorId] = analyzeMarkdown(facts.Predecessor ?? "").linkTargets;
    if (predecessorId) {
      const year = getSortYear(articlesById.get(predecessorId)) + SUCCESSION_STEP;
      if (year > eraStartYear && year < (eraEndYear ?? eraStartYear) + 1) sortYears.set(id, year);
    }
    return sortYears.get(id);
  }

  return articles.toSorted(
    (a, b) => getSortYear(a) - getSortYear(b) || a.sortTitle.localeCompare(b.sortTitle, "en"),
  );
}
