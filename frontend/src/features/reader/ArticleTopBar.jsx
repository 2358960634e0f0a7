import { useState } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText.jsx";
import BackButton from "../../components/BackButton.jsx";
import { useTopInset } from "../../components/Screen.jsx";
import { contentColumn, sizes, spacing } from "../../theme/layout.js";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";
import SaveButton from "../saved/SaveButton.jsx";
import { useCoverHeight } from "./Cover.jsx";

export function useTopBarHeight() {
  return useTopInset() + sizes.touchTarget + spacing.sm;
}

/** Returns `[isPastCover, updateOffset]`: whether text has scrolled up to the top bar. */
export function useIsPastCover() {
  const threshold = useCoverHeight() - useTopBarHeight();
  const [isPastCover, setIsPastCover] = useState(false);
  return [isPastCover, (offset) => setIsPastCover(offset >= threshold)];
}

/** Round buttons over the cover, which become an opaque bar before any text can pass under them. */
export default function ArticleTopBar({ article, isPastCover }) {
  const styles = useStyles();
  const height = useTopBarHeight();
  const variant = isPastCover ? "plain" : "overlay";

  return (
    <View style={[styles.bar, isPastCover && styles.opaque, { height }]}>
      <View style={styles.row}>
        <BackButton variant={variant} />
        {isPastCover && (
          <AppText variant="rowTitle" isCentered numberOfLines={1} style={styles.title}>
            {article.title}
          </AppText>
        )}
        <SaveButton articleId={article.id} variant={variant} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  opaque: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.reader,
    pointerEvents: "auto",
  },
  row: {
    ...contentColumn,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: "box-none",
  },
  title: { flex: 1 },
}));
