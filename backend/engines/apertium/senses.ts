/**
 * Apertium's dictionaries list several senses of a noun, and it mostly takes the first: a station
 * is a TV channel, an exit a start. These are the senses that a traveller means.
 */
const EVERYDAY_SENSES: Record<string, string> = {
  'en>es':
    'station:estación, room:habitación, key:llave, ticket:billete, letter:carta, tip:propina, ' +
    'stop:parada, platform:plataforma, nut:fruto seco, card:tarjeta, seat:asiento, lift:ascensor',
  'es>en': 'estación:station, baño:bathroom, salida:exit, copa:glass, dirección:address',
};

/** Entries that are wrong: "please" and "excuse me" as verbs, breakfast as lunch, a gender. */
const REPAIRS: Record<string, string[]> = {
  'en>es': [
    String.raw`/[ ^]to<[^$]*\$ \^please</! s#\^([Pp])lease<vblex><(inf|pres|imp)>[^$]*#^\1lease<adv>/\1or favor<adv>#g`,
    String.raw`s#^\^excuse<[^$]*\$ \^prpers<prn><obj><p1><mf><sg>[^$]*#^Excuse me<adv>/Perdón<adv>#I`,
    String.raw`s#(\^breakfast<n>[^/$]*/)almuerzo#\1desayuno#g`,
    String.raw`s#(\^Breakfast<n>[^/$]*/)Almuerzo#\1Desayuno#g`,
    String.raw`s#(/billete<n>)<f>#\1<m>#gI`,
  ],
};

/** A sed script over `^word<n>/sense<n>/sense<n>$`, which keeps our sense if it is still on offer. */
export const senseScript = (source: string, target: string): string =>
  (EVERYDAY_SENSES[`${source}>${target}`]?.split(', ') ?? [])
    .map((entry) => entry.split(':'))
    .map(
      ([word, sense]) =>
        String.raw`s#\^(${word}<n>[^/$]*)[^$]*/(${sense}<n>[^/$]*)[^$]*\$#^\1/\2$#gI`,
    )
    .concat(REPAIRS[`${source}>${target}`] ?? [])
    .join(';');

/** Apertium leaves out Spanish's opening marks, asks for places with "ser", and writes "hay no". */
export function polishSpanish(sentence: string): string {
  const text = sentence
    .replace(/^hay no /i, 'No hay ')
    .replace(/\b([Dd]ónde) (es|son)(?= )/g, (_, where: string, verb) =>
      verb === 'es' ? `${where} está` : `${where} están`,
    );
  const opening = text.endsWith('?') ? '¿' : text.endsWith('!') ? '¡' : '';
  return text.includes(opening) ? text : opening + text;
}
