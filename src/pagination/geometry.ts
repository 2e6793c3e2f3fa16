/** Final Draft's default page, in points. */
import type { PaperSize } from './types';

const INCH = 72;

export const FONT_SIZE = 12;
export const CHARACTER_WIDTH = 7;
export const LINE_HEIGHT = 12;
export const TOP_MARGIN = INCH;

export interface Paper {
  width: number;
  height: number;
  bodyHeight: number;
}

export const PAPERS: Record<PaperSize, Paper> = {
  letter: { width: 612, height: 792, bodyHeight: 54 * LINE_HEIGHT },
  a4: { width: 595.28, height: 841.89, bodyHeight: 58 * LINE_HEIGHT },
};

export interface Column {
  left: number;
  width: number;
  alignment: 'start' | 'center' | 'end';
  /** How far the first line starts before `left`. */
  outdent: number;
}

export function defineColumn(
  leftInches: number,
  characterCount: number,
  overrides?: Partial<Column>,
): Column {
  return {
    left: leftInches * INCH,
    width: characterCount * CHARACTER_WIDTH,
    alignment: 'start',
    outdent: 0,
    ...overrides,
  };
}

/** Right-to-left paragraphs are mirrored within `frame`. */
export interface SpeechColumns {
  frame: Column;
  character: Column;
  parenthetical: Column;
  dialogue: Column;
}

export const ACTION_COLUMN = defineColumn(1.5, 61);
export const CENTERED_COLUMN = defineColumn(1.5, 61, { alignment: 'center' });
export const TRANSITION_COLUMN = defineColumn(1.5, 0, {
  width: 5.6 * INCH,
  alignment: 'end',
});

export const SPEECH_COLUMNS: SpeechColumns = {
  frame: ACTION_COLUMN,
  character: defineColumn(3.5, 38),
  parenthetical: defineColumn(3, 25, { outdent: CHARACTER_WIDTH }),
  dialogue: defineColumn(2.5, 35),
};

function defineDualColumns(leftInches: number): SpeechColumns {
  const frame = defineColumn(leftInches, 28);
  return {
    frame,
    character: defineColumn(leftInches + 0.75, 20),
    parenthetical: defineColumn(leftInches + 0.35, 22, {
      outdent: CHARACTER_WIDTH,
    }),
    dialogue: frame,
  };
}

export const LEFT_SPEECH_COLUMNS = defineDualColumns(1.5);
export const RIGHT_SPEECH_COLUMNS = defineDualColumns(4.63);

export const PAGE_NUMBER_RIGHT = 7.25 * INCH;
export const PAGE_NUMBER_TOP = 0.5 * INCH;
export const LEFT_SCENE_NUMBER_LEFT = 0.75 * INCH;
export const RIGHT_SCENE_NUMBER_LEFT = 7.38 * INCH;
