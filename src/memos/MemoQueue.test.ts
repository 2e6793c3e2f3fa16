import { ApiError, NetworkError } from '../api/errors';
import {
  SCRIPT_ID,
  createRemoteMemo,
  launchPhone,
  type MemoPhone,
} from './testing/MemoPhone';
import type { Memo, RemoteMemo } from './types';

let phone: MemoPhone;
let memo: Memo;

beforeEach(async () => {
  phone = await launchPhone();
  memo = await phone.recordMemo();
});

function createApiError(status: number, code = 'unknown') {
  return new ApiError(status, { code, message: code });
}

/** Returns a function that completes the upload. Aborting it rejects. */
function suspendUpload() {
  let complete: (remote: RemoteMemo) => void;
  phone.api.uploadMemo.mockImplementationOnce(
    (_memo, _path, { signal }) =>
      new Promise((resolve, reject) => {
        complete = resolve;
        signal.addEventListener('abort', () => reject(new NetworkError()));
      }),
  );
  return () => complete(createRemoteMemo({ id: memo.id }));
}

test('going online takes a memo through each status', async () => {
  const statuses = new Set();
  phone.service.repository.store.subscribe(() =>
    statuses.add(phone.memos[0].status),
  );
  phone.api.fetchMemo.mockResolvedValue(
    createRemoteMemo({ id: memo.id, status: 'done', transcript: 'Rain.' }),
  );

  await phone.goOnline();
  await phone.advanceTime(5);

  expect([...statuses]).toEqual(['uploading', 'transcribing', 'done']);
});

test('a free writer’s memo is not uploaded', async () => {
  await phone.goOnline({ isPro: false });

  expect(phone.api.uploadMemo).not.toHaveBeenCalled();
});

test.each([
  ['a lost connection', new NetworkError()],
  ['a lapsed plan', createApiError(402, 'pro_required')],
  ['an expired session', createApiError(401, 'session_expired')],
  ['a server error', createApiError(500)],
  ['an outage', createApiError(503)],
])('%s leaves the memo queued with all its retries', async (_name, error) => {
  phone.api.uploadMemo.mockRejectedValue(error);

  await phone.goOnline();
  await phone.advanceTime(60);

  expect(phone.api.uploadMemo.mock.calls.length).toBeGreaterThan(4);
  expect(phone.memos).toMatchObject([{ status: 'queued', retryCount: 0 }]);
});

test('a memo whose upload fails does not hold up a later one', async () => {
  const laterMemo = await phone.recordMemo();
  phone.api.uploadMemo.mockRejectedValueOnce(createApiError(504));

  await phone.goOnline();
  await phone.advanceTime(3);

  const uploadedIds = phone.api.uploadMemo.mock.calls.map(([{ id }]) => id);
  expect(uploadedIds).toEqual([memo.id, laterMemo.id, memo.id]);
});

test('going offline during an upload queues the memo again', async () => {
  suspendUpload();
  await phone.goOnline();

  phone.service.queue.setConditions({ isOnline: false, isPro: true });
  await phone.advanceTime(0);

  expect(phone.memos).toMatchObject([{ status: 'queued', retryCount: 0 }]);
});

test('a kill during an upload queues the memo again', async () => {
  suspendUpload();
  await phone.goOnline();
  await phone.advanceTime(1);

  await phone.launch();

  expect(phone.memos).toMatchObject([{ status: 'queued', retryCount: 0 }]);
});

test.each([
  ['audio_too_long', createApiError(422, 'audio_too_long')],
  ['audio_too_large', createApiError(413)],
  ['transcription_failed', createApiError(400, 'invalid_request')],
])(
  'a refusal fails the memo with %s and keeps its audio',
  async (reason, error) => {
    phone.api.uploadMemo.mockRejectedValue(error);

    await phone.goOnline();

    expect(phone.memos).toMatchObject([{ status: 'failed', error: reason }]);
    expect(phone.audioPaths).toHaveLength(1);
  },
);

test('a failed memo can be retried three times', async () => {
  phone.api.uploadMemo.mockRejectedValue(createApiError(422));
  await phone.goOnline();

  for (let tapCount = 0; tapCount < 5; tapCount += 1) {
    phone.service.retryMemo(memo.id);
    await phone.advanceTime(0);
  }

  expect(phone.api.uploadMemo).toHaveBeenCalledTimes(4);
});

test('a retry after a refused language uses the selected one', async () => {
  phone.api.uploadMemo.mockRejectedValueOnce(
    createApiError(422, 'unsupported_language'),
  );
  await phone.goOnline();

  phone.service.languages.selectLanguage({ code: 'ta', name: 'Tamil' });
  phone.service.retryMemo(memo.id);
  await phone.advanceTime(0);

  expect(phone.api.uploadMemo.mock.lastCall?.[0].language).toBe('ta');
});

test('a memo that the server lost is uploaded again', async () => {
  phone.api.fetchMemo.mockResolvedValueOnce(null);

  await phone.goOnline();
  await phone.advanceTime(5);

  expect(phone.api.uploadMemo).toHaveBeenCalledTimes(2);
});

test('a memo is queued again when Pro lapses during its transcription', async () => {
  await phone.goOnline();

  await phone.goOnline({ isPro: false });

  expect(phone.memos).toMatchObject([{ status: 'queued', retryCount: 0 }]);
});

test('a deleted script’s memo is uploaded only after a restore', async () => {
  phone.storage.deleteScript(SCRIPT_ID);
  await phone.goOnline();
  expect(phone.api.uploadMemo).not.toHaveBeenCalled();

  phone.storage.restoreScript(SCRIPT_ID);
  await phone.advanceTime(0);

  expect(phone.api.uploadMemo).toHaveBeenCalled();
});

test('a deletion made offline is sent after a relaunch', async () => {
  await phone.service.deleteMemo(memo);
  await phone.advanceTime(1);

  await phone.launch();
  await phone.goOnline({ isPro: false });

  expect(phone.api.deleteMemo.mock.calls).toEqual([[memo.id]]);
});

test('a deletion waits for its memo’s upload', async () => {
  const completeUpload = suspendUpload();
  await phone.goOnline();
  await phone.service.deleteMemo(memo);
  await phone.advanceTime(0);
  expect(phone.api.deleteMemo).not.toHaveBeenCalled();

  completeUpload();
  await phone.advanceTime(0);

  expect(phone.api.deleteMemo).toHaveBeenCalledWith(memo.id);
  expect(phone.memos).toEqual([]);
});
