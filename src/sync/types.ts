import type { components, paths } from '../api/schema';
import type { ScriptStorage } from '../storage/types';
import type { ChecksumCache } from './checksum';
import type { SyncRecords } from './SyncRecords';

type Schemas = components['schemas'];

export type PushRequest = Schemas['PushRequest'];
export type PushResponse = Schemas['PushResponse'];
export type ConflictResponse =
  paths['/sync/push']['post']['responses'][409]['content']['application/json'];
export type PullResponse = Schemas['PullResponse'];
export type PulledScript = PullResponse['scripts'][number];
export type WholeScript = Schemas['WholeScript'];
export type Resolution = NonNullable<PushRequest['resolution']>;

/** `refused`: the server changed nothing, and a retry cannot succeed. */
export type PushResult =
  | { status: 'accepted'; response: PushResponse }
  | { status: 'conflict'; response: ConflictResponse }
  | { status: 'refused'; error: Error };

/** `disabled`: the profile is not Pro, or its session has expired. */
export type SyncStatus =
  'disabled' | 'offline' | 'syncing' | 'failed' | 'conflict' | 'synced';

/** The position in the profile's change feed. */
export interface Cursor {
  version: number;
  /** Changes when the server's database is restored to an older state. */
  epoch: string | null;
}

/** Methods reject on a failure that a retry may overcome. */
export interface SyncApi {
  push(request: PushRequest): Promise<PushResult>;
  pull(cursor: Cursor): Promise<PullResponse>;
  /** Resolves null when the server does not have that script or version. */
  fetchScript(scriptId: string, version?: number): Promise<WholeScript | null>;
  /** Rejects the requests in flight. */
  abortRequests(): void;
}

/** A feature whose per-script records sync beside the text. */
export interface SyncParticipant {
  readonly name: string;
  /**
   * Stores the participant's part of a pulled page, after the page's scripts.
   * A page can arrive twice, and can name a script that is not on this device.
   */
  applyPull(page: PullResponse): void | Promise<void>;
  /** Called often: answer from memory. */
  hasUnsyncedChanges(scriptId: string): boolean;
  /**
   * Sends the changes of a script that the server already has. A rejection is
   * retried with backoff. Without this method the changes count only toward
   * `SyncEngine.hasUnsyncedChanges`, not toward the script's badge.
   */
  push?(scriptId: string): Promise<void>;
  /** The server may have lost the script's records: queue them all again. */
  markUnsynced?(scriptId: string): void | Promise<void>;
}

export interface SyncContext {
  storage: ScriptStorage;
  api: SyncApi;
  records: SyncRecords;
  checksums: ChecksumCache;
  participants: ReadonlySet<SyncParticipant>;
  /** Reports the change version that this device's push created. */
  onOwnChange(changeVersion: number): void;
  requestPull(): void;
}
