import { registerRootComponent } from "expo";
import App from "./src/App.jsx";
import { deviceServices } from "./src/services/deviceServices.js";
import { createHttpChat } from "./src/services/httpChat.js";
import { unavailableBilling } from "./src/services/unavailableBilling.js";

const services = {
  ...deviceServices,
  billing: unavailableBilling,
  chat: createHttpChat(process.env.EXPO_PUBLIC_CHAT_URL),
};

registerRootComponent(() => <App services={services} />);
