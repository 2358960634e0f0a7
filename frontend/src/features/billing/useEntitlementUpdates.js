import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { useAppStateListener } from "../../components/useAppStateListener.js";
import { refreshEntitlement } from "./billingThunks.js";
import { timeChecked } from "./entitlementSlice.js";

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** Asks the store at launch and on each return to the foreground, and ends a lapsed Premium. */
export function useEntitlementUpdates() {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(refreshEntitlement());
    const timer = setInterval(() => dispatch(timeChecked(Date.now())), EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  useAppStateListener((isActive) => {
    if (!isActive) return;
    dispatch(timeChecked(Date.now()));
    dispatch(refreshEntitlement());
  });
}
