import { format } from "date-fns/format";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useDispatch, useSelector } from "react-redux";
import AppText from "../../components/AppText.jsx";
import Icon from "../../components/Icon.jsx";
import { openArticle } from "../../components/navigation.js";
import { useToast } from "../../components/ToastProvider.jsx";
import { radii, spacing } from "../../theme/layout.js";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";
import ArticleLinkRow from "../access/ArticleLinkRow.jsx";
import { articleSaved, articleUnsaved, selectSavedArticle } from "./savedSlice.js";

const REMOVE_THRESHOLD = 96;

function RemovePanel() {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={styles.panel} aria-hidden>
      <Icon name="bookmark-remove-outline" color="onDestructive" />
      <AppText variant="label" color="onDestructive">
        {t("saved.remove")}
      </AppText>
    </View>
  );
}

export default function SavedRow({ article }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const savedArticle = useSelector((state) => selectSavedArticle(state, article.id));

  const isSwipingRef = useRef(false);

  function handleRemove() {
    dispatch(articleUnsaved(article.id));
    showToast({
      message: t("saved.removed", { title: article.title }),
      actionLabel: t("common.undo"),
      onAction: () => dispatch(articleSaved(savedArticle)),
    });
  }

  // The list drops this row on its next render.
  if (!savedArticle) return null;

  return (
    <Swipeable
      rightThreshold={REMOVE_THRESHOLD}
      containerStyle={styles.swipeable}
      renderRightActions={() => <RemovePanel />}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={handleRemove}
    >
      <ArticleLinkRow
        article={article}
        detail={t("saved.savedOn", { date: format(savedArticle.savedAt, "d MMM yyyy") })}
        accessibilityActions={[{ name: "remove", label: t("saved.remove") }]}
        onAccessibilityAction={handleRemove}
        onPress={() => !isSwipingRef.current && openArticle(article.id)}
      />
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swipeable: { overflow: "visible" },
  row: { borderRadius: radii.card, backgroundColor: colors.card },
  panel: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    margin: 1,
    paddingRight: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.destructive,
  },
}));
