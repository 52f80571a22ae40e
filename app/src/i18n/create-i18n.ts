// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import type { Locale } from '@wind-band/contract/fields';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import { NAMESPACES } from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] };
  }
}

function collectResources(locale: Locale): ResourceLanguage {
  return Object.fromEntries(Object.entries(NAMESPACES).map(([name, translations]) => [name, translations[locale]]));
}

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    resources: { ja: collectResources('ja'), en: collectResources('en') },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
