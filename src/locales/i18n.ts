// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import 'intl-pluralrules';

import i18next from 'i18next';

import { englishResources } from './resources';
import { formatCount } from '../lib/format-number';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

/** The initialized default instance. Components use `useTranslation`; services call `i18n.t`. */
export const i18n = i18next;

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // Strings are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

// The built-in format follows `lng`, while the sizes and dates beside a count follow the device.
i18n.services.formatter?.add('number', (count: number) => formatCount(count));
