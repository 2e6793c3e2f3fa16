import fc from 'fast-check';
import { z } from 'zod';
import { editText, TestDevice } from './testing/TestDevice';
import type { ScriptDocument } from './types';

const SEED = 20_261;
const insertion = fc
  .tuple(
    fc.constantFrom('', 'a', '\n', 'மழை ', 'חדר', '🎬', '"\\\u2028'),
    fc.constantFrom(1, 1, 1, 7, 9000, 60_000),
  )
  .map(([unit, count]) => unit.repeat(count));
const edit = fc.record({
  position: fc.nat(1000),
  deletedLength: fc.constantFrom(0, 0, 1, 50, 20_000),
  insert: insertion,
});
type Edit = typeof edit extends fc.Arbitrary<infer Value> ? Value : never;

function applyEdit(
  document: ScriptDocument,
  { position, deletedLength, insert }: Edit,
): void {
  const { length } = document.getText();
  const from = Math.floor((length * position) / 1000);
  editText(document, {
    from,
    to: Math.min(length, from + deletedLength),
    insert,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('the text is unchanged by any edits, failed saves and relaunches', async () => {
  const step = fc.tuple(
    edit,
    fc.constantFrom('none', 'save', 'save', 'failedSave', 'relaunch'),
  );
  await fc.assert(
    fc.asyncProperty(
      insertion,
      fc.array(step, { maxLength: 15, size: 'max' }),
      async (initialText, steps) => {
        const device = new TestDevice();
        let { storage, id, document } =
          await device.launchWithScript(initialText);
        for (const [change, action] of steps) {
          applyEdit(document, change);
          device.isDatabaseFull = action === 'failedSave';
          if (action !== 'none') {
            await storage.suspend();
          }
          if (action === 'relaunch') {
            const expectedText = document.getText();
            storage = await device.launch();
            ({ document } = await storage.openDocument(id));
            expect(document.getText().eq(expectedText)).toBe(true);
          }
        }
        device.isDatabaseFull = false;
        await storage.flush();
        const text = await device.readTextAfterRelaunch(id);
        expect(text === document.getText().toString()).toBe(true);
      },
    ),
    { seed: SEED, numRuns: 40 },
  );
});

test('a kill between any two writes leaves a saved text with its own records', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(edit, { minLength: 1, maxLength: 6 }),
      fc.nat(20),
      async (edits, writeCount) => {
        const device = new TestDevice();
        const { storage, id, document } = await device.launchWithScript('One.');
        const records = storage.getScriptRecords(id);
        const texts = ['One.'];
        let acknowledgedIndex = 0;
        records.set('0', texts[0]);
        await storage.flush();

        device.remainingWriteCount = writeCount;
        for (const change of edits) {
          applyEdit(document, change);
          const index = texts.push(document.getText().toString()) - 1;
          records.remove(String(index - 1));
          records.set(String(index), texts[index]);
          await storage.suspend();
          if (storage.getSaveState() === 'saved') {
            acknowledgedIndex = index;
          }
        }

        const relaunched = await device.launch();
        const text = (await relaunched.readText(id)).toString();
        const storedRecords = relaunched.getScriptRecords(id);
        const key = String(acknowledgedIndex);
        expect(storedRecords.listKeys()).toEqual([key]);
        expect(text === texts[acknowledgedIndex]).toBe(true);
        expect(text === (await storedRecords.get(key, z.string()))).toBe(true);
      },
    ),
    { seed: SEED, numRuns: 60 },
  );
});

test.each([0, 1, 2, 3, 4])(
  'a purge that is killed after %i writes never brings the script back',
  async writeCount => {
    const device = new TestDevice();
    const { storage, id } = await device.launchWithScript('One.');
    storage.deleteScript(id);
    await storage.suspend();
    device.remainingWriteCount = writeCount;
    await Promise.allSettled([
      storage.purgeScript(id).then(() => storage.flush()),
    ]);

    expect((await device.launch()).getScript(id)?.deletedAt).not.toBeNull();
  },
);
