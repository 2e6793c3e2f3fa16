// Basic Latin, Latin-1 and the Latin Extended blocks. `ß` (U+00DF) is excluded,
// because its upper case is two letters and cannot be converted back.
const LATIN_LETTERS = /[a-zà-öø-ɏḀ-ỿ]+/g;

/** Upper-cases the Latin letters of `text`; other scripts keep their case. */
export function upperCaseLatin(text: string): string {
  return text.replace(LATIN_LETTERS, letters => letters.toUpperCase());
}
