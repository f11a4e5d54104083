// Engines do not know "i" or "dont", and then lose the person or the negation.
const WORD = /[\p{L}'’-]+/gu;
/** Only spellings that are no common word by themselves, unlike "its", "ill" and "were". */
const CONTRACTIONS = [
  /^((?:do|does|did|is|are|was|were|has|have|had|could|would|should|must|ca|wo)n)(t)$/i,
  /^(you|they)(re|ve|ll)$/i,
  /^(we)(ve)$/i,
  /^(what|where|how|who|that|there|here)(s)$/i,
];
/** Before a capital they belong to a name: "Freiburg im Breisgau", "Pi i Margall". */
const FIRST_PERSON =
  /(?<=^|[ "“])[iI](?:['’](m|ve|d|ll)|(m|ve|d(?= like )))?(?= (?!\p{Lu})|[,?!]|$)/gu;

function withApostrophe(word: string): string {
  const contraction = CONTRACTIONS.find((pattern) => pattern.test(word));
  return contraction ? word.replace(contraction, "$1'$2") : word;
}

export const respellEnglish = (text: string): string =>
  text
    .replace(WORD, withApostrophe)
    .replace(FIRST_PERSON, (_, marked?: string, bare?: string) =>
      ['I', marked ?? bare].filter(Boolean).join("'"),
    )
    // Three words make a sentence; fewer are mostly an item of a list.
    .replace(/^[a-z](?=[a-z'’]*,? \S+ \S)/, (first) => first.toUpperCase());
