export { PrivacyScreen as default } from '@/modules/legal';
