import { entitlementOf } from '@/core/entitlement';
import { sandboxSubscription, type SandboxAccount } from './sandbox-account';

/** What is kept of one subscription, in its store's own terms. */
export type StoreRecord = SandboxAccount;

export const entitlementFrom = (records: StoreRecord[], now: number) =>
  entitlementOf(
    records.map((record) => sandboxSubscription(record, now)),
    now,
  );
