import { writeFile } from 'node:fs/promises';
import { shareAs } from './support/exporting';
import { createAccount, expect, test } from './support/fixtures';

const FDX = `<?xml version="1.0" encoding="UTF-8"?>
<FinalDraft DocumentType="Script"><Content>
<Paragraph Type="Scene Heading"><Text>INT. MILL - DAY</Text></Paragraph>
<Paragraph Type="Character"><Text>மீனா</Text></Paragraph>
<Paragraph Type="Dialogue"><Text>வா.</Text></Paragraph>
</Content></FinalDraft>`;

test.beforeEach(async ({ device }) => {
  await device.signIn(await createAccount());
});

test('an FDX file becomes a script offline', async ({ device }) => {
  await device.goOffline();

  await device.importFile('Mill.FDX', FDX);

  await device.tapButton('Export');
  const file = await shareAs(device, 'Fountain');
  expect(file.bytes.toString()).toBe(
    'Title: Mill\n\nINT. MILL - DAY\n\n@மீனா\nவா.\n',
  );
});

test('importing a file again adds a second script', async ({
  device,
  page,
}) => {
  for (const text of ['One.', 'Two.']) {
    await device.importFile('Mill.txt', text);
    await device.tapButton('Back');
  }

  await expect(page.getByText('Mill', { exact: true })).toHaveCount(2);
});

const BAD_FILES: [string, string | Buffer, string][] = [
  ['cut.fdx', FDX.slice(0, -40), 'is cut short'],
  ['photo.fountain', Buffer.from([0xff, 0xd8, 0, 0x10]), 'holds binary data'],
  ['long.fountain', 'Dust.\n'.repeat(600_000), 'has too much text'],
];

for (const [name, content, cause] of BAD_FILES) {
  test(`the message for ${name} says that it ${cause}`, async ({
    device,
    page,
  }) => {
    await device.importFile(name, content);

    await expect(page.getByText(`“${name}” ${cause}`)).toBeVisible();
  });
}

test('a file over 20 MB is refused', async ({ page }, testInfo) => {
  // Chromium reads a path itself; content this large is slow to hand over.
  const filePath = testInfo.outputPath('huge.txt');
  await writeFile(filePath, Buffer.alloc(21 * 1024 * 1024, 'a'));
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: /^Import/ })
    .first()
    .click();

  await (await fileChooser).setFiles(filePath);

  await expect(page.getByText('is over the 20 MB limit')).toBeVisible();
});
