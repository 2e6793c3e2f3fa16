import { type FountainDocument, getLineSpans } from '../fountain';
import { findIndexByOffset } from '../pagination/findIndexByOffset';

interface PrintedSpan {
  /** Where the span starts in the line's printed text. */
  offset: number;
  from: number;
  to: number;
}

function listPrintedSpans(
  document: FountainDocument,
  lineOffset: number,
): PrintedSpan[] {
  const spans = [];
  let offset = 0;
  for (const { kind, from, to } of getLineSpans(
    document.getLineAt(lineOffset),
  )) {
    if (kind === 'text') {
      spans.push({ offset, from, to });
      offset += to - from;
    }
  }
  return spans;
}

/** Maps printed text to its source. Keeps the last line, which can fill many pages. */
export class SourceLocator {
  private line: { offset: number; spans: PrintedSpan[] } | null = null;

  constructor(private readonly document: FountainDocument) {}

  /** Returns the source offset of a line's printed character `textIndex`. */
  findSourceOffset(lineOffset: number, textIndex: number): number {
    if (this.line?.offset !== lineOffset) {
      const spans = listPrintedSpans(this.document, lineOffset);
      this.line = { offset: lineOffset, spans };
    }
    const { spans } = this.line;
    const span: PrintedSpan | undefined =
      spans[findIndexByOffset(spans, textIndex)];
    return span
      ? Math.min(span.from + textIndex - span.offset, span.to)
      : lineOffset;
  }
}
