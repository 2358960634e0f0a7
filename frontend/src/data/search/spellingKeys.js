const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 24;
const MIN_SKELETON_LENGTH = 3;
const MIN_LENGTH_FOR_TWO_DELETIONS = 7;
const MIN_ARTICLE_COUNT = 3;

// Letters that transcriptions of Egyptian, Greek and Arabic names exchange.
const SOUND_REPLACEMENTS = [
  [/ph/g, "f"],
  [/[kc]h|[cq]/g, "k"],
  [/th/g, "t"],
  [/dj/g, "j"],
  [/ou|oo/g, "u"],
  [/y|ee/g, "i"],
  [/z/g, "s"],
  [/(.)\1+/g, "$1"],
];

export function foldSounds(word) {
  return SOUND_REPLACEMENTS.reduce((text, [pattern, sound]) => text.replace(pattern, sound), word);
}

function listDeletions(word) {
  return [...word].map((_, index) => word.slice(0, index) + word.slice(index + 1));
}

/** A typing error can make or break a pair such as "sh", so letters go before and after folding. */
function listSoundDeletions(word) {
  return [...listDeletions(foldSounds(word)), ...listDeletions(word).map(foldSounds)];
}

/** Egyptian was written without vowels, so the vowels of a name vary more than its consonants. */
function listSkeletonKeys(sounds) {
  const skeleton = sounds.replace(/[aeiou]/g, "");
  return skeleton.length >= MIN_SKELETON_LENGTH ? [`#${skeleton}`] : [];
}

export function isCorrectable(word) {
  return word.length >= MIN_WORD_LENGTH && word.length <= MAX_WORD_LENGTH && /^[a-z]+$/.test(word);
}

/**
 * The keys of a row of the words table. A word and its misspelling share a key when deleting a
 * letter from each makes them sound alike. Only words of names get the deletions, to save space.
 */
export function createIndexSpellingKeys({ word, articleCount, nameProminence }) {
  const isNameWord = nameProminence > 0;
  if (!isCorrectable(word) || (!isNameWord && articleCount < MIN_ARTICLE_COUNT)) return [];
  const sounds = foldSounds(word);
  const deletions = isNameWord ? listSoundDeletions(word) : [];
  return [...new Set([sounds, ...deletions, ...listSkeletonKeys(sounds)])];
}

export function createQuerySpellingKeys(word) {
  const sounds = foldSounds(word);
  const deletions = listSoundDeletions(word);
  const doubleDeletions =
    word.length >= MIN_LENGTH_FOR_TWO_DELETIONS ? listDeletions(sounds).flatMap(listDeletions) : [];
  return [...new Set([sounds, ...deletions, ...doubleDeletions, ...listSkeletonKeys(sounds)])];
}
