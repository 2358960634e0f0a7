import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `onChange(isActive)` whenever the app enters or leaves the foreground. */
export function useAppStateListener(onChange) {
  const handleChange = useEffectEvent((state) => onChange(state === "active"));

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
}
