import { router } from "expo-router";
import { useSetting } from "../settings/useSetting.js";

/** Returns a function that replaces onboarding with Home, and opens `href` above it if given. */
export function useFinishOnboarding() {
  const [, setIsOnboarded] = useSetting("isOnboarded");

  return (href) => {
    setIsOnboarded(true);
    router.dismissTo("/");
    if (href) router.push(href);
  };
}
