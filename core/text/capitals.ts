/** Shorter words in capitals are mostly abbreviations: WC, ATM, USA. */
const MIN_SHOUTED_LETTERS = 4;

const isShouted = (text: string) =>
  !/\p{Ll}/u.test(text) && (text.match(/\p{Lu}/gu)?.length ?? 0) >= MIN_SHOUTED_LETTERS;

const hasDotlessI = (lang: string) => lang === 'tr' || lang === 'az';

function upper(text: string, lang: string): string {
  // Georgian has capitals in Unicode but not in ordinary writing.
  if (lang === 'ka') return text;
  return (hasDotlessI(lang) ? text.replace(/i/g, 'İ') : text).toUpperCase();
}

function sentenceCase(text: string, lang: string): string {
  const dotted = hasDotlessI(lang) ? text.replace(/I/g, 'ı').replace(/İ/g, 'i') : text;
  return dotted.toLowerCase().replace(/\p{L}/u, (first) => upper(first, lang));
}

/** Models know few words in capitals, so a sign is translated as a sentence and capitalised again. */
export async function withOrdinaryCase(
  text: string,
  { source, target }: { source: string; target: string },
  translate: (text: string) => Promise<string>,
): Promise<string> {
  if (!isShouted(text)) return translate(text);
  return upper(await translate(sentenceCase(text, source)), target);
}
