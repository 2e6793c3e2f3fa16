import type { EditorView } from '@codemirror/view';
import type { StreamOutcome, StreamPlacement } from '../protocol';
import {
  appendToStream,
  finishStream,
  startStream,
  streamField,
} from './streamState';
import { lengthLimitReached, removeInvalidCodeUnits } from '../validText';

/** The first half of a surrogate pair or of a CRLF, which the next chunk ends. */
const INCOMPLETE_END = /[\ud800-\udbff\r]$/;
const COMPOSITION_POLL_MS = 50;

/** Writes one stream into `view`, and holds it back while a word is composed. */
export class StreamWriter {
  private bufferedText = '';
  private ending: { isComplete: boolean } | null = null;
  private isEnded = false;
  private isScrolledByWriter = false;
  private readonly scrollListeners = new AbortController();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly id: number,
    private readonly view: EditorView,
    placement: StreamPlacement,
    private readonly onEnd: (outcome: StreamOutcome) => void,
  ) {
    view.dispatch(startStream(placement));
    for (const type of ['touchmove', 'wheel']) {
      view.scrollDOM.addEventListener(
        type,
        () => {
          this.isScrolledByWriter = true;
        },
        { passive: true, signal: this.scrollListeners.signal },
      );
    }
  }

  get isEmpty(): boolean {
    const stream = this.view.state.field(streamField);
    return !stream?.hasText && this.bufferedText === '';
  }

  append(text: string): void {
    if (this.ending === null) {
      this.bufferedText += text;
      this.flush();
    }
  }

  end(isComplete: boolean): void {
    this.ending ??= { isComplete };
    this.flush();
  }

  /** Ends the stream at once. The caller has committed any composition. */
  interrupt(): void {
    if (!this.isEnded && this.writeBuffer()) {
      this.finish(false, 'interrupted');
    }
  }

  private flush(): void {
    clearTimeout(this.retryTimer);
    if (this.isEnded) {
      return;
    }
    if (this.isComposingInStream()) {
      this.retryTimer = setTimeout(() => this.flush(), COMPOSITION_POLL_MS);
    } else if (this.writeBuffer() && this.ending !== null) {
      this.finish(this.ending.isComplete, 'inserted');
    }
  }

  /** A change to the line that is being composed makes keyboards repeat text. */
  private isComposingInStream(): boolean {
    const { composing, state } = this.view;
    const stream = state.field(streamField);
    if (!composing || stream === null) {
      return false;
    }
    const line = state.doc.lineAt(state.selection.main.head);
    const { from } = stream.target ?? stream.outer;
    return line.from <= stream.outer.to && line.to >= from;
  }

  /** Returns false when the length limit ended the stream. */
  private writeBuffer(): boolean {
    const heldText = INCOMPLETE_END.exec(this.bufferedText)?.[0] ?? '';
    const chunk = removeInvalidCodeUnits(
      this.bufferedText.replace(INCOMPLETE_END, '').replace(/\r\n?/g, '\n'),
    );
    this.bufferedText = heldText;
    const { state } = this.view;
    const transaction = state.update({
      ...appendToStream(state, chunk),
      ...(this.isScrolledByWriter && { scrollIntoView: false }),
    });
    this.view.dispatch(transaction);
    if (transaction.effects.some(effect => effect.is(lengthLimitReached))) {
      this.finish(false, 'interrupted');
    }
    return !this.isEnded;
  }

  private finish(isComplete: boolean, outcome: StreamOutcome): void {
    this.isEnded = true;
    this.scrollListeners.abort();
    const { transactions, isReplaced } = finishStream(
      this.view.state,
      isComplete,
    );
    this.view.dispatch(transactions);
    this.onEnd(isReplaced ? 'replaced' : outcome);
  }
}
