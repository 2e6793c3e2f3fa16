/** A card as the device stores it, and the rules by which it merges. */
import { z } from 'zod';
import type { Schemas } from '../api/client';
import { type Beat, beatSchema, getChangedFields } from './beat';

export type RemoteBeat = Schemas['BeatList']['beats'][number];

export const entrySchema = z.object({
  /** The card as the server last reported it, or as it was created. */
  base: beatSchema,
  /** The server's change version of `base`; 0 before the server has it. */
  version: z.number(),
  /** The fields that the server has not acknowledged. They override `base`. */
  changes: beatSchema.omit({ id: true }).partial(),
});

export type Entry = z.infer<typeof entrySchema>;

export function getBeat({ base, changes }: Entry): Beat {
  return { ...base, ...changes };
}

export function isUnsynced(entry: Entry): boolean {
  return Object.keys(entry.changes).length > 0;
}

/** Returns an entry whose every field overwrites the server's. */
export function createEntry(beat: Beat): Entry {
  return { base: beat, version: 0, changes: getChangedFields({}, beat) };
}

/** Returns an entry that yields to a card of the same id on the server. */
export function createDefaultEntry(beat: Beat): Entry {
  return { base: beat, version: 0, changes: { deleted: false } };
}

export function applyLocalBeat(entry: Entry, beat: Beat): Entry {
  const changes = getChangedFields(getBeat(entry), beat);
  // New text restores a card that another device has deleted in the meantime.
  if ('title' in changes || 'note' in changes) {
    changes.deleted = beat.deleted;
  }
  return { ...entry, changes: { ...entry.changes, ...changes } };
}

/** Returns `entry` itself when `remote` is not newer than it. */
export function applyRemoteBeat(
  entry: Entry | undefined,
  remote: RemoteBeat,
): Entry | undefined {
  const version = remote.changeVersion;
  if (entry && entry.version >= version) {
    return entry;
  }
  if (remote.purged) {
    return (
      entry && { ...entry, version, base: { ...entry.base, deleted: true } }
    );
  }
  const base = beatSchema.parse(remote);
  return { base, version, changes: entry?.changes ?? {} };
}

/** Keeps only the changes that were made after `sentEntry` was read. */
export function acknowledgeEntry(entry: Entry, sentEntry: Entry): Entry {
  const changes = getChangedFields(sentEntry.changes, entry.changes);
  return { ...entry, changes };
}
