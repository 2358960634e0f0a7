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
  terms, content = '', columnsize = 0, detail = none, tokenize = 'unicode61 remove_diacritics 2'
);

CREATE VIRTUAL TABLE text_index USING fts5 (
  names, text,
  content = 'article_bodies', content_rowid = 'number',
  tokenize = 'porter unicode61 remove_diacritics 2'
);
INSERT INTO text_index (text_index, rank) VALUES ('rank', 'bm25(6, 1)');

-- Every word of the library, unstemmed. nameProminence is 0 for a word that is in no name.
CREATE TABLE words (
  word TEXT PRIMARY KEY,
  articleCount INTEGER NOT NULL,
  nameProminence INTEGER NOT NULL
) WITHOUT ROWID;

-- Candidates for a misspelt word. frontend/src/data/search/spellingKeys.js defines the keys.
CREATE TABLE spellings (key TEXT, word TEXT, PRIMARY KEY (key, word)) WITHOUT ROWID;
