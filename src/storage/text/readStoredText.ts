import { ChangeSet, type Text } from '@codemirror/state';
import { z } from 'zod';
import type { ScriptKeys } from '../records/keys';
import type { RecordStore } from '../records/RecordStore';
import { toText } from './toText';

const chunkSchema = z.tuple([z.number().int(), z.number().int()]);
const manifestSchema = z.array(chunkSchema);
const headSchema = z.object({ entryCount: z.number().int() });
const journalEntrySchema = z.array(z.unknown());

export type Chunk = [id: number, length: number];

export interface StoredText {
  /** When `isIntact` is false, this is the part that could be read. */
  text: Text;
  isIntact: boolean;
  chunks: Chunk[];
  journal: ChangeSet[];
}

/**
 * Stands in for each code unit of an unreadable chunk, so that the offsets in
 * the journal still apply. A script never contains it.
 */
const PLACEHOLDER = '\0';

/** Without a manifest, the order of creation is the best estimate. */
function listChunksById(records: RecordStore, keys: ScriptKeys): Chunk[] {
  return records
    .listKeys(keys.chunkPrefix)
    .map((key): Chunk => [Number(key.slice(keys.chunkPrefix.length)), 0])
    .sort(([leftId], [rightId]) => leftId - rightId);
}

/** Reads the checkpoint and replays the journal up to its first bad entry. */
export async function readStoredText(
  records: RecordStore,
  keys: ScriptKeys,
): Promise<StoredText> {
  const [head] = await records.getIntact([keys.head], headSchema);
  const [manifest] = await records.getIntact([keys.manifest], manifestSchema);
  const chunks = manifest ?? listChunksById(records, keys);
  const contents = await records.getIntact(
    chunks.map(([id]) => keys.chunkPrefix + id),
    z.string(),
  );
  const entryCount =
    head?.entryCount ?? records.listKeys(keys.journalPrefix).length;
  const entries = await records.getIntact(
    Array.from(
      { length: entryCount },
      (_, index) => keys.journalPrefix + index,
    ),
    journalEntrySchema,
  );

  let text = toText(
    chunks
      .map(([, length], index) => contents[index] ?? PLACEHOLDER.repeat(length))
      .join(''),
  );
  const journal: ChangeSet[] = [];
  for (const entry of entries) {
    const changes = entry && ChangeSet.fromJSON(entry);
    if (changes?.length !== text.length) {
      break;
    }
    text = changes.apply(text);
    journal.push(changes);
  }

  const isIntact =
    head !== undefined &&
    manifest !== undefined &&
    journal.length === entryCount &&
    chunks.every(([, length], index) => contents[index]?.length === length);
  if (!isIntact) {
    text = toText(text.toString().split(PLACEHOLDER).join(''));
  }
  return { text, isIntact, chunks, journal };
}
