import { keepAppOffline } from '../data/keep-app-offline';
import { refreshPackList, usePacks } from '../data/pack-store';
import { prepareRuntime } from './downloads';

/** Call at launch: does, while there is a network, what will be needed when there is none. */
export function startPacks(): void {
  keepAppOffline();
  refreshPackList()
    .then(() => (Object.keys(usePacks.getState().ready).length ? prepareRuntime() : undefined))
    .catch(() => undefined);
}
