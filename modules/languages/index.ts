export { flagOf, labelOf, pairLabel } from './logic/language-options';
export { LanguageBar } from './ui/LanguageBar';
export { LanguageList, LanguagePicker } from './ui/LanguageList';
