import { ChangeSet, Text } from '@codemirror/state';
import { INVALID_CODE_UNITS } from '../editor/validText';
import { diffLines, toChangeSet } from '../storage/comparison/diffLines';
import { toText } from '../storage/text/toText';
import type { ScriptDocument } from '../storage/types';
import { markParticipantsUnsynced } from './remoteScripts';
import type { SyncContext } from './types';

/**
 * Rebuilds the outbox after the server refused an op. When the server still
 * has the last synced text, the outbox becomes the difference from it. When it
 * has not, the script uploads whole, and any difference is a conflict.
 */
export async function rebaseScript(
  context: SyncContext,
  document: ScriptDocument,
): Promise<void> {
  const { storage, api, records } = context;
  const { scriptId } = document;
  const tracked = records.get(scriptId);
  if (!tracked) {
    return;
  }
  await storage.takeSnapshot(scriptId, 'beforeMerge');
  const { version, checksum } = tracked.base;
  const remote = version > 0 ? await api.fetchScript(scriptId, version) : null;
  let baseText = Text.empty;
  if (remote?.checksum === checksum) {
    baseText = toText(remote.fountain);
  } else {
    await markParticipantsUnsynced(context, scriptId);
    tracked.updateBase({ version: 0, checksum: 0 });
  }
  deleteInvalidCodeUnits(document);
  const lines = document.getText().toJSON();
  const hunks = diffLines(baseText.toJSON(), lines);
  tracked.setSentOp(undefined);
  tracked.outbox.replace(toChangeSet(baseText, lines, hunks));
  tracked.updateBase({ isStale: true });
}

/** The server would refuse every push of a text that holds one. */
function deleteInvalidCodeUnits(document: ScriptDocument): void {
  const text = document.getText();
  const deletions = [...text.toString().matchAll(INVALID_CODE_UNITS)].map(
    ({ index }) => ({ from: index, to: index + 1 }),
  );
  document.applyChanges(ChangeSet.of(deletions, text.length), 'remote');
}
