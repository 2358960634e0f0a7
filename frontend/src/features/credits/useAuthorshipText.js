import { useTranslation } from "react-i18next";
import { getPackSummary } from "../../data/credits.js";
import { usePackQuery } from "../../data/DatabaseContext.js";

/** Says who wrote the articles of the installed pack. */
export function useAuthorshipText() {
  const { t } = useTranslation();
  const { articleCount, modelWrittenCount } = usePackQuery(getPackSummary);
  const importedCount = articleCount - modelWrittenCount;

  if (importedCount === 0) return t("credits.authorship.model", { articleCount });
  if (modelWrittenCount === 0) return t("credits.authorship.imported", { articleCount });
  return t("credits.authorship.mixed", { modelWrittenCount, importedCount });
}
