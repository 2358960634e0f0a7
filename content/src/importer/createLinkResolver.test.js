import assert from "node:assert/strict";
import { test } from "node:test";
import { createLinkResolver } from "./createLinkResolver.js";

const MEMPHIS = {
  id: "memphis",
  title: "Memphis",
  aliases: ["City"],
  wikipediaTitle: "Memphis, Egypt",
};
const THEBES = {
  id: "thebes",
  title: "Thebes",
  aliases: ["City"],
  wikipediaTitle: "Thebes, Egypt",
};
const resolveLink = createLinkResolver([MEMPHIS, THEBES], [{ article: THEBES, title: "Waset" }]);

test("a link resolves by wikipediaTitle", () => {
  assert.equal(resolveLink({ title: "memphis,_Egypt" }), "memphis");
});

test("a link resolves by the title that wikipediaTitle redirects to", () => {
  assert.equal(resolveLink({ title: "Waset" }), "thebes");
});

test("our own title resolves only a redirect link", () => {
  assert.equal(resolveLink({ title: "Memphis", isRedirect: true }), "memphis");
  assert.equal(resolveLink({ title: "Memphis", isRedirect: false }), null);
});

test("an alias of two articles resolves to neither", () => {
  assert.equal(resolveLink({ title: "City", isRedirect: true }), null);
});

const THRONE = {
  id: "golden-throne",
  title: "Golden Throne",
  aliases: [],
  wikipediaTitle: "Throne",
  wikipediaIsBroader: true,
};

test("a link to a broader page does not resolve", () => {
  assert.equal(createLinkResolver([THRONE], [])({ title: "Throne" }), null);
});

test("a link to a broader page resolves if the article has the page's title", () => {
  const gold = { ...THRONE, id: "gold", title: "Gold", wikipediaTitle: "Gold" };
  assert.equal(createLinkResolver([gold], [])({ title: "Gold" }), "gold");
});
