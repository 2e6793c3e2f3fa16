import type { ChangeSet } from '@codemirror/state';
import { z } from 'zod';
import type { Records } from '../storage/types';
import {
  composeChanges,
  convertChangesToPatch,
  convertPatchToChanges,
  patchSchema,
} from './patch';

/** More stored ops than this are replaced by their composition. */
const MAX_OP_COUNT = 256;
const INDEX_DIGIT_COUNT = 6;

const opSchema = z.object({ baseLength: z.int(), patch: patchSchema });

/** The edits of one script that have not been sent. Each save appends an op. */
export class Outbox {
  /** The keys of the ops that an earlier launch stored, until `load`. */
  private unloadedKeys: string[];
  private ops: ChangeSet[] = [];
  private unsavedChanges: ChangeSet | null = null;

  constructor(
    private readonly records: Records,
    private readonly keyPrefix: string,
  ) {
    this.unloadedKeys = records.listKeys(keyPrefix);
  }

  get isEmpty(): boolean {
    return this.opCount === 0 && this.unsavedChanges === null;
  }

  private get opCount(): number {
    return this.unloadedKeys.length + this.ops.length;
  }

  async load(): Promise<void> {
    const storedOps = await Promise.all(
      this.unloadedKeys.map(key => this.records.get(key, opSchema)),
    );
    const loadedOps = storedOps.flatMap(op =>
      op ? [convertPatchToChanges(op.patch, op.baseLength)] : [],
    );
    this.ops = [...loadedOps, ...this.ops];
    this.unloadedKeys = [];
  }

  append(changes: ChangeSet): void {
    this.unsavedChanges = this.unsavedChanges?.compose(changes) ?? changes;
  }

  /** Adds the edits made since the last save to the save that is starting. */
  save(): void {
    if (this.unsavedChanges === null) {
      return;
    }
    this.storeOp(this.unsavedChanges);
    this.unsavedChanges = null;
    if (
      this.ops.length > MAX_OP_COUNT &&
      this.unloadedKeys.length === 0 &&
      isContiguous(this.ops)
    ) {
      this.replace(composeChanges(this.ops));
    }
  }

  /** Returns the edits in order. */
  listChanges(): ChangeSet[] {
    return this.unsavedChanges ? [...this.ops, this.unsavedChanges] : this.ops;
  }

  replace(changes: ChangeSet): void {
    this.clear();
    if (!changes.empty) {
      this.storeOp(changes);
    }
  }

  clear(): void {
    for (const key of this.records.listKeys(this.keyPrefix)) {
      this.records.remove(key);
    }
    this.unloadedKeys = [];
    this.ops = [];
    this.unsavedChanges = null;
  }

  private storeOp(changes: ChangeSet): void {
    const index = String(this.opCount).padStart(INDEX_DIGIT_COUNT, '0');
    this.records.set(this.keyPrefix + index, {
      baseLength: changes.length,
      patch: convertChangesToPatch(changes),
    });
    this.ops.push(changes);
  }
}

/** Whether each change starts from a text as long as the previous result. */
export function isContiguous(sequence: readonly ChangeSet[]): boolean {
  return sequence.every(
    (changes, index) =>
      index === 0 || sequence[index - 1].newLength === changes.length,
  );
}
