export const LANGUAGE_CODES = ['ta', 'te', 'kn', 'ml', 'hi'] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export interface Language {
  nativeName: string;
  /** The letter that stands for the language on the typing toggle. */
  firstLetter: string;
  /** The first code point of the Unicode block of the language's script. */
  blockStart: number;
}

export const LANGUAGES: Record<LanguageCode, Language> = {
  ta: { nativeName: 'தமிழ்', firstLetter: 'த', blockStart: 0x0b80 },
  te: { nativeName: 'తెలుగు', firstLetter: 'తె', blockStart: 0x0c00 },
  kn: { nativeName: 'ಕನ್ನಡ', firstLetter: 'ಕ', blockStart: 0x0c80 },
  ml: { nativeName: 'മലയാളം', firstLetter: 'മ', blockStart: 0x0d00 },
  hi: { nativeName: 'हिन्दी', firstLetter: 'हि', blockStart: 0x0900 },
};

/** Returns the path of the language's word list, relative to `assets/`. */
export function getWordListPath(language: LanguageCode): string {
  return `word-lists/${language}.bin`;
}
