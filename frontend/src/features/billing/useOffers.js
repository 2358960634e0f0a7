import { useEffect, useState } from "react";
import { useServices } from "../../services/ServicesContext.js";
import { fetchOffers } from "./billingThunks.js";

/** `offers` is null while loading, and empty when the prices are unavailable. */
export function useOffers() {
  const { billing } = useServices();
  const [offers, setOffers] = useState(null);
  const isLoading = offers === null;

  useEffect(() => {
    if (isLoading) fetchOffers(billing).then(setOffers);
  }, [billing, isLoading]);

  return { offers, reload: () => setOffers(null) };
}
