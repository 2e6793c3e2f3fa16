import { PLAIN_STYLE, type TextRun } from '../fountain';
import { getBaseDirection } from './direction';
import { findIndexByOffset } from './findIndexByOffset';
import { isCourierText } from './fonts/fontFamilies';
import type { Column } from './geometry';
import type { LineKind, PageLine, TextDirection } from './types';

export interface ParagraphFormat {
  kind: LineKind;
  column: Column;
  /** A right-to-left paragraph is mirrored within this column. */
  frame: Column;
}

interface ParagraphRun extends TextRun {
  /** Where the run starts in the paragraph's text. */
  offset: number;
}

/** One source line, before wrapping. */
export interface Paragraph {
  format: ParagraphFormat;
  runs: readonly ParagraphRun[];
  text: string;
  /** Such text is wrapped by its length, without measuring. */
  isCourier: boolean;
  direction: TextDirection;
  sourceOffset: number | null;
}

/** The range `start` to `end` of a paragraph's text, which fills one line. */
export interface Row {
  paragraph: Paragraph;
  start: number;
  end: number;
  width: number;
  height: number;
}

export function createParagraph(
  format: ParagraphFormat,
  runs: readonly TextRun[],
  sourceOffset: number | null = null,
): Paragraph {
  let text = '';
  const paragraphRuns = runs.map(run => {
    const { bold, italic, underline } = run;
    const offset = text.length;
    text += run.text;
    return { text: run.text, bold, italic, underline, offset };
  });
  const isCourier = isCourierText(text);
  return {
    format,
    runs: paragraphRuns,
    text,
    isCourier,
    direction: isCourier ? 'ltr' : getBaseDirection(text),
    sourceOffset,
  };
}

export function createPlainRun(text: string): TextRun {
  return { ...PLAIN_STYLE, text };
}

export function sumRowHeights(rows: readonly Row[]): number {
  return rows.reduce((sum, row) => sum + row.height, 0);
}

export function countFittingRows(
  rows: readonly Row[],
  maxHeight: number,
): number {
  let height = 0;
  const index = rows.findIndex(row => (height += row.height) > maxHeight);
  return index < 0 ? rows.length : index;
}

function getRowRuns({ paragraph, start, end }: Row): readonly TextRun[] {
  const { runs } = paragraph;
  if (end - start === paragraph.text.length) {
    return runs;
  }
  return runs
    .slice(findIndexByOffset(runs, start), findIndexByOffset(runs, end - 1) + 1)
    .map(({ text, bold, italic, underline, offset }) => ({
      text: text.slice(Math.max(start - offset, 0), end - offset),
      bold,
      italic,
      underline,
    }));
}

function getRowLeft({ paragraph, start, width }: Row): number {
  const { column, frame } = paragraph.format;
  let left = column.left;
  if (column.alignment === 'center') {
    left += (column.width - width) / 2;
  } else if (column.alignment === 'end') {
    left += column.width - width;
  } else if (start === 0) {
    left -= column.outdent;
  }
  return paragraph.direction === 'rtl'
    ? 2 * frame.left + frame.width - left - width
    : left;
}

function positionRow(row: Row, y: number): PageLine {
  const { format, direction, sourceOffset } = row.paragraph;
  return {
    kind: format.kind,
    x: getRowLeft(row),
    y,
    width: row.width,
    height: row.height,
    direction,
    runs: getRowRuns(row),
    sourceOffset,
  };
}

/** Stacks `rows` downwards from `top`. */
export function positionRows(rows: readonly Row[], top: number): PageLine[] {
  let y = top;
  return rows.map(row => {
    const line = positionRow(row, y);
    y += row.height;
    return line;
  });
}
