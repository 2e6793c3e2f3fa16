import type { Text } from '@codemirror/state';
import { v4 as generateUuid } from 'uuid';
import { assertScriptLength, getPurgeTime, parseTitle } from './limits';
import {
  getScriptKeys,
  OPEN_SCRIPT_KEY,
  PROFILE_RECORDS_PREFIX,
} from './records/keys';
import { scopeRecords } from './records/RecordStore';
import { ScriptRecovery } from './ScriptRecovery';
import { SnapshotScheduler } from './snapshots/SnapshotScheduler';
import { VersionHistory } from './snapshots/VersionHistory';
import type { StorageCore } from './StorageCore';
import { DocumentCache, type DocumentLease } from './text/DocumentCache';
import { TextWriter } from './text/TextWriter';
import { toText } from './text/toText';
import type {
  ChangeOrigin,
  NewScript,
  Records,
  SaveState,
  ScriptAttachment,
  ScriptDocument,
  ScriptEvent,
  ScriptMetadata,
  ScriptStorage,
  SnapshotReason,
  Unsubscribe,
} from './types';

export class ScriptRepository implements ScriptStorage {
  readonly profileId: string;
  readonly records: Records;
  readonly history: VersionHistory;
  readonly recovery: ScriptRecovery;
  private readonly documents: DocumentCache;
  private readonly snapshots: SnapshotScheduler;
  /** Applied when a save starts, so that a keystroke renders no list. */
  private readonly editTimes = new Map<string, number>();

  constructor(
    private readonly core: StorageCore,
    private openScriptId: string | null,
  ) {
    this.profileId = core.profileId;
    this.records = scopeRecords(core.records, PROFILE_RECORDS_PREFIX);
    this.documents = new DocumentCache(core);
    this.snapshots = new SnapshotScheduler(core, this.documents);
    this.recovery = new ScriptRecovery(core, this.snapshots);
    this.history = new VersionHistory(core, this, () =>
      this.snapshots.queue.waitUntilIdle(),
    );
    core.events.subscribe(event => this.handleEvent(event));
    core.saves.beforeSave.subscribe(() => this.applyEditTimes());
  }

  getScriptRecords(scriptId: string): Records {
    const { recordsPrefix } = getScriptKeys(scriptId);
    return scopeRecords(this.core.records, recordsPrefix);
  }

  getScript(scriptId: string): ScriptMetadata | undefined {
    return this.core.catalog.getScript(scriptId);
  }

  listScripts(): readonly ScriptMetadata[] {
    return this.core.catalog.listScripts();
  }

  subscribeToScripts(listener: () => void): Unsubscribe {
    return this.core.catalog.changes.subscribe(listener);
  }

  subscribeToEvents(listener: (event: ScriptEvent) => void): Unsubscribe {
    return this.core.events.subscribe(listener);
  }

  createScript(
    { id = generateUuid(), text = '', ...fields }: NewScript,
    origin: ChangeOrigin = 'command',
  ): ScriptMetadata {
    const { catalog, now, onError, records } = this.core;
    assertScriptLength(text.length);
    if (records.listKeys(getScriptKeys(id).textPrefix).length > 0) {
      throw new Error(`A script with id ${id} already exists`);
    }
    const script: ScriptMetadata = {
      id,
      title: parseTitle(fields.title),
      createdAt: now(),
      updatedAt: fields.updatedAt ?? now(),
      deletedAt: null,
      pageCount: null,
      syncState: fields.syncState ?? 'local',
    };
    TextWriter.writeText(records, getScriptKeys(id), text);
    catalog.putScript(script);
    this.announceChange('created', id, origin);
    if (text !== '') {
      this.snapshots
        .writeSnapshot(id, toText(text), 'automatic')
        .catch(onError);
    }
    return script;
  }

  async duplicateScript(
    scriptId: string,
    title: string,
  ): Promise<ScriptMetadata> {
    const text = (await this.readText(scriptId)).toString();
    const attachments = await this.core.attachments.captureValues(scriptId);
    return this.history.copySnapshot({ text, attachments }, title);
  }

  renameScript(
    scriptId: string,
    title: string,
    origin: ChangeOrigin = 'command',
  ): void {
    const { catalog } = this.core;
    if (catalog.updateScript(scriptId, { title: parseTitle(title) })) {
      this.announceChange('renamed', scriptId, origin);
    }
  }

  deleteScript(scriptId: string, origin: ChangeOrigin = 'command'): void {
    if (this.getScript(scriptId)?.deletedAt === null) {
      this.core.catalog.updateScript(scriptId, { deletedAt: this.core.now() });
      this.announceChange('deleted', scriptId, origin);
    }
  }

