import { AppState } from 'react-native';
import { proUntil } from '@/core/entitlement';
import { MINUTE_MS, phoneUsage } from '@/core/usage';
import { useIdentity } from '@/lib/api';
import { isOnline, useConnection } from '@/lib/connection';
import { readMoment, useAskedAt, useClock, useCount, useEntitlement } from '../data/stores';
import { refreshEntitlement } from './refresh';

let timer: ReturnType<typeof setTimeout> | undefined;

/** Wakes at midnight and at expiry, and each minute in case the phone's clock or zone was changed. */
function keepTime(): void {
  const moment = readMoment();
  const expiry = proUntil(useEntitlement.getState().entitlement);
  if (expiry <= moment.now && useAskedAt.getState() < expiry) void refreshEntitlement();
  const midnight = Date.parse(phoneUsage(useCount.getState(), moment).resetsAt);
  const waits = [expiry, midnight].map((time) => time - moment.now).filter((ms) => ms > 0);
  clearTimeout(timer);
  timer = setTimeout(keepTime, Math.min(MINUTE_MS, ...waits));
}

function catchUp(): void {
  keepTime();
  void refreshEntitlement();
}

/** Resolves once the cache has loaded. It never waits for the backend. */
export async function startEntitlement(): Promise<void> {
  await Promise.all([useEntitlement.loaded, useCount.loaded, useClock.loaded]);
  catchUp();
  useEntitlement.subscribe(keepTime);
  AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  useConnection.subscribe(() => isOnline() && catchUp());
  useIdentity.subscribe((now, before) => now.renewals > before.renewals && catchUp());
}
