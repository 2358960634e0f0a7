import { PIGMENT_NAMES } from "./colors.js";
import { FIGURE_KINDS } from "./figures/drawFigure.js";
import { hashToFraction } from "./random.js";

const compareByTitle = (a, b) => a.title.localeCompare(b.title, "en");
const compareByEra = (a, b) => a.eraStartYear - b.eraStartYear || compareByTitle(a, b);

/** Maps each article id to the ids of the rows next to it in any category list. */
function findNeighborIds(articles) {
  const neighborIds = new Map(articles.map(({ id }) => [id, []]));
  for (const categoryId of new Set(articles.flatMap((article) => article.categoryIds))) {
    const members = articles.filter((article) => article.categoryIds.includes(categoryId));
    for (const rows of [members.toSorted(compareByEra), members.toSorted(compareByTitle)]) {
      for (let index = 1; index < rows.length; index += 1) {
        neighborIds.get(rows[index].id).push(rows[index - 1].id);
        neighborIds.get(rows[index - 1].id).push(rows[index].id);
      }
    }
  }
  return neighborIds;
}

function sortByHash(keys, salt) {
  const hashes = new Map(keys.map((key) => [key, hashToFraction(`${salt}:${key}`)]));
  return keys.toSorted((a, b) => hashes.get(a) - hashes.get(b));
}

/**
 * Maps the id of each article whose cover is a gold figure to a pigment name: the one that the
 * cover states, or else one that its neighbouring rows do not have.
 *
 * This is greedy graph colouring. The visiting order and each article's order of preference come
 * from hashes of ids, not from row indexes, so adding or moving an article changes only a few others.
 */
export function assignPigments(articles) {
  const neighborIds = findNeighborIds(articles);
  const pigments = new Map();
  const unassignedIds = [];
  for (const { id, images } of articles) {
    if (images[0].pigment) pigments.set(id, images[0].pigment);
    else if (FIGURE_KINDS.includes(images[0].kind)) unassignedIds.push(id);
  }
  const preferences = new Map(unassignedIds.map((id) => [id, sortByHash(PIGMENT_NAMES, id)]));
  const isAvailable = (id, name, choices) =>
    neighborIds.get(id).every((neighborId) => choices.get(neighborId) !== name);

  // An article keeps its first choice unless an earlier neighbour has the same first choice, even
  // one that the neighbour then loses. The outcome thus depends on direct neighbours only.
  const firstChoices = new Map(pigments);
  const conflictingIds = [];
  for (const id of sortByHash(unassignedIds, "order")) {
    const [firstChoice] = preferences.get(id);
    if (isAvailable(id, firstChoice, firstChoices)) pigments.set(id, firstChoice);
    else conflictingIds.push(id);
    firstChoices.set(id, firstChoice);
  }
  for (const id of conflictingIds) {
    const names = preferences.get(id);
    pigments.set(id, names.find((name) => isAvailable(id, name, pigments)) ?? names[0]);
  }
  return pigments;
}
