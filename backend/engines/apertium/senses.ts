/**
 * Apertium's dictionaries list several senses of a noun, and it mostly takes the first: a station
 * is a TV channel, an exit a start. These are the senses that a traveller means.
 */
const EVERYDAY_SENSES: Record<string, string> = {
  'en>es':
    'station:estación room:habitación key:llave ticket:billete letter:carta tip:propina ' +
    'stop:parada platform:plataforma',
  'es>en': 'estación:station baño:bathroom salida:exit copa:glass dirección:address',
};

/** A sed script over `^word<n>/sense<n>/sense<n>$`, which keeps our sense if it is still on offer. */
export const senseScript = (source: string, target: string): string =>
  (EVERYDAY_SENSES[`${source}>${target}`]?.split(' ') ?? [])
    .map((entry) => entry.split(':'))
    .map(
      ([word, sense]) =>
        String.raw`s#\^(${word}<n>[^/$]*)[^$]*/(${sense}<n>[^/$]*)[^$]*\$#^\1/\2$#gI`,
    )
    .join(';');

/** Apertium leaves out Spanish's opening marks, and asks for places with "ser". */
export function polishSpanish(sentence: string): string {
  const text = sentence.replace(/\b([Dd]ónde) (es|son)(?= )/g, (_, where: string, verb) =>
    verb === 'es' ? `${where} está` : `${where} están`,
  );
  const opening = text.endsWith('?') ? '¿' : text.endsWith('!') ? '¡' : '';
  return text.includes(opening) ? text : opening + text;
}
