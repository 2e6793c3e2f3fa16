import {
  getRunsText,
  isPrintedElement,
  type Script,
  type ScriptElement,
} from '../../fountain';
import type { TaskSlicer } from '../../pagination/task';
import { upperCaseLatin } from '../../text/letterCase';
import { forEachInSlices } from '../forEachInSlices';
import type { Runs } from '../runs';
import { layOutTitleRows, type Alignment } from '../titlePage';
import { countColumns, wrapText } from './columns';
import {
  DUAL_COLUMN_WIDTH,
  DUAL_SPEECH,
  FORM_FEED,
  GUTTER_WIDTH,
  PAGE_WIDTH,
  SINGLE_SPEECH,
  TRANSITION_END,
  type SpeechLayout,
} from './layout';

type Lines = readonly { runs: Runs }[];

const TITLE_PAGE_ROW_COUNT = 15;

function indentRow(row: string, columnCount: number): string {
  return row && ' '.repeat(Math.max(columnCount, 0)) + row;
}

function padRow(row: string, width: number): string {
  return row + ' '.repeat(Math.max(width - countColumns(row), 0));
}

function wrapLines(lines: Lines, width: number): string[] {
  return lines.flatMap(line => wrapText(getRunsText(line.runs), width));
}

function alignRow(row: string, alignment: Alignment, width: number): string {
  const spareWidth = width - countColumns(row);
  const indents = { left: 0, center: spareWidth / 2, right: spareWidth };
  return indentRow(row, Math.floor(indents[alignment]));
}

function writeAligned(
  lines: Lines,
  alignment: Alignment,
  width: number = PAGE_WIDTH,
): string[] {
  return wrapLines(lines, width).map(row => alignRow(row, alignment, width));
}

function writeSpeechPart(
  { type, lines }: ScriptElement,
  layout: SpeechLayout,
): string[] {
  if (type === 'character') {
    const width = layout.dialogueIndent + layout.dialogueWidth;
    return wrapLines(lines, width - layout.cueIndent).map(row =>
      indentRow(row, layout.cueIndent),
    );
  }
  if (type === 'parenthetical') {
    return wrapLines(lines, layout.parentheticalWidth).map(row =>
      indentRow(row, layout.parentheticalIndent),
    );
  }
  return wrapLines(lines, layout.dialogueWidth).map(row =>
    indentRow(row, layout.dialogueIndent),
  );
}

function writeDualDialogue(elements: readonly ScriptElement[]): string[] {
  const [leftRows, rightRows] = ['left', 'right'].map(column =>
    elements
      .filter(element => element.dualColumn === column)
      .flatMap(element => writeSpeechPart(element, DUAL_SPEECH)),
  );
  return Array.from(
    { length: Math.max(leftRows.length, rightRows.length) },
    (_value, index) =>
      (
        padRow(leftRows[index] ?? '', DUAL_COLUMN_WIDTH) +
        (rightRows[index] ?? '')
      ).trimEnd(),
  );
}

function writeElement(element: ScriptElement): string[] {
  if (element.isInSpeech || element.type === 'lyric') {
    return writeSpeechPart(element, SINGLE_SPEECH);
  }
  switch (element.type) {
    case 'centered':
      return writeAligned(element.lines, 'center');
    case 'transition':
      return writeAligned(element.lines, 'right', TRANSITION_END);
    default:
      return writeAligned(element.lines, 'left');
  }
}

function writeHeading(element: ScriptElement, margin: number): string {
  const text = upperCaseLatin(getRunsText(element.lines[0].runs));
  const { sceneNumber } = element;
  if (sceneNumber === undefined) {
    return indentRow(text, margin);
  }
  const gutter = padRow(`${sceneNumber}  `, margin);
  return `${gutter}${padRow(text, PAGE_WIDTH)}  ${sceneNumber}`;
}

/** Groups the elements that print with no blank row between them. */
function groupBlocks(elements: readonly ScriptElement[]): ScriptElement[][] {
  const blocks: ScriptElement[][] = [];
  for (const element of elements.filter(isPrintedElement)) {
    const isContinuation =
      element.type === 'character'
        ? element.dualColumn === 'right'
        : element.isInSpeech;
    if (isContinuation) {
      blocks[blocks.length - 1].push(element);
    } else {
      blocks.push([element]);
    }
  }
  return blocks;
}

function writeBlock(block: readonly ScriptElement[], margin: number): string {
  const [first] = block;
  if (first.type === 'pageBreak') {
    return FORM_FEED;
  }
  if (first.type === 'sceneHeading') {
    return `\n${writeHeading(first, margin)}`;
  }
  const rows = first.dualColumn
    ? writeDualDialogue(block)
    : block.flatMap(writeElement);
  return rows.map(row => indentRow(row, margin)).join('\n');
}

/**
 * Writes the printed text with screenplay indents and no pagination. A form
 * feed follows the title page and marks each forced page break.
 */
export async function writeTxt(
  { titlePage, elements }: Script,
  slicer: TaskSlicer,
): Promise<string> {
  const hasSceneNumbers = elements.some(element => element.sceneNumber);
  const margin = hasSceneNumbers ? GUTTER_WIDTH : 0;
  const blockTexts: string[] = [];
  if (titlePage.length > 0) {
    const titleText = layOutTitleRows(titlePage, TITLE_PAGE_ROW_COUNT)
      .flatMap(row => writeAligned([row], row.alignment))
      .map(row => indentRow(row, margin))
      .join('\n');
    blockTexts.push(titleText, FORM_FEED);
  }
  await forEachInSlices(groupBlocks(elements), slicer, block => {
    blockTexts.push(writeBlock(block, margin));
  });
  return `${blockTexts.join('\n\n')}\n`;
}
