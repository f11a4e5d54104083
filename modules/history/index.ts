export { HistoryScreen } from './ui/HistoryScreen';
export { RecentTranslations } from './ui/RecentTranslations';
