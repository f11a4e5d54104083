export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** An instant, and the minutes east of UTC at which it is seen. */
export interface Moment {
  now: number;
  utcOffset: number;
}

/** The local date as YYYY-MM-DD, which sorts as text. */
export const localDay = ({ now, utcOffset }: Moment): string =>
  new Date(now + utcOffset * MINUTE_MS).toISOString().slice(0, 10);

export const endOfDay = (day: string, utcOffset: number): number =>
  Date.parse(day) + DAY_MS - utcOffset * MINUTE_MS;
