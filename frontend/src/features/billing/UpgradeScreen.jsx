import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import upgradeScene from "../../../assets/identity/upgrade.webp";
import AppText from "../../components/AppText.jsx";
import Button from "../../components/Button.jsx";
import Icon from "../../components/Icon.jsx";
import IconButton from "../../components/IconButton.jsx";
import { goBack } from "../../components/navigation.js";
import Notice from "../../components/Notice.jsx";
import RowGroup from "../../components/RowGroup.jsx";
import SceneBanner from "../../components/SceneBanner.jsx";
import Screen, { useTopInset } from "../../components/Screen.jsx";
import { useToast } from "../../components/ToastProvider.jsx";
import { useBottomInset } from "../../components/useBottomInset.js";
import { getPackSummary } from "../../data/credits.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { contentColumn, spacing } from "../../theme/layout.js";
import ThemeProvider from "../../theme/ThemeProvider.jsx";
import { useAuthorshipText } from "../credits/useAuthorshipText.js";
import { selectEntitlement, selectIsPremium, selectPlan } from "./entitlementSlice.js";
import OfferPicker from "./OfferPicker.jsx";
import { ManageSubscriptionRow, PlanRow } from "./PlanRows.jsx";
import { usePurchase } from "./usePurchase.js";
import { useRestore } from "./useRestore.js";

const SCENE_HEIGHT_RATIO = 0.29;
const MAX_PANEL_WIDTH = 520;

function Benefit({ icon = "check", text }) {
  return (
    <View style={styles.benefit}>
      <Icon name={icon} size={20} color="accent" />
      <AppText variant="detail" style={styles.benefitText}>
        {text}
      </AppText>
    </View>
  );
}

export default function UpgradeScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const plan = useSelector(selectPlan);
  const isPremium = useSelector(selectIsPremium);
  const { ownership } = useSelector(selectEntitlement);
  const { articleCount } = usePackQuery(getPackSummary);
  const authorshipText = useAuthorshipText();
  const [purchaseMessage, setPurchaseMessage] = useState(null);
  const { isPurchasing, purchase } = usePurchase(setPurchaseMessage);
  const { isRestoring, restore } = useRestore((message) => showToast({ message }));
  const sceneHeight = useWindowDimensions().height * SCENE_HEIGHT_RATIO;
  const top = useTopInset();
  const paddingBottom = useBottomInset();

  const periods = [...(isPremium ? [] : ["year", "month"]), ...(ownership ? [] : ["once"])];
  const links = [
    { label: t("billing.restore"), isBusy: isRestoring, onPress: restore },
    { label: t("billing.termsLink"), onPress: () => router.push("/settings/terms") },
    { label: t("legal.privacy.title"), onPress: () => router.push("/settings/privacy") },
  ];

  return (
    <ThemeProvider preference="dark">
      <Screen isFullBleed>
        <ScrollView bounces={false}>
          <SceneBanner source={upgradeScene} focus="35%" style={{ height: sceneHeight }} />
          <IconButton
            icon="close"
            label={t("common.close")}
            variant="overlay"
            style={[styles.close, { top }]}
            onPress={goBack}
          />
          <View style={[styles.panel, { paddingBottom }]}>
            <AppText role="heading" variant="displayTitle" color="heading">
              {t(`billing.titles.${plan}`)}
            </AppText>
            {plan === "free" ? (
              <Benefit text={t("billing.benefits.library", { articleCount })} />
            ) : (
              <RowGroup>
                <PlanRow />
                {isPremium && <ManageSubscriptionRow />}
              </RowGroup>
            )}
            {!isPremium && <Benefit text={t("billing.benefits.chat")} />}
            {isPremium && !ownership && <Benefit text={t("billing.benefits.keep")} />}
            <Benefit icon="feather" text={authorshipText} />
            {purchaseMessage && <Notice isAlert message={purchaseMessage} />}
            {periods.length > 0 && (
              <OfferPicker periods={periods} isPurchasing={isPurchasing} onPurchase={purchase} />
            )}
            <View style={styles.links}>
              {links.map((link) => (
                <Button key={link.label} variant="plain" isCompact {...link} />
              ))}
            </View>
          </View>
        </ScrollView>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  close: { position: "absolute", left: spacing.gutter },
  panel: {
    ...contentColumn,
    maxWidth: MAX_PANEL_WIDTH,
    gap: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.gutter,
  },
  benefit: { flexDirection: "row", gap: spacing.sm + spacing.xxs },
  benefitText: { flex: 1 },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
