import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import onboardingScene from "../../../assets/identity/onboarding.webp";
import AppText from "../../components/AppText.jsx";
import Button from "../../components/Button.jsx";
import SceneBanner from "../../components/SceneBanner.jsx";
import Screen, { useTopInset } from "../../components/Screen.jsx";
import Touchable from "../../components/Touchable.jsx";
import { useBottomInset } from "../../components/useBottomInset.js";
import { getPackSummary } from "../../data/credits.js";
import { useDatabase, usePackQuery } from "../../data/DatabaseContext.js";
import { darkColors } from "../../theme/colors.js";
import { radii, sizes, spacing } from "../../theme/layout.js";
import ThemeProvider from "../../theme/ThemeProvider.jsx";
import { useAllowance } from "../access/useAllowance.js";
import { pickSurpriseArticle } from "../library/suggestions.js";
import { useFinishOnboarding } from "./useFinishOnboarding.js";

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const database = useDatabase();
  const { articleCount } = usePackQuery(getPackSummary);
  const { total } = useAllowance();
  const finishOnboarding = useFinishOnboarding();
  const top = useTopInset();
  const paddingBottom = useBottomInset() + spacing.md;

  return (
    <ThemeProvider preference="dark">
      <Screen isFullBleed>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <SceneBanner source={onboardingScene} focus="62%" style={styles.scene} />
          <View style={[styles.panel, { paddingBottom }]}>
            <AppText variant="eyebrow" color="accent" isCentered>
              {t("app.name")}
            </AppText>
            <AppText role="heading" variant="articleTitle" color="heading" isCentered>
              {t("onboarding.title")}
            </AppText>
            <AppText color="secondary" isCentered style={styles.message}>
              {t("onboarding.message", { articleCount, total })}
            </AppText>
            <Button
              label={t("onboarding.pickTopic")}
              onPress={() => router.push("/onboarding/topics")}
            />
            <Button
              label={t("common.surpriseMe")}
              variant="secondary"
              onPress={() => finishOnboarding(`/article/${pickSurpriseArticle(database).id}`)}
            />
          </View>
        </ScrollView>
        <Touchable style={[styles.skip, { top }]} onPress={() => finishOnboarding()}>
          <AppText variant="button" color="onPicture">
            {t("onboarding.skip")}
          </AppText>
        </Touchable>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  scene: { flex: 1, minHeight: 160 },
  panel: {
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    alignSelf: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  message: { marginBottom: spacing.sm },
  skip: {
    position: "absolute",
    right: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: darkColors.pictureControl,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
});
