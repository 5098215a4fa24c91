import type { Locale } from '@unaga/core';
import { createInstance, type ParseKeys } from 'i18next';
import { en } from './en';
import { mn } from './mn';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TextKey = ParseKeys;

/** Every key under a `say` is spoken, has a Mongolian clip, and has nothing filled in. */
export type SpokenLine = Extract<TextKey, `${string}.say.${string}`>;

export const translations: Record<Locale, typeof en> = { en, mn };

export function createTranslator(locale: Locale) {
  const translator = createInstance();
  void translator.init({
    lng: locale,
    resources: {
      en: { translation: translations.en },
      mn: { translation: translations.mn },
    },
    initAsync: false,
    // React never reads text as markup.
    interpolation: { escapeValue: false },
  });
  return translator;
}
