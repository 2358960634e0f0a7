import { mixColors } from "../../colors.js";
import {
  CANVAS_SIZE,
  defineLinearGradient,
  defineRadialGradient,
  drawAt,
  drawCircle,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from "../../svg.js";

const HORIZON_Y = 640;
const SKY_OFFSETS = [0, 0.36, 0.7, 1];
const SKY_TINTS = ["#B03A78", "#1E8F9C", "#4A3AA8"];

function drawStars({ light, random }, top) {
  return drawRepeated(Math.round(light.starCount * (1 - top / 300)), () => {
    const y = random.getNumber(top, light.hasMoon ? 520 : 260);
    const opacity = random.getNumber(0.35, 0.95);
    const radius = random.getNumber(1.2, 2.8);
    return drawCircle(random.getNumber(0, CANVAS_SIZE), y, radius, light.sun, { opacity });
  });
}

function drawSun({ light, random, sun }) {
  const radius = light.hasMoon ? 54 : random.getNumber(58, 80);
  const glowRadius = radius * 4.2;
  const isCrescent = light.hasMoon && random.getBoolean();
  const glowOpacity = light.hasMoon ? 0.3 : 0.7;
  return [
    defineRadialGradient(
      "glow",
      [sun.x, sun.y, glowRadius],
      [
        [0, light.sun, glowOpacity],
        [0.45, light.sun, glowOpacity * 0.35],
        [1, light.sun, 0],
      ],
    ),
    drawCircle(sun.x, sun.y, glowRadius, "url(#glow)"),
    isCrescent
      ? drawAt(sun, drawPath("M14-54A56 56 0 1 0 50 26A47 47 0 0 1 14-54Z", light.sun))
      : drawCircle(sun.x, sun.y, radius, light.sun),
  ];
}

function drawClouds({ light, random }) {
  const cloud = "M-150 0Q-100-14-62-14Q-34-38 4-28Q36-36 62-14Q120-12 170 0Q0 8-150 0Z";
  const wisp = "M-40 22Q70 8 220 22Q80 30-40 22Z";
  return drawRepeated(random.getInteger(1, 3), (index) =>
    drawAt(
      { x: random.getNumber(60, 940), y: 150 + index * 95, scale: random.getNumber(0.7, 1.3) },
      drawPath(cloud + wisp, light.cloud, { "fill-opacity": random.getNumber(0.22, 0.5) }),
    ),
  );
}

function drawFlock({ light, random }) {
  const origin = { x: random.getNumber(600, 780), y: random.getNumber(190, 280) };
  return drawRepeated(random.getInteger(0, 5), (index) =>
    drawAt(
      {
        x: origin.x + index * 40,
        y: origin.y + random.getNumber(-40, 40),
        scale: random.getNumber(0.7, 1.2),
      },
      drawStroke("M-16-4Q-7-10 0 2Q7-10 16-4", light.deep, 3),
    ),
  );
}

/** Draws the sky from canvas row `top`, which is negative for a portrait picture. */
export function drawSky(context, top = 0) {
  const { light, random } = context;
  const tint = random.pickItem(SKY_TINTS);
  const tintRatio = random.getNumber(0, light.hasMoon ? 0.13 : 0.2);
  const stops = light.sky.map((color, index) => {
    const offset = SKY_OFFSETS[index];
    return [offset, mixColors(color, tint, tintRatio * (1 - offset))];
  });
  return [
    defineLinearGradient("sky", [0, top, 0, HORIZON_Y], stops),
    drawRect(0, top, CANVAS_SIZE, 800 - top, "url(#sky)"),
    drawStars(context, top),
    drawSun(context),
    drawClouds(context),
    light.hasMoon ? [] : drawFlock(context),
  ];
}
