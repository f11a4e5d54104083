export { TermsScreen as default } from '@/modules/legal';
