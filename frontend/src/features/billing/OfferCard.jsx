import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Icon from "../../components/Icon.jsx";
import Touchable from "../../components/Touchable.jsx";
import { radii, spacing } from "../../theme/layout.js";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";

/** Without an `offer` the card still names the option, with no price. */
export default function OfferCard({ period, offer, isSelected, disabled, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { title, detail, unit } = t(`billing.offers.${period}`, { returnObjects: true });

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled || !offer}
      style={[styles.card, isSelected && styles.selected]}
      onPress={onSelect}
    >
      <Icon
        name={isSelected ? "check-circle" : "circle-outline"}
        color={isSelected ? "accent" : "outline"}
      />
      <View style={styles.text}>
        <AppText variant="strong" color="heading">
          {title}
        </AppText>
        <AppText variant="detail" color="secondary">
          {offer?.isTrialEligible ? t("billing.trialDetail") : detail}
        </AppText>
      </View>
      <View style={styles.price}>
        <AppText variant="button" color="heading">
          {offer?.price ?? "–"}
        </AppText>
        <AppText variant="detail" color="secondary">
          {unit}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.selectedBorder, backgroundColor: colors.selected },
  text: { flex: 1 },
  price: { alignItems: "flex-end" },
}));
