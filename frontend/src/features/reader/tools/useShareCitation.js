import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { useToast } from "../../../components/ToastProvider.jsx";
import { getArticleCredits } from "../../../data/credits.js";
import { useDatabase } from "../../../data/DatabaseContext.js";

/** Returns a function that offers the title, summary, source and licence to the share sheet. */
export function useShareCitation(article) {
  const { t } = useTranslation();
  const database = useDatabase();
  const showToast = useToast();

  return async () => {
    const credits = getArticleCredits(database, article.id);
    const citation = t("reader.citation", { ...credits, ...article });
    const message = [citation, credits.sourceUrl].filter(Boolean).join("\n");
    try {
      await Share.share({ title: article.title, message });
    } catch {
      showToast({ message: t("reader.shareFailed") });
    }
  };
}
