import { FONT_SIZE, LINE_HEIGHT } from '../geometry';

export interface FontFamily {
  /** The file name in assets/fonts/, without its style suffix. */
  name: string;
  fontSize: number;
  /** The height of a line that contains this family. */
  lineHeight: number;
  /** Every spacing glyph advances by `CHARACTER_WIDTH`. */
  isMonospaced: boolean;
  /** False when a glyph per character is correct for text without marks. */
  needsShaping: boolean;
}

interface ScriptFontFamily extends FontFamily {
  characters: RegExp;
}

export const COURIER: FontFamily = {
  name: 'CourierPrime',
  fontSize: FONT_SIZE,
  lineHeight: LINE_HEIGHT,
  isMonospaced: true,
  needsShaping: false,
};
/** Cyrillic, Greek, Hebrew, Vietnamese and symbols, at Courier's pitch. */
export const COUSINE: FontFamily = { ...COURIER, name: 'Cousine' };

const CHINESE_JAPANESE: FontFamily = {
  name: 'NotoSansSC',
  fontSize: FONT_SIZE,
  lineHeight: 15,
  isMonospaced: false,
  needsShaping: false,
};
const KOREAN: FontFamily = { ...CHINESE_JAPANESE, name: 'NotoSansKR' };
const EMOJI: FontFamily = {
  name: 'NotoEmoji',
  fontSize: 10,
  lineHeight: LINE_HEIGHT,
  isMonospaced: false,
  needsShaping: true,
};

// At 11 pt these letters match Courier's in size; their marks need a 16 pt line.
function defineScriptFamily(
  script: string,
  characters: RegExp,
): ScriptFontFamily {
  return {
    name: `NotoSans${script}`,
    fontSize: 11,
    lineHeight: 16,
    isMonospaced: false,
    needsShaping: true,
    characters,
  };
}

export const BENGALI = defineScriptFamily('Bengali', /[\u0980-\u09ff]/);
const DEVANAGARI = defineScriptFamily(
  'Devanagari',
  /[\u0900-\u097f\ua8e0-\ua8ff]/,
);
/** A price in English text must not make its line taller. */
const RUPEE_SIGN: FontFamily = { ...DEVANAGARI, lineHeight: LINE_HEIGHT };

export const SCRIPT_FONT_FAMILIES: readonly ScriptFontFamily[] = [
  defineScriptFamily(
    'Arabic',
    /[\u0600-\u06ff\u0750-\u077f\u08a0-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/,
  ),
  DEVANAGARI,
  BENGALI,
  defineScriptFamily('Gurmukhi', /[\u0a00-\u0a7f]/),
  defineScriptFamily('Gujarati', /[\u0a80-\u0aff]/),
  defineScriptFamily('Oriya', /[\u0b00-\u0b7f]/),
  defineScriptFamily('Tamil', /[\u0b80-\u0bff]/),
  defineScriptFamily('Telugu', /[\u0c00-\u0c7f]/),
  defineScriptFamily('Kannada', /[\u0c80-\u0cff]/),
  defineScriptFamily('Malayalam', /[\u0d00-\u0d7f]/),
  defineScriptFamily('Sinhala', /[\u0d80-\u0dff]/),
  defineScriptFamily('Thai', /[\u0e00-\u0e7f]/),
];

const HANGUL = /[\u1100-\u11ff\u3130-\u318f\uac00-\ud7ff]/;
const HAN_AND_KANA =
  /[\u2e80-\u9fff\uf900-\ufaff\ufe30-\ufe6f\uff00-\uffef\u{20000}-\u{3ffff}]/u;
const SYMBOL = /[\u2000-\u2e7f]/;
const PICTOGRAPH = /[\u{1f000}-\u{1faff}]/u;

// The complement of the characters that all four Courier Prime faces have.
const NON_COURIER_CHARACTER =
  /[^ -~\u00a0-\u00ac\u00ae-\u0137\u0139-\u0148\u014a-\u017e\u0218-\u021b\u1e80-\u1e85\u2011\u2013\u2014\u2018-\u201a\u201c-\u201e\u2020-\u2022\u2026\u2030\u2032\u2033\u2039\u203a\u20a9\u20ac\u2122\u2212]/;

/** Such text is measured by its length, with no font loaded. */
export function isCourierText(text: string): boolean {
  return !NON_COURIER_CHARACTER.test(text);
}

/** Lists the families that may have a non-Courier `character`, best first. */
export function getCandidateFamilies(character: string): FontFamily[] {
  const scriptFamily = SCRIPT_FONT_FAMILIES.find(family =>
    family.characters.test(character),
  );
  if (scriptFamily) {
    return [scriptFamily];
  }
  if (character === '₹') {
    return [RUPEE_SIGN];
  }
  if (HANGUL.test(character)) {
    return [KOREAN];
  }
  if (HAN_AND_KANA.test(character)) {
    return [CHINESE_JAPANESE, KOREAN];
  }
  if (PICTOGRAPH.test(character)) {
    return [EMOJI];
  }
  return SYMBOL.test(character)
    ? [COUSINE, EMOJI, CHINESE_JAPANESE]
    : [COUSINE];
}

export interface FontStyle {
  bold: boolean;
  italic: boolean;
}

/** Only Courier has styled faces; the PDF writer synthesizes the others. */
export function getFaceName(family: FontFamily, style?: FontStyle): string {
  if (family !== COURIER || !style) {
    return `${family.name}-Regular`;
  }
  if (style.bold) {
    return style.italic ? 'CourierPrime-BoldItalic' : 'CourierPrime-Bold';
  }
  return style.italic ? 'CourierPrime-Italic' : 'CourierPrime-Regular';
}
