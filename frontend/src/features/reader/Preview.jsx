import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Icon from "../../components/Icon.jsx";
import Screen from "../../components/Screen.jsx";
import { useBottomInset } from "../../components/useBottomInset.js";
import { listImages } from "../../data/articles.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { contentColumn, spacing } from "../../theme/layout.js";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";
import FreeChoiceActions from "../access/FreeChoiceActions.jsx";
import CreditsButton from "../credits/CreditsButton.jsx";
import { computeMinutesLeft } from "../reading/readingTime.js";
import { useSetting } from "../settings/useSetting.js";
import ArticleTitle from "./ArticleTitle.jsx";
import ArticleTopBar, { useIsPastCover } from "./ArticleTopBar.jsx";
import Cover from "./Cover.jsx";

export default function Preview({ article }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [cover] = usePackQuery(listImages, article.id);
  const [textScale] = useSetting("textScale");
  const [isPastCover, updateOffset] = useIsPastCover();
  const paddingBottom = useBottomInset() + spacing.xs;

  return (
    <Screen isFullBleed isTopDark={!isPastCover}>
      <ScrollView
        contentContainerStyle={contentColumn}
        scrollEventThrottle={16}
        onScroll={(event) => updateOffset(event.nativeEvent.contentOffset.y)}
      >
        <Cover image={cover} />
        <View style={styles.content}>
          <ArticleTitle article={article} />
          <AppText variant="articleBody" scale={textScale}>
            {article.summary}
          </AppText>
          <View style={styles.details}>
            <Icon name="clock-outline" size={17} color="secondary" />
            <AppText variant="detail" color="secondary">
              {t("reading.duration", { count: computeMinutesLeft(article.wordCount) })}
            </AppText>
            <CreditsButton articleId={article.id} />
          </View>
        </View>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom }]}>
        <FreeChoiceActions article={article} />
      </View>
      <ArticleTopBar article={article} isPastCover={isPastCover} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
  details: { flexDirection: "row", alignItems: "center", gap: spacing.xs + spacing.xxs },
  actions: {
    ...contentColumn,
    gap: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
