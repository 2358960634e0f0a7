import { useNavigation } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { playSuccessHaptic } from "../../components/haptics.js";
import { goBack } from "../../components/navigation.js";
import { useToast } from "../../components/ToastProvider.jsx";
import { purchaseProduct } from "./billingThunks.js";

/** Buys an offer and returns to the screen beneath. Other outcomes go to `onMessage`. */
export function usePurchase(onMessage) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isPurchasing, setIsPurchasing] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isPurchasingRef = useRef(false);

  async function purchase({ productId, period }) {
    if (isPurchasingRef.current) return;
    isPurchasingRef.current = true;
    setIsPurchasing(true);
    onMessage(null);
    const status = await dispatch(purchaseProduct(productId));
    isPurchasingRef.current = false;
    setIsPurchasing(false);

    if (status === "purchased") {
      playSuccessHaptic();
      showToast({
        message: period === "once" ? t("billing.ownedThanks") : t("billing.premiumThanks"),
      });
      if (navigation.isFocused()) goBack();
    } else if (status !== "cancelled") {
      onMessage(t(`billing.purchaseOutcomes.${status}`));
    }
  }

  return { isPurchasing, purchase };
}
