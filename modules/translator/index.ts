export { editText } from './logic/typing';
export { TranslateScreen } from './ui/TranslateScreen';
