import { mixColors } from "../../colors.js";
import { drawAt, drawPath, drawPolygon, drawStroke } from "../../svg.js";

// Each function draws at `position`, which is { x, y, scale?, isMirrored? }, facing right.

/** Draws a striding figure in a linen kilt, posed as in Egyptian art, about 60 units high. */
export function drawPerson({ light }, position, skinColor = light.deep) {
  const head = "M-4-50Q-7-61 1-61Q5-61 5-57L6.5-54.5L5-54V-52L2-51V-48H-2V-50Z";
  const torso = "M-8-48.5H8L3-36V-31H-3V-36Z";
  const legs = "M-4-22H0L-3-11L-5-2L0 0H-8L-7-11ZM2-22H6L9-11L10-2L15 0H7L5-11Z";
  return drawAt(position, [
    drawPath(head + torso + legs, skinColor),
    drawStroke("M-7-47L-9-37L-8-27M7-47L11-38L18-40", skinColor, 2.8),
    drawPolygon([-3.5, -33, 3.5, -33, 10, -19, -5, -20], mixColors(light.lit, "#FFFFFF", 0.6)),
  ]);
}

function drawDonkey({ light }, position) {
  return drawAt(position, [
    drawPath("M-26-36Q0-41 18-37L29-52L43-39L40-34L30-39L22-20Q0-15-26-21Z", light.deep),
    drawStroke("M-22-24L-27-1M-17-24L-14-1M14-24L11-1M19-24L25-1M30-50L26-62", light.deep, 4),
    drawStroke("M-25-34Q-33-30-33-16", light.deep, 2.5),
    drawPath("M-16-24V-42Q-3-54 10-42V-24Z", light.lit),
  ]);
}

/** Draws a traveller who leads up to three pack donkeys. */
export function drawCaravan(context, position) {
  const donkeyXs = [-62, -145, -228].slice(0, context.random.getInteger(1, 3));
  return drawAt(position, [
    drawPerson(context, { x: 0, y: 0, scale: 1.1 }),
    donkeyXs.map((x) => drawDonkey(context, { x, y: 0 })),
  ]);
}

/** Draws a river boat with a square sail between two yards and a steering oar, 380 units long. */
export function drawSailingBoat(context, position) {
  const { light, random } = context;
  const linen = mixColors(light.lit, "#FFFFFF", 0.55);
  const cabinColor = mixColors(light.shade, random.pickItem(["#B5432A", "#1E7F96"]), 0.7);
  return drawAt(position, [
    drawPath("M-150 4Q0 46 150 4Z", light.deep, { "fill-opacity": 0.35 }),
    drawStroke("M0 16V100M-60 44H60M-44 64H44M-26 84H26", linen, 5, { "stroke-opacity": 0.2 }),
    drawStroke("M0-272L170-56M0-272L-160-60", light.deep, 2),
    drawPath("M-128-244Q0-232 128-250Q156-170 136-96Q0-70-136-92Q-112-170-128-244Z", linen),
    drawPath("M60-240L128-250Q156-170 136-96L70-86Q88-165 60-240Z", light.middle, {
      "fill-opacity": 0.45,
    }),
    drawStroke("M-64-238Q-46-165-66-84M0-238Q20-165 2-82", light.middle, 2.5),
    drawStroke("M-146-246Q0-230 146-253M-154-95Q0-66 154-99M0-276V-20", light.deep, 6),
    drawPath("M-98-20V-56Q-66-70-32-56V-20Z", cabinColor),
    drawStroke("M-80-24V-48M-52-24V-48", light.opening, 9),
    drawPerson(context, { x: 104, y: -22, scale: 0.85 }),
    drawPerson(context, { x: -120, y: -26, scale: 0.85 }),
    drawPath("M-196-84Q-150-24-60-24H60Q140-24 192-70Q160 6 70 6H-70Q-170 6-196-84Z", light.deep),
    drawStroke("M-150-27Q-110-13-60-14H60Q110-13 146-25", light.middle, 4),
    drawStroke("M-122-72L-196 10", light.deep, 5),
    drawStroke("M-180-8L-200 14", light.deep, 13),
  ]);
}

/** Draws a papyrus skiff and its punter, 260 units long. */
export function drawSkiff(context, position) {
  const { light } = context;
  return drawAt(position, [
    drawPath("M-100 3Q0 30 100 3Z", light.deep, { "fill-opacity": 0.35 }),
    drawPerson(context, { x: -20, y: -12, scale: 1.9 }),
    drawStroke("M42-150L-46 24", light.deep, 4),
    drawPath(
      "M-128-62Q-104-16-40-18H40Q100-16 132-44Q108 6 40 6H-40Q-122 6-128-62Z",
      mixColors(light.shade, light.deep, 0.6),
    ),
    drawStroke("M-112-28Q-84-8-40-9H40Q88-8 114-24", light.middle, 4),
    drawStroke("M-84-20L-94-6M-44-16V4M0-16V4M44-16V4M84-20L92-6", light.deep, 3),
  ]);
}

export function drawFlyingDuck(color, position) {
  return drawAt(position, [
    drawPath("M-44 4Q-10-14 18-6L42-12Q52-20 58-12L70-8L56-5L22 6Q-6 20-44 4Z", color),
    drawPath("M10-4Q6-40-30-62Q-22-30-18-2ZM4 8Q-4 30-30 40Q-20 22-18 8Z", color),
  ]);
}

export function drawHeron({ light }, position) {
  const plumage = mixColors(light.lit, "#FFFFFF", 0.7);
  return drawAt(position, [
    drawStroke("M-4-56L-8 0M4-56L12-30L6 0", light.deep, 3),
    drawPath("M-52-48Q-26-98 18-92Q34-66 4-54Q-20-50-52-48Z", plumage),
    drawStroke("M14-84Q36-98 22-118Q12-140 30-142", plumage, 10),
    drawPolygon([33, -147, 66, -137, 33, -138], light.deep),
  ]);
}
