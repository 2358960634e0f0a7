import { format } from "date-fns/format";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useSelector } from "react-redux";
import Row from "../../components/Row.jsx";
import { useOpenUrl } from "../../components/useOpenUrl.js";
import { useAllowance } from "../access/useAllowance.js";
import { selectEntitlement, selectPlan } from "./entitlementSlice.js";

const SUBSCRIPTIONS_URL = Platform.select({
  ios: "https://apps.apple.com/account/subscriptions",
  default: "https://play.google.com/store/account/subscriptions",
});

export function PlanRow(rowProps) {
  const { t } = useTranslation();
  const plan = useSelector(selectPlan);
  const { premiumExpiresAt } = useSelector(selectEntitlement);
  const { remainingCount } = useAllowance();

  function getDetail() {
    if (plan === "free") return t("access.remaining", { count: remainingCount });
    if (plan === "owner") return t("billing.plans.owner.detail");
    if (!premiumExpiresAt) return undefined;
    return t(`billing.plans.${plan}.detail`, { date: format(premiumExpiresAt, "d MMMM yyyy") });
  }

  return (
    <Row
      icon={plan === "free" ? "key-variant" : "crown-outline"}
      title={t(`billing.plans.${plan}.title`)}
      detail={getDetail()}
      {...rowProps}
    />
  );
}

export function ManageSubscriptionRow() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Row
      icon="credit-card-outline"
      title={t("billing.manage")}
      isExternal
      onPress={() => openUrl(SUBSCRIPTIONS_URL)}
    />
  );
}
