import type { Platform, Unsubscribe } from '../platform/types';
import type { ScriptStorage } from '../storage/types';
import type { PullResponse, SyncParticipant } from '../sync/types';
import { LanguageCatalog } from './LanguageCatalog';
import { MemoPlayer } from './MemoPlayer';
import { MemoQueue } from './MemoQueue';
import { MemoRepository } from './MemoRepository';
import { getRemainingRetryCount } from './memoRules';
import { RecordingController } from './RecordingController';
import type { ErrorHandler, Memo, MemoApi } from './types';

const UNSENT_STATUSES: Memo['status'][] = ['recording', 'queued', 'uploading'];

interface Options {
  storage: ScriptStorage;
  platform: Pick<Platform, 'files' | 'recorder' | 'appState'>;
  api: MemoApi;
  /** Also called at launch, for each recording that a crash cut off. */
  onRecordingFinished(memo: Memo): void;
  /** Receives the failures of work that no caller awaits. */
  onError: ErrorHandler;
}

/** One profile's voice memos: connects their parts to storage, sync and the app's state. */
export class MemoService implements SyncParticipant {
  readonly name = 'memos';
  readonly repository: MemoRepository;
  readonly languages: LanguageCatalog;
  readonly recording: RecordingController;
  readonly player: MemoPlayer;
  readonly queue: MemoQueue;
  private loading: Promise<void> | null = null;

  constructor(private readonly options: Options) {
    const { storage, api, onError, onRecordingFinished: onFinished } = options;
    const { files, recorder } = options.platform;
    const repository = new MemoRepository(storage, files);
    this.repository = repository;
    this.languages = new LanguageCatalog(storage.records, api);
    this.recording = new RecordingController({
      recorder,
      repository,
      onFinished,
      onError,
    });
    this.player = new MemoPlayer({ recorder, repository, api, onError });
    this.queue = new MemoQueue({ storage, repository, api, onError });
  }

  /** Returns a function that stops recording, playback and the queue. */
  start(): Unsubscribe {
    const { storage, platform, onError } = this.options;
    this.load().catch(onError);
    const subscriptions = [
      storage.registerAttachment({
        name: this.name,
        purge: async scriptId => {
          await this.load();
          await this.repository.purgeScript(scriptId);
        },
      }),
      storage.subscribeToEvents(({ type, origin, scriptId }) => {
        if (type === 'restored') {
          this.queue.retryNow();
        } else if (type === 'deleted' && origin === 'remote') {
          this.restoreScriptWithUnsentMemos(scriptId).catch(onError);
        }
      }),
      platform.appState.subscribe(state => {
        if (state === 'background') {
          this.stopAudio('interruption');
        } else if (state === 'active') {
          this.queue.retryNow();
          this.recording.refreshPermission().catch(onError);
        }
      }),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.stopAudio('interruption');
      this.queue.setConditions({ isOnline: false, isPro: false });
    };
  }

  /** Reads the stored state once. After a failure, the next call tries again. */
  load(): Promise<void> {
    this.loading ??= this.readStoredState().catch(error => {
      this.loading = null;
      throw error;
    });
    return this.loading;
  }

  /** Never rejects: without an answer, the stored list stays. */
  async refreshLanguages(): Promise<void> {
    await this.load()
      .then(() => this.languages.refresh())
      .catch(this.options.onError);
  }

  /** As with typing, recording restores a script that another device has deleted. */
  async startRecording(scriptId: string): Promise<void> {
    await this.load();
    await this.player.stopPlayback();
    await this.recording.startRecording(scriptId, this.languages.selectedCode);
    if (this.recording.store.getState().isRecording) {
      this.options.storage.restoreScript(scriptId);
    }
  }

  stopAudio(endReason: Memo['endReason'] = null): void {
    void this.player.stopPlayback();
    void this.recording.stopRecording(endReason);
  }

  /** A memo whose language was refused takes the language that is now selected. */
  retryMemo(memoId: string): void {
    const memo = this.repository.getMemo(memoId);
    if (memo?.status !== 'failed' || getRemainingRetryCount(memo) === 0) {
      return;
    }
    const isLanguageRefused = memo.error === 'unsupported_language';
    this.repository.updateMemo(memoId, {
      status: 'queued',
      error: null,
      retryCount: memo.retryCount + 1,
      language: isLanguageRefused ? this.languages.selectedCode : memo.language,
    });
    this.queue.retryNow();
  }

  async deleteMemo(memo: Memo): Promise<void> {
    await this.player.stopPlayback();
    await this.repository.deleteMemo(memo);
  }

  async applyPull({ memos }: Pick<PullResponse, 'memos'>): Promise<void> {
    await this.load();
    for (const memo of memos) {
      await this.repository.applyRemoteMemo(memo);
    }
  }

  hasUnsyncedChanges(scriptId: string): boolean {
    return this.repository
      .listMemos()
      .some(
        memo =>
          memo.scriptId === scriptId &&
          memo.status !== 'done' &&
          memo.error !== 'recording_lost',
      );
  }

  /** The device that deleted the script could not have seen these memos. */
  private async restoreScriptWithUnsentMemos(scriptId: string): Promise<void> {
    await this.load();
    const hasUnsentMemo = this.repository
      .listMemos()
      .some(
        memo =>
          memo.scriptId === scriptId && UNSENT_STATUSES.includes(memo.status),
      );
    if (hasUnsentMemo) {
      this.options.storage.restoreScript(scriptId);
    }
  }

  private async readStoredState(): Promise<void> {
    await this.languages.load();
    const crashedMemos = await this.repository.load();
    crashedMemos.forEach(memo => this.options.onRecordingFinished(memo));
  }
}
