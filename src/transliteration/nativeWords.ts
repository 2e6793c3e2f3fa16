const NATIVE_WORD = /[\u0900-\u0963\u0b80-\u0d7f\u200c\u200d]+/g;
const JOINERS = /[\u200c\u200d]/g;

/** Consonant + virama + ZWJ, the spelling of a chillu before Unicode 5.1. */
const LEGACY_CHILLU = /([ണനരലള])\u0d4d\u200d/g;
const CHILLUS: Record<string, string> = {
  ണ: 'ൺ',
  ന: 'ൻ',
  ര: 'ർ',
  ല: 'ൽ',
  ള: 'ൾ',
};

/**
 * Returns the words of `text` that are in one of the five scripts, in the
 * encoding that candidates have: NFC, current Malayalam forms, no joiners.
 */
export function extractNativeWords(text: string): string[] {
  return (text.match(NATIVE_WORD) ?? []).map(word =>
    word
      .replace(LEGACY_CHILLU, (_, consonant: string) => CHILLUS[consonant])
      .replace(JOINERS, '')
      .normalize('NFC')
      .replace(/ൻ\u0d4d?റ/g, 'ന്റ')
      .replace(/\u0d4c/g, '\u0d57'),
  );
}
