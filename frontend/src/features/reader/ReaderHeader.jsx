import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Chip from "../../components/Chip.jsx";
import ChipRow from "../../components/ChipRow.jsx";
import { getArticleViews } from "../../data/articles.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { spacing } from "../../theme/layout.js";
import ArticleTitle from "./ArticleTitle.jsx";
import Cover from "./Cover.jsx";

const VIEWS = [
  { name: "map", icon: "map-marker-outline", getHref: (id) => `/map?articleId=${id}` },
  {
    name: "timeline",
    icon: "timeline-clock-outline",
    getHref: (id) => `/timeline?articleId=${id}`,
  },
  { name: "graph", icon: "graph-outline", getHref: (id) => `/graph/${id}` },
];

function ReaderHeader({ article, cover, onHeightChange }) {
  const { t } = useTranslation();
  const hasView = usePackQuery(getArticleViews, article.id);

  return (
    <View
      testID="article-header"
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <Cover image={cover} />
      <View style={styles.content}>
        <AppText variant="detail" color="secondary" isCentered numberOfLines={3}>
          {cover.caption}
        </AppText>
        <ArticleTitle article={article} />
        <ChipRow>
          {VIEWS.filter(({ name }) => hasView[name]).map(({ name, icon, getHref }) => (
            <Chip
              key={name}
              label={t(`views.${name}`)}
              icon={icon}
              onPress={() => router.push(getHref(article.id))}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

export default memo(ReaderHeader);

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
