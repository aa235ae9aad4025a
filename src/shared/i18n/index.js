// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import * as en from './locales/en';
import * as pt from './locales/pt';

export const LANGUAGES = ['en', 'pt'];

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } }, pt: { translation: { ...pt } } },
  initAsync: false,
  // React Native renders text literally, so values need no HTML escaping.
  interpolation: { escapeValue: false },
});
