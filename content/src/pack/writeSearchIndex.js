import { readFileSync } from "node:fs";
import { createNameKeys, createNameTerms } from "../../../frontend/src/data/search/nameKeys.js";
import { createIndexSpellingKeys } from "../../../frontend/src/data/search/spellingKeys.js";
import { splitWords, splitWrittenWords } from "../../../frontend/src/data/search/splitWords.js";
import { listStems } from "../../../frontend/src/data/search/textIndex.js";
import { countOccurrences } from "./deriveArticleFields.js";
import { insertRows } from "./insertRows.js";

function createNameRows(articles) {
  return articles
    .flatMap((article) =>
      [null, ...article.aliases].map((alias) => {
        const words = splitWords(alias ?? article.title);
        const { number: articleNumber, prominence } = article;
        return { articleNumber, prominence, alias, words, ...createNameKeys(words) };
      }),
    )
    .map((name, index) => ({ ...name, number: index + 1 }));
}

function createWordRows(articles, names) {
  const articleCounts = countOccurrences(
    articles.flatMap(({ title, aliases, summary, text }) => [
      ...new Set(splitWords([title, ...aliases, summary, text].join("\n"))),
    ]),
  );
  const nameProminences = new Map();
  for (const { words, prominence, alias } of names) {
    const weight = alias ? Math.ceil(prominence / 4) : prominence;
    for (const word of words) {
      nameProminences.set(word, Math.max(weight, nameProminences.get(word) ?? 0));
    }
  }
  return [...articleCounts].map(([word, articleCount]) => ({
    word,
    articleCount,
    nameProminence: nameProminences.get(word) ?? 0,
  }));
}

function createWrittenFormRows(articles) {
  const formsByStem = new Map();
  for (const form of new Set(articles.flatMap(({ text }) => splitWrittenWords(text)))) {
    for (const stem of listStems(form))
      formsByStem.set(stem, [...(formsByStem.get(stem) ?? []), form]);
  }
  return [...formsByStem].map(([stem, forms]) => ({ stem, forms: forms.join(" ") }));
}

function writeTextIndex(database, articles) {
  for (const { number, title, aliases, summary, text } of articles) {
    const columns = [[title, ...aliases].join("\n"), summary, text];
    database.run("INSERT INTO text_index (rowid, names, summary, text) VALUES (?, ?, ?, ?)", [
      number,
      ...columns.map((column) => listStems(column).join(" ")),
    ]);
  }
  insertRows(database, "written_forms", createWrittenFormRows(articles));
}

export function writeSearchIndex(database, articles) {
  database.exec(readFileSync(new URL("./searchSchema.sql", import.meta.url), "utf8"));

  const names = createNameRows(articles);
  insertRows(database, "names", names);
  for (const { number, words } of names) {
    const terms = createNameTerms(words).join(" ");
    database.run("INSERT INTO name_index (rowid, terms) VALUES (?, ?)", [number, terms]);
  }

  writeTextIndex(database, articles);

  const words = createWordRows(articles, names);
  insertRows(database, "words", words);
  insertRows(
    database,
    "spellings",
    words.flatMap((row) => createIndexSpellingKeys(row).map((key) => ({ key, word: row.word }))),
  );

  database.exec(`
    INSERT INTO text_index (text_index) VALUES ('optimize');
    INSERT INTO name_index (name_index) VALUES ('optimize');`);
}
