import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Button from "../../components/Button.jsx";
import SectionHeader from "../../components/SectionHeader.jsx";
import { listNeighbours } from "../../data/articles.js";
import { getArticleCredits } from "../../data/credits.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { spacing } from "../../theme/layout.js";
import ArticleLinkRow from "../access/ArticleLinkRow.jsx";
import CreditsButton from "../credits/CreditsButton.jsx";
import Figure from "./Figure.jsx";

function ReaderFooter({ article, locators }) {
  const { t } = useTranslation();
  const relatedArticles = usePackQuery(listNeighbours, article.id).filter(
    ({ isRelated }) => isRelated,
  );
  const { authors, licence } = usePackQuery(getArticleCredits, article.id);

  return (
    <View style={styles.footer}>
      {locators.length > 0 && (
        <>
          <SectionHeader title={t("reader.places")} />
          <View style={styles.locators}>
            {locators.map((image) => (
              <Figure key={image.id} image={image} style={styles.locator} />
            ))}
          </View>
        </>
      )}
      <Button
        label={t("reader.ask")}
        icon="creation"
        variant="secondary"
        onPress={() => router.push(`/ask/${article.id}`)}
      />
      {relatedArticles.length > 0 && <SectionHeader title={t("reader.related")} />}
      {relatedArticles.map((related) => (
        <ArticleLinkRow key={related.id} article={related} />
      ))}
      <View style={styles.credits}>
        <AppText variant="detail" color="secondary" isCentered>
          {t("credits.byline", { author: authors, licence })}
        </AppText>
        <CreditsButton articleId={article.id} />
      </View>
    </View>
  );
}

export default memo(ReaderFooter);

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  locators: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  locator: { flexGrow: 1, flexBasis: "40%" },
  credits: { alignItems: "center", paddingTop: spacing.sm },
});
