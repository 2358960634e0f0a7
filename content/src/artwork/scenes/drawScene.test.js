import assert from "node:assert/strict";
import test from "node:test";
import sharp from "sharp";
import { drawScene, SCENE_NAMES } from "./drawScene.js";
import { LIGHT_NAMES } from "./lights.js";

const PICTURES = SCENE_NAMES.flatMap((name) => LIGHT_NAMES.map((light) => ({ name, light })));

test("no scene contains an undefined colour or coordinate", () => {
  for (const picture of PICTURES) {
    for (const seed of ["a", "b", "c", "d"]) {
      assert.doesNotMatch(drawScene(picture, seed), /undefined|NaN/, picture.name);
    }
  }
});

test("every scene covers the whole canvas", async () => {
  for (const picture of PICTURES) {
    const svg = Buffer.from(drawScene(picture, picture.light));
    const alpha = await sharp(svg).resize(250).extractChannel("alpha").raw().toBuffer();
    assert.ok(
      alpha.every((value) => value === 255),
      picture.name,
    );
  }
});

test("equal seeds give equal scenes", () => {
  assert.equal(drawScene(PICTURES[0], "giza"), drawScene(PICTURES[0], "giza"));
});

test("different seeds give different scenes", () => {
  for (const picture of PICTURES) {
    assert.notEqual(drawScene(picture, "giza"), drawScene(picture, "saqqara"));
  }
});
