export { PaywallScreen as default } from '@/modules/billing';
