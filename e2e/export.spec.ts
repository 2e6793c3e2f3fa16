import { generateScript } from '../dev/generateScript';
import { extractText } from '../src/formats/pdf/testing/poppler';
import { openExport, setStorageFull, shareAs } from './support/exporting';
import { createAccount, expect, test } from './support/fixtures';

const TWO_SCENES = `INT. MILL - DAY

Dust falls.

NILA
(softly)
Go.

CUT TO:

EXT. RIVER - NIGHT

@மீனா
வா.
`;

test.beforeEach(async ({ device }) => {
  await device.signIn(await createAccount());
});

test('acceptance 12: a script with 2 scenes is shared as FDX with the right elements', async ({
  device,
  page,
}) => {
  await openExport(device, TWO_SCENES, 'The Mill.fountain');
  await expect(page.getByText('1 page · 2 scenes')).toBeVisible();

  const file = await shareAs(device, 'FDX');

  const paragraphs = await page.evaluate(
    xml =>
      [
        ...new DOMParser()
          .parseFromString(xml, 'text/xml')
          .querySelectorAll('FinalDraft > Content > Paragraph'),
      ].map(element => [element.getAttribute('Type'), element.textContent]),
    file.bytes.toString(),
  );
  expect(file.name).toBe('The Mill.fdx');
  expect(paragraphs).toEqual([
    ['Scene Heading', 'INT. MILL - DAY'],
    ['Action', 'Dust falls.'],
    ['Character', 'NILA'],
    ['Parenthetical', '(softly)'],
    ['Dialogue', 'Go.'],
    ['Transition', 'CUT TO:'],
    ['Scene Heading', 'EXT. RIVER - NIGHT'],
    ['Character', 'மீனா'],
    ['Dialogue', 'வா.'],
  ]);
});

test('Fountain is shared offline', async ({ device }) => {
  await device.goOffline();
  await openExport(device, TWO_SCENES);

  const file = await shareAs(device, 'Fountain');

  expect(file.name).toBe('Draft.fountain');
  expect(file.bytes.toString()).toBe(`Title: Draft\n\n${TWO_SCENES}`);
});

test('a PDF with Tamil text is shared offline', async ({ device }) => {
  await device.goOffline();
  await openExport(device, TWO_SCENES);

  const file = await shareAs(device, 'PDF');

  expect(extractText(file.bytes)).toMatch(/DRAFT.*Dust falls\..*மீனா/s);
});

test('the options are remembered after a relaunch', async ({
  device,
  page,
}) => {
  await openExport(device, TWO_SCENES);
  await page.getByRole('switch', { name: 'Title page' }).click();
  await page.getByRole('switch', { name: 'Scene numbers' }).click();
  await shareAs(device, 'TXT');

  await device.launch();
  await device.tapButton('Export');

  await expect(page.getByRole('radio', { name: 'TXT' })).toBeChecked();
  const file = await shareAs(device, 'TXT');
  expect(file.bytes.toString()).toMatch(/^\s*1 +INT\. MILL - DAY +1\n/);
});

test('a page of the preview can be enlarged', async ({ device, page }) => {
  await openExport(device, TWO_SCENES);

  await device.tapButton('Enlarge Title page');
  await device.tapButton('Next page');

  await expect(page.getByRole('dialog')).toContainText('Dust falls.');
});

test('characters that no font has are named before sharing', async ({
  device,
  page,
}) => {
  await openExport(device, 'A sign reads 𓂀.');

  await expect(page.getByText('The PDF has no font for 𓂀.')).toBeVisible();
});

test('a cancelled export shares nothing', async ({ device, page }) => {
  const sharedNames: string[] = [];
  page.on('download', file => sharedNames.push(file.suggestedFilename()));
  await openExport(device, generateScript({ pageCount: 1200 }));

  await device.tapButton('Share PDF');
  await page.getByRole('button', { name: 'Cancel' }).dispatchEvent('click');

  const file = await shareAs(device, 'TXT');
  expect(sharedNames).toEqual([file.name]);
});

test('a failed export can be repeated', async ({ device, page }) => {
  await openExport(device, TWO_SCENES);
  await setStorageFull(device, true);
  await device.tapButton('Share PDF');
  await expect(page.getByText('The export didn’t finish')).toBeVisible();

  await setStorageFull(device, false);
  const file = await shareAs(device, 'PDF');

  expect(extractText(file.bytes)).toContain('Dust falls.');
});
