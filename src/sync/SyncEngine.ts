import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { ScriptEvent, ScriptStorage, Unsubscribe } from '../storage/types';
import { ChecksumCache } from './checksum';
import { type Job, JobScheduler } from './JobScheduler';
import {
  getPushJobKey,
  hasUnsyncedChanges,
  listConflicts,
  listPushJobs,
  type PushJob,
  updateBadges,
} from './outstandingWork';
import { pullChanges } from './pullChanges';
import { isPaymentRequiredError } from './syncApi';
import { SyncRecords } from './SyncRecords';
import type { Conflict } from './TrackedScript';
import type {
  Resolution,
  SyncApi,
  SyncContext,
  SyncParticipant,
  SyncStatus,
} from './types';

/** Continuous typing sends at most one push in this time. */
const PUSH_DELAY_MS = 1_000;
const LOAD_JOB = 'load';
const PULL_JOB = 'pull';

export interface SyncSummary {
  status: SyncStatus;
  /** The conflicts by script id, or null until the stored state is loaded. */
  conflicts: Record<string, Conflict> | null;
}

interface Options {
  storage: ScriptStorage;
  api: SyncApi;
  /** Receives each failed attempt. The engine retries by itself. */
  onError(error: unknown): void;
}

/** Keeps one profile's scripts in step with the server. */
export class SyncEngine {
  readonly store = createStore<SyncSummary>(() => ({
    status: 'disabled',
    conflicts: null,
  }));
  private readonly participants = new Set<SyncParticipant>();
  private readonly context: SyncContext;
  private readonly scheduler: JobScheduler;
  private isRecording = false;
  private isStarted = false;
  private isLoaded = false;
  private isEnabled = false;
  private isPaymentRequired = false;
  private isOnline = true;
  private isPullDue = true;
  /** Whether a pull has reached the last page since `retryNow`. */
  private hasPulled = false;
  /** The highest change version that the server has reported. */
  private announcedVersion = 0;

  constructor({ storage, api, onError }: Options) {
    this.context = {
      storage,
      api,
      records: new SyncRecords(storage.records),
      checksums: new ChecksumCache(),
      participants: this.participants,
      onOwnChange: version => {
        this.context.records.skipOwnChange(version);
        this.announcedVersion = Math.max(this.announcedVersion, version);
      },
      requestPull: () => this.requestPull(),
    };
    this.scheduler = new JobScheduler({
      onSettled: () => this.update(),
      onError: error => {
        this.isPaymentRequired ||= isPaymentRequiredError(error);
        if (this.isStarted) {
          onError(error);
        }
      },
    });
  }

  /**
   * Records edits for as long as the storage is open, also after `stop`: an
   * edit that the outbox missed would never be sent.
   */
  start(): void {
    const { storage, records } = this.context;
    if (!this.isRecording) {
      this.isRecording = true;
      storage.subscribeToEvents(event => this.handleEvent(event));
      storage.onBeforeSave(() => records.saveOutboxes());
    }
    this.isStarted = true;
    this.update();
  }

  /** Starts no further requests. */
  stop(): void {
    this.isStarted = false;
    this.scheduler.cancelDelays();
  }

  /** Register before `start`, or the participant misses the first pull. */
  registerParticipant(participant: SyncParticipant): Unsubscribe {
    this.participants.add(participant);
    return () => this.participants.delete(participant);
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.scheduler.clearFailures();
    this.retryNow();
  }

  /** A request on a lost connection would hold its job until the timeout. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) {
      this.context.api.abortRequests();
    }
    this.scheduler.clearFailures();
    this.retryNow();
  }

  /** Skips every backoff, and resolves when the attempt has ended. */
  async syncNow(): Promise<SyncStatus> {
    this.retryNow();
    await this.waitUntilIdle();
    return this.store.getState().status;
  }

  waitUntilIdle(): Promise<void> {
    return this.scheduler.waitUntilIdle();
  }

  /** Pulls as soon as any backoff allows. */
  requestPull(): void {
    this.isPullDue = true;
    this.update();
  }

  notifyRemoteChange(changeVersion: number): void {
    this.announcedVersion = Math.max(this.announcedVersion, changeVersion);
    this.update();
  }

  /** A participant calls this whenever its `hasUnsyncedChanges` may differ. */
  notifyLocalChange(scriptId: string): void {
    for (const participant of this.participants) {
      const key = getPushJobKey(scriptId, participant);
      this.scheduler.delayJob(key, PUSH_DELAY_MS);
    }
    this.update();
  }

