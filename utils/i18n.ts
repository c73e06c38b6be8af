import { createInstance } from 'i18next';

import { en } from '@/constants/strings/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  nsSeparator: false,
  // React escapes for itself; escaping here would turn "Sam's" into an entity.
  interpolation: { escapeValue: false },
});
