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

function createParagraphs(elements: readonly ScriptElement[]): Paragraph[] {
  const paragraphs = [];
  for (const element of elements) {
    const format = getFormat(element);
    for (const { runs, from } of element.lines) {
      paragraphs.push(createParagraph(format, runs, from));
    }
  }
  return paragraphs;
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
  const rowCount = block.flows.reduce(
    (count, flow) => Math.max(count, flow.rows.length),
    0,
  );
  if (rowCount <= MAX_BLOCK_ROW_COUNT) {
    return [block];
  }
  const parts = [];
  for (let start = 0; start < rowCount; start += MAX_BLOCK_ROW_COUNT) {
    const flows = block.flows.map(flow => ({
      ...flow,
      rows: flow.rows.slice(start, start + MAX_BLOCK_ROW_COUNT),
    }));
    const part = { ...block, flows };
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
    const blocks: Block[] = [];
    for (const group of groupElements(elements)) {
      const block = this.buildBlock(group);
      this.previousKind = block.kind;
      blocks.push(...divideLongBlock(block));
    }
    return blocks;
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

    block.flows = [{ rows: this.wrapAll(createParagraphs(group)) }];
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
          createParagraphs(
            group.filter(element => element.dualColumn === side),
          ),
        ),
      );
    }
    const paragraphs = createParagraphs(group);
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
    const rows = [];
    for (const paragraph of paragraphs) {
      for (const row of wrapParagraph(paragraph, this.fonts)) {
        rows.push(row);
      }
    }
    return rows;
  }
}
