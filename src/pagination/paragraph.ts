import { getRunsText, PLAIN_STYLE, type TextRun } from '../fountain';
import { getBaseDirection } from './direction';
import type { Column } from './geometry';
import type { LineKind, PageLine, TextDirection } from './types';

export interface ParagraphFormat {
  kind: LineKind;
  column: Column;
  /** A right-to-left paragraph is mirrored within this column. */
  frame: Column;
}

/** One source line, before wrapping. */
export interface Paragraph {
  format: ParagraphFormat;
  runs: readonly TextRun[];
  text: string;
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
  const text = getRunsText(runs);
  const direction = getBaseDirection(text);
  return { format, runs, text, direction, sourceOffset };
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

function sliceRuns(
  runs: readonly TextRun[],
  start: number,
  end: number,
): TextRun[] {
  const slices = [];
  let runStart = 0;
  for (const { text, bold, italic, underline } of runs) {
    if (runStart < end && runStart + text.length > start) {
      const slice = text.slice(Math.max(start - runStart, 0), end - runStart);
      slices.push({ text: slice, bold, italic, underline });
    }
    runStart += text.length;
  }
  return slices;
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
  const { format, runs, direction, sourceOffset } = row.paragraph;
  return {
    kind: format.kind,
    x: getRowLeft(row),
    y,
    width: row.width,
    height: row.height,
    direction,
    runs: sliceRuns(runs, row.start, row.end),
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
