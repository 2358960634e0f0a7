const MAX_NEIGHBOUR_COUNT = 20;
const STRENGTHS = { related: 1000, relatedBack: 6, link: 4, linkBack: 2 };

/**
 * Returns the rows of the connections table. An article's relatedIds lead in the editor's order.
 * Other neighbours follow by the links in both directions, then by prominence.
 */
export function computeConnections(articles) {
  const articlesById = new Map(articles.map((article) => [article.id, article]));
  const strengthsById = new Map(articles.map(({ id }) => [id, new Map()]));
  const addStrength = (fromId, toId, strength) => {
    const strengths = strengthsById.get(fromId);
    if (fromId !== toId) strengths.set(toId, (strengths.get(toId) ?? 0) + strength);
  };

  for (const { id, relatedIds, linkTargets } of articles) {
    relatedIds.forEach((relatedId, index) => {
      addStrength(id, relatedId, STRENGTHS.related * (relatedIds.length - index));
      addStrength(relatedId, id, STRENGTHS.relatedBack);
    });
    for (const targetId of new Set(linkTargets)) {
      addStrength(id, targetId, STRENGTHS.link);
      addStrength(targetId, id, STRENGTHS.linkBack);
    }
  }

  return articles.flatMap((article) =>
    [...strengthsById.get(article.id)]
      .map(([id, strength]) => ({ neighbour: articlesById.get(id), strength }))
      .sort((a, b) => b.strength - a.strength || b.neighbour.prominence - a.neighbour.prominence)
      .slice(0, MAX_NEIGHBOUR_COUNT)
      .map(({ neighbour }, position) => ({
        articleNumber: article.number,
        position,
        neighbourNumber: neighbour.number,
        isRelated: article.relatedIds.includes(neighbour.id),
      })),
  );
}
