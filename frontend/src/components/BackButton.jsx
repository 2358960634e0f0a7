import { useTranslation } from "react-i18next";
import IconButton from "./IconButton.jsx";
import { goBack } from "./navigation.js";

export default function BackButton({ variant }) {
  const { t } = useTranslation();

  return (
    <IconButton icon="chevron-left" label={t("common.back")} variant={variant} onPress={goBack} />
  );
}
