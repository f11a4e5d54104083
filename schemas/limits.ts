export const MAX_TEXT_CHARS = 5_000;
export const MAX_PHOTO_CHARS = 20_000;
export const MAX_PHOTO_BLOCKS = 1_000;
export const MAX_NOTE_CHARS = 200;
export const MAX_HISTORY_ITEMS = 500;
export const FREE_DAILY_TRANSLATIONS = 20;
export const MIN_DETECT_CHARS = 3;
export const MIN_DETECT_CONFIDENCE = 0.5;
/** The app hangs up on a backend that sends nothing for this long. */
export const SILENCE_TIMEOUT_MS = 8_000;

/** Limits count code points, so an emoji is one character on the phone and on the backend. */
export const countChars = (text: string): number =>
  text.length - (text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);
