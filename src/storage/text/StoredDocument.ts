import type { ChangeSet, Text } from '@codemirror/state';
import { z } from 'zod';
import { Emitter } from '../Emitter';
import { DamagedDataError } from '../errors';
import { assertScriptLength } from '../limits';
import { getScriptKeys } from '../records/keys';
import type { StorageCore } from '../StorageCore';
import type {
  ChangeOrigin,
  DocumentChange,
  ScriptDocument,
  Unsubscribe,
  ViewState,
} from '../types';
import { readStoredText } from './readStoredText';
import { TextWriter } from './TextWriter';

const offsetSchema = z.number().int().nonnegative();
const viewStateSchema = z.object({
  anchor: offsetSchema,
  head: offsetSchema,
  scrollOffset: offsetSchema,
});
const INITIAL_VIEW_STATE: ViewState = { anchor: 0, head: 0, scrollOffset: 0 };

function mapViewState(
  { anchor, head, scrollOffset }: ViewState,
  mapOffset: (offset: number) => number,
): ViewState {
  return {
    anchor: mapOffset(anchor),
    head: mapOffset(head),
    scrollOffset: mapOffset(scrollOffset),
  };
}

export class StoredDocument implements ScriptDocument {
  private readonly changeEmitter: Emitter<DocumentChange>;
  private unsavedChanges: ChangeSet | null = null;
  private viewState: ViewState;
  private savedViewState: ViewState;
  private isClosed = false;

  private constructor(
    private readonly core: StorageCore,
    readonly scriptId: string,
    private readonly writer: TextWriter,
    private text: Text,
    viewState: ViewState,
  ) {
    this.viewState = this.clampViewState(viewState);
    this.savedViewState = this.viewState;
    this.changeEmitter = new Emitter(core.onError);
    this.changeEmitter.subscribe(change =>
      core.events.emit({ type: 'edited', scriptId, ...change }),
    );
  }

  static async load(
    core: StorageCore,
    scriptId: string,
  ): Promise<StoredDocument> {
    const keys = getScriptKeys(scriptId);
    const stored = await readStoredText(core.records, keys);
    if (!stored.isIntact) {
      throw new DamagedDataError(`The text of script ${scriptId} is damaged`);
    }
    const [viewState = INITIAL_VIEW_STATE] = await core.records.getIntact(
      [keys.viewState],
      viewStateSchema,
    );
    const writer = new TextWriter(core.records, keys, stored);
    return new StoredDocument(core, scriptId, writer, stored.text, viewState);
  }

  getText(): Text {
    return this.text;
  }

  applyChanges(changes: ChangeSet, origin: ChangeOrigin): void {
    if (this.isClosed) {
      throw new Error(`The document of script ${this.scriptId} is closed`);
    }
    if (changes.empty) {
      return;
    }
    assertScriptLength(changes.newLength);
    const previousText = this.text;
    this.text = changes.apply(previousText);
    this.unsavedChanges = this.unsavedChanges?.compose(changes) ?? changes;
    this.viewState = mapViewState(this.viewState, offset =>
      changes.mapPos(offset),
    );
    this.core.saves.markUnsaved();
    this.changeEmitter.emit({ changes, origin, previousText, text: this.text });
  }

  subscribe(listener: (change: DocumentChange) => void): Unsubscribe {
    return this.changeEmitter.subscribe(listener);
  }

  getViewState(): ViewState {
    return this.viewState;
  }

  setViewState(viewState: ViewState): void {
    this.viewState = this.clampViewState(viewState);
    this.core.saves.scheduleSave();
  }

  flush(): Promise<void> {
    return this.core.saves.flush();
  }

  /** Adds the unsaved changes to the pending transaction. */
  stageChanges(): void {
    if (this.unsavedChanges) {
      this.writer.appendChanges(this.unsavedChanges, this.text);
      this.unsavedChanges = null;
    }
    if (this.viewState !== this.savedViewState) {
      const key = getScriptKeys(this.scriptId).viewState;
      this.core.records.set(key, this.viewState);
      this.savedViewState = this.viewState;
    }
  }

  compactJournal(): void {
    this.stageChanges();
    this.writer.compactJournal(this.text);
  }

  close(): void {
    this.stageChanges();
    this.isClosed = true;
  }

  private clampViewState(viewState: ViewState): ViewState {
    return mapViewState(viewState, offset =>
      Math.min(Math.max(Math.round(offset), 0), this.text.length),
    );
  }
}
