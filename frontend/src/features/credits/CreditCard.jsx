import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Card from "../../components/Card.jsx";
import Icon from "../../components/Icon.jsx";
import { useOpenUrl } from "../../components/useOpenUrl.js";
import { spacing } from "../../theme/layout.js";

/** One work, with its author and licence. It opens `url`. */
export default function CreditCard({ title, author, licence, url, leading }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Card role="link" style={styles.card} onPress={() => openUrl(url)}>
      {leading}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="detail" color="secondary">
          {t("credits.byline", { author, licence })}
        </AppText>
      </View>
      <Icon name="open-in-new" size={18} color="accent" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
});
