import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import ScreenScrollView from "../../components/ScreenScrollView.jsx";
import Row from "../../components/Row.jsx";
import RowGroup from "../../components/RowGroup.jsx";
import StateCard from "../../components/StateCard.jsx";

const BENEFIT_ICONS = {
  sources: "book-open-variant",
  followUp: "forum-outline",
  library: "bookshelf",
};

export default function PremiumPrompt() {
  const { t } = useTranslation();

  return (
    <ScreenScrollView>
      <StateCard
        icon="creation"
        title={t("chat.premium.title")}
        message={t("chat.premium.message")}
        actionLabel={t("chat.premium.action")}
        onAction={() => router.push("/upgrade")}
      />
      <RowGroup>
        {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            {...t(`chat.premium.benefits.${name}`, { returnObjects: true })}
          />
        ))}
      </RowGroup>
    </ScreenScrollView>
  );
}