  restoreScript(scriptId: string, origin: ChangeOrigin = 'command'): void {
    if (this.core.catalog.updateScript(scriptId, { deletedAt: null })) {
      this.announceChange('restored', scriptId, origin);
    }
  }

  /** Files go first: snapshots that outlived the records would be rebuilt. */
  async purgeScript(
    scriptId: string,
    origin: ChangeOrigin = 'command',
  ): Promise<void> {
    const { attachments, catalog, records, snapshotFiles } = this.core;
    await attachments.purgeValues(scriptId);
    await this.snapshots.queue.runTask(async () => {
      await snapshotFiles.deleteScript(scriptId);
      this.documents.closeDocument(scriptId);
      records.removePrefix(getScriptKeys(scriptId).prefix);
      catalog.removeScript(scriptId);
      this.announceChange('purged', scriptId, origin);
    });
  }

  async purgeExpiredScripts(): Promise<void> {
    for (const { id } of this.listScripts()) {
      const deletedAt = this.getScript(id)?.deletedAt ?? null;
      if (deletedAt !== null && getPurgeTime(deletedAt) <= this.core.now()) {
        await this.purgeScript(id);
      }
    }
  }

  updateMetadata(
    scriptId: string,
    fields: Partial<Pick<ScriptMetadata, 'pageCount' | 'syncState'>>,
  ): void {
    this.core.catalog.updateScript(scriptId, fields);
  }

  markEdited(scriptId: string): void {
    this.editTimes.set(scriptId, this.core.now());
    this.snapshots.markChanged(scriptId);
    this.core.saves.markUnsaved();
  }

  /** For a screen: releasing the lease saves and snapshots the script. */
  async openDocument(scriptId: string): Promise<DocumentLease> {
    const { document, release } =
      await this.documents.acquireDocument(scriptId);
    return {
      document,
      release: () => {
        release();
        void this.core.saves.trySave();
        void this.snapshots.snapshotChangedScripts([scriptId]);
      },
    };
  }

  withDocument<Result>(
    scriptId: string,
    operation: (document: ScriptDocument) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.documents.withDocument(scriptId, operation);
  }

  readText(scriptId: string): Promise<Text> {
    return this.withDocument(scriptId, document => document.getText());
  }

  takeSnapshot(
    scriptId: string,
    reason: SnapshotReason,
    name?: string,
  ): Promise<void> {
    return this.snapshots.takeSnapshot(scriptId, reason, name);
  }

  registerAttachment(attachment: ScriptAttachment): Unsubscribe {
    return this.core.attachments.register(attachment);
  }

  getOpenScriptId(): string | null {
    const script = this.getScript(this.openScriptId ?? '');
    return script?.deletedAt === null ? script.id : null;
  }

  setOpenScriptId(scriptId: string | null): void {
    this.openScriptId = scriptId;
    this.core.records.set(OPEN_SCRIPT_KEY, scriptId);
  }

  getSaveState(): SaveState {
    return this.core.saves.state.getState();
  }

  subscribeToSaveState(listener: () => void): Unsubscribe {
    return this.core.saves.state.subscribe(listener);
  }

  onBeforeSave(listener: () => void): Unsubscribe {
    return this.core.saves.beforeSave.subscribe(listener);
  }

  flush(): Promise<void> {
    return this.core.saves.flush();
  }

  /** Saves and snapshots before the app may be killed. Never rejects. */
  async suspend(): Promise<void> {
    await this.core.saves.trySave();
    await this.snapshots.snapshotChangedScripts();
  }

  /** Stops all writing, without saving. */
  dispose(): void {
    this.core.saves.dispose();
    this.snapshots.dispose();
  }

  async deleteAllData(): Promise<void> {
    const { attachments, records, snapshotFiles } = this.core;
    for (const { id } of this.listScripts()) {
      await attachments.purgeValues(id);
    }
    this.dispose();
    await this.snapshots.queue.runTask(() => snapshotFiles.deleteAll());
    await records.deleteAll();
  }

  private handleEvent(event: ScriptEvent): void {
    if (event.type !== 'edited') {
      return;
    }
    this.editTimes.set(event.scriptId, this.core.now());
    // Otherwise the new words would be purged with the deleted script.
    if (event.origin !== 'remote') {
      this.restoreScript(event.scriptId, event.origin);
    }
  }

  private applyEditTimes(): void {
    this.editTimes.forEach((updatedAt, scriptId) =>
      this.core.catalog.updateScript(scriptId, { updatedAt }),
    );
    this.editTimes.clear();
  }

  private announceChange(
    type: Exclude<ScriptEvent['type'], 'edited'>,
    scriptId: string,
    origin: ChangeOrigin,
  ): void {
    this.core.saves.markUnsaved();
    this.core.events.emit({ type, scriptId, origin });
  }
}
