import { ScriptNotFoundError } from '../errors';
import type { StorageCore } from '../StorageCore';
import type { ScriptDocument } from '../types';
import { StoredDocument } from './StoredDocument';

/**
 * Released documents stay loaded for a while. That makes reopening immediate,
 * and lets an edit that was still crossing the editor bridge be saved.
 */
const MAX_RELEASED_DOCUMENT_COUNT = 3;

export interface DocumentLease {
  document: ScriptDocument;
  release(): void;
}

interface CacheEntry {
  loading: Promise<StoredDocument>;
  document?: StoredDocument;
  leaseCount: number;
}

/** Guarantees one `ScriptDocument` for each script. */
export class DocumentCache {
  /** In order of last use, oldest first. */
  private readonly entries = new Map<string, CacheEntry>();

  constructor(private readonly core: StorageCore) {
    core.saves.beforeSave.subscribe(() =>
      this.entries.forEach(entry => entry.document?.stageChanges()),
    );
  }

  getLoadedDocument(scriptId: string): ScriptDocument | undefined {
    return this.entries.get(scriptId)?.document;
  }

  async acquireDocument(scriptId: string): Promise<DocumentLease> {
    if (!this.core.catalog.getScript(scriptId)) {
      throw new ScriptNotFoundError(scriptId);
    }
    const entry = this.entries.get(scriptId) ?? {
      loading: StoredDocument.load(this.core, scriptId),
      leaseCount: 0,
    };
    this.entries.delete(scriptId);
    this.entries.set(scriptId, entry);
    entry.leaseCount += 1;
    try {
      entry.document = await entry.loading;
    } catch (error) {
      if (this.entries.get(scriptId) === entry) {
        this.entries.delete(scriptId);
      }
      throw error;
    }
    if (this.entries.get(scriptId) !== entry) {
      throw new ScriptNotFoundError(scriptId);
    }
    return { document: entry.document, release: () => this.release(entry) };
  }

  async withDocument<Result>(
    scriptId: string,
    operation: (document: ScriptDocument) => Result | Promise<Result>,
  ): Promise<Result> {
    const lease = await this.acquireDocument(scriptId);
    try {
      return await operation(lease.document);
    } finally {
      lease.release();
    }
  }

  closeDocument(scriptId: string): void {
    this.entries.get(scriptId)?.document?.close();
    this.entries.delete(scriptId);
  }

  private release(entry: CacheEntry): void {
    entry.leaseCount -= 1;
    if (entry.leaseCount > 0) {
      return;
    }
    const releasedEntries = [...this.entries].filter(
      ([, { leaseCount }]) => leaseCount === 0,
    );
    if (releasedEntries.some(([, released]) => released === entry)) {
      entry.document?.compactJournal();
    }
    releasedEntries
      .filter(([, released]) => released !== entry)
      .slice(0, 1 - MAX_RELEASED_DOCUMENT_COUNT)
      .forEach(([scriptId]) => this.closeDocument(scriptId));
  }
}
