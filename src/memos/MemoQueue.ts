import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/errors';
import type { ScriptStorage } from '../storage/types';
import { JobScheduler, type Job } from '../sync/JobScheduler';
import type { MemoRepository } from './MemoRepository';
import {
  memoErrorSchema,
  type ErrorHandler,
  type Memo,
  type MemoApi,
  type MemoError,
} from './types';

const UPLOAD_JOB = 'upload';
const POLL_JOB = 'poll';
const DELETE_JOB = 'delete';
const POLL_INTERVAL_MS = 3_000;
/** The statuses with which the server, or a proxy, refuses this one recording. */
const REFUSAL_STATUSES = [400, 413, 422];

export interface QueueConditions {
  isOnline: boolean;
  isPro: boolean;
}

interface QueueState {
  /** The sent part of the running upload, from 0 to 1. */
  uploadFraction: number;
  /** Whether the last upload ended without an answer about the recording. */
  hasUploadFailed: boolean;
}

interface Options {
  storage: ScriptStorage;
  repository: MemoRepository;
  api: MemoApi;
  /** Receives each failed attempt. The queue retries by itself. */
  onError: ErrorHandler;
}

/** Returns null for a failure that says nothing about the recording, such as an outage. */
function getRefusalReason(error: unknown): MemoError | null {
  if (!(error instanceof ApiError && REFUSAL_STATUSES.includes(error.status))) {
    return null;
  }
  return error.status === 413
    ? 'audio_too_large'
    : memoErrorSchema.parse(error.code);
}

/** Uploads memos one at a time, follows their transcription and sends deletions. */
export class MemoQueue {
  readonly store = createStore<QueueState>(() => ({
    uploadFraction: 0,
    hasUploadFailed: false,
  }));
  private readonly scheduler: JobScheduler;
  /** Uploads that got no answer, by memo id. */
  private readonly failureCounts = new Map<string, number>();
  private conditions: QueueConditions = { isOnline: false, isPro: false };
  private upload: { memoId: string; controller: AbortController } | null = null;

  constructor(private readonly options: Options) {
    this.scheduler = new JobScheduler({
      onSettled: () => this.startDueJobs(),
      onError: options.onError,
    });
    options.repository.store.subscribe(() => this.startDueJobs());
  }

  setConditions(conditions: QueueConditions): void {
    this.conditions = conditions;
    if (!conditions.isOnline) {
      this.upload?.controller.abort();
    }
    this.retryNow();
  }

  /** Skips every backoff. */
  retryNow(): void {
    this.scheduler.cancelDelays();
    this.startDueJobs();
  }

  waitUntilIdle(): Promise<void> {
    return this.scheduler.waitUntilIdle();
  }

  private startDueJobs(): void {
    this.store.setState({
      hasUploadFailed: this.scheduler.hasFailed(UPLOAD_JOB),
    });
    if (this.conditions.isOnline) {
      this.scheduler.startJobs(this.listJobs());
    }
  }

  private listJobs(): Job[] {
    const { isPro } = this.conditions;
    const jobs: Job[] = [];
    if (isPro && this.listMemos('queued').length > 0) {
      jobs.push({ key: UPLOAD_JOB, run: () => this.uploadNextMemo() });
    }
    if (this.listMemos('transcribing').length > 0) {
      const run = async () => (isPro ? this.pollMemos() : this.requeueMemos());
      jobs.push({ key: POLL_JOB, run });
    }
    if (this.listDeletableIds().length > 0) {
      jobs.push({ key: DELETE_JOB, run: () => this.sendDeletions() });
    }
    return jobs;
  }

  /** The memos of a deleted script wait until it is restored. */
  private listMemos(status: Memo['status']): Memo[] {
    const { repository, storage } = this.options;
    return repository
      .listMemos()
      .filter(
        memo =>
          memo.status === status &&
          storage.getScript(memo.scriptId)?.deletedAt === null,
      );
  }

  /** A deletion that overtook its memo's upload would leave the audio on the server. */
  private listDeletableIds(): string[] {
    return this.options.repository
      .listPendingDeletionIds()
      .filter(memoId => memoId !== this.upload?.memoId);
  }

  private getFailureCount({ id }: Memo): number {
    return this.failureCounts.get(id) ?? 0;
  }

  /** A memo whose upload keeps failing does not hold up the later ones. */
  private selectNextMemo(): Memo | undefined {
    return this.listMemos('queued')
      .sort(
        (first, second) =>
          this.getFailureCount(first) - this.getFailureCount(second) ||
          first.createdAt - second.createdAt,
      )
      .at(0);
  }

  private async uploadNextMemo(): Promise<void> {
    const memo = this.selectNextMemo();
    if (!memo) {
      return;
    }
    const controller = new AbortController();
    this.upload = { memoId: memo.id, controller };
    this.store.setState({ uploadFraction: 0 });
    this.options.repository.updateMemo(memo.id, { status: 'uploading' });
    try {
      await this.sendMemo(memo, controller.signal);
    } catch (error) {
      const reason = getRefusalReason(error);
      this.endUpload(memo.id, reason);
      if (reason === null) {
        this.failureCounts.set(memo.id, this.getFailureCount(memo) + 1);
        throw error;
      }
    } finally {
      this.upload = null;
    }
  }

  private async sendMemo(memo: Memo, signal: AbortSignal): Promise<void> {
    const { repository, api } = this.options;
    if (!(await repository.hasAudio(memo))) {
      this.endUpload(memo.id, 'recording_lost');
      return;
    }
    const remote = await api.uploadMemo(memo, repository.getAudioPath(memo), {
      signal,
      onProgress: uploadFraction => this.store.setState({ uploadFraction }),
    });
    this.scheduler.delayJob(POLL_JOB, POLL_INTERVAL_MS);
    await repository.applyRemoteMemo(remote);
  }

  /** Fails the memo with `error`, or else queues it again, unless a pull has moved it on. */
  private endUpload(memoId: string, error: MemoError | null): void {
    const { repository } = this.options;
    if (repository.getMemo(memoId)?.status === 'uploading') {
      repository.updateMemo(memoId, {
        status: error ? 'failed' : 'queued',
        error,
      });
    }
  }

  private async pollMemos(): Promise<void> {
    const { repository, api } = this.options;
    for (const { id } of this.listMemos('transcribing')) {
      const remote = await api.fetchMemo(id);
      if (remote) {
        await repository.applyRemoteMemo(remote);
      } else {
        repository.updateMemo(id, { status: 'queued' });
      }
    }
    this.scheduler.delayJob(POLL_JOB, POLL_INTERVAL_MS);
  }

  /** Without Pro no result can be read. The repeated upload returns it later. */
  private requeueMemos(): void {
    for (const { id } of this.listMemos('transcribing')) {
      this.options.repository.updateMemo(id, { status: 'queued' });
    }
  }

  private async sendDeletions(): Promise<void> {
    const { repository, api } = this.options;
    for (const memoId of this.listDeletableIds()) {
      await api.deleteMemo(memoId);
      repository.completeDeletion(memoId);
    }
  }
}
