import { useTranslation } from "react-i18next";
import Screen from "../../components/Screen.jsx";
import StackHeader from "../../components/StackHeader.jsx";
import ArticleList from "./ArticleList.jsx";

export default function FeaturedScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <StackHeader title={t("home.featured")} subtitle={t("library.featuredHint")} />
      <ArticleList filter={{ featuredOnly: true }} />
    </Screen>
  );
}
