import * as z from 'zod';
import { useConnection, watchNetwork } from '@/lib/connection';
import { request } from './request';

const PROBE_INTERVAL_MS = 5_000;
const healthSchema = z.object({ status: z.literal('ok') });

/** Follows the network and, while the backend does not answer, asks it until it does. */
export function watchBackend(): () => void {
  const probe = () => {
    if (useConnection.getState().backendAnswers) return;
    request('/health', { reply: healthSchema }).catch(() => undefined);
  };
  const timer = setInterval(probe, PROBE_INTERVAL_MS);
  const stopNetwork = watchNetwork();
  const stopProbing = useConnection.subscribe((now, before) => {
    if (now.hasNetwork && !before.hasNetwork) probe();
  });
  return () => {
    clearInterval(timer);
    stopNetwork();
    stopProbing();
  };
}
