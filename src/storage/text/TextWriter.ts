import { ChangeSet, type ChangeDesc, type Text } from '@codemirror/state';
import { splitText } from '../encoding';
import type { ScriptKeys } from '../records/keys';
import type { RecordStore } from '../records/RecordStore';
import type { Chunk, StoredText } from './readStoredText';

const MAX_CHUNK_LENGTH = 16_000;
/** These two limits bound the replay time after a crash. */
export const MAX_JOURNAL_ENTRY_COUNT = 1000;
const MAX_JOURNAL_INSERTED_LENGTH = 100_000;
/** A shorter journal costs less to replay than a checkpoint costs to write. */
const MIN_COMPACTED_ENTRY_COUNT = 50;

function measureInsertedLength(changes: ChangeDesc): number {
  let length = 0;
  changes.iterChangedRanges((_fromA, _toA, fromB, toB) => {
    length += toB - fromB;
  });
  return length;
}

/**
 * Stores a text as a checkpoint, split into chunks, and a journal of the
 * changes since. A save appends one journal entry. A checkpoint rewrites only
 * the chunks that the journal touched.
 */
export class TextWriter {
  private chunks: Chunk[];
  private lastChunkId: number;
  private entryCount = 0;
  private insertedLength = 0;
  private changesSinceCheckpoint: ChangeDesc;

  constructor(
    private readonly records: RecordStore,
    private readonly keys: ScriptKeys,
    { chunks, journal }: Pick<StoredText, 'chunks' | 'journal'>,
  ) {
    this.chunks = chunks;
    this.lastChunkId = Math.max(0, ...chunks.map(([id]) => id));
    this.changesSinceCheckpoint = ChangeSet.empty(
      chunks.reduce((total, [, length]) => total + length, 0),
    );
    journal.forEach(changes => this.countEntry(changes));
  }

  /** Replaces whatever is stored for the script with `text`. */
  static writeText(records: RecordStore, keys: ScriptKeys, text: string): void {
    records.removePrefix(keys.textPrefix);
    const writer = new TextWriter(records, keys, { chunks: [], journal: [] });
    writer.writeManifest(writer.writeChunks(text), text.length);
  }

  /** `text` is the result of `changes`. */
  appendChanges(changes: ChangeSet, text: Text): void {
    const entryKey = this.keys.journalPrefix + this.entryCount;
    this.countEntry(changes);
    if (
      this.entryCount > MAX_JOURNAL_ENTRY_COUNT ||
      this.insertedLength > MAX_JOURNAL_INSERTED_LENGTH
    ) {
      this.writeCheckpoint(text);
    } else {
      this.records.set(entryKey, changes.toJSON());
      this.records.set(this.keys.head, { entryCount: this.entryCount });
    }
  }

  /** Shortens the next load. Every change of `text` must have been appended. */
  compactJournal(text: Text): void {
    if (this.entryCount >= MIN_COMPACTED_ENTRY_COUNT) {
      this.writeCheckpoint(text);
    }
  }

  private countEntry(changes: ChangeSet): void {
    this.entryCount += 1;
    this.insertedLength += measureInsertedLength(changes);
    this.changesSinceCheckpoint = this.changesSinceCheckpoint.composeDesc(
      changes.desc,
    );
  }

  private writeCheckpoint(text: Text): void {
    const changes = this.changesSinceCheckpoint;
    const chunks: Chunk[] = [];
    let oldOffset = 0;
    let writtenLength = 0;
    for (const [id, length] of this.chunks) {
      if (changes.touchesRange(oldOffset, oldOffset + length)) {
        this.records.remove(this.keys.chunkPrefix + id);
      } else {
        const offset = changes.mapPos(oldOffset);
        const precedingText = text.sliceString(writtenLength, offset);
        chunks.push(...this.writeChunks(precedingText), [id, length]);
        writtenLength = offset + length;
      }
      oldOffset += length;
    }
    chunks.push(...this.writeChunks(text.sliceString(writtenLength)));
    this.writeManifest(chunks, text.length);
  }

  private writeChunks(text: string): Chunk[] {
    return splitText(text, MAX_CHUNK_LENGTH).map(content => {
      this.lastChunkId += 1;
      this.records.set(this.keys.chunkPrefix + this.lastChunkId, content);
      return [this.lastChunkId, content.length];
    });
  }

  private writeManifest(chunks: Chunk[], textLength: number): void {
    this.records.removePrefix(this.keys.journalPrefix);
    this.records.set(this.keys.manifest, chunks);
    this.records.set(this.keys.head, { entryCount: 0 });
    this.chunks = chunks;
    this.entryCount = 0;
    this.insertedLength = 0;
    this.changesSinceCheckpoint = ChangeSet.empty(textLength);
  }
}
