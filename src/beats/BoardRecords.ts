import { z } from 'zod';
import { DamagedDataError } from '../storage/errors';
import type { Records } from '../storage/types';
import { type Entry, entrySchema, isUnsynced } from './entry';
import { type Viewport, viewportSchema } from './geometry';

const BUCKET_PREFIX = 'beats/cards/';
const UNSYNCED_KEY = 'beats/unsynced';
const VIEWPORT_KEY = 'beats/viewport';

export interface StoredBoard {
  entries: Entry[];
  /** True when the cards of a damaged record are missing from `entries`. */
  isDamaged: boolean;
  viewport: Viewport | null;
}

/**
 * Cards are stored in 16 records by the first digit of their id, so that
 * opening a board takes few reads and a change rewrites few cards.
 */
function getBucketKey({ base }: Entry): string {
  return BUCKET_PREFIX + base.id[0];
}

/** The device format of one script's board. */
export class BoardRecords {
  constructor(private readonly records: Records) {}

  /** Answers from the keys in memory, without loading the board. */
  hasUnsyncedChanges(): boolean {
    return this.records.listKeys(UNSYNCED_KEY).length > 0;
  }

  async readBoard(): Promise<StoredBoard> {
    const buckets = await Promise.all(
      this.records
        .listKeys(BUCKET_PREFIX)
        .map(key => this.readIntact(key, z.array(entrySchema))),
    );
    // An acknowledged deletion is needed only while its request is in flight.
    const entries = buckets
      .flatMap(bucket => bucket ?? [])
      .filter(entry => !entry.base.deleted || isUnsynced(entry));
    return {
      entries,
      isDamaged: buckets.includes(null),
      viewport: await this.readIntact(VIEWPORT_KEY, viewportSchema),
    };
  }

  writeEntries(allEntries: Entry[], changedEntries: Entry[]): void {
    for (const key of new Set(changedEntries.map(getBucketKey))) {
      const bucket = allEntries.filter(entry => getBucketKey(entry) === key);
      this.records.set(key, bucket);
    }
    if (allEntries.some(isUnsynced)) {
      this.records.set(UNSYNCED_KEY, true);
    } else {
      this.records.remove(UNSYNCED_KEY);
    }
  }

  writeViewport(viewport: Viewport): void {
    this.records.set(VIEWPORT_KEY, viewport);
  }

  /** Resolves null for a missing or damaged record. */
  private async readIntact<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | null> {
    try {
      return (await this.records.get(key, schema)) ?? null;
    } catch (error) {
      if (error instanceof DamagedDataError) {
        return null;
      }
      throw error;
    }
  }
}
