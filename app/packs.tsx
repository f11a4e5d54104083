export { PacksScreen as default } from '@/modules/packs';
