import i18n from "../../../i18n/index.js";
import { formatEra } from "../../components/formatEra.js";
import { createBandEntry } from "./entries.js";

/** The entry of an era of the time scale. An era outside every period has no article. */
export function createEraEntry({ id, period, startYear, endYear }) {
  if (period) return createBandEntry(period);
  return { id, articleId: null, label: i18n.t(`library.${id}`), year: startYear, endYear };
}

/** A year on the axis, which unlike the date of an event is never approximate. */
export function formatTickYear(year) {
  if (year > 0) return formatEra(year);
  const years = year <= -10_000 ? (-year).toLocaleString(i18n.language) : -year;
  return i18n.t("era.bce", { years });
}

export function formatYearRange(entries) {
  const years = entries.map(({ year }) => year);
  return formatEra(Math.min(...years), Math.max(...years));
}
