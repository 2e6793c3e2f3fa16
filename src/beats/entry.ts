/** A card as the device stores it, and the rules by which it merges. */
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import type { Schemas } from '../api/client';
import {
  type Beat,
  beatSchema,
  FIELD_GROUPS,
  type FieldGroup,
  listChangedGroups,
  pickFields,
} from './beat';

export type RemoteBeat = Schemas['BeatList']['beats'][number];

export const entrySchema = z.object({
  /** The card as the server last reported it, or as it was created. */
  base: beatSchema,
  /** The server's change version of `base`; 0 before the server has it. */
  version: z.number(),
  /** The fields that the server has not acknowledged. They override `base`. */
  changes: beatSchema.omit({ id: true }).partial(),
  /** By group of `changes`, the id by which the server recognises a retry. */
  changeIds: z.record(z.string(), z.string()),
});

export type Entry = z.infer<typeof entrySchema>;

export function getBeat({ base, changes }: Entry): Beat {
  return { ...base, ...changes };
}

export function isUnsynced(entry: Entry): boolean {
  return Object.keys(entry.changeIds).length > 0;
}

function addChanges(
  entry: Entry,
  beat: Beat,
  groups: readonly FieldGroup[],
): Entry {
  const id = generateUuid();
  return {
    ...entry,
    changes: { ...entry.changes, ...pickFields(beat, groups) },
    changeIds: {
      ...entry.changeIds,
      ...Object.fromEntries(groups.map(({ name }) => [name, id])),
    },
  };
}

function listGroups(...names: FieldGroup['name'][]): FieldGroup[] {
  return FIELD_GROUPS.filter(({ name }) => names.includes(name));
}

/** The new card yields to a live card of the same id on the server. */
export function createEntry(beat: Beat): Entry {
  const entry = { base: beat, version: 0, changes: {}, changeIds: {} };
  return addChanges(entry, beat, listGroups('deleted'));
}

/** Queues every field, for a server that may have lost the card. */
export function requeueEntry(entry: Entry): Entry {
  return addChanges({ ...entry, version: 0 }, getBeat(entry), FIELD_GROUPS);
}

/** Keeps the card as it is on this device, with nothing left to send. */
export function withdrawEntry(entry: Entry): Entry {
  return { ...entry, base: getBeat(entry), changes: {}, changeIds: {} };
}

export function applyLocalBeat(entry: Entry, beat: Beat): Entry {
  const groups = listChangedGroups(getBeat(entry), beat);
  // New text restores a card that another device has deleted in the meantime.
  if (listGroups('title', 'note').some(group => groups.includes(group))) {
    groups.push(...listGroups('deleted'));
  }
  return groups.length > 0 ? addChanges(entry, beat, groups) : entry;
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
  return { changes: {}, changeIds: {}, ...entry, base, version };
}

/** Keeps only the changes that were made after `sentEntry` was read. */
export function acknowledgeEntry(entry: Entry, sentEntry: Entry): Entry {
  const { changeIds } = entry;
  const groups = FIELD_GROUPS.filter(
    ({ name }) =>
      name in changeIds && changeIds[name] !== sentEntry.changeIds[name],
  );
  return {
    ...entry,
    changes: pickFields(entry.changes, groups),
    changeIds: Object.fromEntries(
      groups.map(({ name }) => [name, changeIds[name]]),
    ),
  };
}
