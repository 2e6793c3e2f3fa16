import { z, type ZodType } from 'zod';
import type { Files } from '../../platform/types';
import type { ErrorHandler } from '../Emitter';
import { decodeValue, encodeValue, SCHEMA_VERSION } from '../encoding';
import { metadataSchema } from '../ScriptCatalog';
import type { ScriptMetadata, Snapshot, SnapshotSummary } from '../types';
import { selectExpiredSnapshots } from './retention';

const reasonSchema = z.enum([
  'automatic',
  'named',
  'beforeRestore',
  'beforeMerge',
  'beforeDeletion',
]);
const contentSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  title: z.string(),
  text: z.string(),
  attachments: z.record(z.string(), z.unknown()),
});
/**
 * `SEQUENCE-CREATED_AT-REASON.snapshot`: listing needs no file to be read.
 * SnapshotBackupAgent.kt selects files by these names.
 */
const SNAPSHOT_FILE_PATTERN = /^(\d+-(\d+)-(\w+))\.snapshot$/;
const METADATA_FILE_NAME = 'metadata';
const PARTIAL_FILE_NAME = 'partial';

/** The sequence number orders snapshots even when the clock moves back. */
function getSequence(snapshot: SnapshotSummary): number {
  return parseInt(snapshot.id, 10);
}

/** The snapshot files of one profile. The caller runs one write at a time. */
export class SnapshotFiles {
  private readonly profileDirectory: string;

  constructor(
    private readonly files: Files,
    profileId: string,
    private readonly onError: ErrorHandler,
  ) {
    this.profileDirectory = `${files.documentsDirectory}/snapshots/${profileId}`;
  }

  async listScriptIds(): Promise<string[]> {
    const entries = await this.files.listDirectory(this.profileDirectory);
    return entries.filter(entry => entry.isDirectory).map(entry => entry.name);
  }

  /** Returns the snapshots newest first. */
  async listSnapshots(scriptId: string): Promise<SnapshotSummary[]> {
    const snapshots = await this.listWithoutNames(scriptId);
    return Promise.all(
      snapshots.map(async snapshot => {
        if (snapshot.reason !== 'named') {
          return snapshot;
        }
        const name = await this.reportFailure(
          this.readFile(scriptId, `${snapshot.id}.name`, z.string()),
        );
        return { ...snapshot, name: name ?? null };
      }),
    );
  }

  async readSnapshot(summary: SnapshotSummary): Promise<Snapshot> {
    const { title, text, attachments } = await this.readFile(
      summary.scriptId,
      `${summary.id}.snapshot`,
      contentSchema,
    );
    return { ...summary, title, text, attachments };
  }

  async readNewestIntactSnapshot(
    scriptId: string,
  ): Promise<Snapshot | undefined> {
    for (const summary of await this.listSnapshots(scriptId)) {
      const snapshot = await this.reportFailure(this.readSnapshot(summary));
      if (snapshot) {
        return snapshot;
      }
    }
    return undefined;
  }

  /** Writes `snapshot`, and then deletes the snapshots that have expired. */
  async writeSnapshot(snapshot: Omit<Snapshot, 'id'>): Promise<void> {
    const { scriptId, createdAt, reason, name, ...content } = snapshot;
    const earlierSnapshots = await this.listWithoutNames(scriptId);
    const sequence = Math.max(0, ...earlierSnapshots.map(getSequence)) + 1;
    const id = `${sequence}-${Math.max(0, Math.round(createdAt))}-${reason}`;
    if (name !== null) {
      await this.writeFile(scriptId, `${id}.name`, name);
    }
    await this.writeFile(scriptId, `${id}.snapshot`, {
      schemaVersion: SCHEMA_VERSION,
      ...content,
    });
    const snapshots = [{ ...snapshot, id }, ...earlierSnapshots];
    for (const expired of selectExpiredSnapshots(snapshots, createdAt)) {
      await this.deleteSnapshot(expired);
    }
  }

  async deleteSnapshot({ scriptId, id }: SnapshotSummary): Promise<void> {
    await this.files.deletePath(this.getPath(scriptId, `${id}.snapshot`));
    await this.files.deletePath(this.getPath(scriptId, `${id}.name`));
  }

  /** Mirrors a rename or deletion, which a rebuilt Library would lack. */
  writeMetadata(script: ScriptMetadata): Promise<void> {
    return this.writeFile(script.id, METADATA_FILE_NAME, script);
  }

  async readMetadata(scriptId: string): Promise<ScriptMetadata | undefined> {
    const entries = await this.files.listDirectory(this.getDirectory(scriptId));
    if (!entries.some(entry => entry.name === METADATA_FILE_NAME)) {
      return undefined;
    }
    return this.reportFailure(
      this.readFile(scriptId, METADATA_FILE_NAME, metadataSchema),
    );
  }

  /** Keeps unreadable records, exactly as stored, before they are replaced. */
  writeDamagedRecords(
    scriptId: string,
    createdAt: number,
    encodedValues: Record<string, string | null>,
  ): Promise<void> {
    return this.writeFile(scriptId, `${createdAt}.damaged`, encodedValues);
  }

  deleteScript(scriptId: string): Promise<void> {
    return this.files.deletePath(this.getDirectory(scriptId));
  }

  deleteAll(): Promise<void> {
    return this.files.deletePath(this.profileDirectory);
  }

  private async listWithoutNames(scriptId: string): Promise<SnapshotSummary[]> {
    const entries = await this.files.listDirectory(this.getDirectory(scriptId));
    return entries
      .flatMap((entry): SnapshotSummary[] => {
        const [, id, time, suffix] =
          SNAPSHOT_FILE_PATTERN.exec(entry.name) ?? [];
        const reason = reasonSchema.safeParse(suffix).data;
        return reason
          ? [{ id, scriptId, createdAt: Number(time), reason, name: null }]
          : [];
      })
      .sort((left, right) => getSequence(right) - getSequence(left));
  }

  private async readFile<Value>(
    scriptId: string,
    fileName: string,
    schema: ZodType<Value>,
  ): Promise<Value> {
    const path = this.getPath(scriptId, fileName);
    return decodeValue(await this.files.readText(path), schema, path);
  }

  /** File writes are not atomic, so a file gets its name once it is complete. */
  private async writeFile(
    scriptId: string,
    fileName: string,
    value: unknown,
  ): Promise<void> {
    const partialPath = this.getPath(scriptId, PARTIAL_FILE_NAME);
    await this.files.writeText(partialPath, encodeValue(value));
    await this.files.moveFile(partialPath, this.getPath(scriptId, fileName));
  }

  private reportFailure<Value>(
    read: Promise<Value>,
  ): Promise<Value | undefined> {
    return read.catch(error => {
      this.onError(error);
      return undefined;
    });
  }

  private getDirectory(scriptId: string): string {
    return `${this.profileDirectory}/${scriptId}`;
  }

  private getPath(scriptId: string, fileName: string): string {
    return `${this.getDirectory(scriptId)}/${fileName}`;
  }
}
