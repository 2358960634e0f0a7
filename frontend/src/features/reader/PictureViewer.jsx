import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import AppText from "../../components/AppText.jsx";
import IconButton from "../../components/IconButton.jsx";
import Overlay from "../../components/Overlay.jsx";
import Picture from "../../components/Picture.jsx";
import { useTopInset } from "../../components/Screen.jsx";
import { useFloatingBarOffset } from "../../components/useBottomInset.js";
import { darkColors } from "../../theme/colors.js";
import { spacing } from "../../theme/layout.js";
import ThemeProvider from "../../theme/ThemeProvider.jsx";
import { usePinchZoom } from "./usePinchZoom.js";

export default function PictureViewer({ image, onClose }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const top = useTopInset();
  const paddingBottom = useFloatingBarOffset() + spacing.md;
  const zoom = usePinchZoom(width, (width * image.height) / image.width);

  return (
    <ThemeProvider preference="dark">
      <Overlay label={image.caption} onClose={onClose}>
        <StatusBar style="light" />
        {/* On Android a modal is a window of its own, outside the app's gesture root. */}
        <GestureHandlerRootView style={styles.viewer}>
          <GestureDetector gesture={zoom.gesture}>
            <View collapsable={false} style={styles.stage}>
              <Animated.View style={[styles.picture, zoom.style]}>
                <Picture
                  fileName={image.fileName}
                  label={image.caption}
                  contentFit="contain"
                  allowDownscaling={false}
                  style={styles.picture}
                />
              </Animated.View>
            </View>
          </GestureDetector>
          <View style={[styles.caption, { paddingBottom }]}>
            <AppText variant="articleDetail" color="heading" isCentered numberOfLines={8}>
              {image.caption}
            </AppText>
            <AppText variant="detail" color="secondary" isCentered numberOfLines={4}>
              {t("credits.byline", { author: image.author, licence: image.licence })}
            </AppText>
          </View>
          <IconButton
            icon="close"
            label={t("common.close")}
            style={[styles.close, { top }]}
            onPress={onClose}
          />
        </GestureHandlerRootView>
      </Overlay>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkColors.viewer },
  stage: { flex: 1, overflow: "hidden" },
  picture: { flex: 1 },
  caption: { gap: spacing.sm, padding: spacing.gutter },
  close: { position: "absolute", left: spacing.gutter },
});
