import type { ScriptStorage } from '../storage/types';
import type { SyncContext, WholeScript } from './types';

/** Creates the local copy of a script that this device does not have. */
export function createRemoteScript(
  { storage, records }: SyncContext,
  script: WholeScript,
): void {
  const { id, title, version, checksum, deleted: isDeleted } = script;
  if (storage.getScript(id)) {
    return;
  }
  storage.createScript(
    {
      id,
      title,
      text: script.fountain,
      updatedAt: Date.parse(script.updatedAt),
      syncState: 'synced',
    },
    'remote',
  );
  // Last, because a tracked script that is not on the device is pushed as deleted.
  records.track(id, { version, checksum, title, isDeleted });
  applyRemoteDeletion(storage, id, isDeleted);
}

export async function downloadScript(
  context: SyncContext,
  scriptId: string,
): Promise<void> {
  const script = await context.api.fetchScript(scriptId);
  if (script) {
    createRemoteScript(context, script);
  }
}

export function applyRemoteTitle(
  storage: ScriptStorage,
  scriptId: string,
  title: string,
): void {
  if (storage.getScript(scriptId)?.title !== title) {
    storage.renameScript(scriptId, title, 'remote');
  }
}

export function applyRemoteDeletion(
  storage: ScriptStorage,
  scriptId: string,
  isDeleted: boolean,
): void {
  if (isDeleted === isScriptDeleted(storage, scriptId)) {
    return;
  }
  if (isDeleted) {
    storage.deleteScript(scriptId, 'remote');
  } else {
    storage.restoreScript(scriptId, 'remote');
  }
}

export function isScriptDeleted(
  storage: ScriptStorage,
  scriptId: string,
): boolean {
  return storage.getScript(scriptId)?.deletedAt !== null;
}

/** Such changes, like edits of the text, outrank another device's deletion. */
export function hasParticipantChanges(
  { participants }: SyncContext,
  scriptId: string,
): boolean {
  return [...participants].some(
    participant => participant.push && participant.hasUnsyncedChanges(scriptId),
  );
}

/** Tells the participants that the server may have lost a script's records. */
export async function markParticipantsUnsynced(
  { participants }: SyncContext,
  scriptId: string,
): Promise<void> {
  for (const participant of participants) {
    await participant.markUnsynced?.(scriptId);
  }
}
