import { ChangeSet, type Text } from '@codemirror/state';
import { findReplacement } from './findReplacement';
import type { ChangePacket, Snapshot } from './protocol';

/**
 * One end of the exchange of change sets between host and page. Each end applies
 * its own changes at once and transforms the peer's changes over those that the
 * peer had not seen (two-party operational transformation), so neither waits.
 *
 * Invariant: `sharedText` with `pendingChanges` applied is this end's text.
 */
export class ChangeChannel {
  receivedCount = 0;
  private sentCount = 0;
  private pendingChanges: ChangeSet[] = [];
  /** The peer resends the changes that it made before it saw this snapshot. */
  private snapshotCount = 0;

  constructor(
    private readonly side: 'host' | 'page',
    private sharedText: Text,
  ) {}

  /** Numbers local `changes`; null gives a packet that only acknowledges. */
  createPacket(changes: ChangeSet | null): ChangePacket {
    if (changes !== null) {
      this.sentCount += 1;
      this.pendingChanges.push(changes);
    }
    return {
      sentCount: this.sentCount,
      receivedCount: this.receivedCount,
      changes: changes?.toJSON() ?? null,
    };
  }

  /** Returns the changes to apply locally, or why there are none. */
  receivePacket(packet: ChangePacket): ChangeSet | 'empty' | 'stale' | 'gap' {
    const expectedCount = this.receivedCount + (packet.changes ? 1 : 0);
    if (
      packet.sentCount < expectedCount ||
      packet.receivedCount < this.snapshotCount
    ) {
      return 'stale';
    }
    if (packet.sentCount > expectedCount) {
      return 'gap';
    }
    this.acknowledge(packet.receivedCount);
    if (!packet.changes) {
      return 'empty';
    }
    this.receivedCount = packet.sentCount;
    return this.transform(ChangeSet.fromJSON(packet.changes));
  }

  /** Forgets the local changes that are among the first `count` sent. */
  acknowledge(count: number): void {
    while (this.sentCount - this.pendingChanges.length < count) {
      const [changes] = this.pendingChanges.splice(0, 1);
      this.sharedText = changes.apply(this.sharedText);
    }
  }

  /** Converts an offset in the peer's last message to one in the local text. */
  mapOffset(offset: number): number {
    return this.pendingChanges.reduce(
      (mappedOffset, changes) => changes.mapPos(mappedOffset),
      Math.min(offset, this.sharedText.length),
    );
  }

  /** Replaces every change sent so far with the whole local `text`. */
  createSnapshot(text: Text): Snapshot {
    this.sentCount += 1;
    this.snapshotCount = this.sentCount;
    this.pendingChanges = [];
    this.sharedText = text;
    return {
      sentCount: this.sentCount,
      receivedCount: this.receivedCount,
      text: text.toString(),
    };
  }

  /**
   * Returns the changes to apply locally, and the local changes that `snapshot`
   * lacks, which the caller must send again. Returns null for a repeated one.
   */
  receiveSnapshot(
    snapshot: Snapshot,
  ): { changes: ChangeSet; unsentChanges: ChangeSet[] } | null {
    if (snapshot.sentCount <= this.receivedCount) {
      return null;
    }
    this.acknowledge(snapshot.receivedCount);
    this.receivedCount = snapshot.sentCount;
    const changes = this.transform(
      ChangeSet.of(
        findReplacement(this.sharedText.toString(), snapshot.text),
        this.sharedText.length,
        '\n',
      ),
    );
    const unsentChanges = this.pendingChanges.splice(0);
    this.sentCount -= unsentChanges.length;
    return { changes, unsentChanges };
  }

  private transform(peerChanges: ChangeSet): ChangeSet {
    this.sharedText = peerChanges.apply(this.sharedText);
    // Where both ends insert at one offset, the page's text goes first.
    const isLocalFirst = this.side === 'page';
    let incoming = peerChanges;
    this.pendingChanges = this.pendingChanges.map(local => {
      const mappedLocal = local.map(incoming, isLocalFirst);
      incoming = incoming.map(local, !isLocalFirst);
      return mappedLocal;
    });
    return incoming;
  }
}
