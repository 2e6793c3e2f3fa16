/** The standard screenplay page in character columns, from the left margin. */

export const PAGE_WIDTH = 61;
export const TRANSITION_END = 56;
/** The left margin that holds scene numbers. */
export const GUTTER_WIDTH = 6;
export const FORM_FEED = '\f';

export interface SpeechLayout {
  cueIndent: number;
  parentheticalIndent: number;
  parentheticalWidth: number;
  dialogueIndent: number;
  dialogueWidth: number;
}

export const SINGLE_SPEECH: SpeechLayout = {
  cueIndent: 20,
  parentheticalIndent: 14,
  parentheticalWidth: 26,
  dialogueIndent: 10,
  dialogueWidth: 35,
};

/** Relative to the column of the speech. */
export const DUAL_SPEECH: SpeechLayout = {
  cueIndent: 8,
  parentheticalIndent: 3,
  parentheticalWidth: 25,
  dialogueIndent: 0,
  dialogueWidth: 28,
};
export const DUAL_COLUMN_WIDTH = 31;
