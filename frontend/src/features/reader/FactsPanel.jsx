import { useContext } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText.jsx";
import { radii, spacing } from "../../theme/layout.js";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";
import MarkdownBlock from "./markdown/MarkdownBlock.jsx";
import { ArticleTextContext } from "./markdown/MarkdownContext.js";

const LABEL_WIDTH = 96;

export default function FactsPanel({ facts }) {
  const styles = useStyles();
  const { textScale } = useContext(ArticleTextContext);

  return (
    <View style={styles.panel}>
      {facts.map(({ label, node }, index) => (
        <View key={label} style={[styles.row, index > 0 && styles.dividedRow]}>
          <AppText
            variant="label"
            color="secondary"
            scale={textScale}
            style={[styles.label, { width: LABEL_WIDTH * textScale }]}
          >
            {label}
          </AppText>
          <View style={styles.value}>
            <MarkdownBlock node={node} variant="articleDetail" />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.sm + spacing.xxs },
  dividedRow: { borderTopWidth: 1, borderColor: colors.border },
  label: { paddingTop: spacing.xxs },
  value: { flex: 1 },
}));
