import assert from "node:assert/strict";
import test from "node:test";
import * as v from "valibot";
import { pictureSchema } from "./pictureSchema.js";

const PHOTOGRAPH = {
  kind: "photograph",
  file: "sphinx.jpg",
  author: "A. Author",
  licence: "CC0",
  sourceUrl: "https://example.org/sphinx",
};

function parsePicture(picture) {
  return v.parse(pictureSchema, { caption: "A caption", ...picture });
}

test("accepts signs joined by all three separators", () => {
  assert.doesNotThrow(() => parsePicture({ kind: "cartouche", signs: "𓇋-𓏠:𓈖-𓊵:𓏏*𓊪" }));
});

test("names a sign that the font lacks", () => {
  assert.throws(
    () => parsePicture({ kind: "signs", signs: "𓇳-\u{13460}" }),
    /no sign "\u{13460}"/u,
  );
});

test("rejects a Gardiner code in place of a sign", () => {
  assert.throws(() => parsePicture({ kind: "signs", signs: "N5" }), /no sign "N5"/);
});

test("rejects an empty group of signs", () => {
  assert.throws(() => parsePicture({ kind: "serekh", signs: "𓆓-" }), /no sign ""/);
});

test("names an unknown emblem", () => {
  assert.throws(() => parsePicture({ kind: "emblem", name: "camel" }), /Unknown emblem "camel"/);
});

test("names an unknown scene", () => {
  const picture = { kind: "scene", name: "harbour", light: "day" };
  assert.throws(() => parsePicture(picture), /Unknown scene "harbour"/);
});

test("rejects a key that belongs to another kind", () => {
  const picture = { kind: "scene", name: "river", light: "day", pigment: "lapis" };
  assert.throws(() => parsePicture(picture), /pigment/);
});

test("requires a caption", () => {
  assert.throws(() => v.parse(pictureSchema, { kind: "emblem", name: "ankh" }), /caption/);
});

test("rejects a pyramid whose height is zero", () => {
  assert.throws(
    () => parsePicture({ kind: "pyramid-profile", baseMetres: 50, heightMetres: 0 }),
    />0/,
  );
});

test("rejects a photograph whose sourceUrl is not http(s)", () => {
  assert.throws(
    () => parsePicture({ ...PHOTOGRAPH, sourceUrl: "ftp://example.org/a" }),
    /http\(s\)/,
  );
});
