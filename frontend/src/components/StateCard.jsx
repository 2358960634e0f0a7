import { View } from "react-native";
import { radii, spacing } from "../theme/layout.js";
import { createThemedStyles } from "../theme/ThemeProvider.jsx";
import AppText from "./AppText.jsx";
import Button from "./Button.jsx";
import Card from "./Card.jsx";
import Icon from "./Icon.jsx";

const EMBLEM_SIZE = 76;

/** An empty or error state: an emblem, a title, one sentence and one action. */
export default function StateCard({ icon, title, message, actionLabel, onAction }) {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.emblem}>
        <Icon name={icon} size={34} color="accent" />
      </View>
      <AppText role="heading" variant="articleHeading" isCentered>
        {title}
      </AppText>
      <AppText color="secondary" isCentered>
        {message}
      </AppText>
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selected,
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
