import { z } from 'zod';
import { Emitter, type ErrorHandler } from './Emitter';
import { getScriptKeys, METADATA_PREFIX } from './records/keys';
import type { RecordStore } from './records/RecordStore';
import type { ScriptMetadata } from './types';

export const metadataSchema = z.object({
  id: z.string(),
  title: z.string(),
  createdAt: z.number(),
  updatedAt: z.number(),
  deletedAt: z.number().nullable(),
  pageCount: z.number().nullable(),
  syncState: z.enum(['local', 'syncing', 'synced', 'conflict']),
}) satisfies z.ZodType<ScriptMetadata>;

/** The metadata of every script, held in memory and stored one record each. */
export class ScriptCatalog {
  readonly changes: Emitter;
  private readonly scripts = new Map<string, ScriptMetadata>();
  private cachedList: readonly ScriptMetadata[] | null = null;

  constructor(
    private readonly records: RecordStore,
    onError: ErrorHandler,
  ) {
    this.changes = new Emitter(onError);
  }

  /** Skips damaged records, which `rebuildLibrary` replaces. */
  async loadScripts(): Promise<void> {
    const keys = this.records.listKeys(METADATA_PREFIX);
    for (const script of await this.records.getIntact(keys, metadataSchema)) {
      if (script) {
        this.scripts.set(script.id, script);
      }
    }
  }

  getScript(scriptId: string): ScriptMetadata | undefined {
    return this.scripts.get(scriptId);
  }

  listScripts(): readonly ScriptMetadata[] {
    this.cachedList ??= [...this.scripts.values()];
    return this.cachedList;
  }

  putScript(script: ScriptMetadata): void {
    this.scripts.set(script.id, script);
    this.records.set(getScriptKeys(script.id).metadata, script);
    this.announceChange();
  }

  /** Returns whether anything changed; a missing script does not. */
  updateScript(scriptId: string, fields: Partial<ScriptMetadata>): boolean {
    const script = this.scripts.get(scriptId);
    const names = Object.keys(fields) as (keyof ScriptMetadata)[];
    if (!script || names.every(name => script[name] === fields[name])) {
      return false;
    }
    this.putScript({ ...script, ...fields });
    return true;
  }

  removeScript(scriptId: string): void {
    this.scripts.delete(scriptId);
    this.records.remove(getScriptKeys(scriptId).metadata);
    this.announceChange();
  }

  private announceChange(): void {
    this.cachedList = null;
    this.changes.emit();
  }
}
