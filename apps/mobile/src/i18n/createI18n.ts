import { createInstance, type i18n } from 'i18next';

import { strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof strings };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  // With inline resources and `initAsync: false`, `init` completes before it returns.
  void instance.init({
    lng: 'en-GB',
    resources: { 'en-GB': { translation: strings } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
