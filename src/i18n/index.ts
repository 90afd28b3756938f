import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {LANGUAGES, type Language} from '../domain/preferences';
import {de} from './locales/de';
import {en} from './locales/en';
import {es} from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const DEVICE_LOCALE = Intl.DateTimeFormat().resolvedOptions().locale;

export function getDeviceLanguage(): Language {
  return LANGUAGES.find(language => DEVICE_LOCALE.startsWith(language)) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  resources: {
    en: {translation: en},
    es: {translation: es},
    de: {translation: de},
  },
  initAsync: false,
  // React Native renders text as text, and a user's name must not be read as a nested key.
  interpolation: {escapeValue: false, skipOnVariables: true},
});
