export { AppRoot as default } from '@/modules/shell';
export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';
