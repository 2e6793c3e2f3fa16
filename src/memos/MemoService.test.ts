import {
  SCRIPT_ID,
  createRemoteMemo,
  launchPhone,
  type MemoPhone,
} from './testing/MemoPhone';
import type { RemoteMemo } from './types';

const DONE = { status: 'done', transcript: 'Rain.' } as const;

let phone: MemoPhone;

beforeEach(async () => {
  phone = await launchPhone();
});

function pullMemo(fields: Partial<RemoteMemo>) {
  return phone.service.applyPull({ memos: [createRemoteMemo(fields)] });
}

test('another device’s memo appears once it has a transcript', async () => {
  await pullMemo({ status: 'transcribing' });
  expect(phone.memos).toEqual([]);

  await pullMemo(DONE);

  expect(phone.memos).toMatchObject([DONE]);
});

test('playing another device’s memo downloads its audio once', async () => {
  await pullMemo(DONE);

  await phone.service.player.playMemo(phone.memos[0]);
  await phone.service.player.playMemo(phone.memos[0]);

  expect(phone.api.downloadAudio).toHaveBeenCalledTimes(1);
  expect(phone.recorder.startPlayback).toHaveBeenCalledTimes(2);
});

test('an earlier failure does not cancel a retry', async () => {
  const { id } = await phone.recordMemo();
  await pullMemo({ id, status: 'failed', error: 'no_speech' });
  phone.service.retryMemo(id);

  await pullMemo({ id, status: 'failed', error: 'no_speech' });

  expect(phone.memos).toMatchObject([{ status: 'queued', retryCount: 1 }]);
});

test('a pull does not restore a memo that was deleted here', async () => {
  const memo = await phone.recordMemo();
  await phone.service.deleteMemo(memo);

  await pullMemo({ id: memo.id, ...DONE });

  expect(phone.memos).toEqual([]);
});

test.each<[string, (memoId: string) => Promise<void>]>([
  ['deleting it', () => phone.service.deleteMemo(phone.memos[0])],
  ['a deletion on another device', id => pullMemo({ id, deleted: true })],
  ['purging its script', () => phone.storage.purgeScript(SCRIPT_ID)],
  ['deleting the profile’s data', () => phone.storage.deleteAllData()],
])('%s removes a memo and its audio', async (_name, remove) => {
  const { id } = await phone.recordMemo();

  await remove(id);

  expect([phone.memos, phone.audioPaths]).toEqual([[], []]);
});

describe('a script that another device deleted', () => {
  async function deleteRemotely() {
    phone.storage.deleteScript(SCRIPT_ID, 'remote');
    await phone.advanceTime(0);
  }

  function isScriptDeleted() {
    return phone.storage.getScript(SCRIPT_ID)?.deletedAt !== null;
  }

  test('is restored when it has an unsent memo', async () => {
    await phone.recordMemo();

    await deleteRemotely();

    expect(isScriptDeleted()).toBe(false);
  });

  test('is restored by a new recording', async () => {
    await deleteRemotely();

    await phone.recordMemo();

    expect(isScriptDeleted()).toBe(false);
  });

  test('stays deleted when the server has its memos', async () => {
    await pullMemo(DONE);

    await deleteRemotely();

    expect(isScriptDeleted()).toBe(true);
  });
});

test('a queued memo counts as an unsynced change', async () => {
  await phone.recordMemo();

  expect(phone.service.hasUnsyncedChanges(SCRIPT_ID)).toBe(true);
});

test('the languages are available after an offline relaunch', async () => {
  await phone.service.refreshLanguages();
  await phone.advanceTime(1);

  await phone.launch();

  expect(phone.service.languages.store.getState().languages).toHaveLength(2);
});

test('a language that the server no longer lists is deselected', async () => {
  phone.service.languages.selectLanguage({ code: 'ml', name: 'Malayalam' });

  await phone.service.refreshLanguages();

  expect(phone.service.languages.selectedCode).toBe('en');
});
