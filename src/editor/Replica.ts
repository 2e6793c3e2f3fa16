import type { ChangeSet } from '@codemirror/state';
import type { DocumentChange, ScriptDocument } from '../storage/types';
import { ChangeChannel } from './ChangeChannel';
import type {
  ChangePacket,
  EditorStatus,
  HostMessage,
  Snapshot,
} from './protocol';

/** The page keeps each change set until the host acknowledges it. */
const ACKNOWLEDGEMENT_INTERVAL = 32;

/** Keeps a `ScriptDocument` equal to the text in one load of the page. */
export class Replica {
  private readonly channel: ChangeChannel;
  private readonly unsubscribe: () => void;
  private appliedChanges: ChangeSet | null = null;
  private isAwaitingSnapshot = false;

  constructor(
    private readonly document: ScriptDocument,
    private readonly send: (message: HostMessage) => void,
  ) {
    this.channel = new ChangeChannel('host', document.getText());
    this.unsubscribe = document.subscribe(change => this.forward(change));
  }

  get receivedCount(): number {
    return this.channel.receivedCount;
  }

  dispose(): void {
    this.unsubscribe();
  }

  /** Returns whether `status` is current. Throws `ScriptTooLongError`. */
  receiveUpdate(packet: ChangePacket, status: EditorStatus): boolean {
    const result = this.channel.receivePacket(packet);
    if (result === 'gap' && !this.isAwaitingSnapshot) {
      this.isAwaitingSnapshot = true;
      this.send({ type: 'requestSnapshot' });
    }
    if (result === 'gap' || result === 'stale') {
      return false;
    }
    if (result !== 'empty') {
      this.apply(result);
      if (this.receivedCount % ACKNOWLEDGEMENT_INTERVAL === 0) {
        this.sendChanges(null, false);
      }
    }
    this.document.setViewState({
      anchor: this.channel.mapOffset(status.selection.anchor),
      head: this.channel.mapOffset(status.selection.head),
      scrollOffset: this.channel.mapOffset(status.scrollOffset),
    });
    return true;
  }

  /** Throws `ScriptTooLongError`. */
  receiveSnapshot(snapshot: Snapshot): void {
    const result = this.channel.receiveSnapshot(snapshot);
    if (result !== null) {
      this.isAwaitingSnapshot = false;
      result.unsentChanges.forEach(changes => this.sendChanges(changes, false));
      this.apply(result.changes);
    }
  }

  private apply(changes: ChangeSet): void {
    if (!changes.empty) {
      this.appliedChanges = changes;
      this.document.applyChanges(changes, 'editor');
    }
  }

  private forward({ changes, origin }: DocumentChange): void {
    if (changes !== this.appliedChanges) {
      this.sendChanges(changes, origin === 'command');
    }
  }

  private sendChanges(changes: ChangeSet | null, isUndoable: boolean): void {
    const packet = this.channel.createPacket(changes);
    this.send({ type: 'changes', packet, isUndoable });
  }
}
