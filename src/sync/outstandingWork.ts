import type { ScriptMetadata, SyncState } from '../storage/types';
import type { Job } from './JobScheduler';
import { pushPurge } from './pushPurge';
import { pushScript } from './pushScript';
import type { Conflict, TrackedScript } from './TrackedScript';
import type { SyncContext, SyncParticipant, SyncStatus } from './types';

export interface PushJob extends Job {
  scriptId: string;
}

interface BadgeInputs {
  status: SyncStatus;
  pushJobs: PushJob[];
  hasFailed(job: PushJob): boolean;
}

interface ScriptJobState {
  hasJob: boolean;
  hasFailedJob: boolean;
}

export function getPushJobKey(
  scriptId: string,
  participant?: SyncParticipant,
): string {
  return `${participant?.name ?? 'script'}/${scriptId}`;
}

/** Returns one job for each script, and each participant of it, with changes. */
export function listPushJobs(context: SyncContext): PushJob[] {
  const { storage, records, participants } = context;
  const jobs: PushJob[] = [];
  for (const script of storage.listScripts()) {
    const scriptId = script.id;
    const tracked = records.get(scriptId);
    if (needsPush(script, tracked)) {
      const run = () => pushScript(context, scriptId);
      jobs.push({ key: getPushJobKey(scriptId), scriptId, run });
    }
    const isOnServer = tracked !== undefined && tracked.base.version > 0;
    for (const participant of participants) {
      if (
        isOnServer &&
        participant.push &&
        participant.hasUnsyncedChanges(scriptId)
      ) {
        const run = async () => participant.push?.(scriptId);
        jobs.push({ key: getPushJobKey(scriptId, participant), scriptId, run });
      }
    }
  }
  for (const scriptId of records.listScriptIds()) {
    const tracked = records.get(scriptId);
    if (tracked && !storage.getScript(scriptId)) {
      const run = () => pushPurge(context, scriptId, tracked);
      jobs.push({ key: getPushJobKey(scriptId), scriptId, run });
    }
  }
  return jobs;
}

export function hasUnsyncedChanges(context: SyncContext): boolean {
  const { storage, records, participants } = context;
  return storage
    .listScripts()
    .some(
      script =>
        hasLocalChanges(script, records.get(script.id)) ||
        (script.deletedAt === null &&
          [...participants].some(participant =>
            participant.hasUnsyncedChanges(script.id),
          )),
    );
}

export function listConflicts({
  records,
}: SyncContext): Record<string, Conflict> {
  return Object.fromEntries(
    records.listScriptIds().flatMap(scriptId => {
      const conflict = records.get(scriptId)?.conflict;
      return conflict ? [[scriptId, conflict]] : [];
    }),
  );
}

export function updateBadges(
  { storage, records }: SyncContext,
  { status, pushJobs, hasFailed }: BadgeInputs,
): void {
  const pendingIds = new Set(pushJobs.map(job => job.scriptId));
  const failedIds = new Set(
    pushJobs.filter(hasFailed).map(job => job.scriptId),
  );
  for (const { id, syncState } of storage.listScripts()) {
    const state = getSyncState(status, records.get(id), {
      hasJob: pendingIds.has(id),
      hasFailedJob: failedIds.has(id),
    });
    if (state !== syncState) {
      storage.updateMetadata(id, { syncState: state });
    }
  }
}

/** Changes that cannot be sent now are `local`, not `syncing`. */
function getSyncState(
  status: SyncStatus,
  tracked: TrackedScript | undefined,
  { hasJob, hasFailedJob }: ScriptJobState,
): SyncState {
  if (status === 'disabled') {
    return 'local';
  }
  if (tracked?.isAwaitingChoice) {
    return 'conflict';
  }
  if (!hasJob) {
    return tracked ? 'synced' : 'local';
  }
  return status === 'offline' || hasFailedJob ? 'local' : 'syncing';
}

/** A script that was deleted before it ever synced is not uploaded. */
function hasLocalChanges(
  script: ScriptMetadata,
  tracked: TrackedScript | undefined,
): boolean {
  return tracked ? tracked.hasLocalChanges(script) : script.deletedAt === null;
}

function needsPush(
  script: ScriptMetadata,
  tracked: TrackedScript | undefined,
): boolean {
  if (tracked?.base.isStale || tracked?.sentOp) {
    return true;
  }
  if (tracked?.isAwaitingChoice && script.deletedAt === null) {
    return false;
  }
  return hasLocalChanges(script, tracked);
}
