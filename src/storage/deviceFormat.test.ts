/**
 * deviceSchema1.json is what schema version 1 left on a phone. It is never
 * regenerated: every later release must still open it.
 */
import { z } from 'zod';
import fixture from './testing/deviceSchema1.json';
import { TestDevice } from './testing/TestDevice';

const TEXT = 'INT. MILL - DAY\n\nDust falls.\n\n@மீனா\nவா. 🎬';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  for (const [key, value] of Object.entries(fixture.entries)) {
    device.entries.set(key, value);
  }
  for (const [path, content] of Object.entries(fixture.files)) {
    device.blobs.set(path, Buffer.from(content));
  }
});

afterEach(() => device.kill());

test('the metadata opens', async () => {
  expect((await device.launch()).listScripts()).toMatchObject([
    { id: 'mill', title: 'மழைக்காலம்', pageCount: 1, deletedAt: null },
    { id: 'salt', title: 'Salt', deletedAt: Date.UTC(2026, 0, 4, 9, 1) },
  ]);
});

test('the text opens with its journal', async () => {
  expect(await device.readTextAfterRelaunch('mill')).toBe(TEXT);
});

test('the view state opens', async () => {
  const storage = await device.launch();
  expect(storage.getOpenScriptId()).toBe('mill');
  expect(
    await storage.withDocument('mill', document => document.getViewState()),
  ).toEqual({ anchor: 17, head: 21, scrollOffset: 0 });
});

test('the records open', async () => {
  const storage = await device.launch();
  const scriptRecords = storage.getScriptRecords('mill');
  expect(await storage.records.get('cursor', z.number())).toBe(7);
  expect(await scriptRecords.get('note', z.string())).toBe('Rain');
});

test('a named snapshot opens', async () => {
  const { history } = await device.launch();
  const [, summary] = await history.listSnapshots('mill');
  expect(await history.readSnapshot(summary)).toMatchObject({
    name: 'First draft',
    text: 'INT. MILL - DAY\n\nDust falls.',
    attachments: { cards: ['Act one'] },
  });
});

test('the files alone rebuild the script', async () => {
  device.entries.clear();
  expect(await device.readTextAfterRelaunch('mill')).toBe(TEXT);
});
