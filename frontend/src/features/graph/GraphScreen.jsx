import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "../../components/IconButton.jsx";
import { openTab } from "../../components/navigation.js";
import Screen from "../../components/Screen.jsx";
import ScreenList from "../../components/ScreenList.jsx";
import StackHeader from "../../components/StackHeader.jsx";
import StateScreen from "../../components/StateScreen.jsx";
import { listNeighbours } from "../../data/articles.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import ArticleLinkRow from "../access/ArticleLinkRow.jsx";
import GraphCanvas from "./GraphCanvas.jsx";

function renderItem({ item }) {
  return <ArticleLinkRow article={item} />;
}

export default function GraphScreen({ article }) {
  const { t } = useTranslation();
  const neighbours = usePackQuery(listNeighbours, article.id);
  const [isListShown, setIsListShown] = useState(false);

  if (neighbours.length === 0) {
    return (
      <StateScreen
        headerTitle={t("views.graph")}
        headerSubtitle={article.title}
        icon="graph-outline"
        title={t("graph.emptyTitle")}
        message={t("graph.emptyMessage")}
        actionLabel={t("common.exploreLibrary")}
        onAction={() => openTab("/explore")}
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t("views.graph")}
        subtitle={article.title}
        action={
          <IconButton
            icon={isListShown ? "graph-outline" : "format-list-bulleted"}
            label={isListShown ? t("graph.showGraph") : t("graph.showList")}
            variant="square"
            onPress={() => setIsListShown(!isListShown)}
          />
        }
      />
      {isListShown ? (
        <ScreenList data={neighbours} renderItem={renderItem} />
      ) : (
        <GraphCanvas article={article} neighbours={neighbours} />
      )}
    </Screen>
  );
}
