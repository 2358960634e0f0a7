import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/layout.js";
import AppText from "./AppText.jsx";
import Card from "./Card.jsx";
import { formatArticleEra } from "./formatEra.js";
import LockIcon from "./LockIcon.jsx";
import Thumbnail from "./Thumbnail.jsx";

/** `detail` replaces the era. `children` follow it, and `childrenText` is what a screen reader says for
 * them. `renderText` can mark up the title and `detail`. */
export default function ArticleRow({
  article,
  lockState,
  detail,
  renderText = (text) => text,
  children,
  childrenText,
  ...cardProps
}) {
  const { t } = useTranslation();
  const detailText = detail ?? formatArticleEra(article);

  return (
    <Card
      aria-label={t(`articleLabel.${lockState}`, {
        title: article.title,
        detail: [detailText, childrenText].filter(Boolean).join(", "),
      })}
      style={styles.row}
      {...cardProps}
    >
      <Thumbnail item={article} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{renderText(article.title)}</AppText>
        <AppText variant="detail" color="secondary">
          {detail ? renderText(detail) : detailText}
        </AppText>
        {children}
      </View>
      <LockIcon lockState={lockState} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingRight: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
});
