import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React draws every value as text already.
  interpolation: { escapeValue: false },
});

type WithoutPlural<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
export type Translate<Strings> = (
  key: WithoutPlural<keyof Strings & string>,
  values?: Record<string, string | number>,
) => string;

/** Registers a feature's English strings. Components call `useT`; other code calls `t`. */
export function defineStrings<Strings extends Record<string, string>>(
  namespace: string,
  english: Strings,
) {
  i18n.addResourceBundle('en', namespace, english);
  return {
    t: i18n.getFixedT(null, namespace) as Translate<Strings>,
    useT: () => useTranslation(namespace).t as Translate<Strings>,
  };
}
