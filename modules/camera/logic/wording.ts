/** Articles, prepositions and conjunctions that no dish or sign ends with. */
const LINK_WORDS = new Set(
  [
    'and or of the with without for to from by at is are not your our & +',
    'de del la las el los con sin y en al por para que un una',
    'du des le les et ou au aux à avec sans sur pour dans une',
    'di della delle dei degli alla alle allo ai da il per senza',
    'do dos das com sem em ao uma não',
    'und oder mit ohne von vom der die dem den im für zum zur nicht',
    'met van het och med og av dan dengan với và ve ile',
    'и с в на из для по без от не και με του της في من على عن مع إلى और का की के में से',
  ].flatMap((words) => words.split(' ')),
);

/** Japanese and Korean particles, which tie a phrase to what follows. */
const PARTICLE =
  /(?:\p{Script=Han}|\p{Script=Katakana}|ー)[のをにはがでとへや]$|.{2}[을를은는의에]$/u;

export const endsInLinkWord = (text: string) =>
  LINK_WORDS.has(text.slice(text.lastIndexOf(' ') + 1).toLowerCase());

export const startsWithLinkWord = (text: string) =>
  LINK_WORDS.has(text.split(' ', 1).join('').toLowerCase());

export const endsMidPhrase = (text: string) =>
  /[,，、،(]$/.test(text) || endsInLinkWord(text) || PARTICLE.test(text);

export const endsInHyphen = (text: string) => /\p{L}[-‐¬\u00AD]$/u.test(text);

export const endsSentence = (text: string) => /[.!?。！？؟।]["'»”)」]?$/.test(text);

export const startsInLowerCase = (text: string) => /^["'«“(]?\p{Ll}/u.test(text);

export const startsListItem = (text: string) =>
  /^(?:[•·▪■□●○◆★※*#>]|[-–—] |\(?\p{Nd}{1,2}(?:\.\p{Nd}{1,2})*[.)、](?!\p{Nd})|\p{Ll}\) )/u.test(
    text,
  );
