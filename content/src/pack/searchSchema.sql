-- Titles and aliases. frontend/src/data/search/nameKeys.js defines the keys.
CREATE TABLE names (
  number INTEGER PRIMARY KEY,
  articleNumber INTEGER NOT NULL,
  alias TEXT,
  exactKey TEXT NOT NULL,
  wordSetKey TEXT NOT NULL,
  subjectKey TEXT NOT NULL,
  prominence INTEGER NOT NULL
);
CREATE INDEX names_by_exact_key ON names (exactKey);
CREATE INDEX names_by_subject_key ON names (subjectKey);

CREATE VIRTUAL TABLE name_index USING fts5 (
  terms, content = '', columnsize = 0, detail = none, tokenize = ascii
);

-- Holds the stems of frontend/src/data/search/textIndex.js. Its rowid is the article's number.
CREATE VIRTUAL TABLE text_index USING fts5 (names, summary, text, content = '', tokenize = ascii);

-- The words behind each stem as the articles write them, separated by spaces, for snippets.
CREATE TABLE written_forms (stem TEXT PRIMARY KEY, forms TEXT NOT NULL) WITHOUT ROWID;

-- Every word of the library, unstemmed. nameProminence is 0 for a word that is in no name.
CREATE TABLE words (
  word TEXT PRIMARY KEY,
  articleCount INTEGER NOT NULL,
  nameProminence INTEGER NOT NULL
) WITHOUT ROWID;

-- Candidates for a misspelt word. frontend/src/data/search/spellingKeys.js defines the keys.
CREATE TABLE spellings (key TEXT, word TEXT, PRIMARY KEY (key, word)) WITHOUT ROWID;
