import { mixColors } from "../../colors.js";
import { drawAt, drawEllipse, drawGroup, drawPath, drawRepeated, drawStroke } from "../../svg.js";

function drawPapyrusStem({ x, y, height, lean, color, fringeColor }) {
  return [
    drawStroke(`M${x} ${y}q0 ${-height * 0.6} ${lean} ${-height}`, color, 2.5 + height / 110),
    drawAt(
      { x: x + lean, y: y - height, scale: 0.4 + height / 620 },
      drawGroup({ transform: `rotate(${(lean / height) * 110})` }, [
        drawPath("M0 8Q-12-30-60-42Q0-96 60-42Q12-30 0 8Z", color),
        drawStroke("M-56-44Q0-90 56-44M0-8V-58M-4-16L-24-54M4-16L24-54", fringeColor, 3),
      ]),
    ),
  ];
}

/** Draws `count` papyrus stems of up to `height` that fan out between `left` and `right`. */
export function drawPapyrus({ light, random }, { left, right, y, count, height, color }) {
  const fringeColor = mixColors(color, light.lit, 0.3);
  return drawRepeated(count, (index) => {
    const ratio = (index + random.getNumber(0.1, 0.9)) / count;
    return drawPapyrusStem({
      x: left + ratio * (right - left),
      y,
      height: height * random.getNumber(0.5, 1),
      lean: height * ((ratio - 0.5) * 0.3 + random.getNumber(-0.07, 0.07)),
      color,
      fringeColor,
    });
  });
}

export function drawReeds({ random }, { x, y, height, color }) {
  const blades = drawRepeated(9, (index) => {
    const lean = (index - 4) * height * 0.12 + random.getNumber(-12, 12);
    const length = height * random.getNumber(0.55, 1);
    const rootX = x + (index - 4) * height * 0.04;
    const bendY = y - length * 0.7;
    return `M${rootX - 6} ${y}Q${rootX} ${bendY} ${rootX + lean} ${y - length}Q${rootX + 8} ${bendY} ${rootX + 6} ${y}Z`;
  });
  return drawPath(blades.join(""), color);
}

export function drawLotus({ light }, position) {
  const petal = "M0 0Q-15-26 0-52Q15-26 0 0Z";
  const drawPetals = (angles, color) =>
    angles.map((angle) => drawPath(petal, color, { transform: `rotate(${angle})` }));
  return drawAt(position, [
    drawEllipse(-34, 6, 52, 11, light.foliage[1]),
    drawEllipse(44, 12, 38, 9, light.foliage[0]),
    drawPetals([-62, -20, 20, 62], mixColors(light.lit, "#6FA8E8", 0.75)),
    drawPetals([-42, 0, 42], mixColors(light.lit, "#FFFFFF", 0.6)),
  ]);
}

/** Draws a line of low bushes from `left` to `right` along row `y`. */
export function drawBushes({ random }, { left = -20, right = 1020, y, height, color }) {
  let pathData = `M${left} ${y}`;
  let x = left;
  while (x < right) {
    const width = random.getNumber(1.2, 2.6) * height;
    pathData += `a${width / 2} ${height * random.getNumber(0.4, 1)} 0 0 1 ${width} 0`;
    x += width;
  }
  return drawPath(`${pathData}v12H${left}Z`, color);
}
