// Regnal and dynasty numbers stay below 40.
const MAX_NUMBER = 39;
const ROMAN_UNITS = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"];
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(
  /\s+/,
);
const CARDINALS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen twenty`.split(/\s+/);
const TENS = { 20: "twenty", 30: "thirty" };

function formatRoman(number) {
  return "x".repeat(Math.floor(number / 10)) + ROMAN_UNITS[number % 10];
}

function formatOrdinal(number) {
  if (number <= ORDINALS.length) return ORDINALS[number - 1];
  if (number === 30) return "thirtieth";
  return `${TENS[number - (number % 10)]} ${ORDINALS[(number % 10) - 1]}`;
}

const numbersByWord = new Map([
  ["zero", 0],
  ["thirty", 30],
  ...CARDINALS.map((word, index) => [word, index + 1]),
]);
for (let number = 1; number <= MAX_NUMBER; number += 1) {
  numbersByWord.set(formatRoman(number), number).set(formatOrdinal(number), number);
}

function parseNumeral(word) {
  const digits = /^(\d{1,2})(?:st|nd|rd|th)?$/.exec(word)?.[1];
  return digits ? Number(digits) : numbersByWord.get(word);
}

/** Writes every numeral as digits: "ii", "2nd" and "second" give "2", and "twenty first" "21". */
export function replaceNumerals(words) {
  const result = [];
  words.forEach((word, index) => {
    const number = parseNumeral(word);
    const followsTens = number < 10 && Object.values(TENS).includes(words[index - 1]);
    if (followsTens) result.push(String(Number(result.pop()) + number));
    else result.push(number === undefined ? word : String(number));
  });
  return result;
}

/** The ways in which article text may write `word`: "2" gives "2", "ii" and "second". */
export function listNumeralSpellings(word) {
  const number = parseNumeral(word);
  if (!/^\d/.test(word) || !(number >= 1 && number <= MAX_NUMBER)) return [word];
  return [word, formatRoman(number), formatOrdinal(number)];
}
