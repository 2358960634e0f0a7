import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { darkColors, lightColors } from "./colors.js";

const THEMES = {
  light: { isDark: false, colors: lightColors },
  dark: { isDark: true, colors: darkColors },
};

const ThemeContext = createContext(THEMES.light);

/** `preference` is "light", "dark" or "system". Nest a provider for a panel that is always dark. */
export default function ThemeProvider({ preference, children }) {
  const systemScheme = useColorScheme();
  const scheme = preference === "system" ? systemScheme : preference;

  return <ThemeContext value={THEMES[scheme] ?? THEMES.light}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the StyleSheet of `createStyles(colors)` for the current theme. */
export function createThemedStyles(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
