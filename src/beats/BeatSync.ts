import type { ScriptStorage, Unsubscribe } from '../storage/types';
import type { PullResponse, SyncParticipant } from '../sync/types';
import type { BeatChange, BeatsApi } from './beatsApi';
import { type BoardRepository, INCOMPLETE_PREFIX } from './BoardRepository';
import { type Entry, getBeat, type RemoteBeat } from './entry';

/** The server's limit. The sync engine pushes again while changes remain. */
const MAX_PUSHED_BEAT_COUNT = 200;

function serializeEntry(entry: Entry): BeatChange {
  return { ...getBeat(entry), changeIds: entry.changeIds };
}

export class BeatSync implements SyncParticipant {
  readonly name = 'beats';

  constructor(
    private readonly storage: ScriptStorage,
    private readonly boards: BoardRepository,
    private readonly api: BeatsApi,
  ) {}

  /** Call this before the first pull. */
  watchRemoteScripts(): Unsubscribe {
    return this.storage.subscribeToEvents(({ type, origin, scriptId }) => {
      if (origin !== 'remote') {
        return;
      }
      if (type === 'created') {
        this.storage.records.set(INCOMPLETE_PREFIX + scriptId, true);
      } else if (type === 'deleted' && this.hasUnsyncedChanges(scriptId)) {
        // As with text, an edit outranks a deletion that was made without seeing it.
        this.storage.restoreScript(scriptId);
      }
    });
  }

  async applyPull(page: PullResponse): Promise<void> {
    for (const scriptId of new Set(page.beats.map(beat => beat.scriptId))) {
      const beats = page.beats.filter(beat => beat.scriptId === scriptId);
      await this.storeBeats(scriptId, beats);
    }
    await this.completeBoards(page);
  }

  hasUnsyncedChanges(scriptId: string): boolean {
    return this.boards.hasUnsyncedChanges(scriptId);
  }

  async push(scriptId: string): Promise<void> {
    const board = await this.boards.openBoard(scriptId);
    const entries = board.listUnsyncedEntries().slice(0, MAX_PUSHED_BEAT_COUNT);
    const beats = await this.api.pushBeats(
      scriptId,
      entries.map(serializeEntry),
    );
    board.applyRemoteBeats(beats, entries);
  }

  async markUnsynced(scriptId: string): Promise<void> {
    (await this.boards.openBoard(scriptId)).markAllUnsynced();
  }

  /**
   * A script that a page carries whole was created after the cursor, as were
   * its cards. The cards of any other script may lie before the cursor.
   */
  private async completeBoards(page: PullResponse): Promise<void> {
    const { records } = this.storage;
    for (const key of records.listKeys(INCOMPLETE_PREFIX)) {
      const scriptId = key.slice(INCOMPLETE_PREFIX.length);
      const pulled = page.scripts.find(script => script.id === scriptId);
      if (typeof pulled?.fountain !== 'string') {
        await this.storeBeats(scriptId, await this.api.fetchBeats(scriptId));
      }
      records.remove(key);
    }
  }

  private async storeBeats(
    scriptId: string,
    beats: RemoteBeat[],
  ): Promise<void> {
    if (this.storage.getScript(scriptId)) {
      (await this.boards.openBoard(scriptId)).applyRemoteBeats(beats);
    }
  }
}
