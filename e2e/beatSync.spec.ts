/** The app's board and sync code against the real server. */
import fc from 'fast-check';
import { createBeatsApi } from '../src/beats/beatsApi';
import { BeatSync } from '../src/beats/BeatSync';
import type { Board } from '../src/beats/Board';
import { BoardRepository } from '../src/beats/BoardRepository';
import { generateBeats } from '../src/beats/generateBeats';
import { createBeat, indexHeadings } from '../src/beats/testing/fixtures';
import { showBoard } from './support/beatBoard';
import { expect, test } from './support/fixtures';
import { type HeadlessDevice, sendRequest } from './sync/HeadlessDevice';
import {
  launchHeadlessDevice,
  openScript,
  shareScript,
  syncInTurn,
  TITLE,
} from './sync/scenarios';

const TEXT = '# Departure\n\nINT. CAR - DAY';
const BEAT = createBeat();

async function launchWithBoards(
  device: HeadlessDevice,
): Promise<BoardRepository> {
  let boards!: BoardRepository;
  await device.storage.flush();
  await device.launch(({ storage, engine, api }) => {
    boards = new BoardRepository(storage, id => engine.notifyLocalChange(id));
    storage.registerAttachment(boards);
    const sync = new BeatSync(storage, boards, createBeatsApi(api));
    sync.watchRemoteScripts();
    return [sync];
  });
  return boards;
}

async function dropResponse(request: Request): Promise<Response> {
  await sendRequest(request);
  throw new Error('The response was dropped');
}

/** Returns two offline devices that both have `BEAT`. */
async function shareBoard() {
  const shared = await shareScript(TEXT);
  const { scriptId, deviceA, deviceB } = shared;
  const boardsB = await launchWithBoards(deviceB);
  const boardA = await (await launchWithBoards(deviceA)).openBoard(scriptId);
  const boardB = await boardsB.openBoard(scriptId);
  const syncBoth = () => syncInTurn(deviceA, deviceB, deviceA);
  boardA.putBeats([BEAT]);
  await syncBoth();
  return { ...shared, boardA, boardB, boardsB, syncBoth };
}

test('an offline move and an offline retitle both survive', async () => {
  const { boardA, boardB, syncBoth } = await shareBoard();
  boardA.moveBeats([{ id: BEAT.id, x: 40, y: 50 }]);
  boardB.updateBeat(BEAT.id, { title: 'Refund' });

  await syncBoth();

  const expected = [{ ...BEAT, x: 40, y: 50, title: 'Refund' }];
  expect([boardA.listBeats(), boardB.listBeats()]).toEqual([
    expected,
    expected,
  ]);
});

test('a note written offline restores a card that was deleted elsewhere', async () => {
  const { boardA, boardB, syncBoth } = await shareBoard();
  boardA.deleteBeat(BEAT.id);
  boardB.updateBeat(BEAT.id, { note: 'She stays.' });

  await syncBoth();

  expect(boardA.listBeats()).toEqual([{ ...BEAT, note: 'She stays.' }]);
});

test('cards generated on both devices merge without overwriting an edit', async () => {
  const { boardA, boardB, syncBoth } = await shareBoard();
  const generateActs = () =>
    generateBeats(indexHeadings('# One'), []).addedBeats;
  boardA.putBeats(generateActs());
  boardA.updateBeat(generateActs()[0].id, { note: 'She boards.' });
  boardB.putBeats(generateActs());

  await syncBoth();

  const acts = boardB.listBeats().filter(beat => beat.kind === 'act');
  expect(acts.map(beat => beat.note)).toEqual(['She boards.']);
});

test('a change is sent again after a dropped response and a relaunch', async () => {
  const { deviceA, boardA, boardB, syncBoth } = await shareBoard();
  boardA.updateBeat(BEAT.id, { title: 'Refund' });
  deviceA.interceptNextPush(dropResponse);
  await deviceA.sync();

  await launchWithBoards(deviceA);
  await syncBoth();

  expect(boardB.listBeats()).toEqual([{ ...BEAT, title: 'Refund' }]);
  expect(deviceA.engine.hasUnsyncedChanges()).toBe(false);
});

