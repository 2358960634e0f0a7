import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "../theme/layout.js";
import { useIsKeyboardVisible } from "./useIsKeyboardVisible.js";

export const HasTabBarContext = createContext(false);

/** The distance from the bottom of the screen to a floating bar. */
export function useFloatingBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The padding that keeps content clear of the home bar and, on a tab, of the tab bar. */
export function useBottomInset() {
  const hasTabBar = useContext(HasTabBarContext);
  const floatingBarOffset = useFloatingBarOffset();
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isKeyboardVisible) return spacing.sm;
  return hasTabBar ? floatingBarOffset + sizes.tabBar + spacing.md : floatingBarOffset;
}
