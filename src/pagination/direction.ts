import type { TextDirection } from './types';

// The letters and marks of the Hebrew and Arabic blocks, without their digits.
const RIGHT_TO_LEFT_LETTER =
  /[\u0590-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /\p{L}/u;

export function hasRightToLeftLetter(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(text);
}

/** A paragraph takes the direction of its first letter. */
export function getBaseDirection(text: string): TextDirection {
  return hasRightToLeftLetter(text) &&
    hasRightToLeftLetter(LETTER.exec(text)?.[0] ?? '')
    ? 'rtl'
    : 'ltr';
}
