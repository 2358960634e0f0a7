import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Picture from "../../components/Picture.jsx";
import Touchable from "../../components/Touchable.jsx";
import PictureViewer from "./PictureViewer.jsx";

/** An Image record that opens the full-screen viewer when tapped. */
export default function ZoomablePicture({ image, style }) {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t("reader.viewPicture", { caption: image.caption })}
        style={[styles.frame, style]}
        onPress={() => setIsViewerOpen(true)}
      >
        <Picture fileName={image.fileName} color={image.color} style={styles.picture} />
      </Touchable>
      {isViewerOpen && <PictureViewer image={image} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  picture: { flex: 1 },
});
