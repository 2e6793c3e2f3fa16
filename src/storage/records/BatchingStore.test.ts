import { appendText, TestDevice } from '../testing/TestDevice';
import { MAX_JOURNAL_ENTRY_COUNT } from '../text/TextWriter';

const SCRIPT_COUNT = 1200;

let device: TestDevice;

beforeEach(() => {
  jest.useFakeTimers();
  device = new TestDevice();
});

afterEach(() => {
  jest.useRealTimers();
});

async function launchWithUnsavedScripts() {
  const storage = await device.launch();
  for (let number = 1; number <= SCRIPT_COUNT; number += 1) {
    storage.createScript({ title: `Script ${number}` });
  }
  return storage;
}

async function launchWithSaves(saveCount: number) {
  const { storage, id, document } = await device.launchWithScript();
  for (let index = 0; index < saveCount; index += 1) {
    appendText(document, 'a');
    await storage.flush();
  }
  return id;
}

describe("with more keys than Android's SQLite takes in one call", () => {
  test('one save stores them all', async () => {
    const storage = await launchWithUnsavedScripts();
    await storage.flush();
    expect((await device.launch()).listScripts()).toHaveLength(SCRIPT_COUNT);
  });

  test.each([0, 1, 2, 4, 5])(
    'a save is complete after a kill that follows %i more writes',
    async writeCount => {
      const storage = await launchWithUnsavedScripts();
      await storage.flush();
      device.remainingWriteCount = writeCount;
      storage.setOpenScriptId(null);
      await expect(storage.flush()).rejects.toThrow('killed');

      const relaunched = await device.launch();
      expect(relaunched.listScripts()).toHaveLength(SCRIPT_COUNT);
    },
  );

  test('a later save is not overwritten by the log', async () => {
    const storage = await launchWithUnsavedScripts();
    await storage.flush();
    const [{ id }] = storage.listScripts();
    storage.renameScript(id, 'The Mill');
    await storage.flush();
    expect((await device.launch()).getScript(id)?.title).toBe('The Mill');
  });

  test('a script with a full journal opens', async () => {
    const id = await launchWithSaves(MAX_JOURNAL_ENTRY_COUNT);
    expect(await device.readTextAfterRelaunch(id)).toHaveLength(
      MAX_JOURNAL_ENTRY_COUNT,
    );
  });

  test('a checkpoint removes a full journal', async () => {
    await launchWithSaves(MAX_JOURNAL_ENTRY_COUNT + 1);
    const keys = [...device.entries.keys()];
    expect(keys.filter(key => key.includes('/journal/'))).toEqual([]);
  });
});
