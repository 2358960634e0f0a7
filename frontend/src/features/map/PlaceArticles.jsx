import { useState } from "react";
import ScreenList from "../../components/ScreenList.jsx";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { listPlaceArticles } from "../../data/places.js";
import ArticleLinkRow from "../access/ArticleLinkRow.jsx";

const PAGE_SIZE = 40;

function renderItem({ item }) {
  return <ArticleLinkRow article={item} />;
}

/** The articles linked to any of `places`. */
export default function PlaceArticles({ places }) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const placeIds = places.map(({ id }) => id);
  const articles = usePackQuery(listPlaceArticles, placeIds, limit);

  return (
    <ScreenList
      data={articles}
      renderItem={renderItem}
      onEndReached={() => setLimit(articles.length + PAGE_SIZE)}
      onEndReachedThreshold={2}
    />
  );
}
