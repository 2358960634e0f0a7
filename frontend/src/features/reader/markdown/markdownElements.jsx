import { useContext } from "react";
import { ScrollView, Text, useWindowDimensions, View } from "react-native";
import AppText from "../../../components/AppText.jsx";
import { openArticle } from "../../../components/navigation.js";
import { radii, spacing } from "../../../theme/layout.js";
import { createThemedStyles } from "../../../theme/ThemeProvider.jsx";
import { computeColumnWidths } from "./computeColumnWidths.js";
import { ArticleTextContext, BlockContext } from "./MarkdownContext.js";

export function TextGroup({ variant, isHeading, children }) {
  const { textScale } = useContext(ArticleTextContext);
  const block = useContext(BlockContext);

  return (
    <AppText
      role={isHeading ? "heading" : undefined}
      variant={variant ?? block.variant}
      scale={textScale}
    >
      {children}
    </AppText>
  );
}

export function ArticleLink({ articleId, children }) {
  const styles = useStyles();
  const { onLinkLongPress } = useContext(ArticleTextContext);

  return (
    <Text
      role="link"
      style={styles.link}
      onPress={() => openArticle(articleId)}
      onLongPress={() => onLinkLongPress(articleId)}
    >
      {children}
    </Text>
  );
}

export function Quotation({ children }) {
  return <View style={useStyles().quotation}>{children}</View>;
}

export function ListItem({ marker, children }) {
  const styles = useStyles();

  return (
    <View style={styles.listItem}>
      <TextGroup>{marker}</TextGroup>
      <View style={styles.listContent}>{children}</View>
    </View>
  );
}

export function Table({ children }) {
  const styles = useStyles();

  return (
    <ScrollView horizontal tabIndex={0} style={styles.table} contentContainerStyle={styles.rows}>
      <View style={styles.rows}>{children}</View>
    </ScrollView>
  );
}

export function TableRow({ isHeader, children }) {
  const styles = useStyles();

  return <View style={isHeader ? styles.headerRow : styles.row}>{children}</View>;
}

/** Rows are laid out separately, so every cell of a column derives the same width. */
export function TableCell({ columnIndex, columnLengths, children }) {
  const styles = useStyles();
  const { textScale } = useContext(ArticleTextContext);
  const { width: screenWidth, fontScale } = useWindowDimensions();
  const width = computeColumnWidths(columnLengths, screenWidth, textScale * fontScale)[columnIndex];

  return <View style={[styles.cell, { width }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    color: colors.accent,
    textDecorationLine: "underline",
    textDecorationColor: colors.selectedBorder,
  },
  quotation: {
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderLeftWidth: 3,
    borderColor: colors.gold,
  },
  listItem: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.xxs },
  listContent: { flex: 1 },
  table: { borderRadius: radii.thumbnail, borderWidth: 1, borderColor: colors.border },
  rows: { flexGrow: 1 },
  headerRow: { flexDirection: "row", backgroundColor: colors.selected },
  row: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  cell: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm + spacing.xxs },
}));
