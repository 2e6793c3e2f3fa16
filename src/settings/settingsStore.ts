import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../platform';

export const MIN_SCRIPT_FONT_SIZE = 12;
export const MAX_SCRIPT_FONT_SIZE = 26;

const SETTINGS_KEY = 'v1/settings';

/** A missing or invalid field takes its default, and the other fields are kept. */
const settingsSchema = z.object({
  theme: z.enum(['system', 'dark', 'light', 'sepia']).catch('system'),
  scriptFontSize: z
    .number()
    .min(MIN_SCRIPT_FONT_SIZE)
    .max(MAX_SCRIPT_FONT_SIZE)
    .catch(16),
  paperSize: z.enum(['letter', 'a4']).catch('letter'),
  librarySortOrder: z.enum(['edited', 'created', 'name']).catch('edited'),
  exportFormat: z.enum(['pdf', 'fdx', 'fountain', 'txt']).catch('pdf'),
  includeTitlePage: z.boolean().catch(true),
  includeSceneNumbers: z.boolean().catch(false),
});

/** Preferences of the device, shared by every profile on it. */
export type Settings = z.infer<typeof settingsSchema>;

async function readSettings(keyValueStore: KeyValueStore): Promise<Settings> {
  try {
    const json = await keyValueStore.getItem(SETTINGS_KEY);
    return settingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch (error) {
    console.warn('Reading the settings failed; using the defaults.', error);
    return settingsSchema.parse({});
  }
}

/** Returns a store that writes each change to `keyValueStore`, in order. */
export async function openSettingsStore(
  keyValueStore: KeyValueStore,
): Promise<StoreApi<Settings>> {
  const initialSettings = await readSettings(keyValueStore);
  const store = createStore(() => initialSettings);

  let lastWrite = Promise.resolve();
  store.subscribe(settings => {
    lastWrite = lastWrite
      .then(() =>
        keyValueStore.setMany({ [SETTINGS_KEY]: JSON.stringify(settings) }),
      )
      .catch(error => console.warn('Writing the settings failed.', error));
  });
  return store;
}
