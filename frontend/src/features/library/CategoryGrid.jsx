import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Card from "../../components/Card.jsx";
import Thumbnail from "../../components/Thumbnail.jsx";
import { listCategories } from "../../data/categories.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { spacing } from "../../theme/layout.js";

export default function CategoryGrid() {
  const { t } = useTranslation();
  const categories = usePackQuery(listCategories);

  return (
    <View style={styles.grid}>
      {categories.map((category) => (
        <Card
          key={category.id}
          style={styles.tile}
          onPress={() => router.push(`/category/${category.id}`)}
        >
          <Thumbnail item={category} size={44} isRound />
          <View style={styles.text}>
            <AppText variant="label">{category.name}</AppText>
            <AppText variant="detail" color="secondary">
              {t("common.articleCount", { count: category.articleCount })}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm + spacing.xxs },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    minWidth: 155,
    minHeight: 80,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + spacing.xxs,
  },
  text: { flex: 1 },
});
