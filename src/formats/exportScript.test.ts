// Loaded here because Babel's first transform of these can outlast a test's timeout.
import 'fontkit';
import 'pdfkit';
import { readProjectAsset } from '../../scripts/readProjectAsset';
import { FontLibrary } from '../pagination/fonts/FontLibrary';
import { TaskCancelledError } from '../pagination/task';
import { exportScript } from './exportScript';
import { EXPORT_FORMATS } from './types';

function exportAs(format, text, task = {}) {
  const options = {
    format,
    paperSize: 'letter',
    includeTitlePage: false,
    includeSceneNumbers: false,
  } as const;
  const fonts = new FontLibrary(readProjectAsset);
  return exportScript({ title: 'Salt/Year', text }, options, fonts, task);
}

test.each([
  ['pdf', 'application/pdf', '%PDF-'],
  ['fdx', 'application/xml', '<?xml'],
  ['fountain', 'text/x-fountain', '*Dust'],
  ['txt', 'text/plain', 'Dust.'],
])('writes %s as %s', async (format, mimeType, expectedStart) => {
  const file = await exportAs(format, '*Dust.*');

  expect(file).toMatchObject({ name: `Salt Year.${format}`, mimeType });
  expect(Buffer.from(file.bytes).toString('utf8', 0, 5)).toBe(expectedStart);
});

test.each(EXPORT_FORMATS)(
  'a running %s export can be cancelled',
  async format => {
    const controller = new AbortController();
    const task = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };

    await expect(
      exportAs(format, 'Dust falls.\n\n'.repeat(50_000), task),
    ).rejects.toThrow(TaskCancelledError);
  },
);
