import {
  addEntitlement,
  convertPurchases,
  NO_ENTITLEMENT,
} from "../frontend/src/features/billing/entitlementRules.js";

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DAYS = 3;
const PERIOD_DAYS = { month: 30, year: 365 };

const PRODUCTS = [
  { productId: "library", period: "once", price: "$14.99" },
  { productId: "premium.monthly", period: "month", price: "$4.99" },
  { productId: "premium.annual", period: "year", price: "$29.99" },
];

const RESTORABLE_PURCHASES = [{ productId: "library", type: "ownership" }];

/** Hangs or rejects if `flag` says so. */
async function applyFailureFlag(flag) {
  if (flag === "hang") await new Promise(() => {});
  if (flag === "fail") throw new Error("The fake store is unavailable");
}

/**
 * Billing with its entitlement in memory. `flags` is read on each call:
 * `products`, `entitlement`: "fail" or "hang"; `restore`: also "empty";
 * `purchase`: also "cancelled" or "pending".
 */
export function createFakeBilling({
  flags = {},
  entitlement: initialEntitlement = NO_ENTITLEMENT,
} = {}) {
  let entitlement = initialEntitlement;
  const hasSubscribedBefore = () => entitlement.premiumExpiresAt !== null;

  function createPurchase({ productId, period }) {
    if (period === "once") return { productId, type: "ownership" };
    const inTrial = !hasSubscribedBefore();
    const dayCount = inTrial ? TRIAL_DAYS : PERIOD_DAYS[period];
    const expiresAt = new Date(Date.now() + dayCount * DAY_MS).toISOString();
    return { productId, type: "subscription", expiresAt, inTrial };
  }

  return {
    async getProducts() {
      await applyFailureFlag(flags.products);
      return PRODUCTS.map((product) => ({
        ...product,
        isTrialEligible: product.period !== "once" && !hasSubscribedBefore(),
      }));
    },

    async purchase(productId) {
      await applyFailureFlag(flags.purchase);
      if (flags.purchase) return { status: flags.purchase };
      const purchase = createPurchase(PRODUCTS.find((product) => product.productId === productId));
      entitlement = addEntitlement(entitlement, convertPurchases([purchase]));
      return { status: "purchased", purchase };
    },

    async restore() {
      await applyFailureFlag(flags.restore);
      const purchases = flags.restore === "empty" ? [] : RESTORABLE_PURCHASES;
      entitlement = addEntitlement(entitlement, convertPurchases(purchases));
      return purchases;
    },

    async getEntitlement() {
      await applyFailureFlag(flags.entitlement);
      return entitlement;
    },
  };
}
