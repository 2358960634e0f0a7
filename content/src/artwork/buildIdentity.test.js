import assert from "node:assert/strict";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import test, { after, before } from "node:test";
import { openSync } from "fontkit";
import sharp from "sharp";
import { buildIdentity } from "./buildIdentity.js";

let outputDirectory;

before(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), "seshat-identity-"));
  await buildIdentity(outputDirectory);
});

after(() => rm(outputDirectory, { recursive: true }));

function openImage(fileName) {
  return sharp(path.join(outputDirectory, fileName));
}

test("the icon has no alpha channel", async () => {
  assert.equal((await openImage("icon.png").metadata()).hasAlpha, false);
});

test("the adaptive icon stays inside Android's safe zone", async () => {
  const alpha = await openImage("adaptive-icon.png").extractChannel("alpha").raw().toBuffer();
  const isInSafeZone = (index) =>
    Math.hypot((index % 1024) - 512, Math.floor(index / 1024) - 512) <= (512 * 66) / 108;
  assert.ok(alpha.every((value, index) => value === 0 || isInSafeZone(index)));
});

for (const fileName of ["onboarding.webp", "upgrade.webp"]) {
  test(`the bottom row of ${fileName} is the dark page colour`, async () => {
    const { data, info } = await openImage(fileName).raw().toBuffer({ resolveWithObject: true });
    assert.equal(data.subarray(-3 * info.width).toString("hex"), "1a1108".repeat(info.width));
  });
}

test("hieroglyphs.ttf is a TrueType font that has the signs", () => {
  const font = openSync(path.join(outputDirectory, "hieroglyphs.ttf"));
  assert.deepEqual([font.type, font.hasGlyphForCodePoint("𓋹".codePointAt(0))], ["TTF", true]);
});
