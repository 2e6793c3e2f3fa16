import { generateScript } from '../../dev/generateScript';
import { sampleScript } from '../../dev/sampleScript';
import { openExport, setStorageFull } from '../support/exporting';
import { createAccount, expect, test } from '../support/screenshots';

const MULTILINGUAL_SCRIPT =
  '.ரயில் நிலையம் - இரவு\n\nமழை பெய்கிறது. 𓂀 𓃭\n\n@மீனா\nவா, போகலாம்.\n\n@דנה\nחדר 12, עכשיו!\n\n@ليلى\nالقطار يغادر الآن.';

test.beforeEach(async ({ device }) => {
  await device.signIn(await createAccount());
});

test('each format', async ({ device, page, capture }) => {
  await openExport(device, sampleScript.fountain);
  await page.getByRole('switch', { name: 'Scene numbers' }).click();
  await page.getByRole('radio', { name: 'A4' }).click();
  for (const format of ['TXT', 'Fountain', 'FDX', 'PDF']) {
    await page.getByRole('radio', { name: format }).click();
    await capture(`export-${format.toLowerCase()}`);
  }
  await device.tapButton('Enlarge Page 1');
  await capture('export-page');
});

test('missing characters and failure', async ({ device, page, capture }) => {
  await openExport(device, MULTILINGUAL_SCRIPT, 'இரவு ரயில்.fountain');
  await expect(page.getByText('can’t be printed')).toBeVisible();
  await capture('export-missing-characters');
  await setStorageFull(device, true);
  await device.tapButton('Share PDF');
  await expect(page.getByText('The export didn’t finish')).toBeVisible();
  await capture('export-failed');
  await device.tapButton('Enlarge Page 1');
  await capture('export-page-multilingual');
});

test('empty script', async ({ device, page, capture }) => {
  await openExport(device, 'Title: The Salt Year');
  await expect(page.getByText('Nothing written yet')).toBeVisible();
  await capture('export-empty');
});

test('loading and progress', async ({ device, page, capture }) => {
  await page.route('**/NotoSansTamil*', () => {});
  await openExport(device, generateScript({ pageCount: 5, language: 'ta' }));
  await capture('export-loading');
  await device.tapButton('Share PDF');
  await capture('export-progress');
});

test('preview failure', async ({ device, page, capture }) => {
  await page.route('**/NotoSansTamil*', route => route.abort());
  await openExport(device, MULTILINGUAL_SCRIPT);
  await expect(page.getByText('The preview couldn’t be drawn.')).toBeVisible();
  await capture('export-preview-failed');
});

test('import error', async ({ device, capture }) => {
  await device.importFile('Night Train.fdx', '<FinalDraft><Content>');
  await capture('import-error');
});
