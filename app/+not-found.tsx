export { NotFoundScreen as default } from '@/modules/shell';
