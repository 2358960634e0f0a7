/** A long word that one article's body holds and no name does, with that article's id and title. */
export function findUniqueBodyWord(database) {
  return database.all(
    `SELECT word, id, title FROM words
     CROSS JOIN text_index ON text_index MATCH '"' || word || '"'
     CROSS JOIN articles ON number = text_index.rowid
     WHERE articleCount = 1 AND nameProminence = 0 AND word GLOB 'm?????????*'
     GROUP BY word HAVING count(*) = 1 LIMIT 1`,
    [],
  )[0];
}
