import { createMemoryFiles } from '../../../dev/standIns/memoryFiles';
import { createMemoryAppState } from '../../../dev/standIns/memorySignals';
import type { Recorder, RecordingListener } from '../../platform/recorder';
import type { ScriptStorage } from '../../storage/types';
import { TestDevice } from '../../storage/testing/TestDevice';
import { MemoService } from '../MemoService';
import type { Memo, MemoApi, RemoteMemo } from '../types';

export const SCRIPT_ID = 'script';
const AUDIO = new Uint8Array([1, 2, 3]);

export function createRemoteMemo(fields: Partial<RemoteMemo>): RemoteMemo {
  return {
    id: 'memo',
    scriptId: SCRIPT_ID,
    createdAt: '2027-01-04T09:32:00Z',
    durationSec: 20,
    language: 'en',
    status: 'transcribing',
    transcript: null,
    error: null,
    retryCount: 0,
    deleted: false,
    ...fields,
  };
}

/** A phone with a scripted microphone and server. Needs Jest's fake timers. */
export class MemoPhone {
  readonly device = new TestDevice();
  readonly files = createMemoryFiles(this.device.blobs);
  readonly appState = createMemoryAppState();
  readonly onRecordingFinished = jest.fn();
  readonly api: jest.Mocked<MemoApi> = {
    uploadMemo: jest.fn(async ({ id, retryCount, language }, _path, _options) =>
      createRemoteMemo({ id, retryCount, language }),
    ),
    fetchMemo: jest.fn(async id => createRemoteMemo({ id })),
    downloadAudio: jest.fn(async _id => AUDIO),
    deleteMemo: jest.fn(async _id => {}),
    listLanguages: jest.fn(async () => [
      { code: 'en', name: 'English' },
      { code: 'ta', name: 'Tamil' },
    ]),
  };
  readonly recorder: jest.Mocked<Recorder> = {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    startRecording: jest.fn((path, _listener) =>
      this.files.writeBytes(path, AUDIO),
    ),
    stopRecording: jest.fn(async () => {}),
    startPlayback: jest.fn(async (_path, _listener) => {}),
    stopPlayback: jest.fn(async () => {}),
    appendAudio: jest.fn(),
  };
  storage!: ScriptStorage;
  service!: MemoService;

  get memos(): Memo[] {
    return this.service.repository.listMemos();
  }

  get microphone(): RecordingListener {
    return this.recorder.startRecording.mock.lastCall![1];
  }

  get audioPaths(): string[] {
    return [...this.device.blobs.keys()].filter(path => path.endsWith('.aac'));
  }

  /** Kills a running app. The new one starts offline. */
  async launch(): Promise<void> {
    jest.clearAllTimers();
    this.storage = await this.device.launch();
    if (!this.storage.getScript(SCRIPT_ID)) {
      this.storage.createScript({ id: SCRIPT_ID, title: 'Night Train' });
    }
    this.service = new MemoService({
      storage: this.storage,
      platform: this,
      api: this.api,
      onRecordingFinished: this.onRecordingFinished,
      onError: jest.fn(),
    });
    this.service.start();
    await this.service.load();
  }

  async startRecording(elapsedSeconds: number): Promise<void> {
    await this.service.startRecording(SCRIPT_ID);
    this.microphone.onProgress(elapsedSeconds * 1000, -20);
  }

  async recordMemo(): Promise<Memo> {
    await this.startRecording(20);
    await this.service.recording.stopRecording();
    return this.memos.at(-1)!;
  }

  async goOnline({ isPro = true } = {}): Promise<void> {
    this.service.queue.setConditions({ isOnline: true, isPro });
    await this.advanceTime(0);
  }

  async advanceTime(seconds: number): Promise<void> {
    await jest.advanceTimersByTimeAsync(seconds * 1000);
  }
}

export async function launchPhone(): Promise<MemoPhone> {
  jest.useFakeTimers();
  const phone = new MemoPhone();
  await phone.launch();
  return phone;
}