  /** Whether the device holds anything that the server lacks. */
  hasUnsyncedChanges(): boolean {
    return !this.isLoaded || hasUnsyncedChanges(this.context);
  }

  /** Compares the current texts again; the conflict may have changed or gone. */
  refreshConflict(scriptId: string): void {
    const tracked = this.context.records.get(scriptId);
    if (tracked?.isAwaitingChoice) {
      tracked.updateBase({ isStale: true });
      this.retryNow();
    }
  }

  /** Stores the choice, which is sent when there is a connection. */
  resolveConflict(scriptId: string, resolution: Resolution): void {
    const tracked = this.context.records.get(scriptId);
    tracked?.setConflict(
      tracked.conflict && { ...tracked.conflict, resolution },
    );
    this.retryNow();
  }

  private get canSync(): boolean {
    return this.isEnabled && !this.isPaymentRequired;
  }

  private retryNow(): void {
    if (this.isPaymentRequired) {
      this.isPaymentRequired = false;
      this.scheduler.clearFailures();
    }
    this.hasPulled = false;
    this.scheduler.cancelDelays();
    this.requestPull();
  }

  private handleEvent(event: ScriptEvent): void {
    const { records } = this.context;
    const { scriptId } = event;
    if (event.origin === 'remote') {
      return;
    }
    const tracked = records.get(scriptId);
    if (event.type === 'edited') {
      tracked?.outbox.append(event.changes);
    } else if (event.type === 'recovered') {
      records.forget(scriptId);
    }
    this.scheduler.delayJob(getPushJobKey(scriptId), PUSH_DELAY_MS);
    // Further keystrokes change nothing until the delay has passed.
    if (event.type !== 'edited' || this.isShownAsSynced(scriptId)) {
      this.update();
    }
  }

  private isShownAsSynced(scriptId: string): boolean {
    return this.context.storage.getScript(scriptId)?.syncState === 'synced';
  }

  /** Starts the work that is due, and publishes the resulting state. */
  private update(): void {
    if (!this.isStarted) {
      return;
    }
    if (!this.isLoaded) {
      this.scheduler.startJobs([{ key: LOAD_JOB, run: () => this.load() }]);
      return;
    }
    const pushJobs = listPushJobs(this.context);
    const keys = [PULL_JOB, ...pushJobs.map(job => job.key)];
    this.scheduler.retainFailures(new Set(keys));
    if (this.canSync && this.isOnline) {
      this.startJobs(pushJobs);
    }
    this.publishState(pushJobs);
  }

  /**
   * A pull goes first, because it is what detects a restored server, unless it
   * is a retry. An announced change waits for running pushes, since it may be
   * one of them.
   */
  private startJobs(pushJobs: Job[]): void {
    const { scheduler, context } = this;
    this.isPullDue ||=
      scheduler.isIdle &&
      this.announcedVersion > context.records.cursor.version;
    if (this.isPullDue) {
      scheduler.startJobs([{ key: PULL_JOB, run: () => this.pull() }]);
    }
    if (!scheduler.isRunning(PULL_JOB) || scheduler.hasFailed(PULL_JOB)) {
      scheduler.startJobs(pushJobs);
    }
  }

  private async load(): Promise<void> {
    await this.context.records.load();
    this.isLoaded = true;
  }

  private async pull(): Promise<void> {
    this.isPullDue = false;
    this.announcedVersion = 0;
    try {
      await pullChanges(this.context);
      this.hasPulled = true;
    } catch (error) {
      this.isPullDue = true;
      throw error;
    }
  }

  private getStatus(pushJobs: PushJob[], hasConflict: boolean): SyncStatus {
    if (!this.canSync) {
      return 'disabled';
    }
    if (!this.isOnline) {
      return 'offline';
    }
    if (this.scheduler.hasFailures) {
      return 'failed';
    }
    if (pushJobs.length > 0 || !this.hasPulled) {
      return 'syncing';
    }
    return hasConflict ? 'conflict' : 'synced';
  }

  private publishState(pushJobs: PushJob[]): void {
    const conflicts = listConflicts(this.context);
    const hasConflict = Object.values(conflicts).some(
      conflict => !conflict.resolution,
    );
    const status = this.getStatus(pushJobs, hasConflict);
    const previous = this.store.getState();
    if (status !== previous.status || !shallow(conflicts, previous.conflicts)) {
      this.store.setState({ status, conflicts });
    }
    updateBadges(this.context, {
      status,
      pushJobs,
      hasFailed: job => this.scheduler.hasFailed(job.key),
    });
  }
}
