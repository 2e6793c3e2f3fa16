import { createStore } from 'zustand/vanilla';
import type { Files } from '../platform/types';
import { DamagedDataError } from '../storage/errors';
import type { ScriptStorage } from '../storage/types';
import { DEFAULT_LANGUAGE } from './LanguageCatalog';
import { createMemo, mergeRemoteMemo } from './memoRules';
import {
  memoSchema,
  type EndReason,
  type Memo,
  type RemoteMemo,
} from './types';

const MEMO_PREFIX = 'memos/item/';
const DELETION_PREFIX = 'memos/deletion/';

interface MemoState {
  /** By memo id. */
  memos: Readonly<Record<string, Memo>>;
}

function getMemoKey({ scriptId, id }: Memo): string {
  return `${MEMO_PREFIX}${scriptId}/${id}`;
}

/** One profile's memos and their audio files on this device. */
export class MemoRepository {
  readonly store = createStore<MemoState>(() => ({ memos: {} }));

  constructor(
    private readonly storage: ScriptStorage,
    private readonly files: Files,
  ) {}

  /** Resolves the memos that a crash cut off, each now queued or failed. */
  async load(): Promise<Memo[]> {
    const keys = this.storage.records.listKeys(MEMO_PREFIX);
    const stored = await Promise.all(keys.map(key => this.readMemo(key)));
    const memos = stored.map((memo): Memo =>
      memo.status === 'uploading' ? { ...memo, status: 'queued' } : memo,
    );
    this.store.setState({
      memos: Object.fromEntries(memos.map(memo => [memo.id, memo])),
    });
    return Promise.all(
      memos
        .filter(memo => memo.status === 'recording')
        .map(memo => this.finishRecording(memo, 'crash')),
    );
  }

  getMemo(memoId: string): Memo | undefined {
    return this.store.getState().memos[memoId];
  }

  listMemos(): Memo[] {
    return Object.values(this.store.getState().memos);
  }

  saveMemo(memo: Memo): void {
    this.storage.records.set(getMemoKey(memo), memo);
    this.store.setState(({ memos }) => ({
      memos: { ...memos, [memo.id]: memo },
    }));
  }

  /** Does nothing when the memo has been deleted. */
  updateMemo(memoId: string, fields: Partial<Memo>): void {
    const memo = this.getMemo(memoId);
    if (memo) {
      this.saveMemo({ ...memo, ...fields });
    }
  }

  /** Queues the memo, or fails it when the recorder left no audio. */
  async finishRecording(
    memo: Memo,
    endReason: EndReason | null,
  ): Promise<Memo> {
    const finished: Memo = (await this.hasAudio(memo))
      ? { ...memo, endReason, status: 'queued' }
      : { ...memo, endReason, status: 'failed', error: 'recording_lost' };
    this.saveMemo(finished);
    return finished;
  }

  /** Deletes the memo here, and records that the server must delete it too. */
  async deleteMemo(memo: Memo): Promise<void> {
    await this.files.deletePath(this.getAudioPath(memo));
    this.storage.records.set(DELETION_PREFIX + memo.id, true);
    this.removeRecord(memo);
  }

  listPendingDeletionIds(): string[] {
    return this.storage.records
      .listKeys(DELETION_PREFIX)
      .map(key => key.slice(DELETION_PREFIX.length));
  }

  completeDeletion(memoId: string): void {
    this.storage.records.remove(DELETION_PREFIX + memoId);
  }

  async applyRemoteMemo(remote: RemoteMemo): Promise<void> {
    const local = this.getMemo(remote.id);
    if (remote.deleted) {
      if (local) {
        await this.discardMemo(local);
      }
    } else if (!this.listPendingDeletionIds().includes(remote.id)) {
      const merged = mergeRemoteMemo(local, remote);
      if (merged && JSON.stringify(merged) !== JSON.stringify(local)) {
        this.saveMemo(merged);
      }
    }
  }

  /** Deletes the memo on this device only. */
  async discardMemo(memo: Memo): Promise<void> {
    await this.files.deletePath(this.getAudioPath(memo));
    this.removeRecord(memo);
  }

  /** The server deletes its copies when it purges the script. */
  async purgeScript(scriptId: string): Promise<void> {
    await this.files.deletePath(this.getDirectory(scriptId));
    this.listMemos()
      .filter(memo => memo.scriptId === scriptId)
      .forEach(memo => this.removeRecord(memo));
  }

  /** Never stored: the documents directory can move between launches. */
  getAudioPath({ scriptId, id }: Memo): string {
    return `${this.getDirectory(scriptId)}/${id}.aac`;
  }

  createAudioDirectory(scriptId: string): Promise<void> {
    return this.files.createDirectory(this.getDirectory(scriptId));
  }

  saveAudio(memo: Memo, bytes: Uint8Array): Promise<void> {
    return this.files.writeBytes(this.getAudioPath(memo), bytes);
  }

  async hasAudio(memo: Memo): Promise<boolean> {
    const directory = this.getDirectory(memo.scriptId);
    const entries = await this.files.listDirectory(directory);
    return entries.some(
      ({ name, byteCount }) => name.startsWith(memo.id) && byteCount > 0,
    );
  }

  flush(): Promise<void> {
    return this.storage.flush();
  }

  private getDirectory(scriptId: string): string {
    const { documentsDirectory } = this.files;
    return `${documentsDirectory}/memos/${this.storage.profileId}/${scriptId}`;
  }

  private removeRecord(memo: Memo): void {
    this.storage.records.remove(getMemoKey(memo));
    const memos = { ...this.store.getState().memos };
    delete memos[memo.id];
    this.store.setState({ memos });
  }

  /** The key alone locates the audio, so a damaged record is treated as a crash. */
  private async readMemo(key: string): Promise<Memo> {
    const [scriptId, id] = key.slice(MEMO_PREFIX.length).split('/');
    const rebuilt = createMemo({
      id,
      scriptId,
      language: DEFAULT_LANGUAGE.code,
      createdAt: Date.now(),
    });
    try {
      return (await this.storage.records.get(key, memoSchema)) ?? rebuilt;
    } catch (error) {
      if (error instanceof DamagedDataError) {
        return rebuilt;
      }
      throw error;
    }
  }
}
