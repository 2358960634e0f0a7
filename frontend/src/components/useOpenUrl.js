import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { useToast } from "./ToastProvider.jsx";

/** Returns a function that opens a web page outside the app, and tells the reader if it cannot. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const showToast = useToast();

  return (url) => openURL(url).catch(() => showToast({ message: t("common.linkFailed") }));
}
