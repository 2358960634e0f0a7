import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import PictureCard from "../../components/PictureCard.jsx";
import Screen from "../../components/Screen.jsx";
import ScreenScrollView from "../../components/ScreenScrollView.jsx";
import StackHeader from "../../components/StackHeader.jsx";
import { listCategories } from "../../data/categories.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { useFinishOnboarding } from "./useFinishOnboarding.js";

export default function TopicsScreen() {
  const { t } = useTranslation();
  const categories = usePackQuery(listCategories).filter(({ featured }) => featured);
  const finishOnboarding = useFinishOnboarding();

  return (
    <Screen>
      <StackHeader title={t("onboarding.pickTopic")} subtitle={t("onboarding.topicHint")} />
      <ScreenScrollView contentContainerStyle={styles.grid}>
        {categories.map((category) => (
          <PictureCard
            key={category.id}
            item={category}
            eyebrow={t("common.articleCount", { count: category.articleCount })}
            title={category.name}
            style={styles.card}
            onPress={() => finishOnboarding(`/category/${category.id}`)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  card: { flexGrow: 1, flexBasis: "40%", height: 200 },
});
