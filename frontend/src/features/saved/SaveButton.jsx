import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { playSelectionHaptic } from "../../components/haptics.js";
import IconButton from "../../components/IconButton.jsx";
import { articleSaved, articleUnsaved, selectSavedArticle } from "./savedSlice.js";

export default function SaveButton({ articleId, variant }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isSaved = useSelector((state) => Boolean(selectSavedArticle(state, articleId)));

  function handlePress() {
    playSelectionHaptic();
    const savedAt = new Date().toISOString();
    dispatch(isSaved ? articleUnsaved(articleId) : articleSaved({ articleId, savedAt }));
  }

  return (
    <IconButton
      icon={isSaved ? "bookmark" : "bookmark-outline"}
      label={isSaved ? t("saved.unsave") : t("saved.save")}
      variant={variant}
      onPress={handlePress}
    />
  );
}
