import { z } from 'zod';
import type { KeyValueStore } from '../../platform/types';
import type { ErrorHandler } from '../Emitter';
import {
  decodeValue,
  encodeValue,
  SCHEMA_VERSION,
  splitText,
} from '../encoding';
import { UnsupportedSchemaError } from '../errors';
import { BatchingStore, MAX_PART_LENGTH } from './BatchingStore';

const REMOVALS_KEY = 'removals';
const PART_KEY_PATTERN = /^\d+\/(.*)$/s;

/** A value is stored as the parts `0/KEY`, `1/KEY`, and so on. */
function getPartKey(key: string, partIndex: number): string {
  return `${partIndex}/${key}`;
}

/**
 * One profile's strings, of any size, with atomic writes and removals. The
 * caller runs one operation at a time.
 *
 * `KeyValueStore` cannot remove a key inside a transaction. So the transaction
 * stores the list of obsolete parts, and they are removed after it, or ignored
 * and removed after the next launch.
 */
export class ValueStore {
  private partKeys = new Set<string>();
  private obsoletePartKeys = new Set<string>();
  private readonly keyValueStore: KeyValueStore;
  private readonly profilePrefix: string;
  private readonly prefix: string;

  constructor(
    deviceStore: KeyValueStore,
    profileId: string,
    private readonly onError: ErrorHandler,
  ) {
    this.keyValueStore = new BatchingStore(
      deviceStore,
      `profile/${profileId}/log/`,
    );
    this.profilePrefix = `profile/${profileId}/v`;
    this.prefix = `${this.profilePrefix}${SCHEMA_VERSION}/`;
  }

  /** Reads the index and returns the keys that have a value. */
  async loadKeys(): Promise<string[]> {
    for (const deviceKey of await this.listDeviceKeys()) {
      const version = parseInt(deviceKey.slice(this.profilePrefix.length), 10);
      if (version > SCHEMA_VERSION) {
        throw new UnsupportedSchemaError(version);
      }
      this.partKeys.add(deviceKey.slice(this.prefix.length));
    }
    if (this.partKeys.delete(REMOVALS_KEY)) {
      this.obsoletePartKeys = new Set(await this.readRemovals());
      this.obsoletePartKeys.forEach(partKey => this.partKeys.delete(partKey));
      await this.removeObsoleteParts();
    }
    return [...this.partKeys].flatMap(
      partKey => PART_KEY_PATTERN.exec(partKey)?.[1] ?? [],
    );
  }

  async readValues(keys: string[]): Promise<string[]> {
    const deviceKeysByValue = keys.map(key =>
      this.listPartKeys(key).map(partKey => this.prefix + partKey),
    );
    const parts = await this.keyValueStore.getMany(deviceKeysByValue.flat());
    return deviceKeysByValue.map(deviceKeys =>
      deviceKeys.map(deviceKey => parts[deviceKey] ?? '').join(''),
    );
  }

  /** Stores `values` in one transaction; `null` removes a key. */
  async writeValues(values: Map<string, string | null>): Promise<void> {
    const obsoletePartKeys = new Set(this.obsoletePartKeys);
    const entries = new Map<string, string>();
    for (const [key, value] of values) {
      this.listPartKeys(key).forEach(partKey => obsoletePartKeys.add(partKey));
      splitText(value ?? '', MAX_PART_LENGTH).forEach((part, partIndex) => {
        entries.set(getPartKey(key, partIndex), part);
        obsoletePartKeys.delete(getPartKey(key, partIndex));
      });
    }
    const writtenPartKeys = [...entries.keys()];
    const hasRemovals = obsoletePartKeys.size + this.obsoletePartKeys.size > 0;
    if (hasRemovals) {
      entries.set(REMOVALS_KEY, encodeValue([...obsoletePartKeys]));
    }
    await this.keyValueStore.setMany(
      Object.fromEntries(
        [...entries].map(([partKey, part]) => [this.prefix + partKey, part]),
      ),
    );
    writtenPartKeys.forEach(partKey => this.partKeys.add(partKey));
    obsoletePartKeys.forEach(partKey => this.partKeys.delete(partKey));
    this.obsoletePartKeys = obsoletePartKeys;
    if (hasRemovals) {
      await this.removeObsoleteParts();
    }
  }

  async removeAllValues(): Promise<void> {
    await this.keyValueStore.removeMany(await this.listDeviceKeys());
  }

  private async listDeviceKeys(): Promise<string[]> {
    const deviceKeys = await this.keyValueStore.getAllKeys();
    return deviceKeys.filter(key => key.startsWith(this.profilePrefix));
  }

  private listPartKeys(key: string): string[] {
    const partKeys: string[] = [];
    while (this.partKeys.has(getPartKey(key, partKeys.length))) {
      partKeys.push(getPartKey(key, partKeys.length));
    }
    return partKeys;
  }

  private async readRemovals(): Promise<string[]> {
    const key = this.prefix + REMOVALS_KEY;
    const encoded = await this.keyValueStore.getItem(key);
    try {
      return decodeValue(encoded ?? '', z.array(z.string()), key);
    } catch (error) {
      this.onError(error);
      return [];
    }
  }

  /** A failure loses nothing: the next transaction lists the parts again. */
  private async removeObsoleteParts(): Promise<void> {
    try {
      await this.keyValueStore.removeMany(
        [...this.obsoletePartKeys].map(partKey => this.prefix + partKey),
      );
      await this.keyValueStore.removeMany([this.prefix + REMOVALS_KEY]);
      this.obsoletePartKeys.clear();
    } catch (error) {
      this.onError(error);
    }
  }
}
