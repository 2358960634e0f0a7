import { Redirect, Tabs } from "expo-router";
import { useSelector } from "react-redux";
import { HasTabBarContext } from "../../components/useBottomInset.js";
import { selectAreSettingsUnknown } from "../settings/settingsSlice.js";
import { useSetting } from "../settings/useSetting.js";
import TabBar, { TABS } from "./TabBar.jsx";

export default function TabsLayout() {
  const [isOnboarded] = useSetting("isOnboarded");
  const areSettingsUnknown = useSelector(selectAreSettingsUnknown);

  if (!isOnboarded && !areSettingsUnknown) return <Redirect href="/onboarding" />;

  return (
    <HasTabBarContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {Object.keys(TABS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
