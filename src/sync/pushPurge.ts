import { v4 as createUuid } from 'uuid';
import { downloadScript } from './remoteScripts';
import type { TrackedScript } from './TrackedScript';
import type { SyncContext } from './types';

/**
 * Sends the deletion of a script that is no longer on this device. A script
 * that another device has edited or restored since then comes back.
 */
export async function pushPurge(
  context: SyncContext,
  scriptId: string,
  tracked: TrackedScript,
): Promise<void> {
  const { api, records } = context;
  let { version, checksum, isDeleted } = tracked.base;
  if (tracked.sentOp) {
    const result = await api.push(tracked.sentOp.request);
    if (result.status === 'accepted') {
      ({ version, checksum, deleted: isDeleted } = result.response);
    }
  }
  if (version > 0) {
    const result = await api.push({
      opId: createUuid(),
      scriptId,
      baseVersion: version,
      patch: [],
      checksum,
      deleted: isDeleted ? undefined : true,
    });
    if (result.status === 'accepted' && !result.response.deleted) {
      await downloadScript(context, scriptId);
    }
  }
  if (records.get(scriptId) === tracked) {
    records.forget(scriptId);
  }
}
