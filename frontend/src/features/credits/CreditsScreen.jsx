import { useTranslation } from "react-i18next";
import GroupLabel from "../../components/GroupLabel.jsx";
import Notice from "../../components/Notice.jsx";
import RowGroup from "../../components/RowGroup.jsx";
import Row from "../../components/Row.jsx";
import Screen from "../../components/Screen.jsx";
import ScreenScrollView from "../../components/ScreenScrollView.jsx";
import StackHeader from "../../components/StackHeader.jsx";
import Thumbnail from "../../components/Thumbnail.jsx";
import { useOpenUrl } from "../../components/useOpenUrl.js";
import { listImages } from "../../data/articles.js";
import { getArticleCredits } from "../../data/credits.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import CreditCard from "./CreditCard.jsx";
import SourceCards from "./SourceCards.jsx";

export default function CreditsScreen({ article }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const credits = usePackQuery(getArticleCredits, article.id);
  const images = usePackQuery(listImages, article.id);

  const getLinkProps = (url) => url && { isExternal: true, onPress: () => openUrl(url) };

  return (
    <Screen>
      <StackHeader title={t("credits.title")} subtitle={article.title} />
      <ScreenScrollView>
        <Notice
          icon="information-outline"
          message={
            credits.isModelWritten
              ? t("credits.modelWritten")
              : t("credits.imported", { note: credits.adaptationNote })
          }
        />
        <RowGroup label={t("credits.text")}>
          <Row
            icon="book-open-variant"
            title={t("credits.source")}
            detail={credits.sourceTitle}
            {...getLinkProps(credits.sourceUrl)}
          />
          <Row icon="history" title={t("credits.revision")} detail={credits.sourceRevision} />
          <Row icon="feather" title={t("credits.authors")} detail={credits.authors} />
          <Row
            icon="creative-commons"
            title={t("credits.licence")}
            detail={credits.licence}
            {...getLinkProps(credits.licenceUrl)}
          />
        </RowGroup>

        {credits.checkedSources.length > 0 && (
          <GroupLabel>
            {credits.isModelWritten
              ? t("credits.checkedAgainst")
              : t("credits.panelCheckedAgainst")}
          </GroupLabel>
        )}
        <SourceCards sources={credits.checkedSources} />

        <GroupLabel>{t("credits.pictures")}</GroupLabel>
        {images.map((image) => (
          <CreditCard
            key={image.id}
            title={image.caption}
            author={image.author}
            licence={image.licence}
            url={image.sourceUrl}
            leading={
              <Thumbnail item={{ coverFileName: image.fileName, coverColor: image.color }} />
            }
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
