import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { radii, sizes, spacing } from "../theme/layout.js";
import { createThemedStyles } from "../theme/ThemeProvider.jsx";
import AppText from "./AppText.jsx";
import Button from "./Button.jsx";
import IconTile from "./IconTile.jsx";
import Overlay from "./Overlay.jsx";

/** Asks before an action that cannot be undone. It shows for as long as it is mounted. */
export default function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Overlay label={title} onClose={onCancel} style={styles.layer}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.icon}>
            <IconTile icon={icon} size={52} color={isDestructive ? "destructive" : "accent"} />
          </View>
          <AppText role="heading" variant="articleHeading" isCentered>
            {title}
          </AppText>
          <AppText color="secondary" isCentered style={styles.message}>
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            onPress={onConfirm}
          />
          <Button label={t("common.cancel")} variant="secondary" onPress={onCancel} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { alignItems: "center", justifyContent: "center", padding: spacing.gutter },
  dialog: {
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    maxHeight: "90%",
    borderRadius: radii.picture,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm + spacing.xxs, padding: spacing.gutter, paddingTop: spacing.xl },
  icon: { alignItems: "center" },
  message: { marginBottom: spacing.sm },
}));
