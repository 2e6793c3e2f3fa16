import type { Paragraph, Row } from './paragraph';

/** The rows of one column of a block. */
export interface Flow {
  rows: readonly Row[];
  /** The character cue, when the flow is a speech. */
  cue?: Paragraph;
  /** `NAME (CONT'D)`, printed in the top margin above a continued speech. */
  header?: readonly Row[];
  /** `(MORE)`, printed below a split speech. It may enter the bottom margin. */
  footer?: readonly Row[];
}

/** What moves to the next page as a unit, unless it is split. */
export interface Block {
  kind: 'sceneHeading' | 'text' | 'speech' | 'transition' | 'pageBreak';
  /** Two for dual dialogue, none for a page break, otherwise one. */
  flows: readonly Flow[];
  /** Omitted at the top of a page. */
  spaceBefore: number;
  sourceOffset: number;
  /** The scene's last speaker before this block, which decides `(CONT'D)`. */
  previousSpeaker: string | null;
  /** True for the part of a split block that goes to the next page. */
  isRemainder?: boolean;
  sceneNumber?: string;
}

export interface PlacedBlock {
  block: Block;
  /** Measured from the top margin. */
  top: number;
  bottom: number;
}
