import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { openSettingsStore } from './settingsStore';

test('a changed setting is read at the next launch', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  (await openSettingsStore(keyValueStore)).setState({ theme: 'sepia' });
  await new Promise(resolve => setTimeout(resolve));
  expect((await openSettingsStore(keyValueStore)).getState().theme).toBe(
    'sepia',
  );
});

test('an invalid setting takes its default and the others are kept', async () => {
  const json = JSON.stringify({ theme: 'dark', scriptFontSize: 900 });
  const store = await openSettingsStore(
    createMemoryKeyValueStore(new Map([['v1/settings', json]])),
  );
  expect(store.getState()).toMatchObject({ theme: 'dark', scriptFontSize: 16 });
});
