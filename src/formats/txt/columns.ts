/** Measures and wraps text in the columns of a monospaced display. */
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { truncateGraphemes } from '../../text/graphemes';

const ASCII_TEXT = /^[ -~]*$/;
const WIDE_CHARACTER =
  /^[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\uff00-\uff60\u{1f300}-\u{1faff}\u{20000}-\u{3ffff}]/u;
const SPACING_CHARACTER = /[^\p{Mn}\p{Me}\p{Cf}]/gu;
const CLOSING_PUNCTUATION = /^[、。，！？；：）」』”]/;
/** Lets one such mark end a row of Chinese or Japanese, rather than start the next. */
const PUNCTUATION_OVERHANG = 2;

/** Marks above or below a letter take no column; a vowel sign beside it takes one. */
function measureGrapheme(grapheme: string): number {
  return WIDE_CHARACTER.test(grapheme)
    ? 2
    : Math.max(grapheme.match(SPACING_CHARACTER)?.length ?? 0, 1);
}

export function countColumns(text: string): number {
  if (ASCII_TEXT.test(text)) {
    return text.length;
  }
  let columnCount = 0;
  for (const { segment } of graphemeSegments(text)) {
    columnCount += measureGrapheme(segment);
  }
  return columnCount;
}

/**
 * Cuts `text` between graphemes into parts of at most `width` columns. Closing
 * punctuation may take `overhang` more.
 */
export function splitByWidth(
  text: string,
  width: number,
  overhang: number = 0,
): string[] {
  const parts = [''];
  let columnCount = 0;
  for (const { segment } of graphemeSegments(text)) {
    const segmentWidth = measureGrapheme(segment);
    const maxWidth = CLOSING_PUNCTUATION.test(segment)
      ? width + overhang
      : width;
    if (columnCount > 0 && columnCount + segmentWidth > maxWidth) {
      parts.push('');
      columnCount = 0;
    }
    parts[parts.length - 1] += segment;
    columnCount += segmentWidth;
  }
  return parts;
}

/** Breaks at spaces, and inside a word only when it is wider than `width`. */
export function wrapText(text: string, width: number): string[] {
  const rows: string[] = [];
  let row: string | null = null;
  let rowWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = countColumns(word);
    if (row !== null && rowWidth + 1 + wordWidth <= width) {
      row += ` ${word}`;
      rowWidth += 1 + wordWidth;
    } else if (row === null || word !== '') {
      if (row?.trim()) {
        rows.push(row.trimEnd());
      }
      const parts =
        wordWidth > width
          ? splitByWidth(word, width, PUNCTUATION_OVERHANG)
          : [word];
      parts.slice(0, -1).forEach(part => rows.push(part));
      row = parts[parts.length - 1];
      rowWidth = parts.length > 1 ? countColumns(row) : wordWidth;
    }
  }
  rows.push((row ?? '').trimEnd());
  return rows;
}

/** Reverses `wrapText`: joins a row to the one before when it had no room there. */
export function unwrapRows(rows: readonly string[], width: number): string[] {
  const lines: string[] = [];
  rows.forEach((row, index) => {
    const previousRow = rows[index - 1] ?? '';
    const previousWidth = countColumns(previousRow);
    const firstWord = row.split(' ', 1)[0];
    const isWrapped =
      previousRow !== '' &&
      firstWord !== '' &&
      previousWidth + 1 + countColumns(firstWord) > width;
    if (!isWrapped) {
      lines.push(row);
      return;
    }
    const isInsideWord =
      !previousRow.includes(' ') &&
      previousWidth + countColumns(truncateGraphemes(row, 1)) > width;
    lines[lines.length - 1] += isInsideWord ? row : ` ${row}`;
  });
  return lines;
}
