import { LANGUAGES, type LanguageCode } from './languages';

// A symbol is a character's offset in its script's Unicode block. The five
// blocks have 128 code points and give the same offset to the same sound.

/** Marks the start and the end of a word. No letter has offset 0. */
export const BOUNDARY_SYMBOL = 0;

export function encodeSymbols(text: string, language: LanguageCode): number[] {
  const { blockStart } = LANGUAGES[language];
  return Array.from(text, character => character.charCodeAt(0) - blockStart);
}

export function decodeSymbols(
  symbols: readonly number[],
  language: LanguageCode,
): string {
  const { blockStart } = LANGUAGES[language];
  return String.fromCharCode(...symbols.map(symbol => symbol + blockStart));
}
