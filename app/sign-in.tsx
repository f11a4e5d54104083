export { SignInScreen as default } from '@/modules/account';
