import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/layout.js";
import AppText from "./AppText.jsx";
import Chip from "./Chip.jsx";

export default function SectionHeader({ title, actionLabel, onAction }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section" color="heading" style={styles.title}>
        {title}
      </AppText>
      {onAction && (
        <Chip label={actionLabel} aria-label={`${title}: ${actionLabel}`} onPress={onAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginTop: spacing.sm },
  title: { flex: 1 },
});
