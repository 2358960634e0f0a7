import assert from "node:assert/strict";
import { test } from "node:test";
import { convertHtml } from "../fixtures/convertHtml.js";
import { createFigure } from "../fixtures/wikipedia.js";

function createImage(fileName) {
  return `<a href="/wiki/File:${fileName}"><img alt="${fileName}" width="200" height="90"></a>`;
}

test("a figure keeps its file name and a plain caption", () => {
  const caption = 'At <a href="./Giza_Plateau">Giza</a><sup class="reference">[1]</sup>';
  assert.equal(convertHtml(createFigure("Khéops_(1).jpg", caption)), "{Khéops (1).jpg: At Giza}");
});

test("an old thumbnail is a figure", () => {
  const html = `<div class="thumb">${createImage("A.jpg")}<div class="thumbcaption">One</div></div>`;
  assert.equal(convertHtml(html), "{A.jpg: One}");
});

test("a picture without a link to its file is named by its upload URL", () => {
  const source = "//upload.wikimedia.org/wikipedia/commons/thumb/a/ab/A%2Cb.svg/250px-A.svg.png";
  const html = `<figure><img src="${source}"><figcaption>One</figcaption></figure>`;
  assert.equal(convertHtml(html), "{A,b.svg: One}");
});

test("gallery items are figures in their order", () => {
  const items = ["A", "B"].map(
    (name) => `<li class="gallerybox"><div class="thumb">${createImage(`${name}.jpg`)}</div>
      <div class="gallerytext">${name}</div></li>`,
  );
  assert.equal(
    convertHtml(`<ul class="gallery">${items.join("")}</ul>`),
    "{A.jpg: A}\n\n{B.jpg: B}",
  );
});

test("a picture in a group takes the group's caption if it has none", () => {
  const html = `<div class="thumb tmulti">
    <div class="tsingle">${createImage("A.jpg")}<div class="thumbcaption">Own</div></div>
    <div class="tsingle">${createImage("B.jpg")}</div><div class="thumbcaption">Both</div></div>`;
  assert.equal(convertHtml(html), "{A.jpg: Own}\n\n{B.jpg: Both}");
});

test("an infobox's uncaptioned main picture takes the page title", () => {
  const html = `<table class="infobox"><tr><td>${createImage("A.jpg")}</td></tr></table>`;
  assert.equal(convertHtml(html), "{A.jpg: Khufu}");
});

test("a figure inside a list moves after it", () => {
  const html = `<ul><li>A${createFigure("A.jpg")}</li><li>B</li></ul>`;
  assert.equal(convertHtml(html), "-   A\n-   B\n\n{A.jpg: A caption}");
});

test("videos, uncaptioned pictures and maps with pins are removed", () => {
  const map = `<div class="thumb">${createImage("Map.svg")}<div style="position:absolute">Giza</div>
    <div class="thumbcaption">Location</div></div>`;
  assert.equal(convertHtml(createFigure("A.webm") + createFigure("B.jpg", "") + map), "");
});
