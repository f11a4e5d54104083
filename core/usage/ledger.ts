import { FREE_DAILY_TRANSLATIONS } from '@/schemas/limits';
import type { Usage } from '@/schemas/usage';
import { DAY_MS, endOfDay, localDay, MINUTE_MS, type Moment } from './day';
import { NO_TEXT, type SeenText } from './distinct-text';

export const OPERATION_MS = 30 * MINUTE_MS;
export const OPERATION_CHARS = 20_000;
export const FREE_DAILY_PHOTOS = 60;
// Longer than any local day, so that a late report of an operation still finds it.
const REMEMBER_MS = 3 * DAY_MS;

/** One of the day's translations: counted, or held by calls that are still running. */
export interface Charge {
  operation: string;
  /** The call that opened it. An operation that outlasts its limits has a charge for each span. */
  key: string;
  day: string;
  startedAt: number;
  counted: boolean;
  /** When each running call's hold lapses, by call. */
  holds: Record<string, number>;
  text: SeenText;
}

/** A free user's recent use. Plain data, changed only by the functions of this folder. */
export interface Ledger {
  version: 1;
  charges: Charge[];
  photos: { day: string; count: number };
}

export const EMPTY_LEDGER: Ledger = { version: 1, charges: [], photos: { day: '', count: 0 } };

/**
 * The local day, unless a later one has been used. Each date gives its allowance once and in order,
 * so moving the time zone or the clock back and forth gains nothing.
 */
export const today = (ledger: Ledger, moment: Moment): string =>
  ledger.charges.reduce(
    (latest, { counted, day }) => (counted && day > latest ? day : latest),
    localDay(moment),
  );

export function countToday(ledger: Ledger, moment: Moment): number {
  const day = today(ledger, moment);
  const counted = ledger.charges.filter((charge) => charge.counted && charge.day === day);
  return Math.min(counted.length, FREE_DAILY_TRANSLATIONS);
}

export const usageOf = (ledger: Ledger, moment: Moment, isPro: boolean): Usage => ({
  count: countToday(ledger, moment),
  limit: isPro ? null : FREE_DAILY_TRANSLATIONS,
  resetsAt: new Date(endOfDay(today(ledger, moment), moment.utcOffset)).toISOString(),
});

export const isOpen = (charge: Charge, now: number): boolean =>
  now - charge.startedAt < OPERATION_MS;

export const openCharge = (ledger: Ledger, operation: string, now: number) =>
  ledger.charges.filter((charge) => charge.operation === operation && isOpen(charge, now)).at(-1);

/** Whether a free user may go on: the day has room, or this operation is already counted. */
export const mayTranslate = (ledger: Ledger, operation: string | undefined, moment: Moment) =>
  countToday(ledger, moment) < FREE_DAILY_TRANSLATIONS ||
  (operation !== undefined && openCharge(ledger, operation, moment.now)?.counted === true);

/** Drops lapsed holds, old charges, and the marks of operations that have ended. */
export function tidy(ledger: Ledger, now: number): Ledger {
  const charges = ledger.charges
    .map((charge) => ({
      ...charge,
      holds: Object.fromEntries(Object.entries(charge.holds).filter(([, until]) => until > now)),
      text: isOpen(charge, now) ? charge.text : NO_TEXT,
    }))
    .filter(({ counted, holds }) => counted || Object.keys(holds).length)
    .filter(({ startedAt }) => now - startedAt < REMEMBER_MS);
  return { ...ledger, charges };
}

/** Adds translations made offline: today's only, each once, and never past the limit. */
export function addReported(
  ledger: Ledger,
  { day, operations }: { day: string; operations: string[] },
  moment: Moment,
): Ledger {
  const current = today(ledger, moment);
  if (day < localDay(moment) || day > current) return ledger;
  const known = new Set(ledger.charges.filter((c) => c.counted).map((c) => c.operation));
  const room = FREE_DAILY_TRANSLATIONS - countToday(ledger, moment);
  const added = [...new Set(operations)].filter((id) => !known.has(id)).slice(0, room);
  // A call of the same operation may still be running. Its charge is taken over, not doubled.
  const held = (operation: string) => ledger.charges.find((c) => c.operation === operation);
  const charges = [
    ...ledger.charges.filter(({ operation }) => !added.includes(operation)),
    ...added.map((operation) => ({
      ...(held(operation) ?? { operation, key: operation, startedAt: moment.now, text: NO_TEXT }),
      day: current,
      counted: true,
      holds: {},
    })),
  ];
  return { ...ledger, charges };
}

/** Joins two identities' use. What both know of counts once, so signing out and in is free. */
export function mergeLedgers(into: Ledger, from: Ledger): Ledger {
  const known = new Set(into.charges.map(({ key }) => key));
  const added = from.charges.filter(({ counted, key }) => counted && !known.has(key));
  const [a, b] = [into.photos, from.photos];
  const photos = a.day > b.day || (a.day === b.day && a.count >= b.count) ? a : b;
  return { ...into, charges: [...into.charges, ...added], photos };
}

/** The ledger with one more photo read, or null if the day's readings are used up. */
export function addPhoto(ledger: Ledger, moment: Moment): Ledger | null {
  const day = today(ledger, moment);
  const photos = day > ledger.photos.day ? { day, count: 0 } : ledger.photos;
  if (photos.count >= FREE_DAILY_PHOTOS) return null;
  return { ...ledger, photos: { ...photos, count: photos.count + 1 } };
}

export const removePhoto = (ledger: Ledger): Ledger => ({
  ...ledger,
  photos: { ...ledger.photos, count: Math.max(0, ledger.photos.count - 1) },
});
