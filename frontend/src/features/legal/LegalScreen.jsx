import { useTranslation } from "react-i18next";
import Screen from "../../components/Screen.jsx";
import ScreenScrollView from "../../components/ScreenScrollView.jsx";
import StackHeader from "../../components/StackHeader.jsx";
import TextCard from "../../components/TextCard.jsx";

/** `document` is "terms" or "privacy". */
export default function LegalScreen({ document }) {
  const { t } = useTranslation();
  const { title, sections } = t(`legal.${document}`, { returnObjects: true });

  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScrollView>
        {sections.map((section) => (
          <TextCard key={section.title} {...section} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
