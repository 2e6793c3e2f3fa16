import {
  MAX_RETRY_COUNT,
  memoErrorSchema,
  type Memo,
  type RemoteMemo,
} from './types';

export function createMemo(
  fields: Pick<Memo, 'id' | 'scriptId' | 'language' | 'createdAt'>,
): Memo {
  return {
    ...fields,
    durationSec: 0,
    status: 'recording',
    transcript: null,
    error: null,
    retryCount: 0,
    endReason: null,
  };
}

export function getRemainingRetryCount(memo: Memo): number {
  return memo.error === 'recording_lost'
    ? 0
    : MAX_RETRY_COUNT - memo.retryCount;
}

/** A poll and a pull can overtake each other, and both can overtake a retry. */
function isOutdated(remote: RemoteMemo, local: Memo): boolean {
  if (remote.status === 'done') {
    return false;
  }
  const hasEnded = local.status === 'done' || local.status === 'failed';
  return hasEnded || remote.retryCount < local.retryCount;
}

/**
 * Returns `local` with the server's state. Another device's memo appears only
 * with its transcript, because only that device can retry it.
 */
export function mergeRemoteMemo(
  local: Memo | undefined,
  remote: RemoteMemo,
): Memo | undefined {
  if (local ? isOutdated(remote, local) : remote.status !== 'done') {
    return local;
  }
  return {
    id: remote.id,
    scriptId: remote.scriptId,
    createdAt: Date.parse(remote.createdAt),
    durationSec: remote.durationSec,
    language: remote.language,
    status: remote.status,
    transcript: remote.transcript,
    error: remote.error === null ? null : memoErrorSchema.parse(remote.error),
    retryCount: remote.retryCount,
    endReason: local?.endReason ?? null,
  };
}

/** "0:09" or "10:00". */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  const paddedSeconds = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${paddedSeconds}`;
}
