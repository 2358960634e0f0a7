import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "csv-parse/sync";

/** Turns links to listed but unwritten subjects into plain text, and returns those subjects' ids. */
export function dropUnwrittenSubjects(contentDirectory, { articles }) {
  const file = path.join(contentDirectory, "subjects.csv");
  const subjects = existsSync(file) ? parse(readFileSync(file), { columns: true }) : [];
  const unwrittenIds = new Set(subjects.map(({ id }) => id));
  articles.forEach(({ id }) => unwrittenIds.delete(id));

  const unlink = (markdown) =>
    markdown.replace(/\[([^\]]*)\]\(([^)]+)\)/g, (link, label, id) =>
      unwrittenIds.has(id) ? label : link,
    );
  for (const article of articles) {
    article.bodyMarkdown = unlink(article.bodyMarkdown);
    article.linkTargets = article.linkTargets.filter((id) => !unwrittenIds.has(id));
    article.relatedIds = article.relatedIds.filter((id) => !unwrittenIds.has(id));
    for (const [label, value] of Object.entries(article.facts))
      article.facts[label] = unlink(value);
  }
  return unwrittenIds;
}
