import { LineBreaker } from 'linebreak';
import { graphemeSegments } from 'unicode-segmenter/grapheme';

import type { FontLibrary } from './fonts/FontLibrary';
import { CHARACTER_WIDTH, LINE_HEIGHT } from './geometry';
import type { Paragraph, Row } from './paragraph';

/** More code units than any line can hold. */
export const MAX_ROW_LENGTH = 256;
/** Longer text with no break in it is shaped only once it is cut into rows. */
export const MAX_WORD_LENGTH = 40;
const SPACED_PUNCTUATION = /^[!?;:»](?:[ ,.]|$)/;
const SOFT_HYPHEN = /\u00ad/g;
const WORD_JOINER = '\u2060';
// Thai vowels that are written before their consonant, and after it.
const THAI_LEADING_VOWEL = /[\u0e40-\u0e44]$/;
const THAI_FOLLOWING_VOWEL = /^[\u0e30\u0e32\u0e33\u0e45\u0e46]/;

/** The first hyphen of `--` and the sign of `-5` keep to what follows them. */
function isBreakingHyphen(text: string, index: number): boolean {
  return (
    text[index] === '-' &&
    text[index + 1] !== '-' &&
    (text[index - 1] !== ' ' || text[index + 1] === ' ')
  );
}

/** French sets a space inside its quotation marks and before some punctuation. */
function isBreakingSpace(text: string, index: number): boolean {
  return (
    text[index] === ' ' &&
    text[index - 1] !== '«' &&
    !SPACED_PUNCTUATION.test(text.slice(index + 1, index + 3))
  );
}

/** Final Draft's rule: break at a space or after a hyphen, which may overhang. */
function findCourierBreak(
  text: string,
  start: number,
  end: number,
  maxWidth: number,
): number {
  const limit = start + Math.floor(maxWidth / CHARACTER_WIDTH);
  if (limit >= end) {
    return end;
  }
  for (let index = limit; index > start; index--) {
    if (isBreakingSpace(text, index)) {
      return index;
    }
    if (isBreakingHyphen(text, index)) {
      return index + 1;
    }
  }
  return limit;
}

/** Returns the length of the longest prefix of `word` that fits, at least 1. */
function findBreakInsideWord(
  word: string,
  maxWidth: number,
  fonts: FontLibrary,
): number {
  let width = 0;
  let length = 0;
  for (const { segment, index } of graphemeSegments(word)) {
    if (
      !THAI_FOLLOWING_VOWEL.test(segment) &&
      !THAI_LEADING_VOWEL.test(word.charAt(index - 1))
    ) {
      length = index;
    }
    width += fonts.measureText(segment).width;
    if (width > maxWidth && index > 0) {
      return length || index;
    }
  }
  return word.length;
}

/** Shaping is slow, so the clusters of a long word first show whether it can fit. */
function measureWord(
  word: string,
  maxWidth: number,
  fonts: FontLibrary,
): number {
  const isTooWide =
    word.length > MAX_WORD_LENGTH &&
    findBreakInsideWord(word, maxWidth, fonts) < word.length;
  return isTooWide ? Infinity : fonts.measureText(word).width;
}

/** Breaks by Unicode's line breaking algorithm and by measured widths. */
function findMeasuredBreak(
  text: string,
  start: number,
  end: number,
  maxWidth: number,
  fonts: FontLibrary,
): number {
  const candidate = text.slice(start, Math.min(start + MAX_ROW_LENGTH, end));
  // No hyphen is printed at a soft hyphen, so a word must not break there.
  const breaker = new LineBreaker(candidate.replace(SOFT_HYPHEN, WORD_JOINER));
  let length = 0;
  let width = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    const piece = candidate.slice(length, next.position);
    const word = piece.trimEnd();
    width += measureWord(word, maxWidth, fonts);
    if (width > maxWidth) {
      return start + (length || findBreakInsideWord(word, maxWidth, fonts));
    }
    width += (piece.length - word.length) * CHARACTER_WIDTH;
    length = next.position;
  }
  return start + length;
}

function trimRangeEnd(text: string, start: number, end: number): number {
  let index = end;
  while (index > start && text[index - 1] === ' ') {
    index -= 1;
  }
  return index;
}

export function skipSpaces(text: string, start: number): number {
  let index = start;
  while (text[index] === ' ') {
    index += 1;
  }
  return index;
}

/**
 * Wraps the range `start` to `end` of a paragraph's text into at least one row.
 * Requires `fonts.loadFontsForText` for text that is not Courier.
 */
export function wrapParagraph(
  paragraph: Paragraph,
  fonts: FontLibrary,
  start: number = 0,
  end: number = paragraph.text.length,
): Row[] {
  const { text, isCourier } = paragraph;
  const { column } = paragraph.format;
  const rows: Row[] = [];
  let rowStart = start;
  do {
    const maxWidth = column.width + (rowStart === 0 ? column.outdent : 0);
    const breakIndex = isCourier
      ? findCourierBreak(text, rowStart, end, maxWidth)
      : findMeasuredBreak(text, rowStart, end, maxWidth, fonts);
    const rowEnd = trimRangeEnd(text, rowStart, breakIndex);
    const { width, height } = isCourier
      ? { width: (rowEnd - rowStart) * CHARACTER_WIDTH, height: LINE_HEIGHT }
      : fonts.measureText(text.slice(rowStart, rowEnd));
    rows.push({ paragraph, start: rowStart, end: rowEnd, width, height });
    rowStart = skipSpaces(text, breakIndex);
  } while (rowStart < end);
  return rows;
}
