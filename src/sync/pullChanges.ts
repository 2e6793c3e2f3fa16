import type { ChangeSet, Text } from '@codemirror/state';
import { DamagedDataError } from '../storage/errors';
import { composeChanges, convertPatchToChanges } from './patch';
import { trackNewScript } from './pushScript';
import {
  applyRemoteDeletion,
  applyRemoteTitle,
  createRemoteScript,
  downloadScript,
  hasParticipantChanges,
  isScriptDeleted,
  markParticipantsUnsynced,
} from './remoteScripts';
import type { TrackedScript } from './TrackedScript';
import type { PulledScript, SyncContext } from './types';

/** Applies every page of the profile's changes after the cursor. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { api, records, participants } = context;
  let hasMore = true;
  while (hasMore) {
    const { cursor } = records;
    const page = await api.pull(cursor);
    if (cursor.epoch !== null && page.epoch !== cursor.epoch) {
      await markAllStale(context);
    }
    for (const script of page.scripts) {
      await applyPulledScript(context, script);
    }
    for (const participant of participants) {
      await participant.applyPull(page);
    }
    records.completePage({ version: page.version, epoch: page.epoch });
    hasMore = page.hasMore;
  }
}

/** After a database restore, a push of each script shows what the server lost. */
async function markAllStale(context: SyncContext): Promise<void> {
  for (const scriptId of context.records.listScriptIds()) {
    context.records.get(scriptId)?.updateBase({ isStale: true });
    await markParticipantsUnsynced(context, scriptId);
  }
}

async function applyPulledScript(
  context: SyncContext,
  pulled: PulledScript,
): Promise<void> {
  const { storage, records } = context;
  const tracked = records.get(pulled.id);
  if (pulled.purged) {
    await applyPurge(context, pulled.id);
  } else if (tracked) {
    await updateScript(context, tracked, pulled);
  } else if (!storage.getScript(pulled.id)) {
    await addScript(context, pulled);
  } else if (!pulled.deleted) {
    await trackUnknownBase(context, pulled.id);
  }
}

/**
 * Makes the script upload whole, so that the server compares the two texts. A
 * damaged text does so after its repair, and must not hold up the pull.
 */
async function trackUnknownBase(
  context: SyncContext,
  scriptId: string,
): Promise<void> {
  try {
    await context.storage.withDocument(scriptId, document => {
      if (!context.records.get(scriptId)) {
        trackNewScript(context, document);
      }
    });
  } catch (error) {
    if (!(error instanceof DamagedDataError)) {
      throw error;
    }
  }
}

async function addScript(
  context: SyncContext,
  pulled: PulledScript,
): Promise<void> {
  if (typeof pulled.fountain === 'string') {
    createRemoteScript(context, { ...pulled, fountain: pulled.fountain });
  } else if (!pulled.deleted) {
    await downloadScript(context, pulled.id);
  }
}

/** The local text stays in Recently deleted; restoring it uploads it again. */
async function applyPurge(
  context: SyncContext,
  scriptId: string,
): Promise<void> {
  const { storage, records } = context;
  const tracked = records.get(scriptId);
  const wouldHideEdits =
    !isScriptDeleted(storage, scriptId) &&
    hasParticipantChanges(context, scriptId);
  if (
    tracked &&
    hasNoLocalChanges(context, scriptId, tracked) &&
    !wouldHideEdits
  ) {
    applyRemoteDeletion(storage, scriptId, true);
    records.forget(scriptId);
    await markParticipantsUnsynced(context, scriptId);
  } else {
    tracked?.updateBase({ isStale: true });
  }
}

/** What cannot be applied exactly is left to the script's next push. */
async function updateScript(
  context: SyncContext,
  tracked: TrackedScript,
  pulled: PulledScript,
): Promise<void> {
  const { version, checksum } = tracked.base;
  if (pulled.version === version && pulled.checksum === checksum) {
    return;
  }
  let isApplied = false;
  try {
    isApplied = await fastForward(context, tracked, pulled);
  } catch (error) {
    if (!(error instanceof RangeError || error instanceof DamagedDataError)) {
      throw error;
    }
  }
  if (!isApplied && context.records.get(pulled.id) === tracked) {
    tracked.updateBase({ isStale: true });
  }
}

/** Throws `RangeError` when a patch does not fit the local text. */
async function fastForward(
  context: SyncContext,
  tracked: TrackedScript,
  pulled: PulledScript,
): Promise<boolean> {
  const { storage, checksums } = context;
  const { id, version, checksum, title, deleted: isDeleted } = pulled;
  const canApply = () =>
    !tracked.base.isStale && hasNoLocalChanges(context, id, tracked);
  if (!canApply()) {
    return false;
  }
  return storage.withDocument(id, document => {
    const text = document.getText();
    const changes = composePatches(pulled, tracked.base.version, text);
    if (
      !canApply() ||
      !changes ||
      checksums.getChecksum(changes.apply(text)) !== checksum
    ) {
      return false;
    }
    tracked.updateBase({ version, checksum, title, isDeleted });
    if (!changes.empty) {
      document.applyChanges(changes, 'remote');
    }
    applyRemoteTitle(storage, id, title);
    const wouldHideEdits = isDeleted && hasParticipantChanges(context, id);
    if (!wouldHideEdits) {
      applyRemoteDeletion(storage, id, isDeleted);
    }
    return true;
  });
}

/** Returns null when the patches do not start at `baseVersion`. */
function composePatches(
  pulled: PulledScript,
  baseVersion: number,
  baseText: Text,
): ChangeSet | null {
  const revisions = (pulled.patches ?? []).filter(
    revision => revision.baseVersion >= baseVersion,
  );
  if (revisions[0]?.baseVersion !== baseVersion) {
    return null;
  }
  let { length } = baseText;
  return composeChanges(
    revisions.map(({ patch }) => {
      const changes = convertPatchToChanges(patch, length);
      length = changes.newLength;
      return changes;
    }),
  );
}

function hasNoLocalChanges(
  { storage, records }: SyncContext,
  scriptId: string,
  tracked: TrackedScript,
): boolean {
  const script = storage.getScript(scriptId);
  return (
    script !== undefined &&
    records.get(scriptId) === tracked &&
    !tracked.hasLocalChanges(script)
  );
}
