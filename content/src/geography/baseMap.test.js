import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import test from "node:test";
import { parse } from "csv-parse/sync";
import { geoArea, geoContains, geoDistance } from "d3-geo";
import { createBaseMap } from "./baseMap.js";
import { isInBounds } from "./land.js";

const baseMap = createBaseMap();
const places = parse(readFileSync(new URL("../../places.csv", import.meta.url)), { columns: true });
const points = new Map(places.map(({ id, lon, lat }) => [id, [Number(lon), Number(lat)]]));
const nile = baseMap.rivers.features.find((river) => river.properties.name === "Nile");

// Left and right are as seen facing downstream, so in Egypt the left bank is the west bank.
// prettier-ignore
const PLACE_IDS_BY_BANK = {
  left: [
    "giza", "memphis", "meidum", "hermopolis", "asyut", "abydos", "dendera", "naqada",
    "valley-of-the-kings", "colossi-of-memnon", "malkata", "armant", "gebelein", "esna",
    "hierakonpolis", "edfu", "qubbet-el-hawa", "abu-simbel", "aniba", "buhen", "semna", "soleb",
    "sesebi", "nuri", "sanam",
  ],
  right: [
    "old-cairo", "helwan", "el-hiba", "beni-hasan", "amarna", "el-badari", "akhmim", "koptos",
    "karnak", "luxor-temple", "el-tod", "el-moalla", "elkab", "kom-ombo", "aswan", "quban",
    "qasr-ibrim", "qustul", "kumma", "kerma", "kawa", "jebel-barkal", "el-kurru", "meroe",
  ],
};

function getBank(point) {
  const { coordinates } = nile.geometry;
  const distances = coordinates.map((waypoint) => geoDistance(waypoint, point));
  const index = distances.indexOf(Math.min(...distances));
  const [[x1, y1], [x, y], [x2, y2]] = coordinates.slice(index - 1, index + 2);
  return (x2 - x1) * (point[1] - y) - (y2 - y1) * (point[0] - x) > 0 ? "left" : "right";
}

for (const [bank, placeIds] of Object.entries(PLACE_IDS_BY_BANK)) {
  test(`the Nile passes ${bank} bank sites on the correct side`, () => {
    assert.deepEqual(
      placeIds.filter((id) => getBank(points.get(id)) !== bank),
      [],
    );
  });
}

test("every place lies inside the map's bounds", () => {
  assert.deepEqual(
    [...points].filter(([, point]) => !isInBounds(point)),
    [],
  );
});

test("every polygon runs clockwise", () => {
  const { land, fertileLand, oases, lakes } = baseMap;
  const polygons = [land, fertileLand, oases, lakes].flatMap((layer) => layer.features);
  // d3-geo reads a counterclockwise ring as the rest of the sphere.
  assert.ok(polygons.every((polygon) => geoArea(polygon) < 2 * Math.PI));
});

test("Sais, Crocodilopolis and Hermopolis lie on fertile land", () => {
  for (const id of ["sais", "crocodilopolis", "hermopolis"]) {
    assert.ok(geoContains(baseMap.fertileLand, points.get(id)), id);
  }
});

test("the labels of seas lie off the land", () => {
  const seas = baseMap.regions.features.filter((region) => region.properties.kind === "sea");
  assert.ok(seas.every((sea) => !geoContains(baseMap.land, sea.geometry.coordinates)));
});
