import { z } from 'zod';
import type { ScriptAttachment, ScriptStorage } from '../storage/types';
import { beatSchema } from './beat';
import { Board } from './Board';
import { BoardRecords } from './BoardRecords';

/** Marks a script whose cards the next pull must fetch: it is new here, or damaged. */
export const INCOMPLETE_PREFIX = 'beats/incomplete/';

/** Opens boards, and carries them through duplicate, snapshot and restore. */
export class BoardRepository implements ScriptAttachment {
  readonly name = 'beats';
  private readonly boards = new Map<string, Promise<Board>>();

  constructor(
    private readonly storage: ScriptStorage,
    private readonly onEdit: (scriptId: string) => void,
  ) {}

  /** All callers share one `Board` for a script. A failed read is not cached. */
  openBoard(scriptId: string): Promise<Board> {
    let board = this.boards.get(scriptId);
    if (!board) {
      board = this.loadBoard(scriptId).catch(error => {
        this.boards.delete(scriptId);
        throw error;
      });
      this.boards.set(scriptId, board);
    }
    return board;
  }

  hasUnsyncedChanges(scriptId: string): boolean {
    return this.getRecords(scriptId).hasUnsyncedChanges();
  }

  async capture(scriptId: string): Promise<unknown> {
    return (await this.openBoard(scriptId)).listBeats();
  }

  async restore(scriptId: string, value: unknown): Promise<void> {
    const board = await this.openBoard(scriptId);
    board.replaceBeats(z.array(beatSchema).parse(value));
    this.storage.markEdited(scriptId);
    this.onEdit(scriptId);
  }

  async purge(scriptId: string): Promise<void> {
    this.boards.delete(scriptId);
  }

  private getRecords(scriptId: string): BoardRecords {
    return new BoardRecords(this.storage.getScriptRecords(scriptId));
  }

  private async loadBoard(scriptId: string): Promise<Board> {
    const { storage } = this;
    const records = this.getRecords(scriptId);
    // A response can arrive after the script was purged.
    const hasScript = () => storage.getScript(scriptId) !== undefined;
    const storedBoard = await records.readBoard();
    if (storedBoard.isDamaged) {
      storage.records.set(INCOMPLETE_PREFIX + scriptId, true);
    }
    return new Board(storedBoard, {
      saveEntries: (allEntries, changedEntries) =>
        hasScript() && records.writeEntries(allEntries, changedEntries),
      saveViewport: viewport => hasScript() && records.writeViewport(viewport),
      onEdit: () => {
        // As with typing, an edit outranks another device's deletion of the script.
        storage.restoreScript(scriptId);
        storage.markEdited(scriptId);
        this.onEdit(scriptId);
      },
    });
  }
}
