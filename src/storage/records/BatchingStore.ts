import type { KeyValueStore } from '../../platform/types';
import { splitText } from '../encoding';

/**
 * AsyncStorage binds one SQL variable for each key of a call, also in `setMany`.
 * The SQLite of Android 11 and earlier rejects a statement with more than 999.
 */
export const MAX_BATCH_SIZE = 999;
/** A code unit takes at most 3 bytes of UTF-8, so a part stays under 1 MB. */
export const MAX_PART_LENGTH = 300_000;

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / MAX_BATCH_SIZE) },
    (_, index) =>
      items.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}

/**
 * A `KeyValueStore` for any number of keys. The caller runs one operation at a
 * time.
 *
 * A `setMany` of more than one batch stays atomic: it commits its entries as a
 * write-ahead log, which the next operation applies, also after a relaunch.
 */
export class BatchingStore implements KeyValueStore {
  private readonly partCountKey: string;
  private mayHaveLog = true;

  constructor(
    private readonly store: KeyValueStore,
    private readonly logPrefix: string,
  ) {
    this.partCountKey = `${logPrefix}partCount`;
  }

  async getItem(key: string): Promise<string | null> {
    await this.applyLog();
    return this.store.getItem(key);
  }

  async getAllKeys(): Promise<string[]> {
    await this.applyLog();
    return this.store.getAllKeys();
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await this.applyLog();
    const values: Record<string, string | null> = {};
    for (const batch of splitIntoBatches(keys)) {
      Object.assign(values, await this.store.getMany(batch));
    }
    return values;
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    await this.applyLog();
    if (Object.keys(entries).length <= MAX_BATCH_SIZE) {
      await this.store.setMany(entries);
    } else {
      await this.writeLog(entries);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    await this.applyLog();
    for (const batch of splitIntoBatches(keys)) {
      await this.store.removeMany(batch);
    }
  }

  private async writeLog(entries: Record<string, string>): Promise<void> {
    const json = JSON.stringify(Object.entries(entries));
    const parts = splitText(json, MAX_PART_LENGTH);
    this.mayHaveLog = true;
    await this.store.setMany({
      [this.partCountKey]: String(parts.length),
      ...Object.fromEntries(
        parts.map((part, index) => [this.logPrefix + index, part]),
      ),
    });
  }

  /** Idempotent: the log is removed only after its last batch is stored. */
  private async applyLog(): Promise<void> {
    if (!this.mayHaveLog) {
      return;
    }
    const partCount = await this.store.getItem(this.partCountKey);
    if (partCount !== null) {
      const partKeys = Array.from(
        { length: Number(partCount) },
        (_, index) => this.logPrefix + index,
      );
      const parts = await this.store.getMany(partKeys);
      const entries: [string, string][] = JSON.parse(
        partKeys.map(key => parts[key]).join(''),
      );
      for (const batch of splitIntoBatches(entries)) {
        await this.store.setMany(Object.fromEntries(batch));
      }
      await this.store.removeMany([this.partCountKey, ...partKeys]);
    }
    this.mayHaveLog = false;
  }
}
