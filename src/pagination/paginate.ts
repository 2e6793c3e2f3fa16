import { type FountainDocument, getLineLayout } from '../fountain';
import type { Block, PlacedBlock } from './block';
import { BlockBuilder } from './BlockBuilder';
import type { FontLibrary } from './fonts/FontLibrary';
import { PAPERS } from './geometry';
import { PageBreaker } from './PageBreaker';
import { collectNonCourierText, readPrintedElements } from './printedElements';
import type { TaskSlicer } from './task';
import type { PaperSize } from './types';
import { MAX_WORD_LENGTH } from './wrapParagraph';

const MIN_CHUNK_LINE_COUNT = 16;

export type ResumePoint = Pick<Block, 'sourceOffset' | 'previousSpeaker'>;

export interface PaginationRequest {
  document: FountainDocument;
  paperSize: PaperSize;
  fonts: FontLibrary;
  slicer: TaskSlicer;
  /** The first block of a page, when it is not a remainder. */
  resumePoint?: ResumePoint;
  onPage: (page: readonly PlacedBlock[]) => void;
  /** Checked between chunks of lines; true ends pagination early. */
  shouldStop?: () => boolean;
}

/** A cue without `^` starts a block, whatever precedes it. */
function isSingleCue(document: FountainDocument, number: number): boolean {
  return (
    document.getLineType(number) === 'character' &&
    !getLineLayout(document.getLine(number)).suffix
  );
}

/** Returns the line that ends an element outside dual dialogue, or the last line. */
function findChunkEnd(document: FountainDocument, firstLine: number): number {
  for (
    let number = firstLine + MIN_CHUNK_LINE_COUNT;
    number < document.lineCount;
    number++
  ) {
    const type = document.getLineType(number);
    const endsElement =
      (type === 'action' || type === 'sceneHeading') &&
      document.getLineType(number + 1) === 'blank';
    if (endsElement || isSingleCue(document, number + 1)) {
      return number;
    }
  }
  return document.lineCount;
}

/** Fills the library's cache. A few lines of new words can outlast a slice. */
async function shapeWords(
  text: string,
  fonts: FontLibrary,
  slicer: TaskSlicer,
  completedFraction: number,
): Promise<void> {
  for (const word of text.split(' ')) {
    // Longer text has no spaces, and is measured in the pieces that wrap.
    if (word.length <= MAX_WORD_LENGTH) {
      fonts.shapeWord(word);
    }
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop(completedFraction);
    }
  }
}

/**
 * Breaks a script into pages, in short slices. Resolves to the characters that
 * no bundled font has.
 */
export async function paginate({
  document,
  paperSize,
  fonts,
  slicer,
  resumePoint = { sourceOffset: 0, previousSpeaker: null },
  onPage,
  shouldStop,
}: PaginationRequest): Promise<Set<string>> {
  const builder = new BlockBuilder(fonts, resumePoint.previousSpeaker);
  const breaker = new PageBreaker(PAPERS[paperSize].bodyHeight, fonts, onPage);
  const missingCharacters = new Set<string>();
  let firstLine = document.text.lineAt(resumePoint.sourceOffset).number;
  while (firstLine <= document.lineCount) {
    const lastLine = findChunkEnd(document, firstLine);
    const elements = readPrintedElements(document, firstLine, lastLine);
    const text = collectNonCourierText(elements);
    if (text) {
      for (const character of await fonts.loadFontsForText(text)) {
        missingCharacters.add(character);
      }
      await shapeWords(text, fonts, slicer, firstLine / document.lineCount);
    }
    for (const block of builder.buildBlocks(elements)) {
      breaker.addBlock(block);
    }
    if (shouldStop?.()) {
      return missingCharacters;
    }
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop(lastLine / document.lineCount);
    }
    firstLine = lastLine + 1;
  }
  breaker.finishPage();
  return missingCharacters;
}
