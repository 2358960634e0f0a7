import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "./en.json";

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

export default i18n;
