async function rejectAsUnavailable() {
  throw new Error("The store is unavailable: no store adapter implements Billing");
}

/** Billing until a store adapter replaces it. It never grants a purchase. See docs/billing.md. */
export const unavailableBilling = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
