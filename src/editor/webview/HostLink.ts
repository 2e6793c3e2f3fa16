import { isolateHistory, redoDepth, undoDepth } from '@codemirror/commands';
import {
  type ChangeSet,
  type EditorState,
  type Text,
  Transaction,
  type TransactionSpec,
} from '@codemirror/state';
import { ChangeChannel } from '../ChangeChannel';
import type { ChangePacket, PageMessage } from '../protocol';
import { getCaretElement } from './caretElement';
import { getSuggestions } from './completions';
import { getSearchStatus } from './search';

/** Exchanges the page's changes and status with the host's `Replica`. */
export class HostLink {
  readonly channel: ChangeChannel;
  /** Stays true while a native control has the focus, until the host clears it. */
  isFocused = false;
  private lastStatusJson = '';

  constructor(
    text: Text,
    public scrollOffset: number,
    private readonly post: (message: PageMessage) => void,
  ) {
    this.channel = new ChangeChannel('page', text);
  }

  /** Sends the local changes among `transactions`, and the status of `state`. */
  publish(state: EditorState, transactions: readonly Transaction[] = []): void {
    let localChanges: ChangeSet | null = null;
    for (const transaction of transactions) {
      const { changes } = transaction;
      this.scrollOffset = changes.mapPos(this.scrollOffset);
      if (changes.empty || transaction.annotation(Transaction.remote)) {
        continue;
      }
      localChanges = localChanges ? localChanges.compose(changes) : changes;
    }
    const { anchor, head } = state.selection.main;
    const status = {
      selection: { anchor, head },
      element: getCaretElement(state),
      isFocused: this.isFocused,
      canUndo: undoDepth(state) > 0,
      canRedo: redoDepth(state) > 0,
      suggestions: getSuggestions(state).map(({ label }) => label),
      search: getSearchStatus(state),
      scrollOffset: this.scrollOffset,
    };
    const statusJson = JSON.stringify(status);
    if (localChanges !== null || statusJson !== this.lastStatusJson) {
      this.lastStatusJson = statusJson;
      const packet = this.channel.createPacket(localChanges);
      this.post({ type: 'update', packet, status });
    }
  }

  /** Returns the transaction for the host's changes, or null if there is none. */
  receivePacket(
    state: EditorState,
    packet: ChangePacket,
    isUndoable: boolean,
  ): TransactionSpec | null {
    const changes = this.channel.receivePacket(packet);
    if (changes === 'gap') {
      this.sendSnapshot(state);
    }
    if (typeof changes === 'string') {
      return null;
    }
    return {
      changes,
      filter: false,
      annotations: [
        Transaction.remote.of(true),
        isUndoable
          ? isolateHistory.of('full')
          : Transaction.addToHistory.of(false),
      ],
    };
  }

  sendSnapshot(state: EditorState): void {
    const snapshot = this.channel.createSnapshot(state.doc);
    this.post({ type: 'snapshot', snapshot });
  }
}
