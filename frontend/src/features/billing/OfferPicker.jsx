import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Button from "../../components/Button.jsx";
import { useAnnouncement } from "../../components/useAnnouncement.js";
import { spacing } from "../../theme/layout.js";
import OfferCard from "./OfferCard.jsx";
import { useOffers } from "./useOffers.js";

function getOfferKind({ period, isTrialEligible }) {
  if (period === "once") return "once";
  return isTrialEligible ? "trial" : "subscription";
}

/** The offers of `periods`, the button that buys the selected one, and its terms. */
export default function OfferPicker({ periods, isPurchasing, onPurchase }) {
  const { t } = useTranslation();
  const { offers, reload } = useOffers();
  const [chosenPeriod, setChosenPeriod] = useState(null);

  const findOffer = (period) => offers?.find((offer) => offer.period === period);
  const pricedOffers = periods.map(findOffer).filter(Boolean);
  const offer = pricedOffers.find(({ period }) => period === chosenPeriod) ?? pricedOffers[0];
  const terms = offer && { price: offer.price, unit: t(`billing.offers.${offer.period}.unit`) };
  const isUnavailable = offers !== null && !offer;
  useAnnouncement(isUnavailable ? t("billing.unavailableTitle") : null);

  return (
    <>
      <View role="radiogroup" aria-label={t("billing.offersLabel")} style={styles.offers}>
        {periods.map((period) => (
          <OfferCard
            key={period}
            period={period}
            offer={findOffer(period)}
            isSelected={period === offer?.period}
            disabled={isPurchasing}
            onSelect={() => setChosenPeriod(period)}
          />
        ))}
      </View>
      {offers === null && <Button label={t("billing.loading")} isBusy />}
      {isUnavailable && (
        <>
          <View role="alert" accessible>
            <AppText variant="strong" color="heading" isCentered>
              {t("billing.unavailableTitle")}
            </AppText>
            <AppText variant="detail" color="secondary" isCentered>
              {t("billing.unavailableMessage")}
            </AppText>
          </View>
          <Button label={t("common.retry")} icon="refresh" onPress={reload} />
        </>
      )}
      {offer && (
        <>
          <Button
            label={
              isPurchasing
                ? t("billing.purchasing")
                : t(`billing.buy.${getOfferKind(offer)}`, terms)
            }
            isBusy={isPurchasing}
            onPress={() => onPurchase(offer)}
          />
          <AppText variant="detail" color="secondary" isCentered>
            {t(`billing.terms.${getOfferKind(offer)}`, terms)}
          </AppText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offers: { gap: spacing.sm },
});
