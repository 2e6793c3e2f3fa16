import type { Font } from 'fontkit';

import { CHARACTER_WIDTH, LINE_HEIGHT } from '../geometry';
import {
  COURIER,
  COUSINE,
  type FontFamily,
  getCandidateFamilies,
  getFaceName,
  isCourierText,
} from './fontFamilies';
import { importFontkit } from './importFontkit';
import { COMBINING_MARK, shapeSegment, type TextSegment } from './shapeSegment';

export type AssetReader = (assetPath: string) => Promise<Uint8Array>;

export interface TextSize {
  width: number;
  height: number;
}

/** In code units, because a word's glyphs grow with its length: about 50,000 words. */
const MAX_CACHED_LENGTH = 400_000;
// Normalization is quadratic in a run of marks, so it is applied to short pieces.
const TEXT_PIECE = /[^ ]{1,256}/gu;
const INVISIBLE_CHARACTER = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/u;
const JOINER = /[\u200c\u200d]/;
// All North Indian scripts use Devanagari's dandas.
const DANDA = /[\u0964\u0965]/;

/** Loads the bundled fonts on demand, and measures and shapes text with them. */
export class FontLibrary {
  private readonly pendingFaces = new Map<string, Promise<Font>>();
  private readonly faces = new Map<string, Font>();
  /** Null marks a character that no bundled font has. */
  private readonly familyByCharacter = new Map<string, FontFamily | null>();
  private readonly segmentsByWord = new Map<string, TextSegment[]>();
  private cachedLength = 0;

  constructor(private readonly readAsset: AssetReader) {}

  loadFace(faceName: string): Promise<Font> {
    let face = this.pendingFaces.get(faceName);
    if (!face) {
      face = this.readFace(faceName).catch(error => {
        this.pendingFaces.delete(faceName);
        throw error;
      });
      this.pendingFaces.set(faceName, face);
    }
    return face;
  }

  /** Throws unless `loadFace(faceName)` has resolved. */
  getFace(faceName: string): Font {
    const face = this.faces.get(faceName);
    if (!face) {
      throw new Error(`Font face ${faceName} is not loaded`);
    }
    return face;
  }

  /**
   * Loads the fonts that measuring and shaping `text` require, and returns its
   * visible characters that no bundled font has.
   */
  async loadFontsForText(text: string): Promise<string[]> {
    const missingCharacters = [];
    const composedText = text.replace(TEXT_PIECE, piece =>
      piece.normalize('NFC'),
    );
    for (const character of new Set(text + composedText)) {
      if (!this.familyByCharacter.has(character)) {
        this.familyByCharacter.set(character, await this.findFamily(character));
      }
      if (
        this.familyByCharacter.get(character) === null &&
        !INVISIBLE_CHARACTER.test(character)
      ) {
        missingCharacters.push(character);
      }
    }
    return missingCharacters;
  }

  measureText(text: string): TextSize {
    if (isCourierText(text)) {
      return { width: text.length * CHARACTER_WIDTH, height: LINE_HEIGHT };
    }
    const words = text.split(' ');
    let width = (words.length - 1) * CHARACTER_WIDTH;
    let height = LINE_HEIGHT;
    for (const word of words) {
      for (const segment of this.shapeWord(word)) {
        width += segment.width;
        height = Math.max(height, segment.family.lineHeight);
      }
    }
    return { width, height };
  }

  /** Returns the segments of `word`, which has no spaces, in logical order. */
  shapeWord(word: string): readonly TextSegment[] {
    let segments = this.segmentsByWord.get(word);
    if (!segments) {
      segments = this.splitByFamily(word.normalize('NFC')).map(
        ({ text, family }) => this.createSegment(text, family),
      );
      if (this.cachedLength >= MAX_CACHED_LENGTH) {
        this.segmentsByWord.clear();
        this.cachedLength = 0;
      }
      this.cachedLength += word.length;
      this.segmentsByWord.set(word, segments);
    }
    return segments;
  }

  private async readFace(faceName: string): Promise<Font> {
    const [fontkit, bytes] = await Promise.all([
      importFontkit(),
      this.readAsset(`fonts/${faceName}.ttf`),
    ]);
    // The bundled files are single fonts, never collections.
    const face = fontkit.create(bytes) as Font;
    this.faces.set(faceName, face);
    return face;
  }

  private async findFamily(character: string): Promise<FontFamily | null> {
    if (isCourierText(character)) {
      return COURIER;
    }
    if (INVISIBLE_CHARACTER.test(character)) {
      return null;
    }
    for (const family of getCandidateFamilies(character)) {
      await this.loadFace(getFaceName(family));
      if (this.hasGlyph(family, character)) {
        return family;
      }
    }
    return null;
  }

  private hasGlyph(family: FontFamily, character: string): boolean {
    return this.getFace(getFaceName(family)).hasGlyphForCodePoint(
      character.codePointAt(0)!,
    );
  }

  private continuesSegment(family: FontFamily, character: string): boolean {
    if (family === COURIER) {
      return false;
    }
    if (JOINER.test(character)) {
      return family.needsShaping;
    }
    return (
      !INVISIBLE_CHARACTER.test(character) &&
      (DANDA.test(character) || COMBINING_MARK.test(character)) &&
      this.hasGlyph(family, character)
    );
  }

  private splitByFamily(word: string): { text: string; family: FontFamily }[] {
    const characters = Array.from(word);
    // A word such as "Nguyễn" is set in one typeface, not two.
    const usesCousine = characters.some(
      character => this.familyByCharacter.get(character) === COUSINE,
    );
    const parts: { text: string; family: FontFamily }[] = [];
    for (const character of characters) {
      const previous = parts.at(-1);
      if (previous && this.continuesSegment(previous.family, character)) {
        previous.text += character;
      } else if (!INVISIBLE_CHARACTER.test(character)) {
        let family = this.familyByCharacter.get(character) ?? COURIER;
        if (
          usesCousine &&
          isCourierText(character) &&
          /\p{L}/u.test(character)
        ) {
          family = COUSINE;
        }
        if (previous?.family === family) {
          previous.text += character;
        } else {
          parts.push({ text: character, family });
        }
      }
    }
    return parts;
  }

  private createSegment(text: string, family: FontFamily): TextSegment {
    if (family !== COURIER) {
      return shapeSegment(text, family, this.getFace(getFaceName(family)));
    }
    const width = Array.from(text).length * CHARACTER_WIDTH;
    return { family, text, width, glyphs: [], isRightToLeft: false };
  }
}
