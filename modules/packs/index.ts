export { usePacks } from './data/pack-store';
export { deleteAllPacks } from './logic/downloads';
export { offlineEngine, type OfflinePlan } from './logic/offline-engine';
export { readPhraseTables } from './logic/phrase-tables';
export { startPacks } from './logic/start-packs';
export { PacksScreen } from './ui/PacksScreen';
