import { DELIMITER_LENGTH } from './comments';
import { createPlainRuns } from './formatRuns';
import { getLineRuns } from './inline';
import { getLineLayout, isDualCue } from './lineLayout';
import type {
  CommentRange,
  ElementType,
  FountainLine,
  Script,
  ScriptElement,
  TextRange,
  TextRun,
} from './types';

const MULTILINE_TYPES: readonly ElementType[] = [
  'action',
  'dialogue',
  'lyric',
  'centered',
];

function isUnclosed(comment: CommentRange): boolean {
  return !comment.hasClosingDelimiter;
}

/** Reads a delimited part of `line` without its delimiters. */
function readDelimited(
  line: FountainLine,
  range: TextRange,
  openingLength: number,
): string {
  return line.text.slice(range.from + openingLength, range.to - 1).trim();
}

/** Sets a heading's scene number or a section's depth. */
function addNumbers(element: ScriptElement, line: FountainLine): void {
  const { prefix, suffix } = getLineLayout(line);
  if (element.type === 'sceneHeading' && suffix) {
    element.sceneNumber = readDelimited(line, suffix, 1);
  }
  if (element.type === 'section' && prefix) {
    element.depth = prefix.to - prefix.from;
  }
}

/** Groups consecutive lines into title page fields and elements. */
export class ScriptBuilder {
  readonly script: Script = { titlePage: [], elements: [] };
  /** The latest element, until a blank line follows it. */
  private currentElement: ScriptElement | null = null;
  /** The latest cue, until a printed element outside its speech follows it. */
  private cue: ScriptElement | null = null;
  private blankLineCount = 0;
  private blankRunLength = 0;
  private noteLines: string[] = [];
  private noteFrom = 0;
  /** True when a comment splits the latest element line, so that its rest follows. */
  private endsInComment = false;
  /** The runs of the latest element line, to which its rest is appended. */
  private latestRuns: TextRun[] = [];

  addBlankLine(): void {
    this.currentElement = null;
    this.blankRunLength += 1;
    this.blankLineCount = Math.max(this.blankLineCount, this.blankRunLength);
  }

  addLine(line: FountainLine): void {
    if (line.type === 'blank') {
      this.addBlankLine();
      return;
    }
    this.blankRunLength = 0;
    if (line.type === 'titleKey' || line.type === 'titleValue') {
      this.addTitleLine(line);
    } else if (line.type !== 'note' && line.type !== 'boneyard') {
      this.addElementLine(line, line.type);
    }
    if (line.comments.length > 0) {
      this.addNotes(line);
    }
  }

  private addTitleLine(line: FountainLine): void {
    const { titlePage } = this.script;
    const layout = getLineLayout(line);
    if (layout.prefix) {
      titlePage.push({ key: readDelimited(line, layout.prefix, 0), lines: [] });
    }
    const runs = getLineRuns(line);
    if (runs.length > 0) {
      titlePage[titlePage.length - 1]?.lines.push({ from: line.from, runs });
    }
  }

  private addElementLine(line: FountainLine, type: ElementType): void {
    const elementLine = { from: line.from, runs: getLineRuns(line) };
    const continuesLine = this.endsInComment;
    this.endsInComment =
      line.comments.length > 0 && line.comments.some(isUnclosed);
    if (this.currentElement?.type === type && MULTILINE_TYPES.includes(type)) {
      const { lines } = this.currentElement;
      if (continuesLine && line.comments[0]?.hasOpeningDelimiter === false) {
        for (const run of [...createPlainRuns(' '), ...elementLine.runs]) {
          this.latestRuns.push(run);
        }
      } else {
        lines.push(elementLine);
        this.latestRuns = elementLine.runs;
      }
      this.currentElement.to = line.to;
      return;
    }
    const element: ScriptElement = {
      type,
      from: line.from,
      to: line.to,
      lines: [elementLine],
      blankLinesBefore: this.blankLineCount,
      isInSpeech: line.nextContext === 'speech',
    };
    if (type === 'sceneHeading' || type === 'section') {
      addNumbers(element, line);
    }
    if (isPrintedElement(element)) {
      this.blankLineCount = 0;
      this.trackSpeech(element, line);
    }
    this.script.elements.push(element);
    this.currentElement = element;
    this.latestRuns = elementLine.runs;
  }

  private trackSpeech(element: ScriptElement, line: FountainLine): void {
    const { cue } = this;
    if (element.type === 'character') {
      if (cue && !cue.dualColumn && isDualCue(line)) {
        this.markLeftColumn(cue);
        element.dualColumn = 'right';
      }
      this.cue = element;
    } else if (!element.isInSpeech) {
      this.cue = null;
    } else if (cue?.dualColumn) {
      element.dualColumn = cue.dualColumn;
    }
  }

  private markLeftColumn(cue: ScriptElement): void {
    const { elements } = this.script;
    for (const element of elements.slice(elements.lastIndexOf(cue))) {
      if (element.isInSpeech) {
        element.dualColumn = 'left';
      }
    }
  }

  private addNotes(line: FountainLine): void {
    for (const comment of line.comments) {
      if (comment.kind !== 'note') {
        continue;
      }
      let { from, to } = comment;
      if (comment.hasOpeningDelimiter) {
        this.noteLines = [];
        this.noteFrom = line.from + from;
        from += DELIMITER_LENGTH;
      }
      if (comment.hasClosingDelimiter) {
        to -= DELIMITER_LENGTH;
      }
      this.noteLines.push(line.text.slice(from, to).trim());
      if (comment.hasClosingDelimiter) {
        this.finishNote(line.from + comment.to);
      }
    }
  }

  private finishNote(to: number): void {
    if (this.currentElement) {
      this.currentElement.notes ??= [];
      this.currentElement.notes.push(this.noteLines.join('\n'));
      return;
    }
    const from = this.noteFrom;
    this.script.elements.push({
      type: 'note',
      from,
      to,
      lines: this.noteLines.map(text => ({
        from,
        runs: text ? createPlainRuns(text) : [],
      })),
      blankLinesBefore: this.blankLineCount,
      isInSpeech: false,
    });
  }
}

/** False for sections, synopses and notes. */
export function isPrintedElement({ type }: ScriptElement): boolean {
  return type !== 'section' && type !== 'synopsis' && type !== 'note';
}
