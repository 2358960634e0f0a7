const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export const NO_ENTITLEMENT = {
  ownership: false,
  premium: false,
  premiumExpiresAt: null,
  inTrial: false,
  lastVerifiedAt: null,
};

/** The time, in epoch milliseconds, until which Premium works without a new answer from the store. */
export function getPremiumEndTime({ premium, premiumExpiresAt }) {
  if (!premium) return -Infinity;
  return premiumExpiresAt ? Date.parse(premiumExpiresAt) + GRACE_PERIOD_MS : Infinity;
}

/** Returns `entitlement` with whatever `addition` grants beyond it. */
export function addEntitlement(entitlement, addition) {
  const extendsPremium = getPremiumEndTime(addition) > getPremiumEndTime(entitlement);
  const { premium, premiumExpiresAt, inTrial } = extendsPremium ? addition : entitlement;
  return {
    ownership: entitlement.ownership || addition.ownership,
    premium,
    premiumExpiresAt,
    inTrial,
    lastVerifiedAt: entitlement.lastVerifiedAt ?? addition.lastVerifiedAt,
  };
}

/** The entitlement that a list of Billing's purchases grants. */
export function convertPurchases(purchases) {
  return purchases
    .map(({ type, expiresAt = null, inTrial = false }) =>
      type === "subscription"
        ? { ...NO_ENTITLEMENT, premium: true, premiumExpiresAt: expiresAt, inTrial }
        : { ...NO_ENTITLEMENT, ownership: true },
    )
    .reduce(addEntitlement, NO_ENTITLEMENT);
}
