import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText.jsx";
import Button from "../../../components/Button.jsx";
import { formatArticleEra } from "../../../components/formatEra.js";
import { openArticle } from "../../../components/navigation.js";
import Picture from "../../../components/Picture.jsx";
import Sheet from "../../../components/Sheet.jsx";
import { getArticle } from "../../../data/articles.js";
import { usePackQuery } from "../../../data/DatabaseContext.js";
import { radii } from "../../../theme/layout.js";
import { useLockState } from "../../access/useLockState.js";

export default function LinkPreviewSheet({ articleId, onClose }) {
  const { t } = useTranslation();
  const article = usePackQuery(getArticle, articleId);
  const isLocked = useLockState(articleId) === "locked";

  function handleOpen() {
    onClose();
    openArticle(articleId);
  }

  return (
    <Sheet title={article.title} onClose={onClose}>
      <Picture fileName={article.coverFileName} color={article.coverColor} style={styles.picture} />
      <AppText variant="eyebrow" color="accent">
        {article.categoryName} · {formatArticleEra(article)}
      </AppText>
      <AppText variant="articleBody">{article.summary}</AppText>
      <Button
        label={t("common.readArticle")}
        icon={isLocked ? "lock-outline" : undefined}
        onPress={handleOpen}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { width: 200, height: 200, alignSelf: "center", borderRadius: radii.card },
});
