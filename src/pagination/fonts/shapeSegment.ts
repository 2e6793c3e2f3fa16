import type { Font, GlyphRun } from 'fontkit';

import { hasRightToLeftLetter } from '../direction';
import { CHARACTER_WIDTH } from '../geometry';
import { BENGALI, type FontFamily } from './fontFamilies';

/** Lengths are in points; `yOffset` points up. */
export interface ShapedGlyph {
  id: number;
  /** The characters that the glyph stands for, in logical order. */
  text: string;
  advance: number;
  xOffset: number;
  yOffset: number;
}

/** A part of a word that is set in one font family. */
export interface TextSegment {
  family: FontFamily;
  text: string;
  width: number;
  /** Left to right. Empty for Courier, whose glyphs depend on the style. */
  glyphs: readonly ShapedGlyph[];
  /** True when `glyphs` run opposite to `text`. */
  isRightToLeft: boolean;
}

export const COMBINING_MARK = /\p{M}/u;

/**
 * fontkit gives every pre-base Bengali vowel sign its word-initial form, so
 * only the first glyph is taken from a layout with that feature enabled.
 */
function layOutBengali(font: Font, text: string): GlyphRun {
  const run = font.layout(text, { init: false });
  if (run.glyphs[0].isMark) {
    const initialRun = font.layout(text);
    run.glyphs[0] = initialRun.glyphs[0];
    run.positions[0] = initialRun.positions[0];
  }
  return run;
}

function layOutWithoutShaping(
  font: Font,
  text: string,
): Pick<GlyphRun, 'glyphs' | 'positions'> {
  const glyphs = font.glyphsForString(text);
  const positions = glyphs.map(glyph => ({
    xAdvance: glyph.advanceWidth,
    yAdvance: 0,
    xOffset: 0,
    yOffset: 0,
  }));
  return { glyphs, positions };
}

export function shapeSegment(
  text: string,
  family: FontFamily,
  font: Font,
): TextSegment {
  const needsShaping = family.needsShaping || COMBINING_MARK.test(text);
  const isRightToLeft = needsShaping && hasRightToLeftLetter(text);
  let run;
  if (!needsShaping) {
    run = layOutWithoutShaping(font, text);
  } else if (family === BENGALI) {
    run = layOutBengali(font, text);
  } else {
    run = font.layout(text, [], null, null, isRightToLeft ? 'rtl' : 'ltr');
  }

  const { positions } = run;
  const scale = family.fontSize / font.unitsPerEm;
  const glyphs = run.glyphs.map((glyph, index) => {
    const { xAdvance, xOffset, yOffset } = positions[index];
    return {
      id: glyph.id,
      text: String.fromCodePoint(...glyph.codePoints),
      advance:
        family.isMonospaced && xAdvance > 0
          ? CHARACTER_WIDTH
          : xAdvance * scale,
      xOffset: xOffset * scale,
      yOffset: yOffset * scale,
    };
  });
  const width = glyphs.reduce((sum, glyph) => sum + glyph.advance, 0);
  return { family, text, width, glyphs, isRightToLeft };
}
