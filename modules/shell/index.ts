export { AppRoot } from './ui/AppRoot';
export { NotFoundScreen } from './ui/NotFoundScreen';
export { TabBar } from './ui/TabBar';
