import { syncClock } from '@/core/entitlement';
import { acceptUsage, pendingReport } from '@/core/usage';
import { ApiError, callAsUser } from '@/lib/api';
import { reportError } from '@/lib/crash-reports';
import {
  entitlementReplySchema,
  entitlementSchema,
  type EntitlementReply,
} from '@/schemas/entitlement';
import { usageSchema, type Usage } from '@/schemas/usage';
import { readMoment, useAskedAt, useClock, useCount, useEntitlement } from '../data/stores';

type StoreCheck = () => Promise<EntitlementReply | null>;

let checkStore: StoreCheck = async () => null;
let lastTurn: Promise<unknown> = Promise.resolve();
let waitingRefresh: Promise<void> | undefined;

/** Before Pro is taken away, `check` may show the backend a purchase that it does not know of. */
export function askBeforeDowngrade(check: StoreCheck): void {
  checkStore = check;
}

/** Calls that change or read who has Pro go one at a time, so an old reply never undoes a new one. */
export function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(task);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

export function takeUsage(usage: Usage, counted: string[] = []): void {
  useCount.setState(acceptUsage(useCount.getState(), usage, readMoment(), counted), true);
}

/** Caches the reply of `ask`. Resolves once it is on disk. */
export const updateEntitlement = (ask: () => Promise<EntitlementReply>) =>
  inTurn(async () => {
    const { confirmed } = useCount.getState();
    const reply = await ask();
    useClock.setState(syncClock(reply.serverTime, Date.now()));
    useEntitlement.setState({ entitlement: entitlementSchema.parse(reply) });
    // A translation that ended meanwhile brought a newer count.
    if (useCount.getState().confirmed === confirmed) takeUsage(reply.usage);
    await useEntitlement.saved();
    return reply;
  });

export async function reportOfflineUse(): Promise<void> {
  const report = pendingReport(useCount.getState(), readMoment());
  if (!report) return;
  takeUsage(await callAsUser('/usage', { body: report, reply: usageSchema }), report.operationIds);
}

/** Asks the backend now, and throws if it does not answer. */
export const fetchEntitlement = (): Promise<EntitlementReply> =>
  updateEntitlement(async () => {
    waitingRefresh = undefined;
    await reportOfflineUse();
    const reply = await callAsUser('/entitlement', { reply: entitlementReplySchema });
    const losesPro = !reply.isPro && useEntitlement.getState().entitlement?.isPro;
    return (losesPro && (await checkStore())) || reply;
  });

/** Never fails: without an answer, the cache stays as it is. */
export const refreshEntitlement = (): Promise<void> =>
  (waitingRefresh ??= fetchEntitlement()
    .catch((error: unknown) => error instanceof ApiError || reportError(error))
    .then(() => useAskedAt.setState(useClock.getState().latest)));