test('a retried push does not overwrite a later edit of another device', async () => {
  const { deviceA, deviceB, boardA, boardB, syncBoth } = await shareBoard();
  boardA.updateBeat(BEAT.id, { note: 'She stays.' });
  deviceA.interceptNextPush(dropResponse);
  await syncInTurn(deviceA, deviceB);
  boardB.updateBeat(BEAT.id, { note: 'She stays. He leaves.' });
  await deviceB.sync();

  await syncBoth();

  expect(boardA.listBeats()[0].note).toBe('She stays. He leaves.');
});

test('cards rebuilt from an old snapshot yield to the server', async () => {
  const { account, scriptId, deviceA, boardA } = await shareBoard();
  boardA.updateBeat(BEAT.id, { title: 'Refund' });
  await deviceA.sync();
  const rebuilt = await launchHeadlessDevice(account);
  rebuilt.storage.createScript({ id: scriptId, title: TITLE, text: TEXT });
  await (await launchWithBoards(rebuilt)).restore(scriptId, [BEAT]);

  await syncInTurn(rebuilt, deviceA);

  expect(boardA.listBeats()[0].title).toBe('Refund');
});

test('a board larger than one request and one page arrives whole', async () => {
  const { boardA, boardB, syncBoth } = await shareBoard();
  boardA.putBeats(Array.from({ length: 600 }, () => createBeat()));

  await syncBoth();

  expect(boardB.listBeats()).toEqual(boardA.listBeats());
});

test('a script that was removed from a device returns with its cards', async () => {
  const { scriptId, deviceA, deviceB, boardsB, syncBoth } = await shareBoard();
  deviceA.storage.deleteScript(scriptId);
  await syncBoth();
  await deviceB.storage.purgeScript(scriptId);
  await deviceB.sync();

  deviceA.storage.restoreScript(scriptId);
  await syncBoth();

  expect((await boardsB.openBoard(scriptId)).listBeats()).toEqual([BEAT]);
});

test('two devices converge after random offline edits', async () => {
  const { deviceA, deviceB, boardA, boardB, syncBoth } = await shareBoard();
  const operations: ((board: Board, id: string, value: number) => unknown)[] = [
    (board, _, x) => board.putBeats([createBeat({ x })]),
    (board, id, x) => board.moveBeats([{ id, x, y: -x }]),
    (board, id, value) => board.updateBeat(id, { title: `Title ${value}` }),
    (board, id, value) => board.updateBeat(id, { note: `Note ${value}` }),
    (board, id) => board.deleteBeat(id),
    board =>
      board.store
        .getState()
        .undoSteps.slice(-1)
        .map(step => board.undoStep(step)),
    board => (board === boardA ? deviceA : deviceB).sync(),
  ];
  const step = fc.tuple(fc.nat(1), fc.nat(operations.length - 1), fc.nat(999));

  for (const [side, index, value] of fc.sample(step, {
    seed: 1,
    numRuns: 150,
  })) {
    const board = [boardA, boardB][side];
    const beats = board.listBeats();
    await operations[index](
      board,
      (beats[value % beats.length] ?? BEAT).id,
      value,
    );
  }
  await syncBoth();

  expect(boardA.listBeats().length).toBeGreaterThan(1);
  expect(boardB.listBeats()).toEqual(boardA.listBeats());
});

test("an open board shows another device's retitle", async ({ device }) => {
  const { account, deviceA, boardA } = await shareBoard();
  await device.signIn(account);
  await openScript(device);
  const board = await showBoard(device);
  await expect(board.getCard(BEAT.title)).toBeVisible();

  boardA.updateBeat(BEAT.id, { title: 'Refund' });
  await deviceA.sync();

  await expect(board.getCard('Refund')).toBeVisible();
});
