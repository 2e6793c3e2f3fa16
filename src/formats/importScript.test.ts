import { importScript } from './importScript';
import {
  createFdx,
  createParagraphXml,
  importFile,
  importText,
} from './testing/conversion';

const SCRIPT = 'INT. MILL - DAY\n\n@மீனா\nவா.';
const FDX = createFdx(createParagraphXml('Action', 'One.\nTwo.'));
const ENTITY_FDX = FDX.replace('\n', '<!DOCTYPE FinalDraft [<!ENTITY a "b">]>');
const OVERSIZED_BYTE_COUNT = 20 * 1024 * 1024 + 1;

describe.each([
  ['a.fountain', SCRIPT, SCRIPT],
  ['a.txt', SCRIPT, SCRIPT],
  ['a.fdx', FDX, 'One.\nTwo.'],
])('%s', (name, content, expected) => {
  test.each([
    ['a byte order mark', name, `\ufeff${content}`],
    ['CRLF', name, content.replace(/\n/g, '\r\n')],
    ['CR', name, content.replace(/\n/g, '\r')],
    ['an upper-case extension', name.toUpperCase(), content],
    ['an added .txt', `${name}.txt`, content],
  ])('is the same with %s', async (_variant, variantName, variantContent) => {
    expect(await importText(variantName, variantContent)).toBe(expected);
  });
});

test('takes the title from the title page', async () => {
  const text = 'Title:\n    _**Salt**_\n    Year\n\nDust.';

  expect((await importFile('a.fountain', text)).title).toBe('Salt Year');
});

test('takes the title from the file name when there is no title page', async () => {
  expect((await importFile('ஆலை v1.2.txt', SCRIPT)).title).toBe('ஆலை v1.2');
});

test.each([
  ['unsupportedFormat', 'a.docx', 'PK'],
  ['unsupportedFormat', 'a.txt', '{\\rtf1\\ansi Dust.}'],
  ['binaryFile', 'a.fdx', Buffer.from([0x89, 0x50, 0, 0x0d])],
  ['binaryFile', 'a.txt', Buffer.from('\ufeffDust.', 'utf16le')],
  ['invalidEncoding', 'a.fountain', Buffer.from('ZOË\nHi.', 'latin1')],
  ['emptyFile', 'a.fountain', ' \n'],
  ['truncatedXml', 'a.fdx', FDX.slice(0, -30)],
  ['truncatedXml', 'a.fdx', FDX.slice(0, -3)],
  ['malformedXml', 'a.fdx', SCRIPT],
  ['malformedXml', 'a.fdx', createFdx('<a>'.repeat(10_000))],
  ['entityDeclaration', 'a.fdx', ENTITY_FDX],
  ['notScreenplay', 'a.fdx', '<?xml version="1.0"?><svg/>'],
  ['notScreenplay', 'a.fdx', '<FinalDraft/>'],
])('rejects with %s (%#)', async (code, name, content) => {
  await expect(importFile(name, content)).rejects.toMatchObject({ code });
});

test('names the line of malformed XML', async () => {
  const xml = createFdx('\n\n<Paragraph></Text>');

  await expect(importFile('a.fdx', xml)).rejects.toMatchObject({
    code: 'malformedXml',
    lineNumber: 4,
  });
});

test('refuses an oversized file without reading it', async () => {
  const readBytes = jest.fn();
  const file = { name: 'a.txt', byteCount: OVERSIZED_BYTE_COUNT, readBytes };

  await expect(importScript(file)).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
  expect(readBytes).not.toHaveBeenCalled();
});

test('refuses an oversized file whose size was unknown', async () => {
  const readBytes = async () => new Uint8Array(OVERSIZED_BYTE_COUNT);

  await expect(
    importScript({ name: 'a.txt', byteCount: null, readBytes }),
  ).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test('refuses XML with more elements than any screenplay', async () => {
  const xml = `<FinalDraft>${'<a/>'.repeat(500_000)}</FinalDraft>`;

  await expect(importFile('a.fdx', xml)).rejects.toMatchObject({
    code: 'malformedXml',
  });
});

test('keeps text with more rows than any screenplay as it is', async () => {
  const text = `${' '.repeat(20)}ANU\n${' '.repeat(10)}No.${'\n'.repeat(500_000)}`;

  expect((await importFile('a.txt', text)).text).toHaveLength(text.length);
});
