import { weightOf } from './clean';

/** The engine answered, but not with a translation. */
export class TranslationRejected extends Error {
  override name = 'TranslationRejected';
}

const MAX_GROWTH = 4;
const SHORT_TEXT_ALLOWANCE = 40;
const LOOP = /(\p{L}\P{Nd}{1,60}?)\1{3,}/u;

const loops = (text: string) =>
  LOOP.test(`${text.toLowerCase().replace(/[^\p{L}\p{M}\p{Nd}]+/gu, ' ')} `);

export function requirePlausible(source: string, output: string): void {
  if (!/[\p{L}\p{N}]/u.test(output)) throw new TranslationRejected('The translation was empty.');
  const tooLong = weightOf(output) > MAX_GROWTH * weightOf(source) + SHORT_TEXT_ALLOWANCE;
  if (tooLong || (loops(output) && !loops(source))) {
    throw new TranslationRejected('The translation ran on without end.');
  }
}
