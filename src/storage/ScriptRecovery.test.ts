import { DamagedDataError } from './errors';
import type { ScriptRepository } from './ScriptRepository';
import { createTestAttachment } from './testing/createTestAttachment';
import { appendText, TestDevice } from './testing/TestDevice';

const SIX_SCENES = [1, 2, 3, 4, 5, 6]
  .map(number => `INT. ROOM ${number} - DAY\n\nDust falls.`)
  .join('\n\n');

let device: TestDevice;

beforeEach(() => {
  jest.useFakeTimers();
  device = new TestDevice();
});

afterEach(() => {
  jest.useRealTimers();
});

function truncateAfterSecondScene(value: string): string {
  return value.slice(0, value.indexOf('INT. ROOM 3'));
}

async function readSnapshotTexts(storage: ScriptRepository, id: string) {
  const summaries = await storage.history.listSnapshots(id);
  return Promise.all(
    summaries.map(
      async summary => (await storage.history.readSnapshot(summary)).text,
    ),
  );
}

describe('damaged text', () => {
  async function storeEditedScript(text = SIX_SCENES): Promise<string> {
    const { storage, id, document } = await device.launchWithScript(text);
    for (const sentence of [' One.', ' Two.']) {
      appendText(document, sentence);
      await storage.flush();
    }
    return id;
  }

  describe.each(['chunk/1', 'manifest', 'head', 'journal/0', 'journal/1'])(
    'in %s',
    keyPart => {
      test.each([
        ['truncation', (value: string) => value.slice(0, -2)],
        ['an empty value', () => ''],
        ['a missing key', () => null],
      ])('%s is detected', async (_, damage) => {
        const id = await storeEditedScript();
        device.damageEntry(keyPart, damage);
        await expect(device.readTextAfterRelaunch(id)).rejects.toThrow(
          DamagedDataError,
        );
      });
    },
  );

  test('the newest good snapshot is offered', async () => {
    const id = await storeEditedScript();
    device.damageEntry('chunk', truncateAfterSecondScene);
    const { recovery } = await device.launch();
    const report = await recovery.inspectDamage(id);
    await recovery.recoverScript(report, 'snapshot');
    await jest.advanceTimersByTimeAsync(300);
    expect(await device.readTextAfterRelaunch(id)).toBe(SIX_SCENES);
  });

  test('the whole version can be restored after 50 more saves', async () => {
    const id = await storeEditedScript();
    device.damageEntry('chunk', truncateAfterSecondScene);
    const storage = await device.launch();
    const report = await storage.recovery.inspectDamage(id);
    await storage.recovery.recoverScript(report, 'readableText');
    const { document } = await storage.openDocument(id);
    for (let count = 0; count < 50; count += 1) {
      appendText(document, 'a');
      await storage.suspend();
      await jest.advanceTimersByTimeAsync(10 * 60_000);
    }
    expect(await readSnapshotTexts(storage, id)).toContain(SIX_SCENES);
  });

  test('the readable text has the other chunks and the journal', async () => {
    const id = await storeEditedScript('a'.repeat(10_000) + 'b'.repeat(10_000));
    device.damageEntry('chunk/1', () => '');
    const { recovery } = await device.launch();
    const { readableText } = await recovery.inspectDamage(id);
    expect(readableText.toString()).toBe(`${'b'.repeat(10_000)} One. Two.`);
  });

  test('the damaged records are copied to a file first', async () => {
    const id = await storeEditedScript();
    device.damageEntry('chunk', () => 'unreadable bytes');
    const { recovery } = await device.launch();
    await recovery.recoverScript(await recovery.inspectDamage(id), 'snapshot');
    const contents = [...device.blobs.values()].map(bytes =>
      Buffer.from(bytes).toString(),
    );
    expect(contents).toContainEqual(
      expect.stringContaining('unreadable bytes'),
    );
  });

  test('nothing is replaced when that copy fails', async () => {
    const id = await storeEditedScript();
    device.damageEntry('chunk', () => 'unreadable bytes');
    const storage = await device.launch();
    const report = await storage.recovery.inspectDamage(id);
    device.isDiskFull = true;
    await expect(
      storage.recovery.recoverScript(report, 'snapshot'),
    ).rejects.toThrow('ENOSPC');
    await storage.flush();
    expect([...device.entries.values()]).toContain('unreadable bytes');
  });
});

test('damaged metadata is rebuilt and the newer text is kept', async () => {
  const { storage, id, document } = await device.launchWithScript('One.');
  appendText(document, ' Two.');
  await storage.flush();
  device.damageEntry('metadata', value => value.slice(0, 20));
  const relaunched = await device.launch();
  expect(relaunched.getScript(id)?.title).toBe('The Mill');
  expect((await relaunched.readText(id)).toString()).toBe('One. Two.');
});

describe('after a restore from backup, with files but no database', () => {
  async function restoreFromBackup(storage: ScriptRepository) {
    await storage.suspend();
    device.entries.clear();
    return device.launch();
  }

  test('a script has its last text and title', async () => {
    const { storage, id, document } = await device.launchWithScript('One.');
    appendText(document, ' Two.');
    await storage.suspend();
    storage.renameScript(id, 'மழைக்காலம்');
    const restored = await restoreFromBackup(storage);
    expect(restored.getScript(id)?.title).toBe('மழைக்காலம்');
    expect((await restored.readText(id)).toString()).toBe('One. Two.');
  });

  test('a deleted script is still deleted', async () => {
    const { storage, id } = await device.launchWithScript('One.');
    storage.deleteScript(id);
    const restored = await restoreFromBackup(storage);
    expect(restored.getScript(id)?.deletedAt).toBe(Date.now());
  });

  test('an attachment gets its value when it registers', async () => {
    const { storage, id } = await device.launchWithScript('One.');
    storage.registerAttachment(createTestAttachment({ [id]: ['Act one'] }));
    storage.markEdited(id);
    const attachment = createTestAttachment();
    (await restoreFromBackup(storage)).registerAttachment(attachment);
    await jest.advanceTimersByTimeAsync(0);
    expect(attachment.values).toEqual({ [id]: ['Act one'] });
  });

  test('a damaged snapshot gives way to the one before it', async () => {
    const { storage, id, document } = await device.launchWithScript('One.');
    appendText(document, ' Two.');
    await storage.suspend();
    const [newestPath, bytes] = [...device.blobs][1];
    device.blobs.set(newestPath, bytes.slice(0, -3));
    const restored = await restoreFromBackup(storage);
    expect((await restored.readText(id)).toString()).toBe('One.');
  });
});
