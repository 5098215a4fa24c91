const SPACE_BEFORE_SHORT_LAST_WORD = / (?=\S{1,6}$)/;

/** Joins a short last word, such as a Mongolian question particle, to the previous word with a no-break space. */
export const preventOrphan = (text: string) =>
  text.replace(SPACE_BEFORE_SHORT_LAST_WORD, '\u00A0');
