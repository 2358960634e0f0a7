import { mixColors } from "../../colors.js";
import { drawAt, drawPolygon, drawRepeated, drawStroke } from "../../svg.js";

const COURSE_HEIGHT = 15;

/** Returns the stone colours of `light` as seen through haze: `ratio` 0 is near and 1 is invisible. */
export function addHaze(light, ratio) {
  const tones = ["lit", "middle", "shade", "deep"];
  const hazyTones = tones.map((tone) => [tone, mixColors(light[tone], light.haze, ratio)]);
  return { ...light, ...Object.fromEntries(hazyTones) };
}

/**
 * Draws a truncated pyramid seen from a corner, centred on x = 0, with a lit left face and a shaded
 * right face. `corner` places the near edge, from -1 (left) to 1 (right).
 */
export function drawFrustum(light, { y = 0, height, bottomRadius, topRadius, corner }) {
  const topY = y - height;
  const rightSide = [topRadius, topY, bottomRadius, y];
  const courseCount = Math.round(height / COURSE_HEIGHT);
  const courses = drawRepeated(courseCount, (index) => {
    const ratio = index / courseCount;
    const radius = bottomRadius + (topRadius - bottomRadius) * ratio - 2;
    return `M${-radius} ${y - height * ratio}H${radius}`;
  });
  return [
    drawPolygon([-bottomRadius, y, -topRadius, topY, ...rightSide], light.lit),
    drawPolygon([bottomRadius * corner, y, topRadius * corner, topY, ...rightSide], light.shade),
    drawStroke(courses.join(""), light.deep, 2, { "stroke-opacity": 0.13 }),
  ];
}

export function drawPyramid({ light, random }, { x, y, height, corner }) {
  const radius = height * 0.92;
  const weatheredBlocks = drawRepeated(Math.round(height / 22), () => {
    const ratio = random.getNumber(0.05, 0.75);
    const blockX = random.getNumber(-0.85, corner - 0.15) * radius * (1 - ratio);
    return `M${blockX} ${-height * ratio}h${random.getNumber(8, 22)}`;
  });
  return drawAt({ x, y }, [
    drawFrustum(light, { height, bottomRadius: radius, topRadius: 0, corner }),
    drawStroke(weatheredBlocks.join(""), light.middle, 6, {
      "stroke-opacity": 0.4,
      "stroke-linecap": "butt",
    }),
  ]);
}
