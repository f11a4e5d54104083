import { boundsOf } from '../../logic/geometry';
import { textWidth } from '../../logic/text-width';

/**
 * What the wrapper's native code makes of these lines. Android sends whole numbers and one language
 * a line ("und" for none); iOS sends fractions, and a list of languages that may be empty.
 */
export function mlKitResult(lines, platform) {
  const number = platform === 'android' ? Math.round : (value) => value;
  function outline(corners) {
    const { left, top, right, bottom } = boundsOf(corners);
    const frame = {
      left: number(left),
      top: number(top),
      width: number(right - left),
      height: number(bottom - top),
    };
    return { frame, cornerPoints: corners.map(([x, y]) => ({ x: number(x), y: number(y) })) };
  }
  function toLine({
    text,
    corners: [a, b, c, d],
    language = platform === 'android' ? 'es' : undefined,
  }) {
    const at = (from, to, offset) => {
      const share = textWidth(text.slice(0, offset)) / textWidth(text);
      return [from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])];
    };
    const elements = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const end = index + word.length;
      return {
        text: word,
        ...outline([at(a, b, index), at(a, b, end), at(d, c, end), at(d, c, index)]),
      };
    });
    const recognizedLanguages = language ? [{ languageCode: language }] : [];
    return { text, ...outline([a, b, c, d]), recognizedLanguages, elements };
  }
  const blocks = lines
    .map(toLine)
    .map(({ elements, ...block }) => ({ ...block, lines: [{ ...block, elements }] }));
  return { text: lines.map(({ text }) => text).join('\n'), blocks };
}
