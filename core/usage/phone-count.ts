import { FREE_DAILY_TRANSLATIONS } from '@/schemas/limits';
import type { Usage, UsageReport } from '@/schemas/usage';
import { endOfDay, localDay, type Moment } from './day';
import { OPERATION_MS } from './ledger';

/** The phone's copy of a free user's count: the backend's last word, plus offline use since. */
export interface PhoneCount {
  version: 1;
  day: string;
  confirmed: number;
  unreported: string[];
  /** When each recent operation was first counted. */
  started: Record<string, number>;
}

export const EMPTY_PHONE_COUNT: PhoneCount = {
  version: 1,
  day: '',
  confirmed: 0,
  unreported: [],
  started: {},
};

function asOf(count: PhoneCount, moment: Moment): PhoneCount {
  const day = localDay(moment);
  const open = Object.entries(count.started).filter(([, at]) => moment.now - at < OPERATION_MS);
  const started = Object.fromEntries(open);
  return day > count.day ? { ...EMPTY_PHONE_COUNT, day, started } : { ...count, started };
}

export function phoneUsage(count: PhoneCount, moment: Moment): Usage & { limit: number } {
  const { day, confirmed, unreported } = asOf(count, moment);
  return {
    count: Math.min(confirmed + unreported.length, FREE_DAILY_TRANSLATIONS),
    limit: FREE_DAILY_TRANSLATIONS,
    resetsAt: new Date(endOfDay(day, moment.utcOffset)).toISOString(),
  };
}

/** Whether a free user may go on: the day has room, or this operation is already counted. */
export const phoneAllows = (count: PhoneCount, operationId: string, moment: Moment): boolean =>
  operationId in asOf(count, moment).started ||
  phoneUsage(count, moment).count < FREE_DAILY_TRANSLATIONS;

/** Counts a result that a pack gave to a free user. */
export function countOffline(stored: PhoneCount, operationId: string, moment: Moment): PhoneCount {
  const count = asOf(stored, moment);
  if (operationId in count.started) return count;
  return {
    ...count,
    unreported: [...new Set([...count.unreported, operationId])],
    started: { ...count.started, [operationId]: moment.now },
  };
}

/** The body for `POST /usage`, or null if there is nothing to report. */
export function pendingReport(count: PhoneCount, moment: Moment): UsageReport | null {
  const { day, unreported } = asOf(count, moment);
  return unreported.length ? { day, operationIds: unreported } : null;
}

/**
 * Takes the `usage` of a reply. `counted` names the operations that it includes: the one that was
 * translated, or those that were reported. The backend's day replaces a wrong one.
 */
export function acceptUsage(
  stored: PhoneCount,
  usage: Usage,
  moment: Moment,
  counted: string[] = [],
): PhoneCount {
  const count = asOf(stored, moment);
  const day = localDay({ ...moment, now: Date.parse(usage.resetsAt) - 1 });
  const unreported = day === count.day ? count.unreported : [];
  const fresh = usage.limit === null ? [] : counted.filter((id) => !unreported.includes(id));
  return {
    ...count,
    day,
    confirmed: usage.count,
    unreported: unreported.filter((id) => !counted.includes(id)),
    started: { ...Object.fromEntries(fresh.map((id) => [id, moment.now])), ...count.started },
  };
}
