import { withOrdinaryCase } from './capitals';
import { cleanText } from './clean';
import { respellEnglish } from './hasty-english';
import { joinPieces, piecesOf } from './layout';
import { requirePlausible } from './plausibility';
import { keepingLiterals } from './protect';
import { acrossWraps, markWraps, restoreWraps } from './wrapped-lines';

/**
 * Translates any text with an engine that knows only single sentences. All sentences are issued at
 * once, each distinct one once. Throws `TranslationRejected` on empty or runaway output; the
 * engine's own errors pass through.
 */
export async function translateText(
  text: string,
  pair: { source: string; target: string },
  translateSentence: (sentence: string) => Promise<string>,
): Promise<string> {
  const answers = new Map<string, Promise<string>>();
  async function ask(written: string) {
    const sentence = pair.source === 'en' ? respellEnglish(written) : written;
    const answer = answers.get(sentence) ?? translateSentence(sentence);
    answers.set(sentence, answer);
    const output = (await answer).replace(/\s+/g, ' ').trim();
    requirePlausible(sentence, output, pair);
    return output;
  }
  const translate = (sentence: string) =>
    keepingLiterals(sentence, (words) => withOrdinaryCase(words, pair, ask));

  const pieces = await Promise.all(
    piecesOf(markWraps(cleanText(text)), pair.source).map(async (piece) =>
      piece.translate ? { ...piece, text: await acrossWraps(piece.text, translate) } : piece,
    ),
  );
  return restoreWraps(joinPieces(pieces, pair.target));
}
