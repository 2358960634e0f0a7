import i18n from "../../i18n/index.js";

// Egyptian dates are exact only from the Twenty-sixth Dynasty onwards.
const FIRST_EXACT_YEAR = -664;
const FIRST_YEAR_WITHOUT_ERA = 1000;

function formatDigits(year) {
  return String(Math.abs(year)).replace(/^(\d{2,3})(\d{3})$/, "$1,$2");
}

function formatSpan(startYear, endYear) {
  const start = formatDigits(startYear);
  const end = formatDigits(endYear);
  if (startYear < 0 && endYear > 0) return i18n.t("era.bceToCe", { start, end });
  const years = startYear === endYear ? start : `${start}–${end}`;
  if (startYear < 0) return i18n.t("era.bce", { years });
  return startYear < FIRST_YEAR_WITHOUT_ERA ? i18n.t("era.ce", { years }) : years;
}

/** Formats one year, or a span, as in "c. 1473–1458 BCE". Negative years are BCE. */
export function formatEra(startYear, endYear) {
  const span = formatSpan(startYear, endYear ?? startYear);
  return startYear < FIRST_EXACT_YEAR ? i18n.t("era.approximate", { span }) : span;
}

export function formatArticleEra({ eraStartYear, eraEndYear }) {
  return formatEra(eraStartYear, eraEndYear);
}
