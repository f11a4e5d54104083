import { FREE_DAILY_TRANSLATIONS } from '@/schemas/limits';
import type { Moment } from './day';
import { addText, NO_TEXT, type Fingerprint } from './distinct-text';
import {
  countToday,
  openCharge,
  OPERATION_CHARS,
  tidy,
  today,
  type Charge,
  type Ledger,
} from './ledger';

/** A running call renews its hold, so one that a killed backend left behind lapses this soon. */
export const HOLD_MS = 10_000;

export interface Call {
  id: string;
  operation: string;
  texts: string[];
  fingerprint: Fingerprint;
}

export type Reservation =
  /** `charge.counted` says that the call is already paid for; if not, settle or release it. */
  | { outcome: 'reserved'; ledger: Ledger; charge: Charge }
  /** The last translations of the day are held by running calls, which may yet fail. */
  | { outcome: 'wait'; firstLapseAt: number }
  | { outcome: 'limit' };

const withCharge = (ledger: Ledger, charge: Charge): Ledger => ({
  ...ledger,
  charges: ledger.charges.some(({ key }) => key === charge.key)
    ? ledger.charges.map((other) => (other.key === charge.key ? charge : other))
    : [...ledger.charges, charge],
});

const findCharge = (ledger: Ledger, { key }: Charge) =>
  ledger.charges.find((charge) => charge.key === key);

const heldBy = (charge: Charge, callId: string, now: number): Charge =>
  charge.counted ? charge : { ...charge, holds: { ...charge.holds, [callId]: now + HOLD_MS } };

export function reserve(stored: Ledger, call: Call, moment: Moment): Reservation {
  const ledger = tidy(stored, moment.now);
  const reserved = (unheld: Charge): Reservation => {
    const charge = heldBy(unheld, call.id, moment.now);
    return { outcome: 'reserved', ledger: withCharge(ledger, charge), charge };
  };

  const open = openCharge(ledger, call.operation, moment.now);
  if (open) {
    const text = addText(open.text, call.texts, call.fingerprint);
    const covered = open.text.chars < OPERATION_CHARS || text.chars === open.text.chars;
    if (covered) return reserved({ ...open, text });
  }

  if (countToday(ledger, moment) >= FREE_DAILY_TRANSLATIONS) return { outcome: 'limit' };
  const day = today(ledger, moment);
  const taken = ledger.charges.filter((charge) => charge.day === day);
  if (taken.length >= FREE_DAILY_TRANSLATIONS) {
    const lapses = taken.flatMap(({ holds }) => Object.values(holds));
    return { outcome: 'wait', firstLapseAt: Math.min(...lapses) };
  }
  return reserved({
    operation: call.operation,
    key: call.id,
    day,
    startedAt: moment.now,
    counted: false,
    holds: {},
    text: addText(NO_TEXT, call.texts, call.fingerprint),
  });
}

export function renew(ledger: Ledger, reserved: Charge, callId: string, now: number): Ledger {
  const charge = findCharge(ledger, reserved);
  return charge?.holds[callId] ? withCharge(ledger, heldBy(charge, callId, now)) : ledger;
}

/** Counts a reserved charge, also when its hold has lapsed meanwhile. */
export function settle(ledger: Ledger, reserved: Charge): Ledger {
  const charge = findCharge(ledger, reserved);
  // After a lapse, a retry or a report of the same operation may have taken its place.
  const replaced = ledger.charges.some(
    ({ operation, startedAt }) =>
      operation === reserved.operation && startedAt >= reserved.startedAt,
  );
  if (!charge && replaced) return ledger;
  return withCharge(ledger, { ...(charge ?? reserved), counted: true, holds: {} });
}

export function release(ledger: Ledger, reserved: Charge, callId: string, now: number): Ledger {
  const charge = findCharge(ledger, reserved);
  if (!charge?.holds[callId]) return ledger;
  return tidy(withCharge(ledger, { ...charge, holds: { ...charge.holds, [callId]: 0 } }), now);
}
