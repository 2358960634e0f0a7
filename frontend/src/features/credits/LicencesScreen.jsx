import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import GroupLabel from "../../components/GroupLabel.jsx";
import Screen from "../../components/Screen.jsx";
import ScreenScrollView from "../../components/ScreenScrollView.jsx";
import StackHeader from "../../components/StackHeader.jsx";
import TextCard from "../../components/TextCard.jsx";
import { getPackSummary, listSources } from "../../data/credits.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import SourceCards from "./SourceCards.jsx";
import { THIRD_PARTY_WORKS } from "./thirdPartyWorks.js";
import { useAuthorshipText } from "./useAuthorshipText.js";

export default function LicencesScreen() {
  const { t } = useTranslation();
  const authorshipText = useAuthorshipText();
  const { photographCount } = usePackQuery(getPackSummary);
  const referenceData = usePackQuery(listSources);

  return (
    <Screen>
      <StackHeader title={t("licences.title")} />
      <ScreenScrollView>
        <TextCard title={t("credits.text")} text={`${authorshipText} ${t("licences.text")}`} />
        <TextCard
          title={t("credits.pictures")}
          text={t("licences.pictures", { count: photographCount })}
        />
        {Object.entries({ referenceData, ...THIRD_PARTY_WORKS }).map(([group, sources]) => (
          <Fragment key={group}>
            <GroupLabel>{t(`licences.groups.${group}`)}</GroupLabel>
            <SourceCards sources={sources} />
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
