import type { ZodType } from 'zod';
import { decodeValue, encodeValue } from '../encoding';
import { DamagedDataError } from '../errors';
import { SerialQueue } from '../SerialQueue';
import type { Records } from '../types';
import { SortedKeySet } from './SortedKeySet';
import type { ValueStore } from './ValueStore';

/** `value` is undefined for a removal. Compared by identity after a write. */
interface PendingWrite {
  value: unknown;
}

function encodePendingWrite({ value }: PendingWrite): string | null {
  return value === undefined ? null : encodeValue(value);
}

/** JSON records whose writes stay in memory until `commit` stores them all. */
export class RecordStore implements Records {
  private keys = new SortedKeySet([]);
  private readonly pendingWrites = new Map<string, PendingWrite>();
  private readonly queue = new SerialQueue();

  constructor(
    private readonly values: ValueStore,
    private readonly onPendingWrite: () => void,
  ) {}

  async loadKeys(): Promise<void> {
    this.keys = new SortedKeySet(await this.values.loadKeys());
  }

  async get<Value>(
    key: string,
    schema: ZodType<Value>,
  ): Promise<Value | undefined> {
    const [encoded] = await this.readEncoded([key]);
    return encoded === null ? undefined : decodeValue(encoded, schema, key);
  }

  /** Reads in one batch. A missing or damaged record is `undefined`. */
  async getIntact<Value>(
    keys: string[],
    schema: ZodType<Value>,
  ): Promise<(Value | undefined)[]> {
    return (await this.readEncoded(keys)).map((encoded, index) => {
      try {
        return decodeValue(encoded ?? '', schema, keys[index]);
      } catch (error) {
        if (error instanceof DamagedDataError) {
          return undefined;
        }
        throw error;
      }
    });
  }

  /** Returns the stored strings unchecked, with `null` for a missing key. */
  readEncoded(keys: string[]): Promise<(string | null)[]> {
    return this.queue.runTask(async () => {
      const storedValues = await this.values.readValues(keys);
      return keys.map((key, index) => {
        const pendingWrite = this.pendingWrites.get(key);
        if (pendingWrite) {
          return encodePendingWrite(pendingWrite);
        }
        return this.keys.has(key) ? storedValues[index] : null;
      });
    });
  }

  listKeys(prefix = ''): string[] {
    return this.keys.listKeys(prefix);
  }

  set(key: string, value: unknown): void {
    if (value === undefined) {
      this.remove(key);
      return;
    }
    this.keys.add(key);
    this.pendingWrites.set(key, { value });
    this.onPendingWrite();
  }

  remove(key: string): void {
    if (this.keys.has(key)) {
      this.keys.delete(key);
      this.pendingWrites.set(key, { value: undefined });
      this.onPendingWrite();
    }
  }

  removePrefix(prefix: string): void {
    this.listKeys(prefix).forEach(key => this.remove(key));
  }

  /**
   * Waits for earlier operations, calls `prepare`, and stores every pending
   * write in one transaction. After a failure the writes are still pending.
   */
  commit(prepare: () => void): Promise<void> {
    return this.queue.runTask(async () => {
      prepare();
      const writes = [...this.pendingWrites];
      if (writes.length === 0) {
        return;
      }
      await this.values.writeValues(
        new Map(writes.map(([key, write]) => [key, encodePendingWrite(write)])),
      );
      for (const [key, write] of writes) {
        if (this.pendingWrites.get(key) === write) {
          this.pendingWrites.delete(key);
        }
      }
    });
  }

  deleteAll(): Promise<void> {
    return this.queue.runTask(() => this.values.removeAllValues());
  }
}

/** Returns the view of `records` under `prefix`. */
export function scopeRecords(records: Records, prefix: string): Records {
  return {
    get: (key, schema) => records.get(prefix + key, schema),
    listKeys: (keyPrefix = '') =>
      records.listKeys(prefix + keyPrefix).map(key => key.slice(prefix.length)),
    set: (key, value) => records.set(prefix + key, value),
    remove: key => records.remove(prefix + key),
  };
}
