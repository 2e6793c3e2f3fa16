import { diffLines, toChangeSet } from '../comparison/diffLines';
import type { StorageCore } from '../StorageCore';
import type {
  ScriptMetadata,
  ScriptStorage,
  Snapshot,
  SnapshotSummary,
} from '../types';

/** What a writer can do with the snapshots of a script. */
export class VersionHistory {
  constructor(
    private readonly core: StorageCore,
    private readonly storage: ScriptStorage,
    private readonly waitForWrites: () => Promise<void>,
  ) {}

  /** Returns the snapshots newest first. */
  async listSnapshots(scriptId: string): Promise<SnapshotSummary[]> {
    await this.waitForWrites();
    return this.core.snapshotFiles.listSnapshots(scriptId);
  }

  readSnapshot(summary: SnapshotSummary): Promise<Snapshot> {
    return this.core.snapshotFiles.readSnapshot(summary);
  }

  deleteSnapshot(summary: SnapshotSummary): Promise<void> {
    return this.core.snapshotFiles.deleteSnapshot(summary);
  }

  /** Snapshots the current text, then replaces only the lines that differ. */
  restoreSnapshot({ scriptId, text, attachments }: Snapshot): Promise<void> {
    return this.storage.withDocument(scriptId, async document => {
      await this.storage.takeSnapshot(scriptId, 'beforeRestore');
      const currentLines = document.getText().toJSON();
      const restoredLines = text.split('\n');
      const hunks = diffLines(currentLines, restoredLines);
      document.applyChanges(
        toChangeSet(document.getText(), restoredLines, hunks),
        'command',
      );
      await this.core.attachments.restoreValues(scriptId, attachments);
    });
  }

  async copySnapshot(
    { text, attachments }: Pick<Snapshot, 'text' | 'attachments'>,
    title: string,
  ): Promise<ScriptMetadata> {
    const copy = this.storage.createScript({ title, text });
    await this.core.attachments.restoreValues(copy.id, attachments);
    if (Object.values(attachments).some(value => value !== undefined)) {
      this.storage.markEdited(copy.id);
    }
    return copy;
  }
}
