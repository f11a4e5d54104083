export { SandboxScreen as default } from '@/modules/billing';
