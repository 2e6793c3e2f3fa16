import { v4 as generateUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type Beat,
  type BeatContent,
  type BeatFields,
  beatSchema,
  listChangedGroups,
} from './beat';
import type { StoredBoard } from './BoardRecords';
import {
  acknowledgeEntry,
  applyLocalBeat,
  applyRemoteBeat,
  createEntry,
  type Entry,
  getBeat,
  isUnsynced,
  type RemoteBeat,
  requeueEntry,
  withdrawEntry,
} from './entry';
import type { Point, Viewport } from './geometry';

const MAX_UNDO_STEP_COUNT = 100;

type BeatPatch = BeatFields & Pick<Beat, 'id'>;
export type BeatPosition = Pick<Beat, 'id' | 'x' | 'y'>;

export interface UndoStep {
  type: 'move' | 'delete';
  /** For each card, the fields that the step changed. Never empty. */
  previousValues: BeatPatch[];
}

export interface BoardState {
  /** The cards that are not deleted, ordered by id as on every device. */
  beats: readonly Beat[];
  undoSteps: readonly UndoStep[];
  isDamaged: boolean;
}

interface Persistence {
  saveEntries(allEntries: Entry[], changedEntries: Entry[]): void;
  saveViewport(viewport: Viewport): void;
  /** The writer changed a card. Called after `saveEntries`. */
  onEdit(): void;
}

/**
 * One script's cards. A method that receives an invalid card throws a
 * `ZodError` and changes nothing.
 */
export class Board {
  readonly store: StoreApi<BoardState>;
  private readonly entries = new Map<string, Entry>();
  /** Includes deleted cards. An unchanged card keeps its identity. */
  private readonly beats = new Map<string, Beat>();
  private viewport: Viewport | null;

  constructor(
    { entries, isDamaged, viewport }: StoredBoard,
    private readonly persistence: Persistence,
  ) {
    this.viewport = viewport;
    this.store = createStore<BoardState>(() => ({
      beats: [],
      undoSteps: [],
      isDamaged,
    }));
    this.publishEntries(entries);
  }

  listBeats(): readonly Beat[] {
    return this.store.getState().beats;
  }

  getViewport(): Viewport | null {
    return this.viewport;
  }

  setViewport(viewport: Viewport): void {
    this.viewport = viewport;
    this.persistence.saveViewport(viewport);
  }

  addBeat(content: BeatContent, { x, y }: Point): Beat {
    const beat = { ...content, id: generateUuid(), x, y, deleted: false };
    this.putBeats([beat]);
    return this.requireBeat(beat.id);
  }

  /** Also restores the card, if another device deleted it during the edit. */
  updateBeat(id: string, fields: BeatFields): void {
    this.patchBeats([{ ...fields, id, deleted: false }]);
  }

  /** The cards move as one undo step. */
  moveBeats(positions: BeatPosition[]): void {
    const previousValues = positions.map(({ id }) => {
      const { x, y } = this.requireBeat(id);
      return { id, x, y };
    });
    this.patchBeats(positions);
    this.addUndoStep({ type: 'move', previousValues });
  }

  deleteBeat(id: string): UndoStep {
    this.patchBeats([{ id, deleted: true }]);
    const previousValues = [{ id, deleted: false }];
    return this.addUndoStep({ type: 'delete', previousValues });
  }

  /** Reverts only the fields of `step`, so that later edits stay. */
  undoStep(step: UndoStep): void {
    const { undoSteps } = this.store.getState();
    if (undoSteps.includes(step)) {
      this.patchBeats(step.previousValues);
      this.store.setState({
        undoSteps: undoSteps.filter(other => other !== step),
      });
    }
  }

  /** Adds or overwrites cards. */
  putBeats(beats: readonly Beat[]): void {
    if (beats.length > 0) {
      this.writeBeats(beats);
      this.persistence.onEdit();
    }
  }

  /**
   * Reverts the addition of cards. Another device can hold a card of the same
   * derived id, so a card that has changed since stays, and no deletion is sent
   * for one that the server has not reported.
   */
  discardBeats(addedBeats: readonly Beat[]): void {
    const ids = addedBeats
      .filter(
        beat => listChangedGroups(beat, this.requireBeat(beat.id)).length === 0,
      )
      .map(beat => beat.id);
    this.patchBeats(ids.map(id => ({ id, deleted: true })));
    this.saveEntries(
      ids
        .flatMap(id => this.entries.get(id) ?? [])
        .filter(entry => entry.version === 0)
        .map(withdrawEntry),
    );
  }

  /** Applies a snapshot. It is not the writer's edit, so `onEdit` is not called. */
  replaceBeats(beats: readonly Beat[]): void {
    const keptIds = new Set(beats.map(beat => beat.id));
    const deletedBeats = this.listBeats()
      .filter(beat => !keptIds.has(beat.id))
      .map(beat => ({ ...beat, deleted: true }));
    this.writeBeats([...beats, ...deletedBeats]);
    this.store.setState({ undoSteps: [], isDamaged: false });
  }

  listUnsyncedEntries(): Entry[] {
    return [...this.entries.values()].filter(isUnsynced);
  }

  /** `sentEntries` are those of the push that `remoteBeats` answer, if any. */
  applyRemoteBeats(remoteBeats: RemoteBeat[], sentEntries: Entry[] = []): void {
    const sentById = new Map(sentEntries.map(entry => [entry.base.id, entry]));
    const entries = remoteBeats.flatMap(remote => {
      const entry = applyRemoteBeat(this.entries.get(remote.id), remote);
      const sentEntry = sentById.get(remote.id);
      return entry && sentEntry
        ? acknowledgeEntry(entry, sentEntry)
        : (entry ?? []);
    });
    this.saveEntries(
      entries.filter(entry => entry !== this.entries.get(entry.base.id)),
    );
  }

  markAllUnsynced(): void {
    this.saveEntries([...this.entries.values()].map(requeueEntry));
  }

  private requireBeat(id: string): Beat {
    const beat = this.beats.get(id);
    if (!beat) {
      throw new Error(`No card has id ${id}.`);
    }
    return beat;
  }

  private patchBeats(patches: BeatPatch[]): void {
    this.putBeats(
      patches.map(patch => ({ ...this.requireBeat(patch.id), ...patch })),
    );
  }

  private addUndoStep(step: UndoStep): UndoStep {
    this.store.setState(({ undoSteps }) => ({
      undoSteps: [...undoSteps, step].slice(-MAX_UNDO_STEP_COUNT),
    }));
    return step;
  }

  private writeBeats(beats: readonly Beat[]): void {
    this.saveEntries(
      beats.map(input => {
        const beat = beatSchema.parse(input);
        const entry = this.entries.get(beat.id);
        return entry ? applyLocalBeat(entry, beat) : createEntry(beat);
      }),
    );
  }

  private saveEntries(changedEntries: Entry[]): void {
    this.publishEntries(changedEntries);
    this.persistence.saveEntries([...this.entries.values()], changedEntries);
  }

  private publishEntries(changedEntries: Entry[]): void {
    if (changedEntries.length === 0) {
      return;
    }
    for (const entry of changedEntries) {
      this.entries.set(entry.base.id, entry);
      this.beats.set(entry.base.id, getBeat(entry));
    }
    this.store.setState({
      beats: [...this.beats.values()]
        .filter(beat => !beat.deleted)
        .sort((left, right) => (left.id < right.id ? -1 : 1)),
    });
  }
}
