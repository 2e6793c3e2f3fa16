import { ChangeSet, type Text } from '@codemirror/state';
import { v4 as createUuid } from 'uuid';
import { ScriptNotFoundError } from '../storage/errors';
import type { ScriptDocument, ScriptMetadata } from '../storage/types';
import { isContiguous } from './Outbox';
import {
  composeChanges,
  convertChangesToPatch,
  convertPatchToChanges,
} from './patch';
import { rebaseScript } from './rebaseScript';
import {
  applyRemoteDeletion,
  applyRemoteTitle,
  hasParticipantChanges,
} from './remoteScripts';
import type { SentOp, TrackedScript } from './TrackedScript';
import type {
  ConflictResponse,
  PushResponse,
  PushResult,
  SyncContext,
} from './types';

/**
 * Sends one op and applies the answer. After a refusal it rebases and sends
 * once more.
 */
export function pushScript(
  context: SyncContext,
  scriptId: string,
): Promise<void> {
  return context.storage.withDocument(scriptId, async document => {
    let result = await sendOp(context, document);
    if (result.status === 'refused') {
      await rebaseScript(context, document);
      result = await sendOp(context, document);
    }
    if (result.status === 'refused') {
      throw result.error;
    }
  });
}

async function sendOp(
  context: SyncContext,
  document: ScriptDocument,
): Promise<PushResult> {
  const { storage, api, records } = context;
  const { scriptId } = document;
  const tracked = records.get(scriptId) ?? trackNewScript(context, document);
  if (!tracked.sentOp && !isOutboxIntact(tracked, document.getText())) {
    const error = new Error(`Outbox of ${scriptId} does not match its text`);
    return { status: 'refused', error };
  }
  const op = tracked.sentOp ?? sealOp(context, tracked, document);
  // An op that a kill could erase would be sent again under another opId.
  await storage.flush();
  const result = await api.push(op.request);
  const isMerged =
    result.status === 'accepted' &&
    result.response.patch.length > 0 &&
    op.request.patch.length > 0;
  if (isMerged) {
    await storage.takeSnapshot(scriptId, 'beforeMerge');
  }
  if (records.get(scriptId) !== tracked) {
    throw new Error(`Text of ${scriptId} was replaced during its push`);
  }
  if (result.status === 'accepted') {
    acknowledgeOp(context, tracked, document, op, result.response);
  } else if (result.status === 'conflict') {
    returnOpToOutbox(tracked, op);
    recordConflict(tracked, result.response);
  }
  return result;
}

/** Starts an outbox whose only op inserts the whole text. */
export function trackNewScript(
  context: SyncContext,
  document: ScriptDocument,
): TrackedScript {
  const tracked = context.records.track(document.scriptId, {
    version: 0,
    checksum: 0,
    title: '',
    isDeleted: getMetadata(context, document).deletedAt !== null,
  });
  tracked.outbox.append(
    ChangeSet.of({ from: 0, insert: document.getText() }, 0),
  );
  return tracked;
}

function isOutboxIntact(tracked: TrackedScript, text: Text): boolean {
  return isContiguous([
    ...tracked.outbox.listChanges(),
    ChangeSet.empty(text.length),
  ]);
}

function composeOutbox(tracked: TrackedScript, text: Text): ChangeSet {
  const sequence = tracked.outbox.listChanges();
  return sequence.length > 0
    ? composeChanges(sequence)
    : ChangeSet.empty(text.length);
}

/** Moves the outbox and the changed metadata into a new sent op. */
function sealOp(
  context: SyncContext,
  tracked: TrackedScript,
  document: ScriptDocument,
): SentOp {
  const { id, title, deletedAt } = getMetadata(context, document);
  const { base, conflict } = tracked;
  const isDeleted = deletedAt !== null;
  const isUpload = base.version === 0;
  const text = document.getText();
  const changes = composeOutbox(tracked, text);
  // Without the flag, the server takes an edit to restore a deleted script.
  const sendsDeletion =
    isDeleted !== base.isDeleted || (isDeleted && (isUpload || !changes.empty));
  const op: SentOp = {
    baseLength: changes.length,
    request: {
      opId: createUuid(),
      scriptId: id,
      baseVersion: base.version,
      patch: convertChangesToPatch(changes),
      checksum: context.checksums.getChecksum(text),
      title: isUpload || title !== base.title ? title : undefined,
      deleted: sendsDeletion ? isDeleted : undefined,
      // Deleting a script gives up this device's side of its conflict.
      resolution: conflict && isDeleted ? 'theirs' : conflict?.resolution,
    },
  };
  tracked.outbox.clear();
  tracked.setSentOp(op);
  tracked.updateBase({ isStale: false });
  return op;
}

/** Changes made while `op` was in flight stay local and go in the next op. */
function acknowledgeOp(
  context: SyncContext,
  tracked: TrackedScript,
  document: ScriptDocument,
  op: SentOp,
  response: PushResponse,
): void {
  const { storage } = context;
  const script = getMetadata(context, document);
  if (response.patch.length > 0) {
    const local = composeOutbox(tracked, document.getText());
    const remote = convertPatchToChanges(response.patch, local.length);
    document.applyChanges(remote.map(local), 'remote');
    tracked.outbox.replace(local.map(remote, true));
  }
  if (script.title === (op.request.title ?? tracked.base.title)) {
    applyRemoteTitle(storage, script.id, response.title);
  }
  const wasDeleted = op.request.deleted ?? tracked.base.isDeleted;
  const wouldHideEdits =
    response.deleted &&
    (!tracked.outbox.isEmpty || hasParticipantChanges(context, script.id));
  if ((script.deletedAt !== null) === wasDeleted && !wouldHideEdits) {
    applyRemoteDeletion(storage, script.id, response.deleted);
  }
  tracked.setSentOp(undefined);
  tracked.setConflict(undefined);
  tracked.updateBase({
    version: response.version,
    checksum: response.checksum,
    title: response.title,
    isDeleted: response.deleted,
  });
  if (response.changeVersion !== null) {
    context.onOwnChange(response.changeVersion);
  }
  if (op.request.resolution) {
    // The response does not name the conflict copy.
    context.requestPull();
  }
}

function returnOpToOutbox(tracked: TrackedScript, op: SentOp): void {
  const sentChanges = convertPatchToChanges(op.request.patch, op.baseLength);
  tracked.outbox.replace(
    composeChanges([sentChanges, ...tracked.outbox.listChanges()]),
  );
  tracked.setSentOp(undefined);
}

function recordConflict(
  tracked: TrackedScript,
  { passages, passageCount, copyTitle, updatedAt }: ConflictResponse,
): void {
  tracked.setConflict({
    passages,
    passageCount,
    copyTitle,
    remoteUpdatedAt: Date.parse(updatedAt),
    resolution: tracked.conflict?.resolution,
  });
}

function getMetadata(
  { storage }: SyncContext,
  { scriptId }: ScriptDocument,
): ScriptMetadata {
  const script = storage.getScript(scriptId);
  if (!script) {
    throw new ScriptNotFoundError(scriptId);
  }
  return script;
}
