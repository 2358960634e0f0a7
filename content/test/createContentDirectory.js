import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import YAML from "yaml";

const FRONT_MATTER = {
  summary: "A summary.",
  categoryIds: ["pharaohs"],
  eraStartYear: -2589,
  relatedIds: [],
  images: [{ kind: "signs", signs: "𓇳", caption: "The sun" }],
  checkedSourceIds: [],
};

export function formatArticle(title, fields = {}, body = "Some text.") {
  return `---\n${YAML.stringify({ title, wikipediaTitle: title, ...FRONT_MATTER, ...fields })}---\n\n${body}\n`;
}

export const VALID_FILES = {
  "categories.csv":
    "id,name,description,featured,emblem,pigment\npharaohs,Pharaohs,Kings,true,ankh,lapis\n",
  "periods.csv": "id,name,kind,startYear,endYear\nold-kingdom,Old Kingdom,period,-2686,-2160\n",
  "places.csv": "id,name,lat,lon,sourceId\ngiza,Giza,29.9792,31.1342,\n",
  "sources.csv": "id,title,authors,licence,url\nlist,A list,Its author,CC0,https://example.com\n",
  "articles/pharaohs/old-kingdom.md": formatArticle("Old Kingdom", { eraStartYear: -2686 }),
  "articles/pharaohs/khufu.md": formatArticle(
    "Khufu",
    { placeIds: ["giza"], events: [{ label: "Khufu becomes king", year: -2589 }] },
    "A king of the [Old Kingdom](old-kingdom).\n\n## Pyramid\n\nIt stands at Giza.",
  ),
};

export function writeFiles(directory, files) {
  for (const [name, contents] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, name)), { recursive: true });
    writeFileSync(path.join(directory, name), contents);
  }
}

/** Writes a small valid library, with `files` over it, into a directory that lasts for test `t`. */
export function createContentDirectory(t, files = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), "seshat-content-"));
  t.after(() => rmSync(directory, { recursive: true }));
  const contentDirectory = path.join(directory, "content");
  writeFiles(contentDirectory, { ...VALID_FILES, ...files });
  return { contentDirectory, assetDirectory: path.join(directory, "assets") };
}
