/**
 * Maps Latin letters to their readings, separated by spaces. A reading is
 * native text and, after a colon, a cost: about −ln of how often writers spell
 * it this way. `^` and `$` in a key match the start and the end of the word.
 *
 * A reading that ends in a consonant leaves its vowel to the next rule. A vowel
 * is written as its independent letter. `-` is the reading of silent letters.
 * A lone virama applies only after a consonant.
 *
 * Tables that several languages share are in Devanagari, and are moved to each
 * script by Unicode block offset.
 */
export type RuleTable = Readonly<Record<string, string>>;

export interface LanguageRules {
  /** The readings of all tables apply; the last table sets a repeated cost. */
  tables: readonly RuleTable[];
  /** The cost of an inherent vowel that is not typed, between two consonants. */
  medialSchwaCost: number;
  /** The same at the end of a word. */
  finalSchwaCost: number;
  /** The cost of a virama at the end of a word. */
  finalViramaCost: number;
}
