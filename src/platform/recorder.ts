export interface RecordingListener {
  /** Called about ten times a second. `decibels` is at most 0. */
  onProgress(elapsedMs: number, decibels: number): void;
  /** The system took the microphone. The caller must still stop the recording. */
  onInterrupted(): void;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnded(): void;
}

/** The microphone and the speaker. Paths are absolute, as in `Files`. */
export interface Recorder {
  /** Shows no prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt when the system still allows one. */
  requestPermission(): Promise<boolean>;
  /**
   * Keeps the screen awake until `stopRecording`. The file is a stream that
   * stays readable when the app is killed. Its directory must exist.
   */
  startRecording(path: string, listener: RecordingListener): Promise<void>;
  stopRecording(): Promise<void>;
  startPlayback(path: string, listener: PlaybackListener): Promise<void>;
  stopPlayback(): Promise<void>;
  /** Adds the file at `path` to a multipart body. */
  appendAudio(form: FormData, fieldName: string, path: string): Promise<void>;
}
