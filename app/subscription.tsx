export { SubscriptionScreen as default } from '@/modules/billing';
