import { ZodError } from 'zod';
import { TestDevice } from '../storage/testing/TestDevice';
import type { Beat } from './beat';
import { BeatSync } from './BeatSync';
import { BoardRepository } from './BoardRepository';
import type { RemoteBeat } from './entry';
import { createBeat } from './testing/fixtures';

async function launch(device: TestDevice) {
  const storage = await device.launch();
  const boards = new BoardRepository(storage, () => undefined);
  storage.registerAttachment(boards);
  return { storage, boards };
}

let device: TestDevice;
afterEach(() => device.kill());

async function openBoardWithCard() {
  device = new TestDevice();
  const { storage, boards } = await launch(device);
  const scriptId = storage.createScript({ title: 'The Mill' }).id;
  const board = await boards.openBoard(scriptId);
  const beat = createBeat();
  board.putBeats([beat]);

  async function relaunch() {
    await storage.flush();
    const next = await launch(device);
    return { ...next, board: await next.boards.openBoard(scriptId) };
  }

  function createRemote(
    changeVersion: number,
    fields: Partial<RemoteBeat> = {},
  ): RemoteBeat {
    const updatedAt = '2027-01-01T00:00:00Z';
    return {
      ...beat,
      scriptId,
      purged: false,
      updatedAt,
      changeVersion,
      ...fields,
    };
  }

  function acknowledgeCard(): void {
    board.applyRemoteBeats([createRemote(1)], board.listUnsyncedEntries());
  }

  return {
    storage,
    boards,
    scriptId,
    board,
    beat,
    relaunch,
    createRemote,
    acknowledgeCard,
  };
}

describe('storage', () => {
  test('cards survive a relaunch', async () => {
    const { beat, relaunch } = await openBoardWithCard();

    expect((await relaunch()).board.listBeats()).toEqual([beat]);
  });

  test('the viewport is remembered for its script only', async () => {
    const { storage, board, relaunch } = await openBoardWithCard();
    const other = storage.createScript({ title: 'Other' });
    board.setViewport({ x: 5, y: -7, scale: 0.5 });

    const next = await relaunch();

    expect(next.board.getViewport()).toEqual({ x: 5, y: -7, scale: 0.5 });
    expect((await next.boards.openBoard(other.id)).getViewport()).toBeNull();
  });

  test('a duplicate has its own copy of the cards', async () => {
    const { storage, boards, scriptId, board, beat } =
      await openBoardWithCard();

    const copy = await storage.duplicateScript(scriptId, 'Copy');
    board.deleteBeat(beat.id);

    expect((await boards.openBoard(copy.id)).listBeats()).toEqual([beat]);
  });

  test('cards come back with a restored script', async () => {
    const { storage, scriptId, beat, relaunch } = await openBoardWithCard();
    storage.deleteScript(scriptId);

    const next = await relaunch();
    next.storage.restoreScript(scriptId);

    expect(next.board.listBeats()).toEqual([beat]);
  });

  test('editing a card restores a script that another device deleted', async () => {
    const { storage, scriptId, board, beat } = await openBoardWithCard();
    storage.deleteScript(scriptId, 'remote');

    board.updateBeat(beat.id, { title: 'Refund' });

    expect(storage.getScript(scriptId)?.deletedAt).toBeNull();
  });

  test('a purged script leaves no card, even after a late response', async () => {
    const { storage, scriptId, acknowledgeCard } = await openBoardWithCard();

    await storage.purgeScript(scriptId);
    acknowledgeCard();
    await storage.flush();

    expect([...device.entries.values()].join()).not.toContain('Sold twice');
  });

  test('restoring a snapshot brings back exactly its cards', async () => {
    const { boards, scriptId, board, beat } = await openBoardWithCard();
    const captured = JSON.stringify(await boards.capture(scriptId));
    board.deleteBeat(beat.id);
    board.putBeats([createBeat({ title: 'Later' })]);

    await boards.restore(scriptId, JSON.parse(captured));

    expect(board.listBeats()).toEqual([beat]);
  });

  test('a damaged record is reported, and the other cards open', async () => {
    const { storage, board, beat, relaunch } = await openBoardWithCard();
    const digit = beat.id.startsWith('0') ? '1' : '0';
    board.putBeats([createBeat({ id: digit + beat.id.slice(1) })]);
    await storage.flush();
    device.damageEntry(`beats/cards/${digit}`, value => value.slice(0, 40));

    const state = (await relaunch()).board.store.getState();

    expect(state).toMatchObject({ isDamaged: true, beats: [beat] });
  });

  test('the next pull fetches the cards of a damaged record', async () => {
    const { storage, beat, relaunch, createRemote } = await openBoardWithCard();
    await storage.flush();
    device.damageEntry('beats/cards/', value => value.slice(0, 40));
    const next = await relaunch();
    const sync = new BeatSync(next.storage, next.boards, {
      pushBeats: jest.fn(),
      fetchBeats: async () => [createRemote(1)],
    });

    await sync.applyPull({
      version: 1,
      epoch: 'epoch',
      hasMore: false,
      scripts: [],
      beats: [],
      memos: [],
    });

    expect(next.board.listBeats()).toEqual([beat]);
  });
});

describe('validation', () => {
  test.each<Partial<Beat>>([
    { title: '' },
    { title: ' \n ' },
    { title: 'a'.repeat(81) },
    { color: 'green' },
    { color: '#12345' },
    { x: NaN },
    { y: Infinity },
    { x: 1e9 },
  ])('%p is refused and changes nothing', async fields => {
    const { board, beat } = await openBoardWithCard();

    expect(() =>
      board.putBeats([createBeat(), { ...beat, ...fields }]),
    ).toThrow(ZodError);
    expect(board.listBeats()).toEqual([beat]);
  });

  test('the title limit counts code points', async () => {
    const { board, beat } = await openBoardWithCard();

    board.updateBeat(beat.id, { title: '🎬'.repeat(80) });

    expect(board.listBeats()[0].title).toBe('🎬'.repeat(80));
  });
});

