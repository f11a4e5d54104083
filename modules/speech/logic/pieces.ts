/** Android refuses long utterances, and Chrome cuts one off after about 15 seconds. */
export const MAX_PIECE_CHARS = 200;

// In order of preference: the rest, up to a sentence's end, up to a pause, or cut anywhere.
const UP_TO = `[^]{1,${MAX_PIECE_CHARS - 1}}`;
const PIECE = new RegExp(
  `${UP_TO}$|${UP_TO}(?:[.!?…؟।](?=\\s)|[。！？\\n])|${UP_TO}[\\s、，]|${UP_TO}`,
  'gu',
);

export const speechPieces = (text: string): string[] =>
  (text.match(PIECE) ?? []).map((piece) => piece.trim()).filter(Boolean);
