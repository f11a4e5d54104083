/** Languages that phones commonly have a voice for. The device's own list has the last word. */
export const SPOKEN_LANGUAGES: ReadonlySet<string> = new Set(
  `ar bg bn ca cs da de el en es et fi fil fr gu he hi hr hu id is it ja km kn ko lt lv ml mr ms nb
  ne nl pl pt ro ru si sk sl sr sv sw ta te th tr uk ur vi yue zh zh-Hant`.split(/\s+/),
);
