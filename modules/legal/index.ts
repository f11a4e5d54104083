export { PrivacyScreen, TermsScreen } from './ui/LegalScreens';
