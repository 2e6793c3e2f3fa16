/** The JSON messages between the host (React Native) and the page (WebView). */

export interface TextRange {
  from: number;
  to: number;
}

export interface TextSelection {
  anchor: number;
  head: number;
}

/** The types that the toolbar can give to a line. */
export type SwitchableElement =
  | 'sceneHeading'
  | 'action'
  | 'character'
  | 'dialogue'
  | 'parenthetical'
  | 'transition'
  | 'centered'
  | 'lyric'
  | 'section'
  | 'synopsis';

export type InlineMarkup =
  'bold' | 'italic' | 'underline' | 'note' | 'boneyard';

export type EditorCommand =
  | { name: 'setElement'; element: SwitchableElement }
  | { name: 'toggleMarkup'; markup: InlineMarkup }
  | { name: 'toggleDualDialogue' }
  | { name: 'toggleSceneNumber' }
  | { name: 'insertPageBreak' }
  | { name: 'insertLineBreak' }
  | { name: 'acceptSuggestion'; label: string }
  | { name: 'undo' }
  | { name: 'redo' }
  | { name: 'findNext' }
  | { name: 'findPrevious' }
  | { name: 'replaceMatch'; replacement: string }
  | { name: 'replaceAllMatches'; replacement: string };

export interface SearchQuery {
  text: string;
  isCaseSensitive: boolean;
}

export interface SearchStatus {
  matchCount: number;
  /** Index of the selected match, or -1. */
  matchIndex: number;
}

export interface EditorStatus {
  selection: TextSelection;
  /** The type of the caret's line; null for a type that is not switchable. */
  element: SwitchableElement | null;
  /** True from the time that the text gets the focus until `blur` is called. */
  isFocused: boolean;
  canUndo: boolean;
  canRedo: boolean;
  suggestions: readonly string[];
  search: SearchStatus;
  /** Offset of the first visible line. */
  scrollOffset: number;
}

export interface EditorAppearance {
  isDark: boolean;
  fontSize: number;
  /** Height in points at the bottom that floating controls cover. */
  bottomInset: number;
  colors: Record<
    | 'page'
    | 'text'
    | 'mutedText'
    | 'divider'
    | 'accent'
    | 'accentTint'
    | 'warning',
    string
  >;
  labels: { textArea: string; placeholder: string };
}

export interface PageBreak {
  /** Offset of the first text on the page. */
  offset: number;
  pageNumber: number;
}

export interface StreamPlacement {
  offset: number;
  /** Inserted with the first chunk, before and after the streamed text. */
  prefix: string;
  suffix: string;
  /**
   * A range that ends at or before `offset`. On completion the streamed text,
   * without `prefix` and `suffix`, takes its place.
   */
  target?: TextRange;
}

/**
 * 'inserted': the text was added, and any target is still there.
 * 'replaced': the text took the place of the target.
 * 'interrupted': an undo, the length limit or a remount ended the stream.
 */
export type StreamOutcome = 'inserted' | 'replaced' | 'interrupted';

export interface ExtensionChannel<Incoming, Outgoing> {
  send(payload: Outgoing): void;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (payload: Incoming) => void): () => void;
}

/** One end's position in the exchange of change sets; see `ChangeChannel`. */
export interface ChangePacket {
  /** Number of change sets sent, including this one. */
  sentCount: number;
  receivedCount: number;
  /** The result of `ChangeSet.toJSON`, or null for an acknowledgement. */
  changes: unknown;
}

export interface Snapshot {
  sentCount: number;
  receivedCount: number;
  text: string;
}

export type HostMessage =
  | {
      type: 'load';
      text: string;
      selection: TextSelection;
      scrollOffset: number;
      maxLength: number;
      appearance: EditorAppearance;
    }
  | { type: 'changes'; packet: ChangePacket; isUndoable: boolean }
  | { type: 'requestSnapshot' }
  | { type: 'setAppearance'; appearance: EditorAppearance }
  | { type: 'setFocus'; isFocused: boolean }
  | { type: 'setCaret'; offset: number; scroll: 'start' | 'nearest' }
  | { type: 'setPageBreaks'; pageBreaks: readonly PageBreak[] }
  | { type: 'setSearchQuery'; query: SearchQuery | null }
  | { type: 'command'; command: EditorCommand }
  | { type: 'startStream'; streamId: number; placement: StreamPlacement }
  | { type: 'appendStream'; streamId: number; text: string }
  | { type: 'endStream'; streamId: number; isComplete: boolean }
  | { type: 'extension'; name: string; payload: unknown };

export interface HostEnvelope {
  /** Increases with each message, so that the page can drop a repeated one. */
  id: number;
  /**
   * Number of the page's change sets that the host had applied. The page maps
   * the offsets in `message` over its later ones.
   */
  receivedCount: number;
  message: HostMessage;
}

export type EditorEvent =
  | 'lengthLimitReached'
  | 'findRequested'
  | 'speechRequired'
  | 'sceneRequired'
  | 'elementUnavailable';

export type PageMessage =
  | { type: 'ready' }
  | { type: 'update'; packet: ChangePacket; status: EditorStatus }
  | { type: 'snapshot'; snapshot: Snapshot }
  | { type: 'streamEnded'; streamId: number; outcome: StreamOutcome }
  | { type: 'event'; event: EditorEvent }
  | { type: 'extension'; name: string; payload: unknown };
