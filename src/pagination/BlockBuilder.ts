import { type ScriptElement } from '../fountain';
import type { Block, Flow } from './block';
import type { FontLibrary } from './fonts/FontLibrary';
import {
  ACTION_COLUMN,
  CENTERED_COLUMN,
  LEFT_SPEECH_COLUMNS,
  LINE_HEIGHT,
  RIGHT_SPEECH_COLUMNS,
  SPEECH_COLUMNS,
  TRANSITION_COLUMN,
} from './geometry';
import {
  createParagraph,
  type Paragraph,
  type ParagraphFormat,
} from './paragraph';
import { appendContinuedMark, getSpeaker } from './speechMarks';
import { wrapParagraph } from './wrapParagraph';

const MAX_BLOCK_ROW_COUNT = 2000;
const DUAL_COLUMNS = { left: LEFT_SPEECH_COLUMNS, right: RIGHT_SPEECH_COLUMNS };

function getFormat({ type, dualColumn }: ScriptElement): ParagraphFormat {
  const speech = dualColumn ? DUAL_COLUMNS[dualColumn] : SPEECH_COLUMNS;
  const { frame } = speech;
  switch (type) {
    case 'character':
    case 'parenthetical':
    case 'dialogue':
      return { kind: type, column: speech[type], frame };
    case 'lyric':
      return { kind: type, column: speech.dialogue, frame };
    case 'transition':
      return { kind: type, column: TRANSITION_COLUMN, frame };
    case 'centered':
      return { kind: type, column: CENTERED_COLUMN, frame };
    case 'sceneHeading':
      return { kind: type, column: ACTION_COLUMN, frame };
    default:
      return { kind: 'action', column: ACTION_COLUMN, frame };
  }
}

function createParagraphs(element: ScriptElement): Paragraph[] {
  const format = getFormat(element);
  return element.lines.map(line =>
    createParagraph(format, line.runs, line.from),
  );
}

/** Groups a cue with its speech, and the two speeches of dual dialogue. */
function groupElements(elements: readonly ScriptElement[]): ScriptElement[][] {
  const groups: ScriptElement[][] = [];
  for (const element of elements) {
    const continuesGroup =
      element.type === 'character'
        ? element.dualColumn === 'right'
        : element.isInSpeech;
    if (continuesGroup && groups.length > 0) {
      groups[groups.length - 1].push(element);
    } else {
      groups.push([element]);
    }
  }
  return groups;
}

/** Each split copies a block's rows, so text with no blank line is divided first. */
function divideLongBlock(block: Block): Block[] {
  const [flow] = block.flows;
  if (block.flows.length !== 1 || flow.rows.length <= MAX_BLOCK_ROW_COUNT) {
    return [block];
  }
  const parts = [];
  for (let start = 0; start < flow.rows.length; start += MAX_BLOCK_ROW_COUNT) {
    const rows = flow.rows.slice(start, start + MAX_BLOCK_ROW_COUNT);
    const part = { ...block, flows: [{ ...flow, rows }] };
    parts.push(
      start > 0 ? { ...part, spaceBefore: 0, isRemainder: true } : part,
    );
  }
  return parts;
}

/** Wraps consecutive ranges of a script's printed elements into blocks. */
export class BlockBuilder {
  private previousKind: Block['kind'] | null = null;

  constructor(
    private readonly fonts: FontLibrary,
    private previousSpeaker: string | null,
  ) {}

  buildBlocks(elements: readonly ScriptElement[]): Block[] {
    return groupElements(elements).flatMap(group => {
      const block = this.buildBlock(group);
      this.previousKind = block.kind;
      return divideLongBlock(block);
    });
  }

  private buildBlock(group: readonly ScriptElement[]): Block {
    const [element] = group;
    const block: Block = {
      kind: 'text',
      flows: [],
      spaceBefore: LINE_HEIGHT,
      sourceOffset: element.from,
      previousSpeaker: this.previousSpeaker,
    };
    if (element.type === 'pageBreak') {
      block.kind = 'pageBreak';
      return block;
    }
    if (element.type === 'character') {
      block.kind = 'speech';
      block.flows = this.buildSpeeches(group);
      return block;
    }

    block.flows = [{ rows: this.wrapAll(group.flatMap(createParagraphs)) }];
    if (element.type === 'sceneHeading') {
      block.kind = 'sceneHeading';
      block.spaceBefore = 2 * LINE_HEIGHT;
      block.sceneNumber = element.sceneNumber;
      this.previousSpeaker = null;
    } else if (element.type === 'transition') {
      block.kind = 'transition';
    } else if (element.blankLinesBefore > 0 || this.previousKind === 'text') {
      block.spaceBefore = element.blankLinesBefore * LINE_HEIGHT;
    }
    return block;
  }

  private buildSpeeches(group: readonly ScriptElement[]): Flow[] {
    if (group[0].dualColumn) {
      this.previousSpeaker = null;
      return ['left', 'right'].map(side =>
        this.buildSpeech(
          group
            .filter(element => element.dualColumn === side)
            .flatMap(createParagraphs),
        ),
      );
    }
    const paragraphs = group.flatMap(createParagraphs);
    const speaker = getSpeaker(paragraphs[0]);
    if (speaker !== null && speaker === this.previousSpeaker) {
      paragraphs[0] = appendContinuedMark(paragraphs[0]);
    }
    this.previousSpeaker = speaker;
    return [this.buildSpeech(paragraphs)];
  }

  private buildSpeech(paragraphs: readonly Paragraph[]): Flow {
    return { cue: paragraphs[0], rows: this.wrapAll(paragraphs) };
  }

  private wrapAll(paragraphs: readonly Paragraph[]): Flow['rows'] {
    return paragraphs.flatMap(paragraph =>
      wrapParagraph(paragraph, this.fonts),
    );
  }
}
