import type { Locale } from '@unaga/core';
import type { NativeConfig } from 'react-native-config';

export function apiUrlFrom({ API_URL = '' }: NativeConfig, isDebug: boolean) {
  const address = API_URL.trim().replace(/\/+$/, '');
  if (!(isDebug ? /^https?:\/\/\S+$/i : /^https:\/\/\S+$/i).test(address)) {
    throw new Error(
      "Set API_URL in client/.env to the server's address, with https:// for a release, and build again.",
    );
  }
  return address;
}

/** Many phones in Mongolia are set to English for want of a choice, so the region counts as well as the language. */
export const localeFrom = (languageTag: string): Locale =>
  /\bmn\b/i.test(languageTag) ? 'mn' : 'en';
