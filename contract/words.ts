import { createInstance } from 'i18next';
import { en } from './words/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The one catalogue behind the app, the server and the command. */
export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Words are plain text here. Whatever puts them into markup escapes them.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
