import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Card from "../../components/Card.jsx";
import { formatArticleEra } from "../../components/formatEra.js";
import { openArticle } from "../../components/navigation.js";
import Thumbnail from "../../components/Thumbnail.jsx";
import { useAppStateListener } from "../../components/useAppStateListener.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { spacing } from "../../theme/layout.js";
import { getArticleOfTheDay } from "../library/suggestions.js";

export default function DailyArticleCard() {
  const [time, setTime] = useState(Date.now);
  const article = usePackQuery(getArticleOfTheDay, time);
  useAppStateListener(() => setTime(Date.now()));

  return (
    <Card style={styles.card} onPress={() => openArticle(article.id)}>
      <View style={styles.header}>
        <Thumbnail item={article} size={84} />
        <View style={styles.titles}>
          <AppText variant="eyebrow" color="accent">
            {article.categoryName}
          </AppText>
          <AppText variant="articleSubheading">{article.title}</AppText>
          <AppText variant="detail" color="secondary">
            {formatArticleEra(article)}
          </AppText>
        </View>
      </View>
      <AppText variant="articleDetail" style={styles.summary}>
        {article.summary}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  summary: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
