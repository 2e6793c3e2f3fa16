import { generateScript } from '../dev/generateScript';
import { createBeat } from '../src/beats/testing/fixtures';
import { type BoardDriver, openBoard, showBoard } from './support/beatBoard';
import { type Device, expect, test } from './support/fixtures';

const SCRIPT =
  '# Departure\n\nINT. CAR - DAY\n\nRain.\n\nINT. CAR - DAY\n\nSun.';
const LAST_HEADING = 'EXT. LIGHTHOUSE STEPS - DAWN';
const BEAT = createBeat({ title: 'Sold twice' });

/** The editor puts the caret after a hidden forcing mark, so the line is compared. */
async function expectCaretOnLine({ editor }: BoardDriver, lineStart: number) {
  await expect(editor.content).toBeVisible();
  const text = await editor.getText();
  await expect
    .poll(
      async () =>
        text.lastIndexOf('\n', (await editor.getCaretOffset()) - 1) + 1,
    )
    .toBe(lineStart);
}

async function openInEditor(device: Device, board: BoardDriver, title: string) {
  await board.tapCard(title);
  await device.tapButton('Open in editor');
}

for (const pageCount of [3, 120]) {
  test(`acceptance 11: a linked card opens its heading in ${pageCount} pages`, async ({
    device,
    page,
  }) => {
    const text = `${generateScript({ pageCount })}\n\n${LAST_HEADING}\n\nGulls.`;
    const board = await openBoard(device, text);
    await expect(page.getByText('Add your first act')).toBeVisible();

    await device.tapButton('Add card');
    await page.getByRole('radio', { name: 'Scene' }).click();
    await page.getByLabel('Title', { exact: true }).fill('The light');
    await board.tapSheetButton(/^Link to a scene/);
    await page.getByLabel('Search headings').fill('lighthouse steps');
    await page.getByRole('radio', { name: LAST_HEADING }).click();
    await board.tapSheetButton('Add to board');
    await expect(board.getCard('The light')).toContainText(/p\. \d+/);
    await device.tapButton('Open in editor');

    await expect(board.editor.getLine(LAST_HEADING)).toBeInViewport();
  });
}

test('an act card opens its section', async ({ device }) => {
  const act = createBeat({
    kind: 'act',
    title: 'One',
    sceneAnchor: 'Departure',
  });
  const board = await openBoard(device, `Dark.\n\n${SCRIPT}`, [act]);

  await openInEditor(device, board, 'One');

  await expectCaretOnLine(board, 'Dark.\n\n'.length);
});

test('an unlinked card adds its heading at the end of the script', async ({
  device,
}) => {
  const board = await openBoard(device, SCRIPT, [BEAT]);

  await openInEditor(device, board, BEAT.title);
  await board.tapSheetButton('Add to script');

  await expect(board.editor.content).toBeVisible();
  await board.editor.expectText(`${SCRIPT}\n\n.SOLD TWICE\n\n`);
  await expectCaretOnLine(board, SCRIPT.length + 2);
});

test('a broken link is re-linked to the later of two identical headings', async ({
  device,
  page,
}) => {
  const board = await openBoard(device, SCRIPT, [
    { ...BEAT, sceneAnchor: 'INT. BUS - DAY' },
  ]);
  await expect(board.getCard(BEAT.title)).toContainText('Link broken');

  await board.tapCard(BEAT.title);
  await device.tapButton('Re-link');
  await page.getByRole('radio', { name: /Scene 2/ }).click();
  await device.tapButton('Open in editor');

  await expectCaretOnLine(board, SCRIPT.lastIndexOf('INT.'));
});

test('"Cards from script" adds each card once', async ({ device, page }) => {
  const board = await openBoard(device, SCRIPT, [
    { ...BEAT, sceneAnchor: 'INT. CAR - DAY' },
  ]);

  await device.tapButton('Cards from script');
  await expect(page.getByText('2 cards added')).toBeVisible();
  await device.tapButton('Cards from script');

  await expect(page.getByText(/already has a card/)).toBeVisible();
  await expect(board.cards).toHaveCount(3);
});

test('an invalid title is refused and the draft stays', async ({
  device,
  page,
}) => {
  const board = await openBoard(device, SCRIPT);
  await device.tapButton('Add act');
  await page.getByLabel('Note').fill('She boards.');

  await board.tapSheetButton('Add to board');
  await expect(page.getByText('Give the card a title.')).toBeVisible();
  await page.getByLabel('Title', { exact: true }).fill('a'.repeat(81));
  await board.tapSheetButton('Add to board');

  await expect(page.getByText(/up to 80 characters/)).toBeVisible();
  await expect(page.getByLabel('Note')).toHaveValue('She boards.');
  await expect(board.cards).toHaveCount(0);
});

test('closing the form asks before it discards typed text', async ({
  device,
  page,
}) => {
  const board = await openBoard(device, SCRIPT);
  await device.tapButton('Add act');
  await page.getByLabel('Note').fill('She boards.');

  await board.tapSheetButton('Close');
  await device.tapButton('Discard');

  await board.waitUntilSheetCloses();
});

test('a card added offline is there after a force-quit', async ({
  device,
  page,
}) => {
  const board = await openBoard(device, SCRIPT);
  await device.goOffline();
  await device.tapButton('Add act');
  await page.getByLabel('Title', { exact: true }).fill('புறப்பாடு');
  await board.tapSheetButton('Add to board');
  await board.waitUntilSheetCloses();
  await device.tapButton('Back');
  await board.editor.waitUntilSaved();

  await device.launch();

  await expect((await showBoard(device)).getCard('புறப்பாடு')).toBeInViewport();
});

test('the list moves a card without dragging', async ({ device, page }) => {
  const board = await openBoard(device, SCRIPT, [
    BEAT,
    createBeat({ title: 'Refund', y: 100 }),
  ]);
  await device.tapButton('Show as list');

  await page.getByRole('button', { name: /Sold twice/ }).press('Enter');
  await board.tapSheetButton('Move');
  await board.tapSheetButton('Move down');

  await expect(page.getByText('Column 1 of 1, card 2 of 2')).toBeVisible();
});
