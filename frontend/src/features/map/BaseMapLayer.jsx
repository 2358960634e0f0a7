import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { G, Path, Rect } from "react-native-svg";
import { createCenteredBox } from "../../components/geometry.js";
import { useMapColors } from "./useMapColors.js";

// A river is drawn `points` wide, or at its true width in map `units` once that is wider.
const RIVERS = [
  { layer: "minorRivers", points: 1, units: 0.3 },
  { layer: "majorRivers", points: 1.7, units: 0.6 },
  { layer: "mainRiver", points: 2.4, units: 1 },
];
const RIVER_BANK_POINTS = 5;
const MIN_GRID_POINTS = 50;
const MAX_GRID_RESOLUTION = 0.2;

/** Two bars across the river at each cataract, `size` map units long. */
function traceCataracts(labels, size) {
  return labels
    .filter(({ kind }) => kind === "cataract")
    .map(({ x, y }) => `M${x - size / 2} ${y - size / 6}h${size}m0 ${size / 3}h${-size}`)
    .join("");
}

/** Square cells of 50 to 100 points over `view`. They show movement where the map has no detail. */
function traceGrid(view, resolution) {
  const step = 2 ** Math.ceil(Math.log2(MIN_GRID_POINTS * resolution));
  const listLines = (start, length) =>
    Array.from(
      { length: Math.ceil(length / step) },
      (_, index) => (Math.ceil(start / step) + index) * step,
    );
  return [
    ...listLines(view.x, view.width).map((x) => `M${x} ${view.y}v${view.height}`),
    ...listLines(view.y, view.height).map((y) => `M${view.x} ${y}h${view.width}`),
  ].join("");
}

/**
 * The base map as `camera` sees it, in an Svg of the screen's size, transformed to follow
 * `liveCamera`. With a `coverage` above 1 it spans that many screens at a lower definition.
 */
function BaseMapLayer({ baseMap, camera, liveCamera, width, height, coverage = 1 }) {
  const colors = useMapColors();
  const { extent, paths, labels } = baseMap;
  const { x, y, resolution } = camera;
  const layerResolution = resolution * coverage;
  const view = createCenteredBox(camera, width * layerResolution, height * layerResolution);
  const getRiverWidth = ({ points, units }) => Math.max(points * resolution, units);

  const transformStyle = useAnimatedStyle(() => {
    const live = liveCamera.get();
    return {
      transform: [
        { translateX: (x - live.x) / live.resolution },
        { translateY: (y - live.y) / live.resolution },
        { scale: layerResolution / live.resolution },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.layer, transformStyle]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${view.x} ${view.y} ${view.width} ${view.height}`}
      >
        <Rect width={extent.width} height={extent.height} fill={colors.sea} />
        <G fill="none" strokeLinejoin="round" strokeLinecap="round">
          {coverage === 1 && (
            <Path d={paths.land} stroke={colors.shallows} strokeWidth={9 * resolution} />
          )}
          <Path d={paths.land} fill={colors.land} stroke={colors.coast} strokeWidth={resolution} />
          {RIVERS.map((river) => (
            <Path
              key={river.layer}
              d={paths[river.layer]}
              stroke={colors.fertileLand}
              strokeWidth={getRiverWidth(river) + RIVER_BANK_POINTS * resolution}
            />
          ))}
          <Path d={paths.fertileLand} fill={colors.fertileLand} />
          {RIVERS.map((river) => (
            <Path
              key={river.layer}
              d={paths[river.layer]}
              stroke={colors.river}
              strokeWidth={getRiverWidth(river)}
            />
          ))}
          <Path d={paths.lakes} fill={colors.sea} stroke={colors.coast} strokeWidth={resolution} />
          <Path
            d={traceCataracts(labels, 12 * resolution)}
            stroke={colors.seaText}
            strokeWidth={1.5 * resolution}
          />
          {resolution <= MAX_GRID_RESOLUTION && (
            <Path d={traceGrid(view, resolution)} stroke={colors.grid} strokeWidth={resolution} />
          )}
        </G>
        {/* The panel can lift the southern edge into view, where the land's outline is no coast. */}
        <Rect
          y={extent.height - resolution}
          width={extent.width}
          height={view.height}
          fill={colors.land}
        />
      </Svg>
    </Animated.View>
  );
}

export default memo(BaseMapLayer);

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
