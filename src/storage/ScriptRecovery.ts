import type { Text } from '@codemirror/state';
import { getScriptKeys, METADATA_PREFIX, SCRIPTS_PREFIX } from './records/keys';
import type { SnapshotScheduler } from './snapshots/SnapshotScheduler';
import type { StorageCore } from './StorageCore';
import { readStoredText } from './text/readStoredText';
import { TextWriter } from './text/TextWriter';
import { toText } from './text/toText';
import type { Snapshot } from './types';

export interface DamageReport {
  scriptId: string;
  /** The stored text without its unreadable parts. */
  readableText: Text;
  /** The newest snapshot that passes its checksum. */
  snapshot: Snapshot | undefined;
}

export type RecoverySource = 'snapshot' | 'readableText';

/** Repairs damaged or missing records, keeping a copy of what it replaces. */
export class ScriptRecovery {
  constructor(
    private readonly core: StorageCore,
    private readonly snapshots: SnapshotScheduler,
  ) {}

  /** Lists again each script that has text or snapshots but no metadata. */
  async rebuildLibrary(fallbackTitle: string): Promise<void> {
    const { catalog, onError, records, snapshotFiles } = this.core;
    const storedIds = [
      ...records.listKeys(METADATA_PREFIX),
      ...records.listKeys(SCRIPTS_PREFIX),
    ].map(key => key.split('/')[1]);
    const snapshotIds = await snapshotFiles.listScriptIds().catch(error => {
      onError(error);
      return [];
    });
    for (const scriptId of new Set([...storedIds, ...snapshotIds])) {
      if (!catalog.getScript(scriptId)) {
        await this.rebuildScript(scriptId, fallbackTitle).catch(onError);
      }
    }
  }

  async inspectDamage(scriptId: string): Promise<DamageReport> {
    const { records, snapshotFiles } = this.core;
    const { text } = await readStoredText(records, getScriptKeys(scriptId));
    const snapshot = await snapshotFiles.readNewestIntactSnapshot(scriptId);
    return { scriptId, readableText: text, snapshot };
  }

  /** Continues from `source`. The other text is kept in the version history. */
  async recoverScript(
    { scriptId, readableText, snapshot }: DamageReport,
    source: RecoverySource,
  ): Promise<void> {
    const keys = getScriptKeys(scriptId);
    const snapshotText = toText(snapshot?.text ?? '');
    const [text, rejectedText] =
      source === 'snapshot'
        ? [snapshotText, readableText]
        : [readableText, snapshotText];
    await this.keepRecords(scriptId, keys.textPrefix);
    if (rejectedText.length > 0) {
      await this.snapshots.writeSnapshot(
        scriptId,
        rejectedText,
        'beforeRestore',
      );
    }
    await this.snapshots.writeSnapshot(scriptId, text, 'automatic');
    TextWriter.writeText(this.core.records, keys, text.toString());
    this.core.catalog.updateScript(scriptId, { pageCount: null });
    this.core.saves.markUnsaved();
    this.core.events.emit({ type: 'recovered', scriptId, origin: 'command' });
  }

  private async rebuildScript(
    scriptId: string,
    fallbackTitle: string,
  ): Promise<void> {
    const { attachments, catalog, now, records, snapshotFiles } = this.core;
    const keys = getScriptKeys(scriptId);
    const snapshot = await snapshotFiles.readNewestIntactSnapshot(scriptId);
    const mirrored = await snapshotFiles.readMetadata(scriptId);
    const hasStoredText = records.listKeys(keys.textPrefix).length > 0;
    if (!hasStoredText && !snapshot) {
      return;
    }
    await this.keepRecords(scriptId, keys.metadata);
    if (!hasStoredText && snapshot) {
      await attachments.restoreValues(scriptId, snapshot.attachments);
      TextWriter.writeText(records, keys, snapshot.text);
    }
    const updatedAt = snapshot?.createdAt ?? now();
    catalog.putScript({
      id: scriptId,
      title: mirrored?.title ?? snapshot?.title ?? fallbackTitle,
      createdAt: mirrored?.createdAt ?? updatedAt,
      updatedAt,
      deletedAt: mirrored?.deletedAt ?? null,
      pageCount: null,
      syncState: 'local',
    });
  }

  private async keepRecords(scriptId: string, prefix: string): Promise<void> {
    const { now, records, snapshotFiles } = this.core;
    const keys = records.listKeys(prefix);
    if (keys.length === 0) {
      return;
    }
    const values = await records.readEncoded(keys);
    await this.snapshots.queue.runTask(() =>
      snapshotFiles.writeDamagedRecords(
        scriptId,
        now(),
        Object.fromEntries(keys.map((key, index) => [key, values[index]])),
      ),
    );
  }
}
