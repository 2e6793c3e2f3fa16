/** Splits laid-out text into blocks of rows, measured from the left margin. */
import type { TaskSlicer } from '../../pagination/task';
import { forEachInSlices } from '../forEachInSlices';
import { FORM_FEED } from './layout';

export interface Row {
  indent: number;
  /** Has no white space at either end. */
  text: string;
}

/** Consecutive rows with text. */
export interface Block {
  rows: Row[];
  blankRowsBefore: number;
  isAfterFormFeed: boolean;
  sceneNumber?: string;
}

const TAB_SPACES = '     ';
const MAX_MARGIN = 15;
const PAGE_NUMBER = /^\d+\.$/;
const MIN_PAGE_NUMBER_INDENT = 50;
const LEADING_SCENE_NUMBER = /^([\p{L}\p{M}\p{N}.-]+) {2}/u;

export function parseRow(line: string): Row {
  const text = line.trimStart();
  const indentation = line.slice(0, line.length - text.length);
  return {
    indent: indentation.replace(/\t/g, TAB_SPACES).length,
    text: text.trimEnd(),
  };
}

function isPageNumber({ indent, text }: Row): boolean {
  return indent >= MIN_PAGE_NUMBER_INDENT && PAGE_NUMBER.test(text);
}

/** Moves a number that a one-row block has at both ends into `sceneNumber`. */
function extractSceneNumber(block: Block): void {
  const [{ indent, text }] = block.rows;
  const number = LEADING_SCENE_NUMBER.exec(text)?.[1];
  if (block.rows.length === 1 && number && text.endsWith(`  ${number}`)) {
    const heading = parseRow(text.slice(number.length, -number.length));
    if (heading.text !== '') {
      heading.indent += indent + number.length;
      block.rows = [heading];
      block.sceneNumber = number;
    }
  }
}

export function getMinIndent(rows: readonly Row[]): number {
  return rows.reduce((min, row) => Math.min(min, row.indent), Infinity);
}

/** Text with only a title page has no row at the margin, so it keeps its indents. */
function removeMargin(blocks: readonly Block[]): void {
  const rows = blocks.flatMap(block => block.rows);
  const minIndent = getMinIndent(rows);
  const margin = minIndent > MAX_MARGIN ? 0 : minIndent;
  rows.forEach(row => {
    row.indent -= margin;
  });
}

export async function splitBlocks(
  text: string,
  slicer: TaskSlicer,
): Promise<Block[]> {
  const blocks: Block[] = [];
  let blankRowsBefore = 1;
  let isAfterFormFeed = false;
  const lines = text.replace(/\n?\f\n?/g, '\n\f\n').split('\n');
  await forEachInSlices(lines, slicer, line => {
    const row = parseRow(line);
    if (line === FORM_FEED) {
      isAfterFormFeed = true;
      blankRowsBefore = 0;
    } else if (isPageNumber(row)) {
      // A numbered page follows a natural page break, not a forced one.
      isAfterFormFeed = false;
    } else if (row.text === '') {
      blankRowsBefore += 1;
    } else if (blankRowsBefore > 0 || isAfterFormFeed) {
      blocks.push({ rows: [row], blankRowsBefore, isAfterFormFeed });
      blankRowsBefore = 0;
      isAfterFormFeed = false;
    } else {
      blocks[blocks.length - 1].rows.push(row);
    }
  });
  await forEachInSlices(blocks, slicer, extractSceneNumber);
  removeMargin(blocks);
  return blocks;
}
