import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/layout.js";
import AppText from "./AppText.jsx";
import Icon from "./Icon.jsx";
import IconTile from "./IconTile.jsx";
import Touchable from "./Touchable.jsx";

/** A row of a RowGroup. With `onPress` it is a button; `trailing` replaces its chevron. */
export default function Row({
  icon,
  title,
  detail,
  trailing,
  isDestructive = false,
  isExternal = false,
  ...touchableProps
}) {
  const isPressable = Boolean(touchableProps.onPress);
  const Container = isPressable ? Touchable : View;
  const chevron = isPressable && !isDestructive && (
    <Icon name={isExternal ? "open-in-new" : "chevron-right"} size={20} color="secondary" />
  );

  return (
    <Container style={styles.row} {...touchableProps}>
      <IconTile icon={icon} color={isDestructive ? "destructive" : "accent"} />
      <View style={styles.text}>
        <AppText variant="strong" color={isDestructive ? "destructive" : "text"}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="detail" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {trailing ?? chevron}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
