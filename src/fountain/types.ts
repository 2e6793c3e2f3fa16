/** `note` and `boneyard` are lines that hold nothing but such a comment. */
export type LineType =
  | 'blank'
  | 'titleKey'
  | 'titleValue'
  | 'sceneHeading'
  | 'action'
  | 'character'
  | 'parenthetical'
  | 'dialogue'
  | 'transition'
  | 'centered'
  | 'lyric'
  | 'pageBreak'
  | 'section'
  | 'synopsis'
  | 'note'
  | 'boneyard';

/**
 * What precedes a line: nothing (`start`), the title page, a blank or
 * structural line (`boundary`), a cue with its speech, or other text.
 */
export type LineContext =
  'start' | 'titlePage' | 'boundary' | 'speech' | 'paragraph';

export type CommentKind = 'note' | 'boneyard';

/** A half-open range of UTF-16 offsets. */
export interface TextRange {
  readonly from: number;
  readonly to: number;
}

/** The part of a comment that lies in one line, delimiters included. */
export interface CommentRange extends TextRange {
  readonly kind: CommentKind;
  readonly hasOpeningDelimiter: boolean;
  readonly hasClosingDelimiter: boolean;
}

export interface FountainLine extends TextRange {
  /** Starts at 1, as in CodeMirror. */
  readonly number: number;
  readonly text: string;
  readonly type: LineType;
  /** The context of the following line; `speech` after any line of a speech. */
  readonly nextContext: LineContext;
  /** Offsets are relative to the line. */
  readonly comments: readonly CommentRange[];
}

export interface TextStyle {
  readonly bold: boolean;
  readonly italic: boolean;
  readonly underline: boolean;
}

export interface TextRun extends TextStyle {
  readonly text: string;
}

/** Only `text` is printed. `marker` is a forcing, emphasis or escape mark. */
export type SpanKind =
  'text' | 'marker' | 'sceneNumber' | 'titleKey' | CommentKind;

export interface LineSpan extends TextRange, TextStyle {
  readonly kind: SpanKind;
}

export type ElementType = Exclude<
  LineType,
  'blank' | 'titleKey' | 'titleValue' | 'boneyard'
>;

export interface ElementLine {
  /** The source offset of the line. */
  readonly from: number;
  readonly runs: readonly TextRun[];
}

export interface ScriptElement {
  type: ElementType;
  /** Source offsets, from the first line's start to the last line's end. */
  from: number;
  to: number;
  /** Action, dialogue, lyrics, centred text and notes can have several lines. */
  lines: ElementLine[];
  /** Blank source lines before the element. Unprinted lines add none. */
  blankLinesBefore: number;
  /** True for a cue and for its parentheticals, dialogue and lyrics. */
  isInSpeech: boolean;
  /** The column of dual dialogue, set on every element of both speeches. */
  dualColumn?: 'left' | 'right';
  sceneNumber?: string;
  /** The number of `#` marks of a section. */
  depth?: number;
  /** The text of the notes written inside the element's paragraph. */
  notes?: string[];
}

export interface TitlePageField {
  /** As typed, without the colon: `Draft date`. */
  key: string;
  lines: ElementLine[];
}

export interface Script {
  titlePage: TitlePageField[];
  elements: ScriptElement[];
}
