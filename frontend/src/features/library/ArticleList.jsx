import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import Chip from "../../components/Chip.jsx";
import ChipRow from "../../components/ChipRow.jsx";
import ChoiceChips from "../../components/ChoiceChips.jsx";
import GroupLabel from "../../components/GroupLabel.jsx";
import ScreenList from "../../components/ScreenList.jsx";
import StateCard from "../../components/StateCard.jsx";
import { spacing } from "../../theme/layout.js";
import { selectUnlocks } from "../access/accessSlice.js";
import ArticleLinkRow from "../access/ArticleLinkRow.jsx";
import { selectHasFullAccess } from "../billing/entitlementSlice.js";
import { insertHeadings } from "./insertHeadings.js";
import { useArticlePages } from "./useArticlePages.js";

const ORDERS = ["date", "title"];

const getItemType = (item) => (item.heading ? "heading" : "article");

function renderItem({ item }) {
  return item.heading ? <GroupLabel>{item.heading}</GroupLabel> : <ArticleLinkRow article={item} />;
}

/** The library, or the part of it that `filter` selects, with its order and Unlocked controls. */
export default function ArticleList({ filter, header }) {
  const { t } = useTranslation();
  const unlocks = useSelector(selectUnlocks);
  const hasFullAccess = useSelector(selectHasFullAccess);
  const [order, setOrder] = useState("date");
  const [isUnlockedOnly, setIsUnlockedOnly] = useState(false);

  const articleIds =
    isUnlockedOnly && !hasFullAccess ? unlocks.map(({ articleId }) => articleId) : null;
  const { articles, loadNextPage } = useArticlePages({ ...filter, articleIds, order });

  function getHeading({ sortTitle, periodName, eraStartYear }) {
    if (order === "title") return sortTitle[0].toUpperCase();
    return periodName ?? (eraStartYear < 0 ? t("library.prehistory") : t("library.afterAntiquity"));
  }

  return (
    <ScreenList
      data={insertHeadings(articles, getHeading)}
      getItemType={getItemType}
      renderItem={renderItem}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <ChipRow>
            <ChoiceChips
              label={t("library.orderLabel")}
              options={ORDERS.map((value) => ({ value, label: t(`library.order.${value}`) }))}
              value={order}
              onChange={setOrder}
            />
            {!hasFullAccess && (
              <Chip
                role="checkbox"
                label={t("library.unlocked")}
                isSelected={isUnlockedOnly}
                onPress={() => setIsUnlockedOnly(!isUnlockedOnly)}
              />
            )}
          </ChipRow>
        </View>
      }
      ListEmptyComponent={
        <StateCard
          icon="lock-open-variant-outline"
          title={t("library.emptyTitle")}
          message={t("library.emptyMessage")}
          actionLabel={t("library.showAll")}
          onAction={() => setIsUnlockedOnly(false)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
