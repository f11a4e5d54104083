/** A classifier's score for each language that it considered, by its own codes. */
export type Scores = Record<string, number>;

const FASTTEXT_LABELS = 12;

async function loadFastText() {
  const { getLIDModel } = await import('fasttext.wasm.js');
  const model = await (await getLIDModel()).load();
  return (text: string): Scores => {
    const labels = model.predict(text, FASTTEXT_LABELS, 0);
    const pairs = Array.from({ length: labels.size() }, (_, at) => labels.get(at));
    // The vector lives in WebAssembly's memory, which is not collected.
    (labels as unknown as { delete(): void }).delete();
    return Object.fromEntries(pairs.map(([p, label]) => [label.replace('__label__', ''), p]));
  };
}

async function loadEld() {
  const { eld } = await import('eld/large');
  // eld reports x / (x + 25); x, the mean score of the text's n-grams, is what adds up as evidence.
  return (text: string): Scores =>
    Object.fromEntries(
      Object.entries(eld.detect(text).getScores()).map(([code, s]) => [code, (25 * s) / (1 - s)]),
    );
}

export const CLASSIFIERS = { fastText: loadFastText, eld: loadEld };
export type ClassifierName = keyof typeof CLASSIFIERS;
