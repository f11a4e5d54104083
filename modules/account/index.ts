export { startAccount } from './logic/account';
export { AccountRows } from './ui/AccountRows';
export { SignInForm } from './ui/SignInForm';
export { SignInScreen } from './ui/SignInScreen';
