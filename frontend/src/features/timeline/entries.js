import { estimateTextWidth } from "../../components/estimateTextWidth.js";
import { replaceNumerals } from "../../data/search/numerals.js";
import { findEraByYear } from "./timeScale.js";

// An entry is an event or a band in one shape: { id, articleId, label, year, endYear }.

export function createBandEntry({ id, articleId, name, startYear, endYear }) {
  return { id, articleId, label: name, year: startYear, endYear };
}

export function sortByYear(entries) {
  return [...entries].sort((a, b) => a.year - b.year);
}

/** The band of a period or dynasty article, then the article's events in date order. */
export function listArticleEntries(articleId, bands, events) {
  const isOwn = (item) => item.articleId === articleId;
  return [...bands.filter(isOwn).map(createBandEntry), ...sortByYear(events.filter(isOwn))];
}

/** The bands and events that begin in `era` and have an article, in date order. */
export function listEraEntries(era, scale, bands, events) {
  return sortByYear(
    [...bands.map(createBandEntry), ...events].filter(
      ({ articleId, year }) => articleId && findEraByYear(scale, year) === era,
    ),
  );
}

/** The longest form of a band's `name` that fits `width`: "Ninth Dynasty", "Ninth" or "9". */
export function shortenBandName(name, width, fontSize) {
  const ordinal = name.replace(" Dynasty", "");
  const number = replaceNumerals(ordinal.toLowerCase().split("-")).join(" ");
  const forms = [name, ordinal];
  const fittingForm = forms.find((form) => estimateTextWidth(form, fontSize) <= width);
  return fittingForm ?? (/^\d+$/.test(number) ? number : ordinal);
}
