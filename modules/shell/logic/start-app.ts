import { watchBackend } from '@/lib/api/watch-backend';
import { isOnline, useConnection } from '@/lib/connection';
import { reportError } from '@/lib/crash-reports';
import { loadFonts } from '@/lib/fonts';
import { startAccount } from '@/modules/account';
import { startBilling } from '@/modules/billing';
import { startEntitlement } from '@/modules/entitlement';
import { startKeyboardSync } from '@/modules/keyboard';
import { startPacks } from '@/modules/packs';
import { refreshCatalogue, useCatalogue } from '@/state/catalogue';
import { useSettings } from '@/state/settings';

let starting: Promise<void> | undefined;

async function start(): Promise<void> {
  watchBackend();
  void refreshCatalogue();
  useConnection.subscribe(() => isOnline() && void refreshCatalogue());
  await Promise.all([
    useSettings.loaded,
    useCatalogue.loaded,
    startEntitlement(),
    loadFonts().catch(reportError),
  ]);
  startBilling();
  void startAccount();
  startKeyboardSync();
  startPacks();
}

/** Resolves once what is stored on the device has loaded. It never waits for the backend. */
export const startApp = (): Promise<void> => (starting ??= start());
