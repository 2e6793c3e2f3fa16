import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { RemoteMemo } from '../../src/memos/types';
import { createAccount } from './accounts';
import { SPEECH_PATH } from './browser';

const WAV_HEADER_LENGTH = 44;
const BYTES_PER_SECOND = 32_000;

/** Returns a WAV file of real speech, repeated for `seconds`. */
export function createSpeechFile(seconds: number): Blob {
  const source = readFileSync(SPEECH_PATH);
  const samples = Buffer.alloc(
    seconds * BYTES_PER_SECOND,
    source.subarray(WAV_HEADER_LENGTH),
  );
  const header = source.subarray(0, WAV_HEADER_LENGTH);
  header.writeUInt32LE(samples.length + WAV_HEADER_LENGTH - 8, 4);
  header.writeUInt32LE(samples.length, WAV_HEADER_LENGTH - 4);
  return new Blob([new Uint8Array(header), samples]);
}

interface MemoClient {
  /** Resolves the memo's id. */
  uploadMemo(audio: Blob): Promise<string>;
  /** Resolves undefined when the server has no such memo. */
  fetchStatus(memoId: string): Promise<RemoteMemo['status'] | undefined>;
}

/** Calls the memo routes as a new Pro writer, without the app. */
export async function createMemoClient(apiUrl: string): Promise<MemoClient> {
  const signIn = await fetch(`${apiUrl}/auth/signin`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(await createAccount({ tier: 'pro' }, apiUrl)),
  });
  const { accessToken } = await signIn.json();
  const headers = { Authorization: `Bearer ${accessToken}` };

  return {
    async uploadMemo(audio) {
      const memoId = randomUUID();
      const body = new FormData();
      body.append('id', memoId);
      body.append('scriptId', randomUUID());
      body.append('language', 'en');
      body.append('audio', audio);
      const url = `${apiUrl}/memos`;
      const response = await fetch(url, { method: 'POST', headers, body });
      if (!response.ok) {
        throw new Error(`POST /memos failed: ${await response.text()}`);
      }
      return memoId;
    },
    async fetchStatus(memoId) {
      const response = await fetch(`${apiUrl}/memos/${memoId}`, { headers });
      return (await response.json()).status;
    },
  };
}
