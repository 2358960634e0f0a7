import { StyleSheet } from "react-native";
import { spacing } from "../theme/layout.js";
import AppText from "./AppText.jsx";

/** The small capitals above a group of rows. */
export default function GroupLabel({ children }) {
  return (
    <AppText role="heading" variant="eyebrow" color="accent" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.sm },
});
