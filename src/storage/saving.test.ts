import { z } from 'zod';
import { generateScript } from '../../dev/generateScript';
import { ScriptTooLongError } from './errors';
import { MAX_SCRIPT_LENGTH } from './limits';
import { RETRY_DELAY_MS } from './SaveScheduler';
import { appendText, editText, TestDevice } from './testing/TestDevice';
import { MAX_JOURNAL_ENTRY_COUNT } from './text/TextWriter';

let device: TestDevice;

beforeEach(() => {
  jest.useFakeTimers();
  device = new TestDevice();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('when a save starts', () => {
  test('an edit is saved within 300 ms', async () => {
    const { id, document } = await device.launchWithScript();
    appendText(document, 'Dust falls.');
    await jest.advanceTimersByTimeAsync(300);
    expect(await device.readTextAfterRelaunch(id)).toBe('Dust falls.');
  });

  test('continuous typing does not postpone the save', async () => {
    const { id, document } = await device.launchWithScript();
    for (const letter of 'abcdef') {
      appendText(document, letter);
      await jest.advanceTimersByTimeAsync(50);
    }
    expect(await device.readTextAfterRelaunch(id)).toMatch(/^abc/);
  });

  test('backgrounding 100 ms after an edit saves it', async () => {
    const { storage, id, document } = await device.launchWithScript();
    appendText(document, 'Nila runs.');
    await jest.advanceTimersByTimeAsync(100);
    await storage.suspend();
    expect(await device.readTextAfterRelaunch(id)).toBe('Nila runs.');
  });

  test('closing the editor saves at once', async () => {
    const { id, document, release } = await device.launchWithScript();
    appendText(document, 'Nila runs.');
    release();
    await jest.advanceTimersByTimeAsync(0);
    expect(await device.readTextAfterRelaunch(id)).toBe('Nila runs.');
  });

  test('an edit that arrives after the editor closed is saved', async () => {
    const { id, document, release } = await device.launchWithScript();
    release();
    appendText(document, 'Late.');
    await jest.advanceTimersByTimeAsync(300);
    expect(await device.readTextAfterRelaunch(id)).toBe('Late.');
  });
});

describe('the save state', () => {
  test('is saved only after the write resolved', async () => {
    const { storage, document } = await device.launchWithScript();
    appendText(document, 'a');
    const save = storage.flush();
    expect(storage.getSaveState()).toBe('saving');
    await save;
    expect(storage.getSaveState()).toBe('saved');
  });

  test('stays saving when an edit arrives during the write', async () => {
    const { storage, document } = await device.launchWithScript();
    appendText(document, 'a');
    const unsubscribe = storage.onBeforeSave(() => {
      unsubscribe();
      void Promise.resolve().then(() => appendText(document, 'b'));
    });
    await storage.flush();
    expect(storage.getSaveState()).toBe('saving');
  });

  test('does not change when only the caret moves', async () => {
    const { storage, document } = await device.launchWithScript('abc');
    document.setViewState({ anchor: 1, head: 1, scrollOffset: 0 });
    expect(storage.getSaveState()).toBe('saved');
  });
});

describe('when writes reject', () => {
  async function typeOnFullDevice() {
    const script = await device.launchWithScript();
    device.isDatabaseFull = true;
    appendText(script.document, 'The kettle boils.');
    await jest.advanceTimersByTimeAsync(300);
    return script;
  }

  test('the state is failed and the text stays', async () => {
    const { storage, document } = await typeOnFullDevice();
    expect(storage.getSaveState()).toBe('failed');
    expect(document.getText().toString()).toBe('The kettle boils.');
  });

  test('the write is retried without another edit', async () => {
    const { storage, id } = await typeOnFullDevice();
    await jest.advanceTimersByTimeAsync(5 * RETRY_DELAY_MS);
    device.isDatabaseFull = false;
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(storage.getSaveState()).toBe('saved');
    expect(await device.readTextAfterRelaunch(id)).toBe('The kettle boils.');
  });
});

describe('a transaction', () => {
  test('holds the text and the records set before the save', async () => {
    const { storage, id, document } = await device.launchWithScript();
    storage.onBeforeSave(() => storage.getScriptRecords(id).set('op', 1));
    appendText(document, 'One.');
    device.remainingWriteCount = 1;
    await storage.flush();

    const relaunched = await device.launch();
    expect((await relaunched.readText(id)).toString()).toBe('One.');
    expect(await relaunched.getScriptRecords(id).get('op', z.number())).toBe(1);
  });

  test('is written even when a listener throws', async () => {
    const { storage, id, document } = await device.launchWithScript();
    storage.onBeforeSave(() => {
      throw new Error('listener failure');
    });
    appendText(document, 'One.');
    await storage.flush();
    expect(await device.readTextAfterRelaunch(id)).toBe('One.');
  });
});

describe('sizes', () => {
  async function measureWordEdit(pageCount: number): Promise<number> {
    const { storage, document } = await device.launchWithScript(
      generateScript({ pageCount }),
    );
    editText(document, { from: 100, insert: 'word ' });
    await storage.flush();
    return device.transactionSizes.at(-1) ?? 0;
  }

  test('a one-word edit writes as much at 1,200 pages as at 1', async () => {
    const shortScriptBytes = await measureWordEdit(1);
    expect(await measureWordEdit(1200)).toBeLessThan(shortScriptBytes + 10);
  });

  test('a checkpoint leaves the untouched chunks alone', async () => {
    const { storage, document } = await device.launchWithScript(
      generateScript({ pageCount: 1200 }),
    );
    device.transactionSizes.length = 0;
    for (let index = 0; index <= MAX_JOURNAL_ENTRY_COUNT; index += 1) {
      editText(document, { from: 500_000 + index, insert: 'a' });
      await storage.flush();
    }
    const keys = [...device.entries.keys()];
    expect(keys.filter(key => key.includes('journal'))).toEqual([]);
    expect(Math.max(...device.transactionSizes)).toBeLessThan(150_000);
  });

  test('no value of the longest Tamil script exceeds 1 MB', async () => {
    const text = 'அ'.repeat(MAX_SCRIPT_LENGTH);
    const { storage, id } = await device.launchWithScript(text);
    storage.getScriptRecords(id).set('base', text);
    await storage.flush();
    const sizes = [...device.entries.values()].map(value =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
    expect(await device.readTextAfterRelaunch(id)).toBe(text);
  });

  test('an edit past the length limit is refused', async () => {
    const { document } = await device.launchWithScript(
      'a'.repeat(MAX_SCRIPT_LENGTH),
    );
    expect(() => appendText(document, 'b')).toThrow(ScriptTooLongError);
    expect(document.getText().length).toBe(MAX_SCRIPT_LENGTH);
  });
});

describe('a relaunch', () => {
  test('restores the open script, caret and scroll position', async () => {
    const { storage, id, document } = await device.launchWithScript('One.');
    storage.setOpenScriptId(id);
    document.setViewState({ anchor: 2, head: 3, scrollOffset: 1 });
    editText(document, { from: 0, insert: 'ab' }, 'remote');
    await jest.advanceTimersByTimeAsync(300);

    const relaunched = await device.launch();
    expect(relaunched.getOpenScriptId()).toBe(id);
    expect(
      await relaunched.withDocument(id, reopened => reopened.getViewState()),
    ).toEqual({ anchor: 4, head: 5, scrollOffset: 3 });
  });

  test('reads no script text', async () => {
    await device.launchWithScript('One.');
    device.readKeys.length = 0;
    expect((await device.launch()).listScripts()).toHaveLength(1);
    expect(device.readKeys.filter(key => key.includes('/text/'))).toEqual([]);
  });
});
