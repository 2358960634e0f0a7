import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import AppText from "../../components/AppText.jsx";
import Card from "../../components/Card.jsx";
import { openArticle } from "../../components/navigation.js";
import ProgressBar from "../../components/ProgressBar.jsx";
import Thumbnail from "../../components/Thumbnail.jsx";
import { spacing } from "../../theme/layout.js";
import { selectScrollFraction } from "../reading/readingSlice.js";
import { formatProgress } from "../reading/readingTime.js";

export default function ContinueCard({ article }) {
  const { t } = useTranslation();
  const scrollFraction = useSelector((state) => selectScrollFraction(state, article.id));

  return (
    <Card style={styles.card} onPress={() => openArticle(article.id)}>
      <Thumbnail item={article} size={84} />
      <View style={styles.text}>
        <AppText variant="eyebrow" color="accent">
          {t("home.continueReading")}
        </AppText>
        <AppText variant="articleSubheading" numberOfLines={2}>
          {article.title}
        </AppText>
        <ProgressBar fraction={scrollFraction} style={styles.progress} />
        <AppText variant="detail" color="secondary">
          {formatProgress(t, article.wordCount, scrollFraction)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, paddingRight: spacing.xs },
  progress: { marginVertical: spacing.xs + spacing.xxs },
});
