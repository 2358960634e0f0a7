import { GOLD, PIGMENTS } from "../colors.js";
import { defineGold, GOLD_PAINT } from "../figures/gold.js";
import { drawLabel } from "../fonts.js";
import { defineLinearGradient, drawDocument, drawPath, drawRect, drawStroke } from "../svg.js";

export const PROFILE_SIZE = { width: 960, height: 640 };

const GREAT_PYRAMID = { baseMetres: 230.3, heightMetres: 146.6 };
const GROUND_Y = 470;
const MARGIN = 50;
const GAP = 30;
const MAX_HEIGHT = 380;
/** The width that the labels under a pyramid need, however small the pyramid is. */
const MIN_COLUMN_WIDTH = 270;
const REFERENCE_COLOR = "#B9CBE8";

/** Returns the units per metre at which `pyramid` and the Great Pyramid fit side by side. */
function getProfileScale({ baseMetres, heightMetres }) {
  const availableWidth = PROFILE_SIZE.width - 2 * MARGIN - GAP;
  return Math.min(
    availableWidth / (baseMetres + GREAT_PYRAMID.baseMetres),
    (availableWidth - MIN_COLUMN_WIDTH) / GREAT_PYRAMID.baseMetres,
    MAX_HEIGHT / Math.max(heightMetres, GREAT_PYRAMID.heightMetres),
  );
}

function traceTriangle({ baseMetres, heightMetres }, x, scale) {
  const radius = (baseMetres * scale) / 2;
  return `M${x - radius} ${GROUND_Y}L${x} ${GROUND_Y - heightMetres * scale}L${x + radius} ${GROUND_Y}Z`;
}

function drawMeasurements({ baseMetres, heightMetres }, { name, x, scale, color }) {
  const apexY = GROUND_Y - heightMetres * scale;
  return [
    drawLabel({ text: `${heightMetres} m high`, x, y: apexY - 22, fontSize: 32, color }),
    drawLabel({ text: name, x, y: GROUND_Y + 68, fontSize: 36, color }),
    drawLabel({ text: `Base ${baseMetres} m`, x, y: GROUND_Y + 114, fontSize: 30, color }),
  ];
}

/** Draws the outline of `pyramid` beside the Great Pyramid's, at the same scale. */
export function drawPyramidProfile(pyramid) {
  const { width, height } = PROFILE_SIZE;
  const scale = getProfileScale(pyramid);
  const x = MARGIN + Math.max(MIN_COLUMN_WIDTH, pyramid.baseMetres * scale) / 2;
  const referenceX = width - MARGIN - (GREAT_PYRAMID.baseMetres * scale) / 2;
  const { center, edge } = PIGMENTS.lapis;
  return drawDocument(
    [
      defineLinearGradient(
        "sky",
        [0, 0, 0, GROUND_Y],
        [
          [0, edge],
          [1, center],
        ],
      ),
      defineGold([x, GROUND_Y - pyramid.heightMetres * scale * 1.3, x, GROUND_Y + 30]),
      drawRect(0, 0, width, height, "url(#sky)"),
      drawStroke(traceTriangle(GREAT_PYRAMID, referenceX, scale), REFERENCE_COLOR, 3, {
        fill: REFERENCE_COLOR,
        "fill-opacity": 0.16,
      }),
      drawPath(traceTriangle(pyramid, x, scale), GOLD_PAINT),
      drawRect(0, GROUND_Y, width, height - GROUND_Y, edge),
      drawStroke(`M0 ${GROUND_Y}H${width}`, GOLD.dark, 4),
      drawMeasurements(pyramid, { name: "This pyramid", x, scale, color: GOLD.light }),
      drawMeasurements(GREAT_PYRAMID, {
        name: "Great Pyramid",
        x: referenceX,
        scale,
        color: REFERENCE_COLOR,
      }),
    ],
    [0, 0, width, height],
  );
}
