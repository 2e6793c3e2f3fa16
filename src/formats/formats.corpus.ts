import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  exportText,
  importText,
  listElements,
  listParagraphs,
} from './testing/conversion';

const CAPITALISED_TYPES = ['Scene Heading', 'Character', 'Transition'];
const KEPT_TYPES = [...CAPITALISED_TYPES, 'Parenthetical', 'Dialogue'];

function readCorpusFile(relativePath: string) {
  return readFileSync(
    path.join(process.env.CORPUS_DIRECTORY!, relativePath),
    'utf8',
  );
}

function listCorpusFiles(directory: string, extension: string) {
  return readdirSync(path.join(process.env.CORPUS_DIRECTORY!, directory))
    .filter(name => name.endsWith(extension))
    .map(name => path.join(directory, name));
}

/** Final Draft shows some types in capitals, whatever case is stored. */
function listShownParagraphs(xml: string) {
  return listParagraphs(xml)
    .filter(([, text]) => text.trim() !== '')
    .map(([type, text]) => [
      KEPT_TYPES.includes(type) ? type : 'Action',
      (CAPITALISED_TYPES.includes(type) ? text.toUpperCase() : text).trim(),
    ]);
}

function removeWhiteSpace(rows: string[][]) {
  return rows.map(([type, text]) => [type, text.replace(/\s/g, '')]);
}

test.each(listCorpusFiles('fdx', '.fdx'))(
  '%s keeps its paragraphs through Fountain',
  async filePath => {
    const xml = readCorpusFile(filePath);
    const imported = await importText('a.fdx', xml);
    const fountain = await exportText(imported, 'fountain');
    const text = await importText('a.fountain', fountain);

    expect(listShownParagraphs(await exportText(text, 'fdx'))).toEqual(
      listShownParagraphs(xml),
    );
  },
);

// screenplain drops the line breaks and the indentation of action.
test.each(listCorpusFiles('syntax/screenplain', '.fdx'))(
  'our export has the paragraphs of %s',
  async filePath => {
    const source = readCorpusFile(filePath.replace(/fdx$/, 'fountain'));
    const xml = await exportText(await importText('a.fountain', source), 'fdx');

    expect(removeWhiteSpace(listParagraphs(xml))).toEqual(
      removeWhiteSpace(listParagraphs(readCorpusFile(filePath))),
    );
  },
);

test('Big Fish keeps its elements through TXT', async () => {
  const text = readCorpusFile('big-fish/script.fountain');
  const exported = await exportText(text, 'txt', { includeTitlePage: true });
  const imported = await importText('a.txt', exported);

  expect(removeWhiteSpace(listElements(imported))).toEqual(
    removeWhiteSpace(listElements(text)),
  );
});
