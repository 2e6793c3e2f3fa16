import { generateScript } from '../../dev/generateScript';
import { sampleScript } from '../../dev/sampleScript';
import { BEAT_COLORS } from '../../src/beats/beat';
import { createBeat } from '../../src/beats/testing/fixtures';
import { openBoard } from '../support/beatBoard';
import { test } from '../support/screenshots';

const { blue, orange, purple, red } = BEAT_COLORS;
const BEATS = [
  { kind: 'act', title: 'Departure' } as const,
  {
    title: 'The wrong ticket',
    note: 'Meera boards under her sister’s name.',
    sceneAnchor: 'EXT. EGMORE STATION - DUSK',
    y: 84,
  },
  {
    title: 'Sold twice',
    note: 'The conductor lets her stay.',
    sceneAnchor: 'INT. SLEEPER CAR - NIGHT',
    color: orange,
    y: 230,
  },
  { kind: 'act', title: 'The long night', color: blue, x: 188 } as const,
  {
    kind: 'chapter',
    title: 'What he knows',
    color: purple,
    x: 188,
    y: 84,
  } as const,
  {
    title: 'Signal failure',
    note: 'Two hours in a field.',
    sceneAnchor: 'EXT. FIELD - NIGHT',
    color: blue,
    x: 196,
    y: 180,
  },
  {
    title: 'மதுரை சந்திப்பில் விடியற்காலையில் நடக்கும் நீண்ட உரையாடல்',
    note: 'நான் இறங்க மாட்டேன்.',
    color: red,
    x: 188,
    y: 440,
  },
].map(createBeat);

test('beat board', async ({ device, page, capture }) => {
  const board = await openBoard(device, sampleScript.fountain, BEATS);
  await board.tapCard('Sold twice');
  await capture('board');

  await device.tapButton('Card actions');
  await capture('board-menu');
  await board.tapSheetButton('Edit');
  await page.getByLabel('Note').waitFor();
  await capture('board-edit');
  await page.getByLabel('Title', { exact: true }).fill('');
  await board.tapSheetButton('Save');
  await capture('board-edit-error');
  await board.tapSheetButton('Close');
  await capture('board-discard');
  await device.tapButton('Discard');
  await board.waitUntilSheetCloses();

  await device.tapButton('Show as list');
  await capture('board-list');
  for (const [title, action, field, name] of [
    ['Departure', 'Move', 'Move up', 'board-move'],
    ['Departure', 'Open in editor', 'Section title', 'board-append'],
    ['Signal failure', 'Re-link', 'Search headings', 'board-relink'],
  ]) {
    await page.getByTestId('beat-row').filter({ hasText: title }).click();
    await board.tapSheetButton(action);
    await page.getByLabel(field).waitFor();
    await capture(name);
    await board.tapSheetButton('Close');
    await board.waitUntilSheetCloses();
  }
});

test('cards from script', async ({ device, page, capture }) => {
  await openBoard(device, generateScript({ pageCount: 120 }));
  await capture('board-empty');
  await page.getByRole('button', { name: 'Cards from script' }).last().click();
  await capture('board-generated');
  await device.tapButton(/^Fit all cards/);
  await capture('board-fit');
});
