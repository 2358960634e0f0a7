import * as v from "valibot";
import { runWithTimeout } from "../../services/runWithTimeout.js";
import { convertPurchases, getPremiumEndTime } from "./entitlementRules.js";
import {
  entitlementGranted,
  entitlementSchema,
  entitlementVerified,
  selectRevision,
  verificationStarted,
} from "./entitlementSlice.js";

export const BILLING_TIMEOUT_MS = 15_000;

function callBilling(operation) {
  return runWithTimeout(operation, BILLING_TIMEOUT_MS);
}

/** Resolves to Billing's offers, or to an empty list if the store fails or does not answer. */
export function fetchOffers(billing) {
  return callBilling(() => billing.getProducts()).catch(() => []);
}

/** The only operation that can take access away. Without a valid answer it changes nothing. */
export const refreshEntitlement =
  () =>
  async (dispatch, getState, { services: { billing } }) => {
    dispatch(verificationStarted());
    const revision = selectRevision(getState());
    const answer = await callBilling(() => billing.getEntitlement()).catch(() => null);
    const result = v.safeParse(entitlementSchema, {
      ...answer,
      lastVerifiedAt: new Date().toISOString(),
    });
    if (result.success) dispatch(entitlementVerified({ record: result.output, revision }));
  };

/** Resolves to "purchased", "cancelled", "pending" or "failed". The store's sheet has no timeout. */
export const purchaseProduct =
  (productId) =>
  async (dispatch, _getState, { services: { billing }, persistence }) => {
    const result = await billing.purchase(productId).catch(() => ({ status: "failed" }));
    if (result.status === "purchased") {
      dispatch(entitlementGranted(convertPurchases([result.purchase])));
      await persistence.syncAll();
    }
    return result.status;
  };

/** Resolves to what was restored ("both", "ownership", "premium", "nothing") or to "unreachable". */
export const restorePurchases =
  () =>
  async (dispatch, _getState, { services: { billing }, persistence }) => {
    // Signing in to the store can outlast the timeout, so a late answer is still granted.
    const restored = await callBilling(async () => {
      const entitlement = convertPurchases(await billing.restore());
      dispatch(entitlementGranted(entitlement));
      return entitlement;
    }).catch(() => null);
    // Also reads the secure copy of the Unlocks, if that failed at launch.
    await persistence.syncAll();

    if (!restored) return "unreachable";
    const hasPremium = Date.now() <= getPremiumEndTime(restored);
    if (restored.ownership) return hasPremium ? "both" : "ownership";
    return hasPremium ? "premium" : "nothing";
  };
