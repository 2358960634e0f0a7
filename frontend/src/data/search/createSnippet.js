// A locked article may show at most 25 words of its body.
const WORD_COUNT = 20;
const LEADING_WORD_COUNT = 5;
const MAX_CONTEXT_LENGTH = 200;
// Two matches this close are both likely to fit one snippet.
const NEARBY_LENGTH = 80;
const MAX_MATCH_COUNT_PER_FORM = 12;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

function isWholeWord(text, start, end) {
  return !WORD_CHARACTER_PATTERN.test(text.charAt(start - 1) + text.charAt(end));
}

function findMatches(text, formsByTerm) {
  const matches = [];
  formsByTerm.forEach((forms, termIndex) => {
    for (const form of forms) {
      let start = text.indexOf(form);
      for (let count = 0; start !== -1 && count < MAX_MATCH_COUNT_PER_FORM; count += 1) {
        const end = start + form.length;
        if (isWholeWord(text, start, end)) matches.push({ start, end, termIndex });
        start = text.indexOf(form, end);
      }
    }
  });
  return matches.sort((a, b) => a.start - b.start);
}

/** The first match that has the most different terms just after it. */
function findBestMatch(matches) {
  const termCounts = matches.map(({ start }) => {
    const nearby = matches.filter(
      (match) => match.start >= start && match.end <= start + NEARBY_LENGTH,
    );
    return new Set(nearby.map(({ termIndex }) => termIndex)).size;
  });
  return matches[termCounts.indexOf(Math.max(...termCounts))];
}

/** The offsets of at most WORD_COUNT words around `offset`, within its paragraph. */
function findWindow(text, offset) {
  const lineStart = text.lastIndexOf("\n", offset) + 1;
  const lineEnd = text.includes("\n", offset) ? text.indexOf("\n", offset) : text.length;
  const leadingWords = text
    .slice(Math.max(lineStart, offset - MAX_CONTEXT_LENGTH), offset)
    .split(" ")
    .slice(-LEADING_WORD_COUNT - 1);
  const start = offset - leadingWords.join(" ").length;
  const end = start + text.slice(start, lineEnd).split(" ", WORD_COUNT).join(" ").length;
  return { start, end, prefix: start > lineStart ? "…" : "", suffix: end < lineEnd ? "…" : "" };
}

/**
 * A short passage of `text` as `{ text, isMatch }` parts, or no parts if nothing matches.
 * `formsByTerm` lists the written forms of each query word. FTS5's own snippet() would tokenize each
 * article again, which takes longer than the rest of the search.
 */
export function createSnippet(text, formsByTerm) {
  const matches = findMatches(text, formsByTerm);
  if (matches.length === 0) return [];

  const bestMatch = formsByTerm.length > 1 ? findBestMatch(matches) : matches[0];
  const { start, end, prefix, suffix } = findWindow(text, bestMatch.start);
  const parts = [{ text: prefix, isMatch: false }];
  let position = start;
  for (const match of matches) {
    if (match.start < position || match.end > end) continue;
    parts.push(
      { text: text.slice(position, match.start), isMatch: false },
      { text: text.slice(match.start, match.end), isMatch: true },
    );
    position = match.end;
  }
  parts.push({ text: text.slice(position, end) + suffix, isMatch: false });
  return parts;
}
