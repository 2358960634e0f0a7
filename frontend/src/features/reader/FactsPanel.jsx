import { View } from "react-native";
import AppText from "../../components/AppText.jsx";
import { radii, spacing } from "../../theme/layout.js";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";
import MarkdownBlock from "./markdown/MarkdownBlock.jsx";

export default function FactsPanel({ facts }) {
  const styles = useStyles();

  return (
    <View style={styles.panel}>
      {facts.map(({ label, node }, index) => (
        <View key={label} style={[styles.row, index > 0 && styles.dividedRow]}>
          <AppText variant="label" color="secondary" style={styles.label}>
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
  label: { width: "34%", paddingTop: spacing.xxs },
  value: { flex: 1 },
}));
