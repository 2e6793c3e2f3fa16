import { getRunsText, PLAIN_STYLE, type TextRun } from '../fountain';

export type Runs = readonly TextRun[];

const LINE_BREAK: TextRun = { text: '\n', ...PLAIN_STYLE };

export function hasText(runs: Runs): boolean {
  return getRunsText(runs).trim() !== '';
}

export function joinLines(lines: readonly Runs[]): Runs {
  return lines.flatMap((runs, index) =>
    index === 0 ? runs : [LINE_BREAK, ...runs],
  );
}
