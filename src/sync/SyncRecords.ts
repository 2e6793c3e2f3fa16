import { z } from 'zod';
import { DamagedDataError } from '../storage/errors';
import type { Records } from '../storage/types';
import { type Base, TrackedScript } from './TrackedScript';
import type { Cursor } from './types';

const CURSOR_KEY = 'sync/cursor';
const SCRIPTS_PREFIX = 'sync/scripts/';

const cursorSchema = z.object({
  version: z.int(),
  epoch: z.string().nullable(),
});

/**
 * What sync stores for a profile. These are the profile's records, not the
 * script's, so a deletion still reaches the server after a local purge.
 */
export class SyncRecords {
  private readonly scripts = new Map<string, TrackedScript>();
  private currentCursor: Cursor = { version: 0, epoch: null };
  private readonly ownChangeVersions = new Set<number>();

  constructor(private readonly records: Records) {
    for (const key of records.listKeys(SCRIPTS_PREFIX)) {
      const [scriptId] = key.slice(SCRIPTS_PREFIX.length).split('/');
      if (!this.scripts.has(scriptId)) {
        this.addScript(scriptId);
      }
    }
  }

  get cursor(): Cursor {
    return this.currentCursor;
  }

  /**
   * A script with damaged records is forgotten, so it uploads whole and the
   * server compares the texts. A damaged cursor restarts the pull.
   */
  async load(): Promise<void> {
    await Promise.all([
      recoverFromDamage(
        () => this.loadCursor(),
        () => this.records.remove(CURSOR_KEY),
      ),
      ...[...this.scripts].map(([scriptId, tracked]) =>
        recoverFromDamage(
          () => tracked.load(),
          () => this.forget(scriptId),
        ),
      ),
    ]);
  }

  /** Returns undefined for a script that has never synced. */
  get(scriptId: string): TrackedScript | undefined {
    return this.scripts.get(scriptId);
  }

  listScriptIds(): string[] {
    return [...this.scripts.keys()];
  }

  track(scriptId: string, base: Omit<Base, 'isStale'>): TrackedScript {
    this.forget(scriptId);
    const tracked = this.addScript(scriptId);
    tracked.updateBase(base);
    return tracked;
  }

  forget(scriptId: string): void {
    for (const key of this.records.listKeys(getKeyPrefix(scriptId))) {
      this.records.remove(key);
    }
    this.scripts.delete(scriptId);
  }

  saveOutboxes(): void {
    for (const tracked of this.scripts.values()) {
      tracked.outbox.save();
    }
  }

  private setCursor(cursor: Cursor): void {
    const { version, epoch } = this.currentCursor;
    if (cursor.version !== version || cursor.epoch !== epoch) {
      this.currentCursor = cursor;
      this.records.set(CURSOR_KEY, cursor);
    }
  }

  /** Moves the cursor past this device's own changes, so they are not pulled. */
  skipOwnChange(changeVersion: number): void {
    this.ownChangeVersions.add(changeVersion);
    let { version } = this.cursor;
    while (this.ownChangeVersions.delete(version + 1)) {
      version += 1;
    }
    this.setCursor({ ...this.cursor, version });
  }

  /** Sets the cursor to the end of a pulled page. */
  completePage(cursor: Cursor): void {
    this.ownChangeVersions.clear();
    this.setCursor(cursor);
  }

  private async loadCursor(): Promise<void> {
    this.currentCursor =
      (await this.records.get(CURSOR_KEY, cursorSchema)) ?? this.currentCursor;
  }

  private addScript(scriptId: string): TrackedScript {
    const tracked = new TrackedScript(this.records, getKeyPrefix(scriptId));
    this.scripts.set(scriptId, tracked);
    return tracked;
  }
}

function getKeyPrefix(scriptId: string): string {
  return `${SCRIPTS_PREFIX}${scriptId}/`;
}

async function recoverFromDamage(
  load: () => Promise<void>,
  recover: () => void,
): Promise<void> {
  try {
    await load();
  } catch (error) {
    if (!(error instanceof DamagedDataError)) {
      throw error;
    }
    recover();
  }
}
