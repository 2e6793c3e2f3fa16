import type { Text } from '@codemirror/state';
import { SerialQueue } from '../SerialQueue';
import type { StorageCore } from '../StorageCore';
import type { DocumentCache } from '../text/DocumentCache';
import type { DocumentChange, ScriptEvent, SnapshotReason } from '../types';

export const SNAPSHOT_INTERVAL_MS = 5 * 60 * 1000;
const LARGE_DELETION_LENGTH = 1000;
/** A shorter deletion is large when it takes half of the script. */
const MIN_LARGE_DELETION_LENGTH = 40;

function isLargeDeletion({ changes, previousText }: DocumentChange): boolean {
  let deletedLength = 0;
  changes.iterChangedRanges((from, to) => {
    deletedLength += to - from;
  });
  return (
    deletedLength >= MIN_LARGE_DELETION_LENGTH &&
    deletedLength >= Math.min(LARGE_DELETION_LENGTH, previousText.length / 2)
  );
}

/** Decides when to take snapshots, and orders the writes to their files. */
export class SnapshotScheduler {
  readonly queue = new SerialQueue();
  private readonly changedScriptIds = new Set<string>();
  /** Texts that have a snapshot which retention keeps for at least a week. */
  private readonly protectedTexts = new WeakSet<Text>();
  private timer?: ReturnType<typeof setTimeout>;
  private isDisposed = false;

  constructor(
    private readonly core: StorageCore,
    private readonly documents: DocumentCache,
  ) {
    core.events.subscribe(event => this.handleEvent(event));
  }

  markChanged(scriptId: string): void {
    this.changedScriptIds.add(scriptId);
    if (this.timer === undefined && !this.isDisposed) {
      this.timer = setTimeout(() => {
        this.timer = undefined;
        void this.snapshotChangedScripts();
      }, SNAPSHOT_INTERVAL_MS);
    }
  }

  /** Reports failures instead of rejecting, and tries those scripts again. */
  async snapshotChangedScripts(
    scriptIds = [...this.changedScriptIds],
  ): Promise<void> {
    for (const scriptId of scriptIds) {
      if (this.changedScriptIds.has(scriptId)) {
        await this.takeSnapshot(scriptId, 'automatic').catch(error => {
          this.markChanged(scriptId);
          this.core.onError(error);
        });
      }
    }
    await this.queue.waitUntilIdle();
  }

  async takeSnapshot(
    scriptId: string,
    reason: SnapshotReason,
    name?: string,
  ): Promise<void> {
    const text =
      this.documents.getLoadedDocument(scriptId)?.getText() ??
      (await this.documents.withDocument(scriptId, document =>
        document.getText(),
      ));
    if (reason === 'automatic') {
      this.changedScriptIds.delete(scriptId);
    }
    await this.writeSnapshot(scriptId, text, reason, name);
  }

  writeSnapshot(
    scriptId: string,
    text: Text,
    reason: SnapshotReason,
    name?: string,
  ): Promise<void> {
    const { attachments, catalog, now, snapshotFiles } = this.core;
    if (reason !== 'automatic') {
      this.protectedTexts.add(text);
    }
    const createdAt = now();
    const capturedValues = attachments.captureValues(scriptId);
    return this.queue.runTask(async () => {
      const script = catalog.getScript(scriptId);
      if (script && !this.isDisposed) {
        await snapshotFiles.writeSnapshot({
          scriptId,
          createdAt,
          reason,
          name: name ?? null,
          title: script.title,
          text: text.toString(),
          attachments: await capturedValues,
        });
      }
    });
  }

  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.timer);
  }

  private handleEvent(event: ScriptEvent): void {
    const { scriptId } = event;
    switch (event.type) {
      case 'edited':
        this.markChanged(scriptId);
        if (
          isLargeDeletion(event) &&
          !this.protectedTexts.has(event.previousText)
        ) {
          this.writeSnapshot(
            scriptId,
            event.previousText,
            'beforeDeletion',
          ).catch(this.core.onError);
        }
        break;
      case 'renamed':
      case 'deleted':
      case 'restored':
        this.mirrorMetadata(scriptId).catch(this.core.onError);
        break;
      case 'purged':
        this.changedScriptIds.delete(scriptId);
        break;
    }
  }

  private mirrorMetadata(scriptId: string): Promise<void> {
    return this.queue.runTask(async () => {
      const script = this.core.catalog.getScript(scriptId);
      if (script && !this.isDisposed) {
        await this.core.snapshotFiles.writeMetadata(script);
      }
    });
  }
}
