const createWordSet = (text) => new Set(text.split(/\s+/));

/** Words that refer back to the subject of an earlier question. */
export const PRONOUNS = createWordSet("he her hers him his it its she their them they this");

/** Words that say nothing about which article answers a question in this library. */
export const FUNCTION_WORDS = createWordSet(`${[...PRONOUNS].join(" ")}
  a about actually after all also am an ancient and any anything are article as at be because been
  before being but by called can could describe did didnt do does during egypt egyptian egyptians else
  ever exactly explain for from get got had happen happened has have how i if in into is just kind
  know like many me mean more most much my no not of on or please really say should so some such
  summarise tell than that the then there these those to us use used very was we were what when where
  whether which while who whom whose why will with would you`);

// The words in which an encyclopedia treats what a question says in everyday words.
const SYNONYMS = new Map(
  Object.entries({
    buried: "burial",
    die: "death",
    died: "death",
    eat: "food",
    fought: "battle",
    found: "discovered",
    kids: "child",
    killed: "murdered",
    wear: "clothing",
    wife: "married",
  }),
);

export function listSynonyms(word) {
  return SYNONYMS.has(word) ? [word, SYNONYMS.get(word)] : [word];
}
