import { z } from 'zod';
import { DamagedDataError } from '../storage/errors';
import type { Records, ScriptMetadata } from '../storage/types';
import { Outbox } from './Outbox';
import { patchSchema } from './patch';

const resolutionSchema = z.enum(['mine', 'theirs']);

/** The script as the server last confirmed it. The outbox starts from here. */
const baseSchema = z.object({
  /** The last synced version; 0 when the base text is empty and unshared. */
  version: z.int(),
  checksum: z.int(),
  title: z.string(),
  isDeleted: z.boolean(),
  /** The server may be ahead. A push, even an empty one, catches up. */
  isStale: z.boolean(),
});
export type Base = z.infer<typeof baseSchema>;

/** Immutable from the first attempt until the server answers. */
const sentOpSchema = z.object({
  baseLength: z.int(),
  request: z.object({
    opId: z.string(),
    scriptId: z.string(),
    baseVersion: z.int(),
    patch: patchSchema,
    checksum: z.int(),
    title: z.string().optional(),
    deleted: z.boolean().optional(),
    resolution: resolutionSchema.optional(),
  }),
});
export type SentOp = z.infer<typeof sentOpSchema>;

const conflictSchema = z.object({
  passages: z.array(
    z.object({
      before: z.string(),
      mine: z.string(),
      theirs: z.string(),
      after: z.string(),
    }),
  ),
  /** Can exceed the length of `passages`, which the server limits. */
  passageCount: z.int(),
  copyTitle: z.string(),
  remoteUpdatedAt: z.number(),
  /** The writer's choice, until the server has applied it. */
  resolution: resolutionSchema.optional(),
});
export type Conflict = z.infer<typeof conflictSchema>;
export type ConflictPassage = Conflict['passages'][number];

/**
 * The sync state of one script. Base text + `sentOp` + `outbox` is always the
 * local text. Setters join the next save transaction.
 */
export class TrackedScript {
  readonly outbox: Outbox;
  private currentBase: Base = {
    version: 0,
    checksum: 0,
    title: '',
    isDeleted: false,
    isStale: false,
  };
  private currentSentOp: SentOp | undefined;
  private currentConflict: Conflict | undefined;

  constructor(
    private readonly records: Records,
    private readonly keyPrefix: string,
  ) {
    this.outbox = new Outbox(records, `${keyPrefix}ops/`);
  }

  get base(): Base {
    return this.currentBase;
  }

  get sentOp(): SentOp | undefined {
    return this.currentSentOp;
  }

  get conflict(): Conflict | undefined {
    return this.currentConflict;
  }

  get isAwaitingChoice(): boolean {
    return this.conflict !== undefined && !this.conflict.resolution;
  }

  async load(): Promise<void> {
    const { records, keyPrefix } = this;
    const base = await records.get(`${keyPrefix}base`, baseSchema);
    if (!base) {
      throw new DamagedDataError(`Record ${keyPrefix}base is missing`);
    }
    this.currentBase = base;
    this.currentSentOp = await records.get(`${keyPrefix}sent`, sentOpSchema);
    this.currentConflict = await records.get(
      `${keyPrefix}conflict`,
      conflictSchema,
    );
    await this.outbox.load();
  }

  hasLocalChanges(script: ScriptMetadata): boolean {
    return (
      this.sentOp !== undefined ||
      this.conflict !== undefined ||
      !this.outbox.isEmpty ||
      this.base.version === 0 ||
      this.base.title !== script.title ||
      this.base.isDeleted !== (script.deletedAt !== null)
    );
  }

  updateBase(fields: Partial<Base>): void {
    this.currentBase = { ...this.currentBase, ...fields };
    this.store('base', this.currentBase);
  }

  setSentOp(sentOp: SentOp | undefined): void {
    this.currentSentOp = sentOp;
    this.store('sent', sentOp);
  }

  setConflict(conflict: Conflict | undefined): void {
    if (conflict !== this.currentConflict) {
      this.currentConflict = conflict;
      this.store('conflict', conflict);
    }
  }

  private store(name: string, value: object | undefined): void {
    if (value) {
      this.records.set(this.keyPrefix + name, value);
    } else {
      this.records.remove(this.keyPrefix + name);
    }
  }
}
