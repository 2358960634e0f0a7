const TARGET_LENGTH = 120;
const MAX_LENGTH = 320;
const INNERMOST_PARENTHESES = /\s*\([^()]*\)/g;
const PRONUNCIATION = /\s+\/[^\s/]+\/(?=[\s,])/g;
const ABBREVIATION_END = /(^|[\s.])(\p{L}|ca|fl|St|Dr|Mr|Mrs|Mt|No|no|Jr|Sr)\.\s*$/u;
/** "Seti I." ends a sentence more often than it is an initial. */
const REGNAL_NUMBER_END = /\p{Ll} [IVX]\.\s*$/u;

const sentenceSegmenter = new Intl.Segmenter("en", { granularity: "sentence" });

function removeParentheses(text) {
  const shorterText = text.replace(INNERMOST_PARENTHESES, "");
  return shorterText === text ? text : removeParentheses(shorterText);
}

function splitSentences(text) {
  const sentences = [""];
  for (const { segment } of sentenceSegmenter.segment(text)) {
    sentences.push(sentences.pop() + segment);
    if (!ABBREVIATION_END.test(segment) || REGNAL_NUMBER_END.test(segment)) sentences.push("");
  }
  return sentences;
}

/** Returns the first one or two sentences, without the asides that give spellings and dates. */
export function createSummary(paragraphText) {
  const [first, second = ""] = splitSentences(
    removeParentheses(paragraphText).replace(PRONUNCIATION, ""),
  );
  const needsSecond = first.length < TARGET_LENGTH && first.length + second.length <= MAX_LENGTH;
  return (needsSecond ? first + second : first).trim() || paragraphText;
}
