import { StyleSheet } from "react-native";
import { spacing } from "../theme/layout.js";
import AppText from "./AppText.jsx";
import Card from "./Card.jsx";

export default function TextCard({ title, text }) {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="articleSubheading">
        {title}
      </AppText>
      <AppText color="secondary">{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.gutter },
});
