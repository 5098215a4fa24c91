import type { TFunction } from 'i18next';
import { en } from './en';

const isKnown = (code: string): code is keyof typeof en.errors =>
  code in en.errors;

/** A newer server may send a code that this app has no words for. */
export const errorText = (t: TFunction, code = '') =>
  t(`errors.${isKnown(code) ? code : 'server_fault'}`);
