import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider } from "react-redux";
import i18n from "../i18n/index.js";
import { DatabaseContext } from "./data/DatabaseContext.js";
import { useSetting } from "./features/settings/useSetting.js";
import RecoveryScreen from "./features/shell/RecoveryScreen.jsx";
import { routeContext } from "./routeContext.js";
import { ServicesContext, useServices } from "./services/ServicesContext.js";
import { startStore } from "./startStore.js";
import { loadFonts } from "./theme/loadFonts.js";
import ThemeProvider from "./theme/ThemeProvider.jsx";

// The splash stays until fonts, theme and lock state are known, so that none of them flashes.
SplashScreen.preventAutoHideAsync();

async function startApp(services) {
  const [database] = await Promise.all([services.database.open(), loadFonts()]);
  return { database, store: await startStore(services, database) };
}

function ThemedRouter() {
  const [theme] = useSetting("theme");
  const { applyNativeTheme } = useServices();

  useEffect(() => {
    applyNativeTheme(theme);
  }, [applyNativeTheme, theme]);

  return (
    <ThemeProvider preference={theme}>
      <GestureHandlerRootView style={styles.root}>
        <ExpoRoot context={routeContext} />
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}

/** `services` holds everything outside the app's own code. The entry point decides what it is. */
export default function App({ services }) {
  const [startup, setStartup] = useState(null);

  useEffect(() => {
    if (startup) SplashScreen.hide();
    else startApp(services).then(setStartup, (error) => setStartup({ error }));
  }, [services, startup]);

  if (!startup) return null;
  if (startup.error) {
    return (
      <ThemeProvider preference="system">
        <RecoveryScreen message={i18n.t("errors.startup")} retry={() => setStartup(null)} />
      </ThemeProvider>
    );
  }
  return (
    <ServicesContext value={services}>
      <DatabaseContext value={startup.database}>
        <Provider store={startup.store}>
          <ThemedRouter />
        </Provider>
      </DatabaseContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
