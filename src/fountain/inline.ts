import { parseEmphasis, PLAIN_STYLE } from './emphasis';
import { getLineLayout, hasOnlyContent } from './lineLayout';
import type {
  FountainLine,
  LineSpan,
  SpanKind,
  TextRange,
  TextRun,
  TextStyle,
} from './types';

const INLINE_SYNTAX = /[*_\\\t]/;
const TAB_SPACES = '    ';

/** Returns the parts of `content` that lie outside the line's comments. */
function subtractComments(line: FountainLine, content: TextRange): TextRange[] {
  const ranges: TextRange[] = [];
  let from = content.from;
  for (const comment of line.comments) {
    if (comment.from >= content.from && comment.to <= content.to) {
      ranges.push({ from, to: comment.from });
      // Also drop one of two spaces around the comment, so that it leaves no gap.
      const isBetweenSpaces =
        line.text[comment.from - 1] === ' ' && line.text[comment.to] === ' ';
      from = isBetweenSpaces ? comment.to + 1 : comment.to;
    }
  }
  ranges.push({ from, to: content.to });
  return ranges;
}

/**
 * Returns the text, marks and comments of `line`, in order, with document
 * offsets. White space that is not printed belongs to no span.
 */
export function getLineSpans(line: FountainLine): LineSpan[] {
  const { prefix, content, suffix } = getLineLayout(line);
  const spans = parseEmphasis(line.text, subtractComments(line, content));

  function addSpan(kind: SpanKind, range: TextRange | null): void {
    if (range && range.from < range.to) {
      spans.push({ kind, from: range.from, to: range.to, ...PLAIN_STYLE });
    }
  }

  addSpan(line.type === 'titleKey' ? 'titleKey' : 'marker', prefix);
  addSpan(line.type === 'sceneHeading' ? 'sceneNumber' : 'marker', suffix);
  line.comments.forEach(comment => addSpan(comment.kind, comment));
  return spans
    .sort((a, b) => a.from - b.from)
    .map(span => ({
      ...span,
      from: line.from + span.from,
      to: line.from + span.to,
    }));
}

export function haveSameStyle(a: TextStyle, b: TextStyle): boolean {
  return (
    a.bold === b.bold && a.italic === b.italic && a.underline === b.underline
  );
}

/** Reports whether `line` prints as it is typed: it has no mark, comment or tab. */
export function isPlainLine(line: FountainLine): boolean {
  return hasOnlyContent(line) && !INLINE_SYNTAX.test(line.text);
}

/** Returns the printed text of `line`: no marks, no comments, tabs as spaces. */
export function getLineRuns(line: FountainLine): TextRun[] {
  if (line.comments.length > 0 || INLINE_SYNTAX.test(line.text)) {
    return getStyledRuns(line);
  }
  let { text } = line;
  if (!hasOnlyContent(line)) {
    const { content } = getLineLayout(line);
    text = text.slice(content.from, content.to);
  }
  return text ? [{ text, bold: false, italic: false, underline: false }] : [];
}

function getStyledRuns(line: FountainLine): TextRun[] {
  const { content } = getLineLayout(line);
  const runs: TextRun[] = [];
  for (const span of parseEmphasis(
    line.text,
    subtractComments(line, content),
  )) {
    if (span.kind !== 'text') {
      continue;
    }
    const { bold, italic, underline } = span;
    let text = line.text.slice(span.from, span.to).replace(/\t/g, TAB_SPACES);
    const previous: TextRun | undefined = runs[runs.length - 1];
    if (previous && haveSameStyle(previous, span)) {
      text = previous.text + text;
      runs.pop();
    }
    runs.push({ text, bold, italic, underline });
  }
  return runs;
}

export function getRunsText(runs: readonly TextRun[]): string {
  return runs.map(run => run.text).join('');
}

/** Returns the printed text of `line` without its styles. */
export function getPlainText(line: FountainLine): string {
  return getRunsText(getLineRuns(line));
}
