import { geoPath } from "d3-geo";
import { drawPath, drawStroke } from "../svg.js";

export const MAP_COLORS = {
  sea: "#A9CCCE",
  coast: "#7FB0B6",
  land: "#F1E0BA",
  fertileLand: "#B8CB8F",
  river: "#3C7F9C",
  text: "#2C2010",
  landText: "#7A5C22",
  seaText: "#2B5F73",
  marker: "#A5432B",
  paper: "#FDFBF7",
};

const RIVER_WIDTHS_BY_RANK = { 1: 6, 2: 4.5, 3: 2.5 };

/** Draws the land and water of `baseMap` over a sea-coloured background. */
export function drawMapLayers(baseMap, projection, lineScale = 1) {
  const tracePath = geoPath(projection).digits(1);
  // geoPath returns null for a layer that lies outside the projection's clip extent.
  const traceLayer = (layer) => tracePath(layer) ?? "";
  const rivers = baseMap.rivers.features.map((river) => ({
    pathData: traceLayer(river),
    width: RIVER_WIDTHS_BY_RANK[river.properties.rank] * lineScale,
  }));
  const drawOutlined = (layer, fill) =>
    drawStroke(traceLayer(layer), MAP_COLORS.coast, 2 * lineScale, { fill });
  return [
    drawOutlined(baseMap.land, MAP_COLORS.land),
    drawPath(traceLayer(baseMap.fertileLand) + traceLayer(baseMap.oases), MAP_COLORS.fertileLand),
    rivers.map(({ pathData, width }) => drawStroke(pathData, MAP_COLORS.fertileLand, width * 2.4)),
    rivers.map(({ pathData, width }) => drawStroke(pathData, MAP_COLORS.river, width)),
    drawOutlined(baseMap.lakes, MAP_COLORS.sea),
  ];
}
