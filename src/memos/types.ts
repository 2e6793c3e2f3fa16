import { z } from 'zod';
import type { Schemas } from '../api/client';

export const MAX_DURATION_SECONDS = 600;
export const MAX_RETRY_COUNT = 3;

/** The reasons for a failure: the server's codes, and `recording_lost`. */
export const memoErrorSchema = z
  .enum([
    'audio_empty',
    'audio_unreadable',
    'audio_truncated',
    'audio_too_long',
    'audio_too_large',
    'unsupported_language',
    'no_speech',
    'recording_lost',
    'transcription_failed',
  ])
  .catch('transcription_failed');

export const memoSchema = z.object({
  id: z.string(),
  scriptId: z.string(),
  /** Milliseconds since the epoch. */
  createdAt: z.number(),
  durationSec: z.number(),
  /** A BCP 47 tag. */
  language: z.string(),
  /** A memo that is `recording` at launch was cut off by a crash. */
  status: z.enum([
    'recording',
    'queued',
    'uploading',
    'transcribing',
    'done',
    'failed',
  ]),
  transcript: z.string().nullable(),
  error: memoErrorSchema.nullable(),
  retryCount: z.number(),
  /** Why the recording ended, when the writer did not stop it. */
  endReason: z.enum(['limit', 'interruption', 'crash']).nullable(),
});

export type Memo = z.infer<typeof memoSchema>;
export type MemoError = z.infer<typeof memoErrorSchema>;
export type EndReason = NonNullable<Memo['endReason']>;
export type RemoteMemo = Schemas['MemoResponse'];
export type SpeechLanguage =
  Schemas['SpeechLanguagesResponse']['languages'][number];
export type ErrorHandler = (error: unknown) => void;

export interface UploadOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Methods reject with an `ApiError` or a `NetworkError`. */
export interface MemoApi {
  uploadMemo(
    memo: Memo,
    audioPath: string,
    options: UploadOptions,
  ): Promise<RemoteMemo>;
  /** Resolves null when the server does not have the memo. */
  fetchMemo(memoId: string): Promise<RemoteMemo | null>;
  downloadAudio(memoId: string): Promise<Uint8Array>;
  /** Also resolves when the server does not have the memo. */
  deleteMemo(memoId: string): Promise<void>;
  listLanguages(): Promise<SpeechLanguage[]>;
}
