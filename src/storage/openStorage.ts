import { z } from 'zod';
import { OPEN_SCRIPT_KEY } from './records/keys';
import { ScriptRepository } from './ScriptRepository';
import { createStorageCore, type StorageOptions } from './StorageCore';

/** Reads the profile's metadata, and no script text. */
export async function openStorage(
  options: StorageOptions,
): Promise<ScriptRepository> {
  const core = createStorageCore(options);
  await core.records.loadKeys();
  await core.catalog.loadScripts();
  const [openScriptId = null] = await core.records.getIntact(
    [OPEN_SCRIPT_KEY],
    z.string().nullable(),
  );
  const repository = new ScriptRepository(core, openScriptId);
  await repository.recovery.rebuildLibrary(options.fallbackTitle ?? 'Untitled');
  return repository;
}
