import {
  classifyLine,
  createPlainRuns,
  type DraftElement,
  type DraftScript,
  type ElementType,
} from '../../fountain';
import type { TaskSlicer } from '../../pagination/task';
import { upperCaseLatin } from '../../text/letterCase';
import { forEachInSlices } from '../forEachInSlices';
import { joinLines } from '../runs';
import { readTitleRows, type Alignment, type TitlePageRow } from '../titlePage';
import { splitBlocks, type Block, type Row } from './blocks';
import { countColumns, unwrapRows } from './columns';
import {
  DUAL_SPEECH,
  FORM_FEED,
  PAGE_WIDTH,
  SINGLE_SPEECH,
  TRANSITION_END,
} from './layout';
import {
  continueSpeech,
  isSpeech,
  isUnfinishedSpeech,
  readSpeech,
  readSpeechParts,
  splitDualDialogue,
} from './readSpeech';

// Bounds the memory of the rows. A script of 1,200 pages has about 65,000.
const MAX_ROW_COUNT = 500_000;
const MAX_TITLE_PAGE_BLOCKS = 16;
// Other tools place text a few columns away from where we do.
const COLUMN_TOLERANCE = 2;

function getAlignment({ indent, text }: Row): Alignment {
  const end = indent + countColumns(text);
  if (indent > 0 && Math.abs(PAGE_WIDTH - end - indent) <= 1) {
    return 'center';
  }
  const isAtEnd = end >= TRANSITION_END - COLUMN_TOLERANCE;
  return isAtEnd && indent > SINGLE_SPEECH.cueIndent ? 'right' : 'left';
}

function isCentered(rows: readonly Row[]): boolean {
  return rows.every(row => getAlignment(row) === 'center');
}

/** Where the words do not mark a heading, a number or the space above does. */
function isSceneHeading(block: Block): boolean {
  const [{ indent, text }] = block.rows;
  const isSetApart = block.blankRowsBefore > 1 && text === upperCaseLatin(text);
  return (
    block.rows.length === 1 &&
    (block.sceneNumber !== undefined ||
      (indent === 0 && isSetApart) ||
      classifyLine(text, 'boundary', () => false) === 'sceneHeading')
  );
}

function createElement(type: ElementType, lines: string[]): DraftElement {
  return { type, runs: createPlainRuns(lines.join('\n')) };
}

function readBlock(block: Block): DraftElement[] {
  const { rows, sceneNumber } = block;
  const texts = rows.map(row => row.text);
  if (isSceneHeading(block)) {
    return [{ ...createElement('sceneHeading', texts), sceneNumber }];
  }
  const dualSpeeches = splitDualDialogue(rows);
  if (dualSpeeches) {
    return dualSpeeches.flatMap((speech, index) =>
      readSpeech(speech, DUAL_SPEECH, index === 1),
    );
  }
  if (isCentered(rows)) {
    return [createElement('centered', texts)];
  }
  if (isSpeech(rows)) {
    return readSpeech(rows, SINGLE_SPEECH);
  }
  if (rows.length === 1 && getAlignment(rows[0]) === 'right') {
    return [createElement('transition', texts)];
  }
  const indentedTexts = rows.map(row => ' '.repeat(row.indent) + row.text);
  return [createElement('action', unwrapRows(indentedTexts, PAGE_WIDTH))];
}

/** Dialogue with an empty line in it goes on at the same indent. */
function isSpeechContinuation(block: Block, previous?: Block): boolean {
  const { indent } = block.rows[0];
  return (
    indent > 0 && previous?.rows[previous.rows.length - 1].indent === indent
  );
}

function joinSplitSpeeches(blocks: readonly Block[]): Block[] {
  const joinedBlocks: Block[] = [];
  for (const block of blocks) {
    const previous: Block | undefined = joinedBlocks[joinedBlocks.length - 1];
    if (previous && isUnfinishedSpeech(previous.rows) && isSpeech(block.rows)) {
      continueSpeech(previous.rows, block.rows);
    } else {
      joinedBlocks.push(block);
    }
  }
  return joinedBlocks;
}

async function readBody(
  blocks: readonly Block[],
  slicer: TaskSlicer,
): Promise<DraftElement[]> {
  const elements: DraftElement[] = [];
  await forEachInSlices(blocks, slicer, (block, index) => {
    if (block.isAfterFormFeed && index > 0) {
      elements.push({ type: 'pageBreak', runs: [] });
    }
    const isAfterDialogue = elements[elements.length - 1]?.type === 'dialogue';
    let blockElements: DraftElement[];
    if (isAfterDialogue && isSpeechContinuation(block, blocks[index - 1])) {
      blockElements = readSpeechParts(block.rows, SINGLE_SPEECH);
      blockElements[0].runs = joinLines([[], blockElements[0].runs]);
    } else {
      blockElements = readBlock(block);
    }
    blockElements.forEach(element => elements.push(element));
  });
  return elements;
}

/** A title page is a short first page that starts centred and has no heading. */
function countTitleBlocks(blocks: readonly Block[]): number {
  if (blocks.length === 0 || !isCentered(blocks[0].rows)) {
    return 0;
  }
  const breakIndex = blocks.findIndex(block => block.isAfterFormFeed);
  const firstPage = breakIndex === -1 ? blocks : blocks.slice(0, breakIndex);
  const isTitlePage =
    firstPage.length <= MAX_TITLE_PAGE_BLOCKS &&
    firstPage.every(
      ({ rows }) =>
        classifyLine(rows[0].text, 'boundary', () => false) !== 'sceneHeading',
    );
  return isTitlePage ? firstPage.length : 0;
}

function getTitleRows({ rows }: Block): TitlePageRow[] {
  return [...rows, { indent: 0, text: '' }].map(row => ({
    alignment: getAlignment(row),
    runs: createPlainRuns(row.text),
  }));
}

function hasScreenplayLayout({ rows, sceneNumber }: Block): boolean {
  return (
    sceneNumber !== undefined ||
    isSpeech(rows) ||
    splitDualDialogue(rows) !== null ||
    (rows.length === 1 && getAlignment(rows[0]) === 'right')
  );
}

/**
 * Reads text whose indents mark the elements. Returns null when `text` has
 * no such layout, or more rows than any screenplay.
 */
export async function readTxt(
  text: string,
  slicer: TaskSlicer,
): Promise<DraftScript | null> {
  if (text.split(/[\n\f]/, MAX_ROW_COUNT).length === MAX_ROW_COUNT) {
    return null;
  }
  const blocks = await splitBlocks(text, slicer);
  const titleBlockCount = text.includes(FORM_FEED)
    ? countTitleBlocks(blocks)
    : 0;
  if (titleBlockCount === 0 && !blocks.some(hasScreenplayLayout)) {
    return null;
  }
  const titleRows = blocks.slice(0, titleBlockCount).flatMap(getTitleRows);
  const bodyBlocks = joinSplitSpeeches(blocks.slice(titleBlockCount));
  return {
    titlePage: readTitleRows(titleRows),
    elements: await readBody(bodyBlocks, slicer),
  };
}
