import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useDiagramFontScale } from "../../components/DiagramText.jsx";
import BaseMapLabel from "./BaseMapLabel.jsx";
import BaseMapLayer from "./BaseMapLayer.jsx";
import { clusterPlaces } from "./clusterPlaces.js";
import { layOutMap } from "./layOutMap.js";
import MapAnchor from "./MapAnchor.jsx";
import { getControlBoxes } from "./MapControls.jsx";
import MapPin from "./MapPin.jsx";
import { useMapColors } from "./useMapColors.js";

// The screens that the rear layer spans. It shows where a gesture uncovers the sharp layer's edge.
const REAR_LAYER_COVERAGE = 4;

/** The base map, its labels and the pins. `mapCamera` is the result of useMapCamera. */
export default function MapCanvas(props) {
  const { baseMap, places, highlightedIds, mapCamera, viewport, onPressPin } = props;
  const { camera, liveCamera, gesture } = mapCamera;
  const colors = useMapColors();
  const fontScale = useDiagramFontScale();

  const clusters = useMemo(
    () => clusterPlaces(places, camera.resolution, baseMap.extent),
    [places, camera.resolution, baseMap],
  );
  const { pins, labels } = layOutMap(clusters, baseMap.labels, {
    camera,
    viewport,
    highlightedIds,
    fontScale,
    controlBoxes: getControlBoxes(viewport),
  });

  const layerProps = {
    baseMap,
    camera,
    liveCamera,
    width: viewport.width,
    height: viewport.height,
  };
  const anchorProps = { liveCamera, viewport };
  // A new key mounts the new drawing together with its transform, so the two never differ by a frame.
  const cameraKey = JSON.stringify(camera);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="map" collapsable={false} style={[styles.map, { backgroundColor: colors.land }]}>
        <BaseMapLayer key={`rear ${cameraKey}`} {...layerProps} coverage={REAR_LAYER_COVERAGE} />
        <BaseMapLayer key={`sharp ${cameraKey}`} {...layerProps} />
        {labels.map((label) => (
          <MapAnchor key={label.name} x={label.x} y={label.y} aria-hidden {...anchorProps}>
            <BaseMapLabel label={label} />
          </MapAnchor>
        ))}
        {pins.map((pin) => (
          <MapAnchor
            key={pin.place.id}
            x={pin.place.x}
            y={pin.place.y}
            aria-hidden={!pin.isOnScreen}
            {...anchorProps}
          >
            <MapPin
              pin={pin}
              isHighlighted={pin.places.some(({ id }) => highlightedIds.includes(id))}
              onPress={() => onPressPin(pin)}
            />
          </MapAnchor>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: "hidden", userSelect: "none" },
});