describe('undo', () => {
  test('undoing a move keeps a later retitle', async () => {
    const { board, beat } = await openBoardWithCard();
    board.moveBeats([{ id: beat.id, x: 40, y: 50 }]);
    board.updateBeat(beat.id, { title: 'Refund' });

    board.undoStep(board.store.getState().undoSteps[0]);

    expect(board.listBeats()).toEqual([{ ...beat, title: 'Refund' }]);
  });

  test('a deletion can be undone after the server has it', async () => {
    const { board, beat, createRemote } = await openBoardWithCard();
    const step = board.deleteBeat(beat.id);
    const remote = createRemote(1, { deleted: true });
    board.applyRemoteBeats([remote], board.listUnsyncedEntries());

    board.undoStep(step);

    expect(board.listBeats()).toEqual([beat]);
  });
});

describe('discarding added cards', () => {
  test('removes them', async () => {
    const { board, beat } = await openBoardWithCard();

    board.discardBeats([beat]);

    expect(board.listBeats()).toEqual([]);
  });

  test('keeps another device’s card of the same id', async () => {
    const { board, beat, createRemote } = await openBoardWithCard();
    board.discardBeats([beat]);

    board.applyRemoteBeats([createRemote(1, { note: 'She stays.' })]);

    expect(board.listBeats()).toEqual([{ ...beat, note: 'She stays.' }]);
  });

  test('keeps a card that has received another device’s note', async () => {
    const { board, beat, createRemote } = await openBoardWithCard();
    board.applyRemoteBeats(
      [createRemote(1, { note: 'She stays.' })],
      board.listUnsyncedEntries(),
    );

    board.discardBeats([beat]);

    expect(board.listBeats()).toEqual([{ ...beat, note: 'She stays.' }]);
  });

  test('sends a deletion for an unchanged card that the server has', async () => {
    const { board, beat, createRemote } = await openBoardWithCard();
    board.applyRemoteBeats([createRemote(1, {})], board.listUnsyncedEntries());

    board.discardBeats([beat]);

    expect(board.listUnsyncedEntries()[0].changes).toEqual({ deleted: true });
  });
});

describe('a deletion of the script', () => {
  async function openWatchedBoard() {
    const opened = await openBoardWithCard();
    const api = { pushBeats: jest.fn(), fetchBeats: jest.fn() };
    new BeatSync(opened.storage, opened.boards, api).watchRemoteScripts();
    return opened;
  }

  test('by another device is reverted for an unsent card', async () => {
    const { storage, scriptId } = await openWatchedBoard();

    storage.deleteScript(scriptId, 'remote');

    expect(storage.getScript(scriptId)?.deletedAt).toBeNull();
  });

  test('by another device applies when the server has every card', async () => {
    const { storage, scriptId, acknowledgeCard } = await openWatchedBoard();
    acknowledgeCard();

    storage.deleteScript(scriptId, 'remote');

    expect(storage.getScript(scriptId)?.deletedAt).not.toBeNull();
  });

  test('on this device applies despite an unsent card', async () => {
    const { storage, scriptId } = await openWatchedBoard();

    storage.deleteScript(scriptId);

    expect(storage.getScript(scriptId)?.deletedAt).not.toBeNull();
  });
});

describe('merging', () => {
  test('unsynced changes are known without opening the board', async () => {
    const { storage, scriptId } = await openBoardWithCard();
    await storage.flush();

    const { boards } = await launch(device);

    expect(boards.hasUnsyncedChanges(scriptId)).toBe(true);
  });

  test('a pulled retitle keeps an unsent move', async () => {
    const { board, beat, createRemote, acknowledgeCard } =
      await openBoardWithCard();
    acknowledgeCard();
    board.moveBeats([{ id: beat.id, x: 40, y: 0 }]);

    board.applyRemoteBeats([createRemote(2, { title: 'Refund' })]);

    expect(board.listBeats()).toEqual([{ ...beat, x: 40, title: 'Refund' }]);
  });

  test('a move made during a push is still to be sent', async () => {
    const { board, beat, createRemote } = await openBoardWithCard();
    const sentEntries = board.listUnsyncedEntries();
    board.moveBeats([{ id: beat.id, x: 40, y: 0 }]);

    board.applyRemoteBeats([createRemote(1)], sentEntries);

    expect(board.listUnsyncedEntries()[0].changes).toEqual({ x: 40, y: 0 });
  });

  test('a late response does not replace a newer pulled card', async () => {
    const { board, createRemote } = await openBoardWithCard();
    const sentEntries = board.listUnsyncedEntries();
    board.applyRemoteBeats([createRemote(2, { title: 'Newer' })]);

    board.applyRemoteBeats([createRemote(1)], sentEntries);

    expect(board.listBeats()[0].title).toBe('Newer');
  });

  test('an unsent note keeps a card that the server has purged', async () => {
    const { board, beat, createRemote, acknowledgeCard } =
      await openBoardWithCard();
    acknowledgeCard();
    board.updateBeat(beat.id, { note: 'She stays.' });

    board.applyRemoteBeats([
      createRemote(2, { deleted: true, purged: true, title: '' }),
    ]);

    expect(board.listBeats()).toEqual([{ ...beat, note: 'She stays.' }]);
  });
});
