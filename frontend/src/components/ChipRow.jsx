import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/layout.js";

export default function ChipRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
