import { createHash, createHmac, randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Failure } from '@/backend/failure';
import type { Log } from '@/backend/log';
import * as rules from '@/core/usage';
import { FREE_DAILY_TRANSLATIONS } from '@/schemas/limits';
import type { Ledgers } from './ledgers';
import type { Caller, Meter } from './types';

const RENEW_MS = rules.HOLD_MS / 3;
const LOOK_AGAIN_MS = 250;

const randomId = () => randomBytes(9).toString('base64url');

// Only a hash of the operation id is stored, and the id itself keys the text's fingerprints. So
// nobody who reads the database can test a guess at what was translated.
const storedId = (operationId: string) =>
  createHash('sha256').update(operationId.toLowerCase()).digest('base64url').slice(0, 16);

const callOf = (operationId: string, texts: string[]): rules.Call => ({
  id: randomId(),
  operation: storedId(operationId),
  texts,
  fingerprint: (piece) =>
    createHmac('sha256', operationId.toLowerCase()).update(piece).digest('base64url').slice(0, 6),
});

export function createMeter(ledgers: Ledgers, log: Log): Meter {
  const momentOf = ({ utcOffset }: Caller) => ({ now: Date.now(), utcOffset });
  const usageOf = (caller: Caller, ledger: rules.Ledger) =>
    rules.usageOf(ledger, momentOf(caller), caller.isPro);
  const usage = async (caller: Caller) => usageOf(caller, await ledgers.read(caller.userId));
  const untilReset = (caller: Caller, ledger: rules.Ledger) => ({
    retryAfterSeconds: (Date.parse(usageOf(caller, ledger).resetsAt) - Date.now()) / 1000,
  });
  const dailyLimit = (caller: Caller, ledger: rules.Ledger) =>
    new Failure(
      'daily_limit',
      `You have used today's ${FREE_DAILY_TRANSLATIONS} free translations.`,
      untilReset(caller, ledger),
    );
  /** For changes whose failure must not hide the call's outcome. */
  const tryChange = (caller: Caller, change: (ledger: rules.Ledger) => rules.Ledger) =>
    ledgers.change(caller.userId, change).catch((error) => log.fault('Counting', error));

  async function reserve(caller: Caller, call: rules.Call, signal: AbortSignal) {
    let waitingFor: number | undefined;
    for (;;) {
      let reservation = { outcome: 'limit' } as rules.Reservation;
      const ledger = await ledgers.change(caller.userId, (stored) => {
        reservation = rules.reserve(stored, call, momentOf(caller));
        return reservation.outcome === 'reserved' ? reservation.ledger : stored;
      });
      if (reservation.outcome === 'reserved') return reservation;
      if (reservation.outcome === 'limit') throw dailyLimit(caller, ledger);
      // A hold that is renewed belongs to work that is going on. One that is not will lapse.
      waitingFor ??= reservation.firstLapseAt;
      if (reservation.firstLapseAt >= waitingFor + RENEW_MS) throw dailyLimit(caller, ledger);
      await sleep(LOOK_AGAIN_MS, undefined, { signal });
    }
  }

  return {
    usage,

    async spend(caller, { operationId, texts, signal, leftWithResult }, work) {
      if (caller.isPro) return { ...(await work()), usage: await usage(caller) };
      const call = operationId ? callOf(operationId, texts) : callOf(randomId(), []);
      const { charge, ledger } = await reserve(caller, call, signal);
      if (charge.counted) return { ...(await work()), usage: await usage(caller) };

      const release = () =>
        tryChange(caller, (now) => rules.release(now, charge, call.id, Date.now()));
      const settle = (now: rules.Ledger) => rules.settle(now, charge);
      const renew = () => tryChange(caller, (now) => rules.renew(now, charge, call.id, Date.now()));
      const renewing = setInterval(() => void renew(), RENEW_MS);
      try {
        const result = await work();
        signal.throwIfAborted();
        const after = result.unchanged
          ? await release()
          : await ledgers.change(caller.userId, settle);
        return { ...result, usage: usageOf(caller, after ?? ledger) };
      } catch (error) {
        await (leftWithResult?.() ? tryChange(caller, settle) : release());
        throw error;
      } finally {
        clearInterval(renewing);
      }
    },

    async admitPhoto(caller, operationId, read) {
      if (caller.isPro) return read();
      await ledgers.change(caller.userId, (ledger) => {
        const moment = momentOf(caller);
        const operation = operationId && storedId(operationId);
        if (!rules.mayTranslate(ledger, operation, moment)) throw dailyLimit(caller, ledger);
        const admitted = rules.addPhoto(ledger, moment);
        if (admitted) return admitted;
        const message = `Free use reads ${rules.FREE_DAILY_PHOTOS} photos a day. Try again tomorrow.`;
        throw new Failure('rate_limited', message, untilReset(caller, ledger));
      });
      return read().catch(async (error: unknown) => {
        await tryChange(caller, rules.removePhoto);
        throw error;
      });
    },

    async report(caller, { day, operationIds }) {
      if (caller.isPro) return usage(caller);
      const report = { day, operations: operationIds.map(storedId) };
      const ledger = await ledgers.change(caller.userId, (stored) =>
        rules.addReported(rules.tidy(stored, Date.now()), report, momentOf(caller)),
      );
      return usageOf(caller, ledger);
    },
  };
}
