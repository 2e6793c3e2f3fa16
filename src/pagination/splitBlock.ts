import type { Block, Flow } from './block';
import type { FontLibrary } from './fonts/FontLibrary';
import {
  countFittingRows,
  type Paragraph,
  type Row,
  sumRowHeights,
} from './paragraph';
import { createContinuedCue, createMoreMark } from './speechMarks';
import { MAX_ROW_LENGTH, skipSpaces, wrapParagraph } from './wrapParagraph';

export interface Split<Part> {
  head: Part;
  tail: Part;
}

const MIN_ROWS_PER_SIDE = 2;
/**
 * More rows than a page holds. Wrapping only this many again keeps a paragraph
 * of many pages linear; the next split wraps across the seam.
 */
const MAX_REWRAPPED_ROWS = 100;
const SENTENCE_END =
  /[.!?…।॥؟۔](?:["'“”’«»)\]]|\s»)*(?= (?!»)|$)|[。！？][」』”）]*/g;
/** A title before a name, an initial, or a dotted abbreviation such as `U.S.`. */
const ABBREVIATION =
  /(?:^|[ (."“])(?:Mrs?|MRS?|Ms|MS|Dr|DR|Prof|Sgt|Capt|Lt|St|vs|[A-HJ-Z])\.$/;
/** The top margin has room for this many rows below the page number. */
const MAX_HEADER_ROW_COUNT = 2;

function isSpeechPrefix({ paragraph }: Row): boolean {
  const { kind } = paragraph.format;
  return kind === 'character' || kind === 'parenthetical';
}

/** Returns the last sentence or element end in `rows[index]`, or null. */
function findSplitOffset(rows: readonly Row[], index: number): number | null {
  const { paragraph, start, end } = rows[index];
  if (rows[index + 1].paragraph.format.kind !== paragraph.format.kind) {
    return end;
  }
  const text = paragraph.text.slice(start, end);
  const length = Array.from(
    text.matchAll(SENTENCE_END),
    match => match.index + match[0].length,
  )
    .filter(sentenceEnd => !ABBREVIATION.test(text.slice(0, sentenceEnd)))
    .pop();
  return length === undefined ? null : start + length;
}

function splitRowsAt(
  rows: readonly Row[],
  index: number,
  offset: number,
  fonts: FontLibrary,
): Split<Row[]> {
  const { paragraph, start, end } = rows[index];
  if (offset === end) {
    return { head: rows.slice(0, index + 1), tail: rows.slice(index + 1) };
  }
  let lastIndex = index;
  while (
    rows[lastIndex + 1]?.paragraph === paragraph &&
    lastIndex < index + MAX_REWRAPPED_ROWS
  ) {
    lastIndex += 1;
  }
  const tailStart = skipSpaces(paragraph.text, offset);
  return {
    head: rows
      .slice(0, index)
      .concat(wrapParagraph(paragraph, fonts, start, offset)),
    tail: wrapParagraph(
      paragraph,
      fonts,
      tailStart,
      rows[lastIndex].end,
    ).concat(rows.slice(lastIndex + 1)),
  };
}

function splitRowsAtSentence(
  { rows, cue }: Flow,
  maxHeight: number,
  fonts: FontLibrary,
): Split<Row[]> | null {
  const firstIndex = rows.findIndex(row => row.paragraph !== cue);
  const minIndex = Math.max(firstIndex, 0) + MIN_ROWS_PER_SIDE - 1;
  const maxCount = Math.min(
    countFittingRows(rows, maxHeight),
    rows.length - MIN_ROWS_PER_SIDE,
  );
  for (let index = maxCount - 1; index >= minIndex; index--) {
    const offset = isSpeechPrefix(rows[index])
      ? null
      : findSplitOffset(rows, index);
    if (offset !== null) {
      return splitRowsAt(rows, index, offset, fonts);
    }
  }
  return null;
}

function splitRowsAtLine({ rows }: Flow, maxHeight: number): Split<Row[]> {
  const fittingCount = countFittingRows(rows, maxHeight);
  let count = Math.min(fittingCount, rows.length - MIN_ROWS_PER_SIDE);
  while (count > 0 && isSpeechPrefix(rows[count - 1])) {
    count -= 1;
  }
  count = count > 0 ? count : Math.max(fittingCount, 1);
  return { head: rows.slice(0, count), tail: rows.slice(count) };
}

function createHeader(cue: Paragraph, fonts: FontLibrary): Row[] {
  const paragraph = createContinuedCue(cue);
  const end = Math.min(
    paragraph.text.length,
    MAX_HEADER_ROW_COUNT * MAX_ROW_LENGTH,
  );
  return wrapParagraph(paragraph, fonts, 0, end).slice(0, MAX_HEADER_ROW_COUNT);
}

function addSpeechMarks(
  flow: Flow,
  { head, tail }: Split<Row[]>,
  fonts: FontLibrary,
): Split<Flow> {
  const { cue } = flow;
  if (!cue || tail.length === 0) {
    return { head: { ...flow, rows: head }, tail: { rows: tail } };
  }
  const footer = wrapParagraph(createMoreMark(cue), fonts);
  const header = flow.header ?? createHeader(cue, fonts);
  return {
    head: { ...flow, rows: head, footer },
    tail: { cue, rows: tail, header },
  };
}

function joinFlows(block: Block, splits: Split<Flow>[]): Split<Block> {
  return {
    head: { ...block, flows: splits.map(split => split.head) },
    tail: {
      ...block,
      flows: splits.map(split => split.tail),
      isRemainder: true,
    },
  };
}

/**
 * Splits action or a speech at the last sentence end that fits `maxHeight` and
 * leaves two rows on each side. Returns null when there is none.
 */
export function splitBlockAtSentence(
  block: Block,
  maxHeight: number,
  fonts: FontLibrary,
): Split<Block> | null {
  const isSplittable = block.kind === 'text' || block.kind === 'speech';
  if (!isSplittable || block.flows.length > 1) {
    return null;
  }
  const [flow] = block.flows;
  const split = splitRowsAtSentence(flow, maxHeight, fonts);
  return split && joinFlows(block, [addSpeechMarks(flow, split, fonts)]);
}

/** Splits a block that cannot move whole, at a line end if need be. */
export function forceBlockSplit(
  block: Block,
  maxHeight: number,
  fonts: FontLibrary,
): Split<Block> {
  const splits = block.flows.map(flow => {
    const split =
      sumRowHeights(flow.rows) <= maxHeight
        ? { head: [...flow.rows], tail: [] }
        : (splitRowsAtSentence(flow, maxHeight, fonts) ??
          splitRowsAtLine(flow, maxHeight));
    return addSpeechMarks(flow, split, fonts);
  });
  return joinFlows(block, splits);
}
