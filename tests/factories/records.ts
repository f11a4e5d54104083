const START = Date.UTC(2027, 0, 1);

/** Later numbers are newer. */
export const historyItem = (number: number, fields = {}) => ({
  id: `item-${number}`,
  mode: 'text',
  sourceLang: 'en',
  detectedLang: 'en',
  targetLang: 'es',
  sourceText: `Phrase ${number}`,
  translatedText: `Frase ${number}`,
  engine: 'online',
  createdAt: new Date(START + number * 1000).toISOString(),
  bookmarked: false,
  ...fields,
});

export function bookmark(number: number, fields = {}) {
  const { sourceLang, targetLang, sourceText, translatedText, createdAt } = historyItem(number);
  const phrase = { sourceLang, targetLang, sourceText, translatedText };
  return { ...phrase, id: `bookmark-${number}`, historyId: null, note: '', createdAt, ...fields };
}
