import type { TextDirection } from './types';

// The letters and marks of the Hebrew and Arabic blocks, without their digits.
const RIGHT_TO_LEFT_LETTER =
  /[\u0590-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /\p{L}/gu;

export function hasRightToLeftLetter(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(text);
}

/**
 * A paragraph runs right to left when its first letter does, or when most of
 * its letters do, as after an opening `OK` or `INT.`.
 */
export function getBaseDirection(text: string): TextDirection {
  if (!hasRightToLeftLetter(text)) {
    return 'ltr';
  }
  const letters = text.match(LETTER) ?? [];
  const rightToLeftCount = letters.filter(hasRightToLeftLetter).length;
  return hasRightToLeftLetter(letters[0] ?? '') ||
    rightToLeftCount > letters.length / 2
    ? 'rtl'
    : 'ltr';
}
