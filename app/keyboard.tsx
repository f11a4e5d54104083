export { KeyboardSetupScreen as default } from '@/modules/keyboard';
