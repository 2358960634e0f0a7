import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { contentColumn, radii, spacing } from "../theme/layout.js";
import { createThemedStyles } from "../theme/ThemeProvider.jsx";
import AppText from "./AppText.jsx";
import IconButton from "./IconButton.jsx";
import Overlay from "./Overlay.jsx";
import { useFloatingBarOffset } from "./useBottomInset.js";

/** A bottom sheet. It shows for as long as it is mounted. */
export default function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const paddingBottom = useFloatingBarOffset() + spacing.md;

  return (
    <Overlay label={title} onClose={onClose} style={styles.layer}>
      <View style={styles.sheet}>
        <View style={styles.header}>
          <AppText role="heading" variant="section" color="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { justifyContent: "flex-end" },
  sheet: {
    ...contentColumn,
    maxHeight: "82%",
    borderTopLeftRadius: radii.picture,
    borderTopRightRadius: radii.picture,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
}));
