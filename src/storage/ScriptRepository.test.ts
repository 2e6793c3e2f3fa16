import { millisecondsInDay } from 'date-fns/constants';
import { InvalidTitleError, ScriptNotFoundError } from './errors';
import { fitTitle } from './limits';
import { createTestAttachment } from './testing/createTestAttachment';
import { appendText, editText, TestDevice } from './testing/TestDevice';

let device: TestDevice;

beforeEach(() => {
  jest.useFakeTimers();
  device = new TestDevice();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('titles', () => {
  test.each(['', ' \n', 'a'.repeat(121)])('%j is refused', async title => {
    const { storage, id } = await device.launchWithScript();
    expect(() => storage.renameScript(id, title)).toThrow(InvalidTitleError);
  });

  test('the limit counts code points', async () => {
    const storage = await device.launch();
    const title = '🎬'.repeat(120);
    expect(storage.createScript({ title }).title).toBe(title);
  });

  test('control characters become a space', async () => {
    const storage = await device.launch();
    expect(storage.createScript({ title: ' A\r\n\0B ' }).title).toBe('A B');
  });

  test('fitTitle keeps the suffix and whole graphemes', () => {
    expect(fitTitle('மீ'.repeat(60), title => `${title} (copy)`)).toBe(
      `${'மீ'.repeat(56)} (copy)`,
    );
  });
});

describe('documents', () => {
  test('concurrent users share one document', async () => {
    const { id } = await device.launchWithScript('One.');
    const storage = await device.launch();
    const [first, second] = await Promise.all([
      storage.openDocument(id),
      storage.openDocument(id),
    ]);
    expect(first.document).toBe(second.document);
  });

  test('an unsaved edit survives eviction from the cache', async () => {
    const storage = await device.launch();
    const { id } = storage.createScript({ title: 'First' });
    await storage.withDocument(id, document => appendText(document, 'One.'));
    for (const title of ['A', 'B', 'C', 'D']) {
      await storage.readText(storage.createScript({ title }).id);
    }
    expect((await storage.readText(id)).toString()).toBe('One.');
  });

  test('listeners get changes in order when one of them edits', async () => {
    const { document } = await device.launchWithScript();
    const texts: string[] = [];
    document.subscribe(({ text }) => {
      if (text.length === 1) {
        appendText(document, 'b');
      }
    });
    document.subscribe(({ text }) => texts.push(text.toString()));
    appendText(document, 'a');
    expect(texts).toEqual(['a', 'ab']);
  });

  test('an edit sets updatedAt', async () => {
    const { storage, id, document } = await device.launchWithScript();
    jest.advanceTimersByTime(5000);
    appendText(document, 'a');
    await storage.flush();
    expect(storage.getScript(id)?.updatedAt).toBe(Date.now());
  });

  test('createScript never replaces a stored text', async () => {
    const { storage, id } = await device.launchWithScript('One.');
    expect(() => storage.createScript({ id, title: 'New' })).toThrow('exists');
  });

  test('flush rejects once nothing can be saved', async () => {
    const { storage } = await device.launchWithScript();
    storage.dispose();
    await expect(storage.flush()).rejects.toThrow('disposed');
  });

  test('an unknown id is refused', async () => {
    const storage = await device.launch();
    await expect(storage.readText('id')).rejects.toThrow(ScriptNotFoundError);
  });
});

test('a duplicate has the unsaved text and the attachments', async () => {
  const { storage, id, document } = await device.launchWithScript('One.');
  const beats = createTestAttachment({ [id]: ['Act one'] });
  storage.registerAttachment(beats);
  appendText(document, ' Two.');
  const copy = await storage.duplicateScript(id, 'Copy');
  expect((await storage.readText(copy.id)).toString()).toBe('One. Two.');
  expect(beats.values[copy.id]).toEqual(['Act one']);
});

describe('deletion', () => {
  async function deleteAndWait(dayCount: number) {
    const { storage, id } = await device.launchWithScript('One.');
    const beats = createTestAttachment({ [id]: ['Act one'] });
    storage.registerAttachment(beats);
    storage.getScriptRecords(id).set('memo', 1);
    storage.deleteScript(id);
    await jest.advanceTimersByTimeAsync(dayCount * millisecondsInDay);
    await storage.purgeExpiredScripts();
    await storage.flush();
    return { storage, id, beats };
  }

  test('a script can be restored after 29 days', async () => {
    const { storage, id } = await deleteAndWait(29);
    storage.restoreScript(id);
    expect(storage.getScript(id)?.deletedAt).toBeNull();
    expect((await storage.readText(id)).toString()).toBe('One.');
  });

  test('nothing of a script remains after 30 days', async () => {
    const { beats } = await deleteAndWait(30);
    expect([device.entries.size, device.blobs.size]).toEqual([0, 0]);
    expect(beats.values).toEqual({});
  });

  test('typing in a deleted script restores it', async () => {
    const { storage, id, document } = await device.launchWithScript();
    storage.deleteScript(id, 'remote');
    appendText(document, 'a');
    expect(storage.getScript(id)?.deletedAt).toBeNull();
  });

  test('a remote edit leaves a deleted script deleted', async () => {
    const { storage, id, document } = await device.launchWithScript();
    storage.deleteScript(id);
    editText(document, { from: 0, insert: 'a' }, 'remote');
    expect(storage.getScript(id)?.deletedAt).not.toBeNull();
  });
});

describe('profiles', () => {
  test('another profile sees no script', async () => {
    await device.launchWithScript('One.');
    expect((await device.launch('other')).listScripts()).toEqual([]);
  });

  test('deleteAllData removes the data of one profile only', async () => {
    const { id } = await device.launchWithScript('One.');
    const expectedKeys = [...device.entries.keys(), ...device.blobs.keys()];
    const other = await device.launch('other');
    other.createScript({ title: 'Other', text: 'Two.' });
    await other.suspend();
    await other.deleteAllData();
    await other.suspend();
    expect([...device.entries.keys(), ...device.blobs.keys()]).toEqual(
      expectedKeys,
    );
    expect(await device.readTextAfterRelaunch(id)).toBe('One.');
  });
});
