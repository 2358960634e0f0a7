import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import i18n from "./index.js";

const SOURCE_DIRECTORY = path.join(__dirname, "../src");
// A whole key in quotes, or the fixed part of a template that ends in a variable.
const KEY_PATTERN = /\bt\(\s*(?:"([\w.]+)"|`([\w.]+)\.\$\{)/g;

function listUsedKeys() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => /\.jsx?$/.test(name))
    .flatMap((name) => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, name), "utf8").matchAll(KEY_PATTERN),
    ])
    .map(([, key, keyPrefix]) => key ?? keyPrefix);
}

test("every string key in use exists", () => {
  const usedKeys = listUsedKeys();

  expect(usedKeys.length).toBeGreaterThan(100);
  expect(usedKeys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

test("a reader's text is not interpolated a second time", () => {
  expect(i18n.t("search.removeRecent", { query: "$t(app.name) {{query}}" })).toContain(
    "$t(app.name) {{query}}",
  );
});
