/** Reads PDF files with Poppler's tools, which share no code with the writer. */
import { execFileSync } from 'node:child_process';

export interface PdfWord {
  text: string;
  left: number;
  top: number;
  right: number;
}

const WORD_ELEMENT =
  /<word xMin="(.*?)" yMin="(.*?)" xMax="(.*?)" yMax=".*?">(.*?)<\/word>/g;
const DIRECTION_MARKS = /[\u202a-\u202e]/g;

/** Runs a Poppler tool with `pdf` on its standard input. */
export function runPoppler(
  tool: string,
  pdf: Uint8Array,
  args: readonly string[],
): string {
  return execFileSync(tool, args, {
    input: pdf,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

export function extractText(pdf: Uint8Array, ...flags: string[]): string {
  return runPoppler('pdftotext', pdf, [...flags, '-', '-'])
    .replace(DIRECTION_MARKS, '')
    .normalize('NFC');
}

/** Right-to-left words are in visual order. */
export function extractWords(pdf: Uint8Array): PdfWord[] {
  return Array.from(
    extractText(pdf, '-bbox').matchAll(WORD_ELEMENT),
    ([, left, top, right, text]) => ({
      text,
      left: Number(left),
      top: Number(top),
      right: Number(right),
    }),
  );
}
