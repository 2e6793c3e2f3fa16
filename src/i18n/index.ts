import { createInstance, type i18n } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(): i18n {
  const instance = createInstance({
    lng: 'en',
    resources: { en },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text. A script's title must not be parsed for `{{` or `$t(`.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  void instance.init();
  return instance;
}
