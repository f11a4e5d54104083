export { useEntitlement } from './data/stores';
export { allowance, useMayTranslate, useUsage } from './logic/allowance';
export {
  askBeforeDowngrade,
  fetchEntitlement,
  inTurn,
  refreshEntitlement,
  reportOfflineUse,
  updateEntitlement,
} from './logic/refresh';
export { currentStanding, useIsPro, useNow, useStanding } from './logic/standing';
export { startEntitlement } from './logic/start';
export { LimitNotice, useResetSentence } from './ui/LimitNotice';
export { ProGate } from './ui/ProGate';
export { RemainingBadge } from './ui/RemainingBadge';
