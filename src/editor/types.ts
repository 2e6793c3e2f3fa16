import type { StoreApi } from 'zustand/vanilla';
import type {
  EditorCommand,
  EditorEvent,
  EditorStatus,
  ExtensionChannel,
  PageBreak,
  SearchQuery,
  StreamOutcome,
  StreamPlacement,
  TextRange,
} from './protocol';

export interface EditorHostState extends EditorStatus {
  /** How often the page has loaded: 0 while loading, above 1 after a remount. */
  loadCount: number;
}

/** Text that arrives in chunks and becomes one undo step. */
export interface TextStream {
  append(text: string): void;
  /** Ends the stream and replaces its target, unless the target was edited. */
  complete(): void;
  /** Ends the stream and keeps both the received text and the target. */
  stop(): void;
  /**
   * Resolves when the stream has ended. It can resolve without a call to
   * `complete` or `stop`: the caller must then cancel its source.
   */
  readonly outcome: Promise<StreamOutcome>;
}

/**
 * What features can do with the open editor. Offsets are UTF-16 offsets into
 * the current text of the script's `ScriptDocument`. To edit the text, use
 * `ScriptDocument.applyChanges` with the origin 'command'.
 */
export interface EditorHandle {
  readonly store: StoreApi<EditorHostState>;
  getSelection(): TextRange;
  /** Moves the caret to `offset` and scrolls its line to the top. */
  scrollToOffset(offset: number): void;
  /** Moves the caret to `offset` and scrolls only as far as needed. */
  setCaret(offset: number): void;
  /** Focuses the text, which opens the keyboard. */
  focus(): void;
  blur(): void;
  undo(): void;
  runCommand(command: EditorCommand): void;
  /** Stops a running stream, then starts a new one. */
  startStream(placement: StreamPlacement): TextStream;
  setPageBreaks(pageBreaks: readonly PageBreak[]): void;
  /** Highlights the matches of `query`; null ends the search. */
  setSearchQuery(query: SearchQuery | null): void;
  /** Returns a function that unsubscribes. */
  subscribeToEvent(event: EditorEvent, listener: () => void): () => void;
  /** Returns the host's end of the channel to the page extension `name`. */
  openChannel<Incoming, Outgoing>(
    name: string,
  ): ExtensionChannel<Incoming, Outgoing>;
}
