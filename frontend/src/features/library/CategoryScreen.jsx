import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import NotFoundScreen from "../../components/NotFoundScreen.jsx";
import Screen from "../../components/Screen.jsx";
import StackHeader from "../../components/StackHeader.jsx";
import { getCategory } from "../../data/categories.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import ArticleList from "./ArticleList.jsx";

export default function CategoryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const category = usePackQuery(getCategory, String(id));

  if (!category) return <NotFoundScreen />;

  return (
    <Screen>
      <StackHeader
        title={category.name}
        subtitle={t("common.articleCount", { count: category.articleCount })}
      />
      <ArticleList filter={{ categoryId: category.id }} />
    </Screen>
  );
}
