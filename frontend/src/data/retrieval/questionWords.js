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

// Forms that the stemmer does not join, and the words in which an encyclopedia treats an everyday verb.
const WORD_FORMS = [
  "build built",
  "bury buried burial",
  "die died death",
  "eat ate food",
  "fight fought battle",
  "find found discovered",
  "kill killed murdered",
  "make made",
  "sing sang",
  "wear wore",
  "write wrote written",
  "child children kids",
  "man men",
  "woman women",
  "wife wives married",
].map((forms) => forms.split(" "));

export function listWordForms(word) {
  return WORD_FORMS.find((forms) => forms.includes(word)) ?? [word];
}
