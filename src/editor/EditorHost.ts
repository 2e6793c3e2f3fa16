import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { ScriptTooLongError } from '../storage/errors';
import { MAX_SCRIPT_LENGTH } from '../storage/limits';
import type { ScriptDocument } from '../storage/types';
import { NamedListeners } from './NamedListeners';
import type {
  EditorAppearance,
  EditorCommand,
  EditorEvent,
  EditorStatus,
  ExtensionChannel,
  HostEnvelope,
  HostMessage,
  PageBreak,
  PageMessage,
  SearchQuery,
  StreamOutcome,
  StreamPlacement,
  TextRange,
} from './protocol';
import { Replica } from './Replica';
import type { EditorHandle, EditorHostState, TextStream } from './types';

export interface PageTransport {
  postMessage(data: string): void;
  requestFocus(): void;
}

/** The React Native end of the bridge. It outlives any one load of the page. */
export class EditorHost implements EditorHandle {
  readonly store;
  private readonly events = new NamedListeners<void>();
  private readonly extensionMessages = new NamedListeners<unknown>();
  private readonly streamResolvers = new Map<
    number,
    (outcome: StreamOutcome) => void
  >();
  private replica: Replica | null = null;
  private searchQuery: SearchQuery | null = null;
  private lastMessageId = 0;
  private lastStreamId = 0;

  constructor(
    private readonly document: ScriptDocument,
    private readonly transport: PageTransport,
    private appearance: EditorAppearance,
  ) {
    const { anchor, head, scrollOffset } = document.getViewState();
    this.store = createStore<EditorHostState>(() => ({
      selection: { anchor, head },
      scrollOffset,
      element: null,
      isFocused: false,
      canUndo: false,
      canRedo: false,
      suggestions: [],
      search: { matchCount: 0, matchIndex: -1 },
      loadCount: 0,
    }));
  }

  receiveMessage(data: string): void {
    try {
      this.handleMessage(JSON.parse(data));
    } catch (error) {
      if (!(error instanceof ScriptTooLongError)) {
        throw error;
      }
      // A page edit and a concurrent host edit passed the limit together.
      this.events.emit('lengthLimitReached');
      this.loadPage();
    }
  }

  /** Call when the page is gone. The next `ready` message connects again. */
  disconnect(): void {
    this.replica?.dispose();
    this.replica = null;
    this.streamResolvers.forEach(resolve => resolve('interrupted'));
    this.streamResolvers.clear();
  }

  subscribeToEvent(event: EditorEvent, listener: () => void): () => void {
    return this.events.subscribe(event, listener);
  }

  setAppearance(appearance: EditorAppearance): void {
    this.appearance = appearance;
    this.send({ type: 'setAppearance', appearance });
  }

  getSelection(): TextRange {
    const { anchor, head } = this.document.getViewState();
    return { from: Math.min(anchor, head), to: Math.max(anchor, head) };
  }

  scrollToOffset(offset: number): void {
    this.moveCaret(offset, 'start');
  }

  setCaret(offset: number): void {
    this.moveCaret(offset, 'nearest');
  }

  focus(): void {
    this.store.setState({ isFocused: true });
    this.transport.requestFocus();
    this.send({ type: 'setFocus', isFocused: true });
  }

  blur(): void {
    this.store.setState({ isFocused: false });
    this.send({ type: 'setFocus', isFocused: false });
  }

  undo(): void {
    this.runCommand({ name: 'undo' });
  }

  runCommand(command: EditorCommand): void {
    if (this.store.getState().isFocused) {
      this.focus();
    }
    this.send({ type: 'command', command });
  }

  startStream(placement: StreamPlacement): TextStream {
    this.lastStreamId += 1;
    const streamId = this.lastStreamId;
    const outcome = new Promise<StreamOutcome>(resolve => {
      if (this.replica === null) {
        resolve('interrupted');
      } else {
        this.streamResolvers.set(streamId, resolve);
      }
    });
    this.send({ type: 'startStream', streamId, placement });
    return {
      outcome,
      append: text => this.send({ type: 'appendStream', streamId, text }),
      complete: () =>
        this.send({ type: 'endStream', streamId, isComplete: true }),
      stop: () => this.send({ type: 'endStream', streamId, isComplete: false }),
    };
  }

  setPageBreaks(pageBreaks: readonly PageBreak[]): void {
    this.send({ type: 'setPageBreaks', pageBreaks });
  }

  setSearchQuery(query: SearchQuery | null): void {
    this.searchQuery = query;
    this.send({ type: 'setSearchQuery', query });
  }

  openChannel<Incoming, Outgoing>(
    name: string,
  ): ExtensionChannel<Incoming, Outgoing> {
    return {
      send: payload => this.send({ type: 'extension', name, payload }),
      subscribe: listener =>
        this.extensionMessages.subscribe(name, payload =>
          listener(payload as Incoming),
        ),
    };
  }

  private handleMessage(message: PageMessage): void {
    switch (message.type) {
      case 'ready':
        return this.loadPage();
      case 'update':
        if (this.replica?.receiveUpdate(message.packet, message.status)) {
          this.setStatus(message.status);
        }
        return;
      case 'snapshot':
        return this.replica?.receiveSnapshot(message.snapshot);
      case 'streamEnded':
        this.streamResolvers.get(message.streamId)?.(message.outcome);
        this.streamResolvers.delete(message.streamId);
        return;
      case 'event':
        return this.events.emit(message.event);
      case 'extension':
        return this.extensionMessages.emit(message.name, message.payload);
    }
  }

  private loadPage(): void {
    this.disconnect();
    this.replica = new Replica(this.document, message => this.send(message));
    const { anchor, head, scrollOffset } = this.document.getViewState();
    this.send({
      type: 'load',
      text: this.document.getText().toString(),
      selection: { anchor, head },
      scrollOffset,
      maxLength: MAX_SCRIPT_LENGTH,
      appearance: this.appearance,
    });
    const { isFocused, loadCount } = this.store.getState();
    if (isFocused) {
      this.focus();
    }
    if (this.searchQuery !== null) {
      this.setSearchQuery(this.searchQuery);
    }
    this.store.setState({ loadCount: loadCount + 1 });
  }

  /** Keeps equal values identical, so that a keystroke renders no component. */
  private setStatus(status: EditorStatus): void {
    this.store.setState(({ suggestions, search }) => ({
      ...status,
      suggestions: shallow(suggestions, status.suggestions)
        ? suggestions
        : status.suggestions,
      search: shallow(search, status.search) ? search : status.search,
    }));
  }

  private moveCaret(
    requestedOffset: number,
    scroll: 'start' | 'nearest',
  ): void {
    const offset = Math.min(requestedOffset, this.document.getText().length);
    const { scrollOffset } = this.document.getViewState();
    this.document.setViewState({
      anchor: offset,
      head: offset,
      scrollOffset: scroll === 'start' ? offset : scrollOffset,
    });
    this.send({ type: 'setCaret', offset, scroll });
  }

  /** Drops `message` while no page is loaded; `loadPage` sends the state. */
  private send(message: HostMessage): void {
    if (this.replica !== null) {
      this.lastMessageId += 1;
      const envelope: HostEnvelope = {
        id: this.lastMessageId,
        receivedCount: this.replica.receivedCount,
        message,
      };
      this.transport.postMessage(JSON.stringify(envelope));
    }
  }
}
