import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import BackButton from "../../components/BackButton.jsx";
import DiagramText from "../../components/DiagramText.jsx";
import IconButton from "../../components/IconButton.jsx";
import { sizes, spacing } from "../../theme/layout.js";
import { getMaxResolution, MIN_RESOLUTION } from "./camera.js";
import { computeScaleBar } from "./computeScaleBar.js";
import { ZOOM_STEP } from "./useMapCamera.js";
import { useMapColors } from "./useMapColors.js";

const SCALE_BAR_SIZE = { width: 90, height: 26 };

/** The screen boxes of the back button, list button, zoom buttons and scale bar, in that order. */
export function getControlBoxes({ width, height, topInset, bottomInset }) {
  const button = { width: sizes.touchTarget, height: sizes.touchTarget };
  const zoomHeight = 2 * button.height + spacing.sm;
  const [left, right] = [spacing.gutter, width - spacing.gutter - button.width];
  const [top, bottom] = [topInset - button.height, height - bottomInset - spacing.md];
  return [
    { ...button, x: left, y: top },
    { ...button, x: right, y: top },
    { ...button, x: right, y: bottom - zoomHeight, height: zoomHeight },
    { ...SCALE_BAR_SIZE, x: left, y: bottom - SCALE_BAR_SIZE.height },
  ];
}

function ScaleBar({ camera, extent }) {
  const { t } = useTranslation();
  const colors = useMapColors();
  const { metres, width } = computeScaleBar(camera, extent);

  return (
    <View aria-hidden>
      <DiagramText variant="caption" color="heading">
        {metres < 1000 ? t("map.metres", { metres }) : t("map.kilometres", { km: metres / 1000 })}
      </DiagramText>
      <View style={[styles.scaleBar, { width, borderColor: colors.landText }]} />
    </View>
  );
}

/** The controls that float over the map. `onZoom` takes a magnification. */
export default function MapControls({ camera, viewport, extent, onZoom, onShowList }) {
  const { t } = useTranslation();
  const [backFrame, listFrame, zoomFrame, scaleFrame] = getControlBoxes(viewport).map(
    ({ x, y }) => [styles.control, { left: x, top: y }],
  );

  return (
    <>
      <View style={backFrame}>
        <BackButton />
      </View>
      <IconButton
        icon="format-list-bulleted"
        label={t("map.showList")}
        variant="square"
        style={listFrame}
        onPress={onShowList}
      />
      <View style={zoomFrame}>
        <IconButton
          icon="plus"
          label={t("map.zoomIn")}
          disabled={camera.resolution <= MIN_RESOLUTION}
          onPress={() => onZoom(ZOOM_STEP)}
        />
        <IconButton
          icon="minus"
          label={t("map.zoomOut")}
          disabled={camera.resolution >= getMaxResolution(viewport, extent)}
          onPress={() => onZoom(1 / ZOOM_STEP)}
        />
      </View>
      <View style={[scaleFrame, styles.passive]}>
        <ScaleBar camera={camera} extent={extent} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  control: { position: "absolute", gap: spacing.sm },
  passive: { pointerEvents: "none" },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
