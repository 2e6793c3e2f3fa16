import { parseEmphasis, PLAIN_STYLE, STYLE_MARKERS } from './emphasis';
import { getRunsText, haveSameStyle } from './inline';
import type { TextRun, TextStyle } from './types';

const OPENING_ORDER = ['underline', 'bold', 'italic'] as const;
const CLOSING_ORDER = ['italic', 'bold', 'underline'] as const;

// A final `/`, `[` or `\` is escaped because the next run can complete it.
const SYNTAX_CHARACTER = /[\\*_]|\[(?=\[|$)|\/$/g;

export function createPlainRuns(text: string): TextRun[] {
  return [{ text, ...PLAIN_STYLE }];
}

function hasInlineSyntax(text: string): boolean {
  return (
    /\[\[|\/\*|\\$/.test(text) ||
    parseEmphasis(text, [{ from: 0, to: text.length }]).some(
      span => span.kind === 'marker',
    )
  );
}

/** Returns the markers of the styles that `style` has and `other` lacks. */
function getMarkers(
  order: readonly (keyof TextStyle)[],
  style: TextStyle,
  other: TextStyle,
): string {
  return order
    .filter(name => style[name] && !other[name])
    .map(name => STYLE_MARKERS[name])
    .join('');
}

/**
 * Writes the runs of one line with emphasis markers and escapes, without white
 * space at the end. Markers must touch text, so white space between two runs
 * takes only the styles that both have.
 */
export function formatRuns(runs: readonly TextRun[]): string {
  const plainText = getRunsText(runs).trimEnd();
  const isPlain = runs.every(run => haveSameStyle(run, PLAIN_STYLE));
  if (isPlain && !hasInlineSyntax(plainText)) {
    return plainText;
  }
  let result = '';
  let style = PLAIN_STYLE;
  let whiteSpace = '';
  for (const run of runs) {
    const content = run.text.trim();
    if (content === '') {
      whiteSpace += run.text;
      continue;
    }
    const contentIndex = run.text.indexOf(content);
    result +=
      getMarkers(CLOSING_ORDER, style, run) +
      whiteSpace +
      run.text.slice(0, contentIndex) +
      getMarkers(OPENING_ORDER, run, style) +
      content.replace(SYNTAX_CHARACTER, '\\$&');
    style = run;
    whiteSpace = run.text.slice(contentIndex + content.length);
  }
  return result + getMarkers(CLOSING_ORDER, style, PLAIN_STYLE);
}
