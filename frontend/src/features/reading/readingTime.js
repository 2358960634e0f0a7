const WORDS_PER_MINUTE = 200;

/** The whole minutes that the rest of an article takes from `scrollFraction` onwards. */
export function computeMinutesLeft(wordCount, scrollFraction = 0) {
  return Math.ceil((wordCount * (1 - scrollFraction)) / WORDS_PER_MINUTE);
}

export function formatProgress(t, wordCount, scrollFraction) {
  const percent = Math.round(scrollFraction * 100);
  if (percent === 100) return t("reading.finished");
  return t("reading.progress", { percent, count: computeMinutesLeft(wordCount, scrollFraction) });
}
