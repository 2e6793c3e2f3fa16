import { SCRIPT_ID, launchPhone, type MemoPhone } from './testing/MemoPhone';

let phone: MemoPhone;

beforeEach(async () => {
  phone = await launchPhone();
});

test('a stopped recording is a queued memo that survives a relaunch', async () => {
  await phone.recordMemo();

  await phone.launch();

  expect(phone.memos).toMatchObject([
    { status: 'queued', durationSec: 20, endReason: null },
  ]);
});

test('recording stops at ten minutes', async () => {
  await phone.startRecording(600.1);
  await phone.advanceTime(0);

  expect(phone.recorder.stopRecording).toHaveBeenCalledTimes(1);
  expect(phone.memos).toMatchObject([
    { status: 'queued', durationSec: 600, endReason: 'limit' },
  ]);
});

test.each([
  ['backgrounding', () => phone.appState.setState('background')],
  ['an interruption', () => phone.microphone.onInterrupted()],
])('%s stops and keeps the recording', async (_name, interrupt) => {
  await phone.startRecording(7);

  interrupt();
  await phone.advanceTime(0);

  expect(phone.memos).toMatchObject([
    { status: 'queued', durationSec: 7, endReason: 'interruption' },
  ]);
});

test('a recording that a crash cut off is recovered and reported', async () => {
  await phone.startRecording(42);
  await phone.advanceTime(1);

  await phone.launch();

  expect(phone.onRecordingFinished.mock.calls).toMatchObject([
    [{ status: 'queued', durationSec: 42, endReason: 'crash' }],
  ]);
});

test('a crash that left no audio is reported', async () => {
  phone.recorder.startRecording.mockResolvedValue();
  await phone.startRecording(0);

  await phone.launch();

  expect(phone.onRecordingFinished.mock.calls).toMatchObject([
    [{ status: 'failed', error: 'recording_lost' }],
  ]);
});

test('a memo whose record is damaged keeps its audio', async () => {
  const { id } = await phone.recordMemo();
  phone.device.damageEntry(id, value => value.slice(0, 20));

  await phone.launch();

  expect(phone.memos).toMatchObject([{ id, status: 'queued' }]);
});

test('the audio is kept when the recorder fails to stop', async () => {
  phone.recorder.stopRecording.mockRejectedValue(new Error('stop failed'));

  expect(await phone.recordMemo()).toMatchObject({ status: 'queued' });
});

test('a recorder that fails to start leaves no memo', async () => {
  phone.recorder.startRecording.mockRejectedValue(new Error('busy'));

  await expect(phone.service.startRecording(SCRIPT_ID)).rejects.toThrow('busy');

  expect(phone.memos).toEqual([]);
});

test('a double tap starts one recording', async () => {
  await Promise.all([phone.startRecording(0), phone.startRecording(0)]);

  expect(phone.recorder.startRecording).toHaveBeenCalledTimes(1);
});

test('nothing is recorded without permission', async () => {
  phone.recorder.requestPermission.mockResolvedValue(false);

  await phone.service.startRecording(SCRIPT_ID);

  expect(phone.recorder.startRecording).not.toHaveBeenCalled();
});

test('a permission granted in Settings is noticed on return', async () => {
  phone.recorder.requestPermission.mockResolvedValue(false);
  await phone.service.recording.requestPermission();

  phone.appState.setState('background');
  phone.appState.setState('active');
  await phone.advanceTime(0);

  expect(phone.service.recording.store.getState().permission).toBe('granted');
});
