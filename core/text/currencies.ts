interface Currency {
  /** Signs and abbreviations, which no engine needs to translate. */
  signs: string;
  /** Its name in the most spoken languages, as a pattern. */
  names: string;
}

/** Currencies that share a sign, such as the dollars and pesos, are told apart by their names. */
export const CURRENCIES: Currency[] = [
  {
    signs: String.raw`(?:US|CA|AU|NZ|HK|[ACS])?\$|usd|cad|aud|nzd|hkd|sgd`,
    names: String.raw`d[oóô]ll?[aá]r\p{L}*|bucks|dól|đô la|дол+ар\p{L}*|دولار\p{L}*|डॉलर|美元|ドル|달러`,
  },
  { signs: String.raw`\$|₱|mxn|ars|clp|cop|php`, names: String.raw`pesos?|песо|比索|ペソ` },
  { signs: '€|eur', names: String.raw`euro\p{L}*|[еє]вро|ευρώ|يورو|यूरो|欧元|歐元|ユーロ|유로` },
  {
    signs: '£|gbp',
    names: String.raw`pounds?|libras?|livres?|pfund|sterlin[ae]|фунт\p{L}*|英镑|ポンド`,
  },
  { signs: '[¥￥]|jpy', names: String.raw`yen(?:e?s)?|[ий]ен\p{L}*|円|日元|엔` },
  { signs: '[¥￥]|cny|rmb', names: String.raw`yuan(?:e?s)?|юан\p{L}*|元|块|위안` },
  { signs: '₩|krw', names: 'won(?:e?s)?|вон|원|ウォン|韩元' },
  { signs: '₫|đ|vnd|vnđ', names: 'đồng|dongs?|донг\\p{L}*|越南盾' },
  { signs: '฿|thb', names: 'bahts?|бат|บาท|泰铢|バーツ' },
  { signs: '₽|rub', names: String.raw`ro?ubl\p{L}+|rubel|руб\p{L}*|卢布|ルーブル` },
  { signs: '₴|uah', names: String.raw`hryvn\p{L}+|грн|грив\p{L}+` },
  { signs: '₹|rs|inr|rp|idr', names: String.raw`ro?up[ie]\p{L}+|рупи\p{L}+|रुप[यए]\p{M}*|卢比` },
  { signs: '₺|tl', names: 'lir[ae]s?|лир[аы]?' },
  { signs: '₪|ils', names: 'shekels?|שקל(?:ים)?' },
  { signs: String.raw`R\$|brl`, names: 'reais|reales' },
  { signs: 'chf', names: 'francs?|francos?|franken|franchi' },
  { signs: 'kr|dkk|sek|nok|isk', names: String.raw`kr[oó]n\p{L}+|crowns?|coronas?|couronnes?` },
  { signs: 'kč|czk', names: String.raw`korun\p{L}*|crowns?|coronas?|couronnes?|kronen` },
  { signs: 'zł|pln', names: String.raw`z[lł]ot\p{L}+` },
  { signs: 'huf', names: 'forints?' },
  { signs: 'aed|mad', names: 'd[ií]rhams?|درهم' },
  { signs: 'sar|qar', names: 'ri?yals?|rials?|ريال' },
];
