export { TabBar as default } from '@/modules/shell';
