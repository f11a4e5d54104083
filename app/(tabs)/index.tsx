export { TranslateScreen as default } from '@/modules/translator';
