import { flattenObject, isString, pickBy } from 'es-toolkit';

type Texts = Record<string, string>;

/** Every string of one language, by its full key. */
export const textsOf = (language: object) =>
  pickBy(flattenObject(language), isString) as Texts;

export const spokenLinesOf = (language: object) =>
  pickBy(textsOf(language), (_, key) => key.includes('.say.')) as Texts;
