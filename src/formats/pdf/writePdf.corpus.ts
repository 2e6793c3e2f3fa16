import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getElementText, isPrintedElement, parseScript } from '../../fountain';
import { layOut, layOutTexts } from '../../pagination/testing/layOut';
import { createPdf } from './testing/createPdf';
import { extractText } from './testing/poppler';

const corpusDirectory = process.env.CORPUS_DIRECTORY!;
const PAGE_NUMBER = /^\s*\d+\.$/m;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const PAGE_START_LENGTH = 80;

function readCorpusFile(...segments: string[]) {
  return readFileSync(path.join(corpusDirectory, ...segments));
}

function listCorpusEntries(directory: string) {
  return readdirSync(path.join(corpusDirectory, directory));
}

function collapseSpaces(text: string) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Chinese and Japanese have no spaces, so each of their characters is a word. */
function listWords(text: string) {
  const spacedText = text.replace(/[\u3040-\u9fff]/g, ' $& ');
  return spacedText.normalize('NFC').toLowerCase().match(WORD) ?? [];
}

/** Returns the opening text of each page after the title page. */
function listPageStarts(pdf: Uint8Array) {
  return extractText(pdf, '-layout')
    .split('\f')
    .slice(1, -1)
    .map(page =>
      collapseSpaces(page.replace(PAGE_NUMBER, '')).slice(0, PAGE_START_LENGTH),
    );
}

describe('Big Fish', () => {
  let pdf: Uint8Array;

  beforeAll(async () => {
    const source = readCorpusFile('big-fish/script.fountain').toString();
    pdf = await createPdf(source, { includeTitlePage: true });
  });

  it('starts each of its 127 pages where Final Draft does', () => {
    const expected = listPageStarts(readCorpusFile('big-fish/final-draft.pdf'));

    expect(expected).toHaveLength(127);
    expect(listPageStarts(pdf)).toEqual(expected);
  });

  it('takes at most 300 KB', () => {
    expect(pdf.length).toBeLessThanOrEqual(300_000);
  });
});

describe.each(listCorpusEntries('page-splits'))('page split %s', name => {
  const { expected } = JSON.parse(
    readCorpusFile('page-splits', name, 'expected.json').toString(),
  );

  async function layOutPages() {
    const source = readCorpusFile('page-splits', name, 'source.fountain');
    return (await layOutTexts(source.toString())).map(lines =>
      collapseSpaces(lines.join(' ')),
    );
  }

  if (expected.top_fragment_ends_with?.endsWith(')')) {
    it('stays whole, where Final Draft ends a page on a parenthetical', async () => {
      const pages = await layOutPages();

      expect(pages[expected.bottom_page - 1]).toContain(
        `${expected.top_fragment_ends_with} ${expected.bottom_fragment_starts_with}`,
      );
    });
  } else if (expected.kind === 'split') {
    it('splits where Final Draft does', async () => {
      const pages = await layOutPages();

      expect(pages[expected.top_page - 1]).toContain(
        `${expected.top_fragment_ends_with} (MORE)`,
      );
      expect(pages[expected.bottom_page - 1]).toContain(
        `(CONT'D) ${expected.bottom_fragment_starts_with}`,
      );
    });
  } else {
    it('stays whole, as in Final Draft', async () => {
      const pages = await layOutPages();

      expect(pages[expected.whole_on_page - 1]).toContain(expected.starts_with);
      expect(pages.join(' ')).not.toContain('(MORE)');
    });
  }
});

describe.each(listCorpusEntries('languages'))('%s', name => {
  const source = readCorpusFile('languages', name).toString();

  it('has a glyph for every character', async () => {
    expect((await layOut(source)).missingCharacters).toEqual([]);
  });

  it('gives every printed word back to pdftotext', async () => {
    const printedText = parseScript(source)
      .elements.filter(isPrintedElement)
      .map(getElementText)
      .join('\n');
    const extractedText = extractText(await createPdf(source));
    const extractedWords = new Set(listWords(extractedText));

    expect(
      listWords(printedText).filter(word => !extractedWords.has(word)),
    ).toEqual([]);
  });
});
