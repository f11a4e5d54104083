import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import type { Caller } from '@/backend/accounts/types';
import type { Config } from '@/backend/config';
import { Failure } from '@/backend/failure';
import type { Database } from '@/backend/store';
import { users } from '@/backend/store/auth-tables';
import { formerIds } from '@/backend/store/product-tables';
import { claim, grantsPro, type Person } from '@/core/entitlement';
import { planSchema } from '@/schemas/entitlement';
import {
  appStoreSubscription,
  mergeRecords,
  notificationSchema,
  renewalSchema,
  transactionSchema,
  type AppStoreRecord,
} from './app-store-record';
import { changeHolding, ownedByOther, personOf, type Holding } from './holdings';
import { readSigned } from './signed-data';

interface Receipt {
  signedTransaction: string;
  signedRenewalInfo?: string;
}

const refusal = (message: string) => new Failure('invalid_receipt', message);
const isActive = (record: AppStoreRecord, now: number) =>
  grantsPro(appStoreSubscription(record), now);

const rowOf = (initial: AppStoreRecord) => {
  const { environment, originalTransactionId } = initial.transaction;
  return { id: `app_store:${environment}:${originalTransactionId}`, initial };
};

function readRoot(file: string): X509Certificate {
  try {
    return new X509Certificate(readFileSync(file));
  } catch (cause) {
    throw new Error(`APP_STORE_ROOT_CERTIFICATE: ${file} is not a readable certificate.`, {
      cause,
    });
  }
}

async function findBuyer(tx: Database, token: string | undefined): Promise<Person | undefined> {
  if (!token) return undefined;
  const [former] = await tx.select().from(formerIds).where(eq(formerIds.id, token));
  const [buyer] = await tx
    .select({ id: users.id, anonymous: users.isAnonymous })
    .from(users)
    .where(eq(users.id, former?.userId ?? token));
  return buyer;
}

/** Takes in news. The buyer whom it names owns what has no owner, or was bought anew after a lapse. */
async function learn(known: Holding<AppStoreRecord>, news: AppStoreRecord, tx: Database) {
  const record = mergeRecords(known.record, news);
  const { appAccountToken, purchaseDate } = record.transaction;
  const boughtAnew =
    appAccountToken !== known.record.transaction.appAccountToken &&
    !isActive(known.record, purchaseDate);
  const buyer = (boughtAnew || !known.holders.owner) && (await findBuyer(tx, appAccountToken));
  if (!buyer) return { record, holders: known.holders };
  const guests = boughtAnew ? [] : known.holders.guests.filter((id) => id !== buyer.id);
  return { record, holders: { owner: buyer, guests } };
}

function whyRefused(shown: AppStoreRecord, known: AppStoreRecord, now: number): Failure | null {
  if (known.transaction.revocationDate) return refusal('This purchase was refunded.');
  const isCurrent = shown.transaction.transactionId === known.transaction.transactionId;
  const valid = isActive(known, now) && (isCurrent || isActive(shown, now));
  return valid ? null : refusal('This receipt has expired.');
}

export function createAppStore(db: Database, config: Config, rootFile: string) {
  const root = readRoot(rootFile);
  const products = {
    weekly: config.APP_STORE_WEEKLY_PRODUCT,
    annual: config.APP_STORE_ANNUAL_PRODUCT,
  };

  /** Null for another of this app's products. */
  async function readReceipt(receipt: Receipt): Promise<AppStoreRecord | null> {
    const transaction = await readSigned(receipt.signedTransaction, root, transactionSchema);
    if (transaction.bundleId !== config.APP_ID) throw refusal('This receipt is for another app.');
    const plan = planSchema.options.find((name) => products[name] === transaction.productId);
    if (!plan) return null;
    const renewal = receipt.signedRenewalInfo
      ? await readSigned(receipt.signedRenewalInfo, root, renewalSchema)
      : null;
    const matches = (field: 'originalTransactionId' | 'environment') =>
      !renewal || renewal[field] === transaction[field];
    if (!matches('originalTransactionId') || !matches('environment')) {
      throw refusal('The renewal information is for another subscription.');
    }
    return { store: 'app_store', version: 1, transaction: { ...transaction, plan }, renewal };
  }

  async function purchase(caller: Caller, receipt: Receipt & { transfer?: boolean }) {
    const shown = await readReceipt(receipt);
    if (!shown) throw refusal('This receipt is not for one of the Pro plans.');
    // What a refused receipt tells, such as a refund, is kept all the same.
    const { refused } = await changeHolding(db, rowOf(shown), async (known, tx) => {
      const { record, holders } = await learn(known, shown, tx);
      const claimed = claim(holders, personOf(caller), receipt.transfer);
      const refused = whyRefused(shown, record, Date.now()) ?? (claimed ? null : ownedByOther());
      return { record, holders: claimed && !refused ? claimed : holders, refused };
    });
    if (refused) throw refused;
  }

  /** Every kind of notification carries the subscription's state, so the kind is not needed. */
  async function notify(signedPayload: string) {
    const { data } = await readSigned(signedPayload, root, notificationSchema);
    if (!data?.signedTransactionInfo) return;
    const news = await readReceipt({ ...data, signedTransaction: data.signedTransactionInfo });
    if (news) await changeHolding(db, rowOf(news), (known, tx) => learn(known, news, tx));
  }

  return { purchase, notify };
}
