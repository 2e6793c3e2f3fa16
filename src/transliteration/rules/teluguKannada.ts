import { CONSONANTS, DRAVIDIAN_CONSONANTS } from './consonants';
import type { LanguageRules } from './types';
import { DRAVIDIAN_VOWELS, VOWELS } from './vowels';

/** The two languages have the same sounds, and writers spell them alike. */
export const TELUGU_KANNADA_RULES: LanguageRules = {
  tables: [VOWELS, DRAVIDIAN_VOWELS, CONSONANTS, DRAVIDIAN_CONSONANTS],
  medialSchwaCost: 4.5,
  finalSchwaCost: 4,
  finalViramaCost: 0,
};
