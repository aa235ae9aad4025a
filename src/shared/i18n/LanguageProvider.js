import { useLocales } from 'expo-localization';
import { useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { usePreferences } from '../state/preferences';
import { i18n, LANGUAGES } from '.';

export function LanguageProvider({ children }) {
  const preferences = usePreferences();
  const deviceLocale = useLocales().find((locale) => LANGUAGES.includes(locale.languageCode));
  const language =
    preferences.language === 'system' ? (deviceLocale?.languageCode ?? 'en') : preferences.language;

  // Applied before the first render, so that text captured in a child's initial state is right.
  useState(() => i18n.changeLanguage(language));
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
