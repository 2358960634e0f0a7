import { useTranslation } from "react-i18next";
import { View } from "react-native";
import StateCard from "../../components/StateCard.jsx";
import { contentColumn, spacing } from "../../theme/layout.js";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";

/** Shown after a render error or a failed start. It needs neither the router nor the store. */
export default function RecoveryScreen({ message, retry }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={styles.screen}>
      <View style={contentColumn}>
        <StateCard
          icon="alert-circle-outline"
          title={t("errors.title")}
          message={message ?? t("errors.render")}
          actionLabel={t("common.tryAgain")}
          onAction={retry}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    justifyContent: "center",
    padding: spacing.gutter,
    backgroundColor: colors.page,
  },
}));
