import type { Files, KeyValueStore } from '../platform/types';
import { AttachmentRegistry } from './AttachmentRegistry';
import { Emitter, type ErrorHandler } from './Emitter';
import { RecordStore } from './records/RecordStore';
import { ValueStore } from './records/ValueStore';
import { SaveScheduler } from './SaveScheduler';
import { ScriptCatalog } from './ScriptCatalog';
import { SnapshotFiles } from './snapshots/SnapshotFiles';
import type { ScriptEvent } from './types';

export interface StorageOptions {
  profileId: string;
  keyValueStore: KeyValueStore;
  files: Files;
  /** The title of a script whose own title cannot be recovered. */
  fallbackTitle?: string;
  /** Returns milliseconds since the epoch. */
  now?: () => number;
  /** Receives the failures of work that no caller awaits. */
  onError?: ErrorHandler;
}

/** The parts that one profile's documents, snapshots and repository share. */
export interface StorageCore {
  profileId: string;
  records: RecordStore;
  saves: SaveScheduler;
  catalog: ScriptCatalog;
  events: Emitter<ScriptEvent>;
  attachments: AttachmentRegistry;
  snapshotFiles: SnapshotFiles;
  now: () => number;
  onError: ErrorHandler;
}

export function createStorageCore({
  profileId,
  keyValueStore,
  files,
  now = () => Date.now(),
  onError = console.error,
}: StorageOptions): StorageCore {
  const values = new ValueStore(keyValueStore, profileId, onError);
  const records = new RecordStore(values, () => saves.scheduleSave());
  const saves: SaveScheduler = new SaveScheduler(
    prepare => records.commit(prepare),
    onError,
  );
  return {
    profileId,
    records,
    saves,
    catalog: new ScriptCatalog(records, onError),
    events: new Emitter(onError),
    attachments: new AttachmentRegistry(records, onError),
    snapshotFiles: new SnapshotFiles(files, profileId, onError),
    now,
    onError,
  };
}
