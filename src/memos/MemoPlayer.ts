import { createStore } from 'zustand/vanilla';
import type { Recorder } from '../platform/recorder';
import { SerialQueue } from '../storage/SerialQueue';
import type { MemoRepository } from './MemoRepository';
import type { ErrorHandler, Memo, MemoApi } from './types';

interface PlaybackState {
  memoId: string | null;
  /** Null while the audio is loading. */
  positionSeconds: number | null;
}

interface Options {
  recorder: Recorder;
  repository: MemoRepository;
  api: MemoApi;
  onError: ErrorHandler;
}

/** Plays one memo at a time. */
export class MemoPlayer {
  readonly store = createStore<PlaybackState>(() => ({
    memoId: null,
    positionSeconds: null,
  }));
  private readonly commands = new SerialQueue();

  constructor(private readonly options: Options) {}

  /** Downloads the audio first when another device recorded it. */
  async playMemo(memo: Memo): Promise<void> {
    const { repository, api } = this.options;
    void this.stopPlayback();
    this.store.setState({ memoId: memo.id });
    try {
      if (!(await repository.hasAudio(memo))) {
        const bytes = await api.downloadAudio(memo.id);
        if (this.isSelected(memo)) {
          await repository.saveAudio(memo, bytes);
        }
      }
      await this.commands.runTask(() => this.startPlayback(memo));
    } catch (error) {
      if (this.isSelected(memo)) {
        await this.stopPlayback();
      }
      throw error;
    }
  }

  /** Never rejects. */
  async stopPlayback(): Promise<void> {
    const { recorder, onError } = this.options;
    if (this.store.getState().memoId !== null) {
      this.store.setState({ memoId: null, positionSeconds: null });
      await this.commands.runTask(() => recorder.stopPlayback()).catch(onError);
    }
  }

  private isSelected(memo: Memo): boolean {
    return this.store.getState().memoId === memo.id;
  }

  private async startPlayback(memo: Memo): Promise<void> {
    if (!this.isSelected(memo)) {
      return;
    }
    const { recorder, repository } = this.options;
    this.store.setState({ positionSeconds: 0 });
    await recorder.startPlayback(repository.getAudioPath(memo), {
      onProgress: positionMs =>
        this.store.setState({ positionSeconds: positionMs / 1000 }),
      onEnded: () => this.stopPlayback(),
    });
  }
}
