import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import AppText from "../../components/AppText.jsx";
import Icon from "../../components/Icon.jsx";
import Touchable from "../../components/Touchable.jsx";
import { useFloatingBarOffset } from "../../components/useBottomInset.js";
import { useIsKeyboardVisible } from "../../components/useIsKeyboardVisible.js";
import { radii, shadows, sizes, spacing } from "../../theme/layout.js";
import { createThemedStyles, useTheme } from "../../theme/ThemeProvider.jsx";
import { maxFontScales } from "../../theme/typography.js";

const MAX_BAR_WIDTH = 520;
const BAR_PADDING = 6;
// VoiceOver has no trait for a tab, only for the bar that holds the buttons.
const [BAR_ROLE, TAB_ROLE] = Platform.OS === "ios" ? ["tabbar", "button"] : ["tablist", "tab"];
const FADE_LOCATIONS = [0, 0.7];
const CAPSULE_SPRING = { damping: 22, stiffness: 240, mass: 1 };

/** The tabs in order, by route name. */
export const TABS = {
  index: { icon: "home-variant-outline", activeIcon: "home-variant" },
  explore: { icon: "compass-outline", activeIcon: "compass" },
  chat: { icon: "creation", activeIcon: "creation", color: "accent" },
  search: { icon: "magnify", activeIcon: "magnify" },
  saved: { icon: "bookmark-outline", activeIcon: "bookmark" },
};

export default function TabBar({ state, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottom = useFloatingBarOffset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const barWidth = Math.min(useWindowDimensions().width - 2 * spacing.lg, MAX_BAR_WIDTH);

  const tabWidth = (barWidth - 2 * BAR_PADDING) / state.routes.length;
  const capsuleOffset = state.index * tabWidth;
  const capsuleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(capsuleOffset, CAPSULE_SPRING) }],
  }));

  function handlePress(route) {
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  if (isKeyboardVisible) return null;

  return (
    <>
      <LinearGradient
        colors={[`${colors.page}00`, colors.page]}
        locations={FADE_LOCATIONS}
        style={[styles.fade, { height: bottom + sizes.tabBar + spacing.sm }]}
      />
      <View accessibilityRole={BAR_ROLE} style={[styles.bar, { bottom, width: barWidth }]}>
        <Animated.View style={[styles.capsule, { width: tabWidth }, capsuleStyle]} />
        {state.routes.map((route, index) => {
          const { icon, activeIcon, color = "text" } = TABS[route.name];
          const isActive = index === state.index;
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isActive}
              style={styles.tab}
              onPress={() => handlePress(route)}
            >
              <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
              <AppText variant="caption" color={color} maxFontSizeMultiplier={maxFontScales.fixed}>
                {t(`tabs.${route.name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
  bar: {
    position: "absolute",
    alignSelf: "center",
    height: sizes.tabBar,
    flexDirection: "row",
    padding: BAR_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: `${shadows.floating}, 0 0 0 1px ${colors.border}`,
  },
  capsule: {
    position: "absolute",
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xxs },
}));
