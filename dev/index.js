import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Suspense, use } from "react";
import { Platform } from "react-native";
import App from "../frontend/src/App.jsx";
import { createDevServices } from "./createDevServices.js";

// Each of these modules fails at import on the other platform.
const { preparePlatform } =
  Platform.OS === "web" ? require("./browser/index.js") : require("./phone.js");

const servicesPromise = preparePlatform().then(({ services, flags }) =>
  createDevServices(services, flags),
);

function DevApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
