import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.jsx";

export default function CreditsButton({ articleId }) {
  const { t } = useTranslation();

  return (
    <Button
      label={t("credits.title")}
      icon="information-outline"
      variant="plain"
      isCompact
      onPress={() => router.push(`/credits/${articleId}`)}
    />
  );
}
