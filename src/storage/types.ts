import type { ChangeSet, Text } from '@codemirror/state';
import type { ZodType } from 'zod';

export type Unsubscribe = () => void;

/**
 * `editor`: typed in the page. `command`: made by a host feature, one undo
 * step. `remote`: received from the server, outside the undo history.
 */
export type ChangeOrigin = 'editor' | 'command' | 'remote';

export type SyncState = 'local' | 'syncing' | 'synced' | 'conflict';

/** Timestamps are milliseconds since the epoch. */
export interface ScriptMetadata {
  id: string;
  title: string;
  createdAt: number;
  updatedAt: number;
  /** Set while the script is in Recently deleted. */
  deletedAt: number | null;
  /** Null until the script has been paginated. */
  pageCount: number | null;
  syncState: SyncState;
}

export interface NewScript {
  title: string;
  text?: string;
  id?: string;
  syncState?: SyncState;
  updatedAt?: number;
}

/** `failed` lasts until a retry succeeds; the changes stay in memory. */
export type SaveState = 'saved' | 'saving' | 'failed';

export interface DocumentChange {
  changes: ChangeSet;
  origin: ChangeOrigin;
  previousText: Text;
  text: Text;
}

/** Text offsets in UTF-16 code units. */
export interface ViewState {
  anchor: number;
  head: number;
  /** The offset of the first visible line. */
  scrollOffset: number;
}

/** The text of an open script. All users of a script share one instance. */
export interface ScriptDocument {
  readonly scriptId: string;
  getText(): Text;
  /**
   * Applies `changes` synchronously and schedules a save. Throws
   * `ScriptTooLongError`, and changes nothing, past `MAX_SCRIPT_LENGTH`.
   */
  applyChanges(changes: ChangeSet, origin: ChangeOrigin): void;
  subscribe(listener: (change: DocumentChange) => void): Unsubscribe;
  /** The stored offsets are mapped through every change. */
  getViewState(): ViewState;
  setViewState(viewState: ViewState): void;
  /** Same as `ScriptStorage.flush`. */
  flush(): Promise<void>;
}

/**
 * Checksummed JSON values of any size. `set` and `remove` take effect at once
 * for readers and join the next save transaction. `value` is serialised when
 * that save starts, so it must not be mutated after `set`.
 */
export interface Records {
  /** Rejects with `DamagedDataError` when the checksum or `schema` fails. */
  get<Value>(key: string, schema: ZodType<Value>): Promise<Value | undefined>;
  /** Returns the keys that start with `prefix`, in code unit order. */
  listKeys(prefix?: string): string[];
  set(key: string, value: unknown): void;
  remove(key: string): void;
}

/**
 * Emitted synchronously, so records that a listener sets are saved in the same
 * transaction as the change. `recovered` means that damaged text was replaced:
 * changes recorded against the earlier text no longer apply.
 */
export type ScriptEvent =
  | ({ type: 'edited'; scriptId: string } & DocumentChange)
  | {
      type:
        'created' | 'renamed' | 'deleted' | 'restored' | 'purged' | 'recovered';
      scriptId: string;
      origin: ChangeOrigin;
    };

/** Data that another feature keeps for each script, such as beats or memos. */
export interface ScriptAttachment {
  readonly name: string;
  /** Returns the JSON value that snapshots and duplicates carry. */
  capture?(scriptId: string): Promise<unknown>;
  /**
   * Replaces the data of `scriptId` with a captured value. The value comes from
   * another script when `scriptId` is a copy.
   */
  restore?(scriptId: string, value: unknown): Promise<void>;
  /** Deletes what is kept outside the script's records, such as files. */
  purge?(scriptId: string): Promise<void>;
}

export type SnapshotReason =
  'automatic' | 'named' | 'beforeRestore' | 'beforeMerge' | 'beforeDeletion';

export interface SnapshotSummary {
  id: string;
  scriptId: string;
  createdAt: number;
  reason: SnapshotReason;
  name: string | null;
}

export interface Snapshot extends SnapshotSummary {
  title: string;
  text: string;
  attachments: Record<string, unknown>;
}

/**
 * One profile's scripts. Mutations change memory synchronously and a save
 * writes every pending mutation in one transaction, so mutations made with no
 * `await` between them are stored together or not at all.
 */
export interface ScriptStorage {
  readonly profileId: string;
  /** Records of the profile. */
  readonly records: Records;
  /** Records that are deleted when the script is purged. */
  getScriptRecords(scriptId: string): Records;

  getScript(scriptId: string): ScriptMetadata | undefined;
  /** Includes deleted scripts. The array is replaced on each change. */
  listScripts(): readonly ScriptMetadata[];
  subscribeToScripts(listener: () => void): Unsubscribe;
  subscribeToEvents(listener: (event: ScriptEvent) => void): Unsubscribe;

  /** Throws `InvalidTitleError` or `ScriptTooLongError`. */
  createScript(script: NewScript, origin?: ChangeOrigin): ScriptMetadata;
  duplicateScript(scriptId: string, title: string): Promise<ScriptMetadata>;
  /** Throws `InvalidTitleError`. */
  renameScript(scriptId: string, title: string, origin?: ChangeOrigin): void;
  deleteScript(scriptId: string, origin?: ChangeOrigin): void;
  restoreScript(scriptId: string, origin?: ChangeOrigin): void;
  purgeScript(scriptId: string, origin?: ChangeOrigin): Promise<void>;
  updateMetadata(
    scriptId: string,
    fields: Partial<Pick<ScriptMetadata, 'pageCount' | 'syncState'>>,
  ): void;
  /** Records that an attachment changed, for `updatedAt` and snapshots. */
  markEdited(scriptId: string): void;

  /**
   * Keeps the script's document open until `operation` settles. Rejects with
   * `ScriptNotFoundError` or `DamagedDataError`.
   */
  withDocument<Result>(
    scriptId: string,
    operation: (document: ScriptDocument) => Result | Promise<Result>,
  ): Promise<Result>;
  readText(scriptId: string): Promise<Text>;
  /** Snapshots the text that is current when the call is made. */
  takeSnapshot(
    scriptId: string,
    reason: SnapshotReason,
    name?: string,
  ): Promise<void>;
  registerAttachment(attachment: ScriptAttachment): Unsubscribe;

  /** The script whose editor is open, which a relaunch reopens. */
  getOpenScriptId(): string | null;
  setOpenScriptId(scriptId: string | null): void;

  getSaveState(): SaveState;
  subscribeToSaveState(listener: () => void): Unsubscribe;
  /** Runs `listener` just before each save; records that it sets join it. */
  onBeforeSave(listener: () => void): Unsubscribe;
  /** Saves now. Rejects when the write fails; the save is still retried. */
  flush(): Promise<void>;
  /** Deletes the profile's scripts, records and snapshots from the device. */
  deleteAllData(): Promise<void>;
}
