const EQUATOR_METRES = 40_075_017;
const MAX_WIDTH = 90;

/** The longest round distance that fits a scale bar at the camera's latitude, and its width. */
export function computeScaleBar(camera, { worldSize, equatorY }) {
  const mercatorScale = Math.cosh((2 * Math.PI * (equatorY - camera.y)) / worldSize);
  const metresPerPoint = (camera.resolution * EQUATOR_METRES) / worldSize / mercatorScale;
  const maxMetres = MAX_WIDTH * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const metres = [5, 2, 1].map((digit) => digit * magnitude).find((value) => value <= maxMetres);
  return { metres, width: metres / metresPerPoint };
}
