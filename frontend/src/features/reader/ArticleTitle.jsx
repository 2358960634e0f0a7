import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import { formatArticleEra } from "../../components/formatEra.js";
import { spacing } from "../../theme/layout.js";

export default function ArticleTitle({ article }) {
  return (
    <View style={styles.titles}>
      <AppText variant="eyebrow" color="accent">
        {article.categoryName} · {formatArticleEra(article)}
      </AppText>
      <AppText role="heading" variant="articleTitle">
        {article.title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
});
