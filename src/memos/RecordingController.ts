import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { Recorder } from '../platform/recorder';
import { SerialQueue } from '../storage/SerialQueue';
import type { MemoRepository } from './MemoRepository';
import { createMemo } from './memoRules';
import {
  MAX_DURATION_SECONDS,
  type EndReason,
  type ErrorHandler,
  type Memo,
} from './types';

export const LEVEL_COUNT = 48;
/** Quieter input shows as level 0. */
const MIN_DECIBELS = -50;
/** The stored duration is what a memo shows after a crash. */
const SAVE_INTERVAL_SECONDS = 2;

export interface RecordingState {
  permission: 'unknown' | 'granted' | 'denied';
  isRecording: boolean;
  elapsedSeconds: number;
  /** The last `LEVEL_COUNT` input levels, from 0 to 1, oldest first. */
  levels: readonly number[];
}

interface Options {
  recorder: Recorder;
  repository: MemoRepository;
  onFinished(memo: Memo): void;
  onError: ErrorHandler;
}

const IDLE_STATE = {
  isRecording: false,
  elapsedSeconds: 0,
  levels: new Array<number>(LEVEL_COUNT).fill(0),
};

/** Turns the microphone's input into memos. */
export class RecordingController {
  readonly store = createStore<RecordingState>(() => ({
    ...IDLE_STATE,
    permission: 'unknown',
  }));
  // A stop that arrives while the recorder is starting waits for the start.
  private readonly commands = new SerialQueue();
  private memo: Memo | null = null;

  constructor(private readonly options: Options) {}

  async requestPermission(): Promise<boolean> {
    const isGranted = await this.options.recorder.requestPermission();
    this.store.setState({ permission: isGranted ? 'granted' : 'denied' });
    return isGranted;
  }

  /** Notices a permission that the writer granted in the system settings. */
  async refreshPermission(): Promise<void> {
    if (await this.options.recorder.hasPermission()) {
      this.store.setState({ permission: 'granted' });
    }
  }

  /** Rejects when the microphone is busy or the memo cannot be stored. */
  async startRecording(scriptId: string, language: string): Promise<void> {
    // Android reports its permission prompt as backgrounding, which stops a recording.
    if (await this.requestPermission()) {
      await this.commands.runTask(() => this.openRecording(scriptId, language));
    }
  }

  /** Keeps what was recorded. Never rejects. */
  stopRecording(endReason: EndReason | null = null): Promise<void> {
    return this.commands
      .runTask(() => this.closeRecording(endReason))
      .catch(this.options.onError);
  }

  private async openRecording(
    scriptId: string,
    language: string,
  ): Promise<void> {
    if (this.memo) {
      return;
    }
    const { recorder, repository } = this.options;
    const id = createUuid();
    const memo = createMemo({ id, scriptId, language, createdAt: Date.now() });
    try {
      // The record comes first, so that the next launch finds a crashed recording.
      repository.saveMemo(memo);
      await repository.flush();
      await repository.createAudioDirectory(scriptId);
      await recorder.startRecording(repository.getAudioPath(memo), {
        onProgress: (elapsedMs, decibels) =>
          this.handleProgress(elapsedMs / 1000, decibels),
        onInterrupted: () => this.stopRecording('interruption'),
      });
    } catch (error) {
      await repository.discardMemo(memo);
      throw error;
    }
    this.memo = memo;
    this.store.setState({ isRecording: true });
  }

  private handleProgress(elapsedSeconds: number, decibels: number): void {
    if (!this.memo) {
      return;
    }
    const level = Math.min(1, Math.max(0, 1 - decibels / MIN_DECIBELS));
    this.store.setState(({ levels }) => ({
      elapsedSeconds,
      levels: [...levels.slice(1), level],
    }));
    if (elapsedSeconds >= MAX_DURATION_SECONDS) {
      void this.stopRecording('limit');
    } else if (
      elapsedSeconds >=
      this.memo.durationSec + SAVE_INTERVAL_SECONDS
    ) {
      this.memo = { ...this.memo, durationSec: Math.floor(elapsedSeconds) };
      this.options.repository.saveMemo(this.memo);
    }
  }

  private async closeRecording(endReason: EndReason | null): Promise<void> {
    const { recorder, repository, onFinished, onError } = this.options;
    const { memo } = this;
    if (!memo) {
      return;
    }
    const durationSec = Math.min(
      Math.round(this.store.getState().elapsedSeconds),
      MAX_DURATION_SECONDS,
    );
    this.memo = null;
    this.store.setState(IDLE_STATE);
    // The file can hold audio even when stopping fails.
    await recorder.stopRecording().catch(onError);
    onFinished(
      await repository.finishRecording({ ...memo, durationSec }, endReason),
    );
    await repository.flush();
  }
}
