CREATE TABLE pack (
  articleCount INTEGER NOT NULL,
  modelWrittenCount INTEGER NOT NULL,
  photographCount INTEGER NOT NULL
);

CREATE TABLE categories (
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  description TEXT NOT NULL,
  featured INTEGER NOT NULL,
  articleCount INTEGER NOT NULL,
  coverFileName TEXT NOT NULL
);

-- The id of a period or dynasty is also the id of its article.
CREATE TABLE periods (
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  startYear INTEGER NOT NULL,
  endYear INTEGER NOT NULL
);

-- What any reader may see. "number" counts from 1 in date order and changes between packs.
CREATE TABLE articles (
  number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  slug TEXT GENERATED ALWAYS AS (id),
  title TEXT NOT NULL,
  sortTitle TEXT NOT NULL,
  summary TEXT NOT NULL,
  categoryName TEXT NOT NULL,
  periodName TEXT,
  eraStartYear INTEGER NOT NULL,
  eraEndYear INTEGER,
  featured INTEGER NOT NULL,
  wordCount INTEGER NOT NULL,
  prominence INTEGER NOT NULL,
  coverFileName TEXT NOT NULL,
  coverColor TEXT NOT NULL
);
CREATE INDEX articles_by_title ON articles (sortTitle);
CREATE INDEX featured_articles ON articles (prominence) WHERE featured;

-- What only a readable article shows. "text" is the body without markup.
CREATE TABLE article_bodies (
  number INTEGER PRIMARY KEY,
  text TEXT NOT NULL,
  facts TEXT NOT NULL,
  bodyMarkdown TEXT NOT NULL
);

CREATE TABLE article_credits (
  articleId TEXT PRIMARY KEY,
  isModelWritten INTEGER NOT NULL,
  sourceTitle TEXT NOT NULL,
  sourceRevision TEXT NOT NULL,
  sourceUrl TEXT,
  authors TEXT NOT NULL,
  licence TEXT NOT NULL,
  licenceUrl TEXT NOT NULL,
  adaptationNote TEXT,
  checkedSourceIds TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE sources (
  id TEXT NOT NULL UNIQUE,
  title TEXT NOT NULL,
  authors TEXT NOT NULL,
  licence TEXT NOT NULL,
  url TEXT NOT NULL
);

CREATE TABLE article_categories (
  categoryId TEXT,
  articleNumber INTEGER,
  PRIMARY KEY (categoryId, articleNumber)
) WITHOUT ROWID;

-- The 20 strongest neighbours of each article. The editor's relatedIds come first.
CREATE TABLE connections (
  articleNumber INTEGER,
  position INTEGER,
  neighbourNumber INTEGER NOT NULL,
  isRelated INTEGER NOT NULL,
  PRIMARY KEY (articleNumber, position)
) WITHOUT ROWID;

CREATE TABLE images (
  articleId TEXT,
  position INTEGER,
  id TEXT NOT NULL,
  kind TEXT NOT NULL,
  fileName TEXT NOT NULL,
  localPath TEXT GENERATED ALWAYS AS ('images/' || fileName),
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  color TEXT NOT NULL,
  caption TEXT NOT NULL,
  author TEXT NOT NULL,
  licence TEXT NOT NULL,
  sourceUrl TEXT NOT NULL,
  PRIMARY KEY (articleId, position)
) WITHOUT ROWID;

-- Map units are Web Mercator pixels from the north-west corner of the map. "worldSize" is the
-- length of the equator in those units.
CREATE TABLE map_extent (
  width REAL NOT NULL,
  height REAL NOT NULL,
  worldSize REAL NOT NULL,
  equatorY REAL NOT NULL
);

-- SVG path data in map units, one row a layer.
CREATE TABLE map_paths (
  layer TEXT NOT NULL UNIQUE,
  pathData TEXT NOT NULL
);

-- "kind" is "land", "sea" or "cataract".
CREATE TABLE map_labels (
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  x REAL NOT NULL,
  y REAL NOT NULL
);

-- A cluster of pins takes the name of its place with the lowest "rank".
CREATE TABLE places (
  rank INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  x REAL NOT NULL,
  y REAL NOT NULL,
  articleCount INTEGER NOT NULL,
  coverFileName TEXT NOT NULL,
  coverColor TEXT NOT NULL
);

CREATE TABLE article_places (
  articleId TEXT,
  position INTEGER,
  placeId TEXT NOT NULL,
  PRIMARY KEY (articleId, position)
) WITHOUT ROWID;
CREATE INDEX article_places_by_place ON article_places (placeId);

-- The events of prominent articles come first, and have first choice of lane on the timeline.
CREATE TABLE events (
  id TEXT NOT NULL,
  articleId TEXT NOT NULL,
  label TEXT NOT NULL,
  year INTEGER NOT NULL,
  endYear INTEGER
);
CREATE INDEX events_by_article ON events (articleId);
