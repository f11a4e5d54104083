import { EMOJI, hasWords } from './literals';
import { splitSentences } from './sentences';

/** A sentence to translate, or what stands between sentences and is kept as it is. */
export interface Piece {
  text: string;
  translate: boolean;
}

const LIST_MARK = String.raw`^ *(?:[•◦▪‣·●○■□→・]|[-–—*+>]+ |\d{1,2}[.)] |[a-z]\) )`;
const COLUMN_GAP = String.raw`\t| {3,}|\.{4,}|…{2,}|[_=·-]{3,}| \| `;
const DIVIDER = new RegExp(`(\\n|${LIST_MARK}|${COLUMN_GAP}|${EMOJI})`, 'mu');
const EMOJI_MID_SENTENCE = new RegExp(`(?<=[\\p{L},]) ?(${EMOJI})(?= \\p{Ll})`, 'gu');

const kept = (text: string): Piece => ({ text, translate: false });

function trimmed(sentence: string): Piece[] {
  if (!hasWords(sentence)) return [kept(sentence)];
  const text = sentence.trim();
  const start = sentence.indexOf(text);
  return [
    kept(sentence.slice(0, start)),
    { text: text.replace(/ +/g, ' '), translate: true },
    kept(sentence.slice(start + text.length)),
  ];
}

/** An emoji in mid-sentence has no sure place in another word order, so it moves to the end. */
function emojiLast(sentence: string): string {
  const moved = Array.from(sentence.matchAll(EMOJI_MID_SENTENCE), (match) => match[1]).join('');
  if (!moved) return sentence;
  const words = sentence.replace(EMOJI_MID_SENTENCE, '');
  return `${words.trimEnd()} ${moved}${words.slice(words.trimEnd().length)}`;
}

export function piecesOf(text: string, lang: string): Piece[] {
  return text
    .split('\n')
    .map((line) => splitSentences(line, lang).map(emojiLast).join(''))
    .join('\n')
    .split(DIVIDER)
    .flatMap((part, at) => (at % 2 ? [kept(part)] : splitSentences(part, lang).flatMap(trimmed)))
    .filter((piece) => piece.text !== '');
}

const UNSPACED = new Set(['zh', 'zh-Hant', 'yue', 'ja']);

/** Puts the pieces together with the spacing that the target language has between sentences. */
export function joinPieces(pieces: Piece[], lang: string): string {
  return pieces
    .map(({ text, translate }, at) => {
      const [before, after] = [pieces[at - 1], pieces[at + 1]];
      if (!UNSPACED.has(lang)) return translate && after?.translate ? `${text} ` : text;
      return text === ' ' && after?.translate && /[。！？]$/.test(before?.text ?? '') ? '' : text;
    })
    .join('');
}
