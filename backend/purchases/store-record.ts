import { entitlementOf } from '@/core/entitlement';
import { appStoreSubscription, type AppStoreRecord } from './app-store-record';
import { sandboxSubscription, type SandboxAccount } from './sandbox-account';

/** What is kept of one subscription, in its store's own terms. */
export type StoreRecord = SandboxAccount | AppStoreRecord;

export const entitlementFrom = (records: StoreRecord[], now: number) =>
  entitlementOf(
    records.map((record) =>
      record.store === 'sandbox' ? sandboxSubscription(record, now) : appStoreSubscription(record),
    ),
    now,
  );
