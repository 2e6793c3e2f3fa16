import { readProjectAsset } from '../../scripts/readProjectAsset';
import type { Records } from '../storage/types';
import { MAX_CHOICE_COUNT, PhoneticService } from './PhoneticService';

function createRecords(): Records {
  const values = new Map<string, unknown>();
  return {
    get: async (key, schema) =>
      values.has(key) ? schema.parse(values.get(key)) : undefined,
    listKeys: () => [...values.keys()],
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
  };
}

function openService(records = createRecords(), readAsset = readProjectAsset) {
  return PhoneticService.open(records, { readAsset });
}

test('turning a language on starts typing in it', async () => {
  const service = await openService();
  service.setLanguageEnabled('te', true);

  expect(service.settings.getState()).toMatchObject({
    currentLanguage: 'te',
    isActive: true,
  });
});

test('turning the current language off falls back to another', async () => {
  const service = await openService();
  service.setLanguageEnabled('hi', true);
  service.setLanguageEnabled('ta', true);
  service.setLanguageEnabled('ta', false);

  expect(service.settings.getState()).toMatchObject({
    languages: ['hi'],
    currentLanguage: 'hi',
  });
});

test('settings survive a relaunch', async () => {
  const records = createRecords();
  (await openService(records)).setLanguageEnabled('kn', true);

  expect((await openService(records)).settings.getState().languages).toEqual([
    'kn',
  ]);
});

test('a choice ranks first after a relaunch', async () => {
  const records = createRecords();
  (await openService(records)).rememberChoice('ta', 'nila', 'நீலா');

  const [first] = await (
    await openService(records)
  ).getCandidates('ta', 'nila');

  expect(first).toBe('நீலா');
});

test('a choice applies to its own language only', async () => {
  const service = await openService();
  service.rememberChoice('ta', 'nila', 'நீலா');

  expect(await service.getCandidates('hi', 'nila')).not.toContain('நீலா');
});

test('the oldest choice goes once the limit is reached', async () => {
  const service = await openService();
  for (let index = 0; index <= MAX_CHOICE_COUNT; index++) {
    service.rememberChoice('ta', `word${index}`, 'வா');
  }

  const keys = [...service.choices.getState().keys()];

  expect([keys.length, keys[0]]).toEqual([MAX_CHOICE_COUNT, 'ta:word1']);
});

test('reads only the word list in use, and only once', async () => {
  const readAsset = jest.fn(readProjectAsset);
  const service = await openService(createRecords(), readAsset);

  await Promise.all([
    service.getCandidates('ml', 'nee'),
    service.getCandidates('ml', 'njan'),
  ]);

  expect(readAsset.mock.calls).toEqual([['word-lists/ml.bin']]);
});

test('reads a word list again after a failure', async () => {
  const readAsset = jest
    .fn(readProjectAsset)
    .mockRejectedValueOnce(new Error('EIO'));
  const service = await openService(createRecords(), readAsset);

  await expect(service.getCandidates('hi', 'kya')).rejects.toThrow('EIO');
  expect(await service.getCandidates('hi', 'kya')).toContain('क्या');
});
