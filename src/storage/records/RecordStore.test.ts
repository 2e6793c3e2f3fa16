import { z } from 'zod';
import { DamagedDataError, UnsupportedSchemaError } from '../errors';
import { TestDevice } from '../testing/TestDevice';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
});

afterEach(() => device.kill());

async function launchWithRecord(value: unknown) {
  const storage = await device.launch();
  storage.records.set('key', value);
  await storage.flush();
  return storage;
}

test('a value can be read before it is saved', async () => {
  const { records } = await device.launch();
  records.set('key', 1);
  expect(await records.get('key', z.number())).toBe(1);
});

test('listKeys returns the keys with a prefix, in order', async () => {
  const { records } = await device.launch();
  ['op/2', 'other', 'op/1', 'o'].forEach(key => records.set(key, 0));
  expect(records.listKeys('op/')).toEqual(['op/1', 'op/2']);
});

test('a long value is never split inside a surrogate pair', async () => {
  await launchWithRecord('🎬'.repeat(500_001));
  const parts = [...device.entries.values()];
  expect(parts.length).toBeGreaterThan(1);
  expect(parts.filter(part => /\p{Cs}/u.test(part))).toEqual([]);
});

test('a shorter value leaves no part of the longer one', async () => {
  const storage = await launchWithRecord('a'.repeat(1_000_000));
  storage.records.set('key', 'b');
  await storage.flush();
  expect(device.entries.size).toBe(1);
});

test('a key that is set again survives its unfinished removal', async () => {
  const storage = await launchWithRecord(1);
  storage.records.remove('key');
  device.remainingWriteCount = 1;
  await storage.flush();
  storage.records.set('key', 2);
  device.remainingWriteCount = 1;
  await storage.flush();
  expect(await (await device.launch()).records.get('key', z.number())).toBe(2);
});

test('a changed character is detected', async () => {
  await launchWithRecord('rain');
  device.damageEntry('key', value => value.replace('rain', 'ruin'));
  const { records } = await device.launch();
  await expect(records.get('key', z.string())).rejects.toThrow(
    DamagedDataError,
  );
});

test('a value that fails its schema is damaged', async () => {
  const { records } = await launchWithRecord('rain');
  await expect(records.get('key', z.number())).rejects.toThrow(
    DamagedDataError,
  );
});

test('data from a newer schema version is refused and left alone', async () => {
  device.entries.set('profile/profile/v2/anything', 'value');
  await expect(device.launch()).rejects.toThrow(UnsupportedSchemaError);
  expect(device.entries.size).toBe(1);
});
