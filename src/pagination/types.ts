/** All lengths are in points, measured from the top left corner of the page. */
import type { ElementType, TextRun } from '../fountain';

export type PaperSize = 'letter' | 'a4';

export interface LayoutOptions {
  paperSize: PaperSize;
  /** A script with nothing to print gets its title page in any case. */
  includeTitlePage: boolean;
  includeSceneNumbers: boolean;
  /** Printed when the script has no title page of its own. */
  fallbackTitle: string;
}

export type { TextRun };

export type LineKind =
  | Exclude<ElementType, 'pageBreak' | 'section' | 'synopsis' | 'note'>
  | 'more'
  | 'continuedCharacter'
  | 'sceneNumber'
  | 'pageNumber'
  | 'titlePage';

export type TextDirection = 'ltr' | 'rtl';

/** One printed line. Alignment is resolved: the box encloses the text exactly. */
export interface PageLine {
  kind: LineKind;
  x: number;
  y: number;
  width: number;
  height: number;
  /** The base direction of the line's paragraph. */
  direction: TextDirection;
  /** In logical order. */
  runs: readonly TextRun[];
  /** The offset of the source line; null for generated text. */
  sourceOffset: number | null;
}

export interface Bookmark {
  title: string;
  y: number;
}

export interface Page {
  /** Starts at 1; null for the title page. */
  number: number | null;
  lines: readonly PageLine[];
  /** One for each scene that starts on the page. */
  bookmarks: readonly Bookmark[];
}

export interface ScriptLayout {
  title: string;
  author: string;
  pageWidth: number;
  pageHeight: number;
  /** In print order, the title page first when there is one. */
  pages: readonly Page[];
  /** Excludes the title page. */
  pageCount: number;
  sceneCount: number;
  /** Distinct printed characters that no bundled font has. */
  missingCharacters: readonly string[];
}

export interface TaskOptions {
  /** Aborting rejects the task with a `TaskCancelledError`. */
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}
