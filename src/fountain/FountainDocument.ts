import { Text, type ChangeDesc, type Line } from '@codemirror/state';
import { ChunkedList } from './ChunkedList';
import { BONEYARD_END, type LineSource } from './comments';
import {
  createLineSource,
  haveSameContinuation,
  INITIAL_LINE_STATE,
  isInsideLookahead,
  scanLine,
  type LineState,
} from './lineScanner';
import type { FountainLine, LineType } from './types';

/** Lines `firstLine` to `previousLastLine` became `firstLine` to `lastLine`. */
export interface LineChange {
  readonly firstLine: number;
  readonly lastLine: number;
  readonly previousLastLine: number;
}

/** A script's text with the type of each line. Immutable. */
export class FountainDocument {
  private constructor(
    readonly text: Text,
    /** The lines that were parsed to make this document from its predecessor. */
    readonly reparsedLines: LineChange,
    private readonly states: ChunkedList<LineState>,
    private readonly boneyardEndLines: readonly number[],
  ) {}

  /** Parses a whole script. In a string, CRLF and CR count as one `\n`. */
  static parse(input: Text | string): FountainDocument {
    const text = typeof input === 'string' ? Text.of(splitLines(input)) : input;
    const lines = text.toJSON();
    const boneyardEndLines = findBoneyardEndLines(text, 1, text.lines);
    const source = createLineSource(lines);
    const states: LineState[] = [];
    let state = INITIAL_LINE_STATE;
    for (let number = 1; number <= lines.length; number++) {
      state = scanLine(source, number, state);
      states.push(state);
    }
    return new FountainDocument(
      text,
      { firstLine: 1, lastLine: lines.length, previousLastLine: 0 },
      ChunkedList.from(states),
      boneyardEndLines,
    );
  }

  get lineCount(): number {
    return this.text.lines;
  }

  getLineType(number: number): LineType {
    return this.getState(number).type;
  }

  getLine(number: number): FountainLine {
    return this.describeLine(this.text.line(number));
  }

  getLineAt(offset: number): FountainLine {
    return this.describeLine(this.text.lineAt(offset));
  }

  /** Visits the lines `firstLine` to `lastLine`, faster than `getLine` can. */
  forEachLine(
    visit: (line: FountainLine) => void,
    firstLine: number = 1,
    lastLine: number = this.lineCount,
  ): void {
    const cursor = this.text.iterLines(firstLine, lastLine + 1);
    let from = this.text.line(firstLine).from;
    for (let number = firstLine; number <= lastLine; number++) {
      const text = cursor.next().value;
      const to = from + text.length;
      visit(this.describeLine({ number, from, to, text }));
      from = to + 1;
    }
  }

  /**
   * Returns the document for `text`, which is this text with `changes` applied.
   * Parses from the first change to the last, and on until the line states
   * agree with the previous ones.
   */
  update(changes: ChangeDesc, text: Text): FountainDocument {
    if (changes.empty) {
      return this;
    }
    const edit = getEditedLines(changes, text);
    const lineDelta = text.lines - this.text.lines;
    const boneyardEndLines = [
      ...this.boneyardEndLines.filter(number => number < edit.firstLine),
      ...findBoneyardEndLines(text, edit.firstLine, edit.lastLine),
      ...this.boneyardEndLines
        .filter(number => number > edit.lastLine - lineDelta)
        .map(number => number + lineDelta),
    ];
    const source: LineSource = {
      lineCount: text.lines,
      getLastBoneyardEndLine: () => getLastLineNumber(boneyardEndLines),
      getLineText: number => text.line(number).text,
    };

    const firstLine = this.findRestartLine(edit.firstLine, source);
    const states: LineState[] = [];
    let state = this.getState(firstLine - 1);
    let lastLine = firstLine - 1;
    do {
      lastLine += 1;
      state = scanLine(source, lastLine, state);
      states.push(state);
    } while (
      lastLine < edit.lastLine ||
      (lastLine < text.lines &&
        !haveSameContinuation(state, this.getState(lastLine - lineDelta)))
    );

    const previousLastLine = lastLine - lineDelta;
    return new FountainDocument(
      text,
      { firstLine, lastLine, previousLastLine },
      this.states.replace(firstLine - 1, previousLastLine, states),
      boneyardEndLines,
    );
  }

  /** Returns the first line whose type an edit in `editedLine` can change. */
  private findRestartLine(editedLine: number, source: LineSource): number {
    // Adding or removing the last boneyard end decides whether the opening
    // delimiters after the remaining ends are text.
    const previousEnd = getLastLineNumber(this.boneyardEndLines);
    const nextEnd = source.getLastBoneyardEndLine();
    const firstAffectedLine =
      previousEnd === nextEnd
        ? editedLine
        : Math.min(editedLine, previousEnd, nextEnd);
    let number = firstAffectedLine - 1;
    while (number > 1 && isInsideLookahead(this.getState(number))) {
      number -= 1;
    }
    return Math.max(number, 1);
  }

  private getState(number: number): LineState {
    return number === 0 ? INITIAL_LINE_STATE : this.states.get(number - 1);
  }

  private describeLine(line: Omit<Line, 'length'>): FountainLine {
    const { type, nextContext, commentState } = this.getState(line.number);
    return {
      number: line.number,
      from: line.from,
      to: line.to,
      text: line.text,
      type,
      nextContext,
      comments: commentState.comments,
    };
  }
}

export function splitLines(text: string): string[] {
  return text.split(text.includes('\r') ? /\r\n?|\n/ : '\n');
}

function getLastLineNumber(numbers: readonly number[]): number {
  return numbers[numbers.length - 1] ?? 0;
}

function findBoneyardEndLines(
  text: Text,
  firstLine: number,
  lastLine: number,
): number[] {
  const numbers: number[] = [];
  const cursor = text.iterLines(firstLine, lastLine + 1);
  for (let number = firstLine; number <= lastLine; number++) {
    if (cursor.next().value.includes(BONEYARD_END)) {
      numbers.push(number);
    }
  }
  return numbers;
}

function getEditedLines(
  changes: ChangeDesc,
  text: Text,
): Pick<LineChange, 'firstLine' | 'lastLine'> {
  let from = text.length;
  let to = 0;
  changes.iterChangedRanges((_fromA, _toA, fromB, toB) => {
    from = Math.min(from, fromB);
    to = toB;
  });
  return {
    firstLine: text.lineAt(from).number,
    lastLine: text.lineAt(to).number,
  };
}
