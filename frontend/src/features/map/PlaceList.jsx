import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Card from "../../components/Card.jsx";
import GroupLabel from "../../components/GroupLabel.jsx";
import Icon from "../../components/Icon.jsx";
import IconButton from "../../components/IconButton.jsx";
import Screen from "../../components/Screen.jsx";
import ScreenList from "../../components/ScreenList.jsx";
import StackHeader from "../../components/StackHeader.jsx";
import Thumbnail from "../../components/Thumbnail.jsx";
import Touchable from "../../components/Touchable.jsx";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { listPlaceArticles } from "../../data/places.js";
import { sizes, spacing } from "../../theme/layout.js";
import ArticleLinkRow from "../access/ArticleLinkRow.jsx";
import { insertHeadings } from "../library/insertHeadings.js";

const { compare: compareNames } = new Intl.Collator("en");

function getItemType(item) {
  if (item.heading) return "heading";
  return item.article ? "article" : "place";
}

function PlaceRow({ place, isExpanded, onToggle, onShowOnMap }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.row}>
      <Touchable
        aria-label={t("map.pinLabel", { name: place.name, count: place.articleCount })}
        aria-expanded={isExpanded}
        style={[styles.row, styles.fill]}
        onPress={onToggle}
      >
        <Thumbnail item={place} size={sizes.touchTarget} isRound />
        <View style={styles.fill}>
          <AppText variant="strong">{place.name}</AppText>
          <AppText variant="detail" color="secondary">
            {t("common.articleCount", { count: place.articleCount })}
          </AppText>
        </View>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="secondary" />
      </Touchable>
      <IconButton
        icon="map-marker-outline"
        label={t("map.showOnMap", { name: place.name })}
        variant="selected"
        onPress={onShowOnMap}
      />
    </Card>
  );
}

/** The map as a list: the places of `article`, then the others from A to Z. A row opens inline. */
export default function PlaceList({ places, article, articlePlaceIds, onSelect, onShowMap }) {
  const { t } = useTranslation();
  const [expandedPlace, setExpandedPlace] = useState(null);
  const articles = usePackQuery(
    listPlaceArticles,
    [expandedPlace?.id],
    expandedPlace?.articleCount ?? 0,
  );

  const placeItems = useMemo(() => {
    const isArticlePlace = ({ id }) => articlePlaceIds.includes(id);
    const otherPlaces = places
      .filter((place) => !isArticlePlace(place))
      .sort((a, b) => compareNames(a.name, b.name));
    return insertHeadings([...places.filter(isArticlePlace), ...otherPlaces], (place) =>
      isArticlePlace(place) ? article.title : place.name[0],
    );
  }, [places, article, articlePlaceIds]);
  const articleItems = articles.map((linked) => ({ id: `article:${linked.id}`, article: linked }));

  function renderItem({ item }) {
    if (item.heading) return <GroupLabel>{item.heading}</GroupLabel>;
    if (item.article) {
      return (
        <View style={styles.linkedArticle}>
          <ArticleLinkRow article={item.article} />
        </View>
      );
    }
    return (
      <PlaceRow
        place={item}
        isExpanded={item === expandedPlace}
        onToggle={() => setExpandedPlace(item === expandedPlace ? null : item)}
        onShowOnMap={() => onSelect(item)}
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t("views.map")}
        subtitle={t("map.placeCount", { count: places.length })}
        action={
          <IconButton
            icon="map-outline"
            label={t("map.showMap")}
            variant="square"
            onPress={onShowMap}
          />
        }
      />
      <ScreenList
        data={placeItems.flatMap((item) =>
          item === expandedPlace ? [item, ...articleItems] : item,
        )}
        getItemType={getItemType}
        renderItem={renderItem}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
  linkedArticle: { paddingLeft: spacing.gutter },
});
