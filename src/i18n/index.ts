import { createInstance } from 'i18next';

import { course } from './en/course';
import { legal } from './en/legal';
import { player } from './en/player';
import { reference } from './en/reference';
import { settings } from './en/settings';
import { words } from './en/words';

const translation = { ...course, ...player, ...words, ...reference, ...settings, legal };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
