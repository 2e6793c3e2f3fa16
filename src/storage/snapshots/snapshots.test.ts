import { createTestAttachment } from '../testing/createTestAttachment';
import { appendText, editText, TestDevice } from '../testing/TestDevice';
import { SNAPSHOT_INTERVAL_MS } from './SnapshotScheduler';

const SCENE = 'INT. MILL - DAY\n\nDust falls on the cold millstone.';

let device: TestDevice;
let script: Awaited<ReturnType<TestDevice['launchWithScript']>>;

beforeEach(async () => {
  jest.useFakeTimers();
  device = new TestDevice();
  script = await device.launchWithScript(SCENE);
});

afterEach(() => {
  jest.useRealTimers();
});

async function readNewestSnapshot() {
  const { history } = script.storage;
  const [summary] = await history.listSnapshots(script.id);
  return history.readSnapshot(summary);
}

describe('a snapshot is taken', () => {
  test('periodically while writing', async () => {
    appendText(script.document, '!');
    await jest.advanceTimersByTimeAsync(SNAPSHOT_INTERVAL_MS);
    expect((await readNewestSnapshot()).text).toBe(`${SCENE}!`);
  });

  test('when the editor closes after a change', async () => {
    appendText(script.document, '!');
    script.release();
    expect((await readNewestSnapshot()).text).toBe(`${SCENE}!`);
  });

  test('before a large deletion', async () => {
    editText(script.document, { from: 0, to: SCENE.length });
    expect(await readNewestSnapshot()).toMatchObject({
      reason: 'beforeDeletion',
      text: SCENE,
    });
  });

  test('of the text as it was at the call', async () => {
    const snapshot = script.storage.takeSnapshot(script.id, 'beforeMerge');
    appendText(script.document, '!');
    await snapshot;
    expect((await readNewestSnapshot()).text).toBe(SCENE);
  });

  test('again after a failure', async () => {
    appendText(script.document, '!');
    device.isDiskFull = true;
    await script.storage.suspend();
    device.isDiskFull = false;
    await jest.advanceTimersByTimeAsync(SNAPSHOT_INTERVAL_MS);
    expect((await readNewestSnapshot()).text).toBe(`${SCENE}!`);
  });
});

test('an unchanged script gets no new snapshot', async () => {
  script.release();
  await script.storage.suspend();
  expect(await script.storage.history.listSnapshots(script.id)).toHaveLength(1);
});

test('a name is kept as text', async () => {
  await script.storage.takeSnapshot(script.id, 'named', '../முதல் draft');
  expect((await readNewestSnapshot()).name).toBe('../முதல் draft');
});

test('the newest snapshot is first when the clock moved back', async () => {
  jest.setSystemTime(Date.now() - 1_000_000);
  await script.storage.takeSnapshot(script.id, 'named', 'Later');
  expect((await readNewestSnapshot()).name).toBe('Later');
});

describe('restoring', () => {
  test('replaces the text and keeps the replaced text', async () => {
    const snapshot = await readNewestSnapshot();
    appendText(script.document, '\n\nRain.');
    await script.storage.history.restoreSnapshot(snapshot);
    expect(script.document.getText().toString()).toBe(SCENE);
    expect(await readNewestSnapshot()).toMatchObject({
      reason: 'beforeRestore',
      text: `${SCENE}\n\nRain.`,
    });
  });

  test('replaces the attachments', async () => {
    const { storage, id } = script;
    const attachment = createTestAttachment({ [id]: 'old' });
    storage.registerAttachment(attachment);
    await storage.takeSnapshot(id, 'named', 'Draft');
    attachment.values[id] = 'new';
    await storage.history.restoreSnapshot(await readNewestSnapshot());
    expect(attachment.values[id]).toBe('old');
  });

  test('changes nothing when the current text cannot be kept', async () => {
    const snapshot = await readNewestSnapshot();
    appendText(script.document, '!');
    device.isDiskFull = true;
    await expect(
      script.storage.history.restoreSnapshot(snapshot),
    ).rejects.toThrow('ENOSPC');
    expect(script.document.getText().toString()).toBe(`${SCENE}!`);
  });
});
