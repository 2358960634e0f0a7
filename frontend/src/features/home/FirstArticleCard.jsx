import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Button from "../../components/Button.jsx";
import Card from "../../components/Card.jsx";
import IconTile from "../../components/IconTile.jsx";
import { openArticle } from "../../components/navigation.js";
import { useDatabase } from "../../data/DatabaseContext.js";
import { spacing } from "../../theme/layout.js";
import { pickSurpriseArticle } from "../library/suggestions.js";

export default function FirstArticleCard() {
  const { t } = useTranslation();
  const database = useDatabase();

  return (
    <Card style={styles.card}>
      <View style={styles.prompt}>
        <IconTile icon="book-open-page-variant-outline" size={52} />
        <View style={styles.text}>
          <AppText role="heading" variant="articleSubheading">
            {t("home.firstTitle")}
          </AppText>
          <AppText variant="detail" color="secondary">
            {t("home.firstMessage")}
          </AppText>
        </View>
      </View>
      <Button
        label={t("common.surpriseMe")}
        isCompact
        onPress={() => openArticle(pickSurpriseArticle(database).id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  prompt: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
