import { ChangeSet, Text } from '@codemirror/state';
import fc from 'fast-check';

import { generateScript } from '../../dev/generateScript';
import { scriptArbitrary } from '../pagination/testing/arbitraries';
import { createPadding, layOut, testFonts } from '../pagination/testing/layOut';
import { PageMap } from './PageMap';
import { createPagination, updatePagination } from './paginateIncrementally';

const context = { paperSize: 'letter', fonts: testFonts };

function paginateSource(source) {
  return createPagination(Text.of(source.split('\n')), context);
}

async function createPageMap(source) {
  return new PageMap((await paginateSource(source)).pages);
}

it('counts the pages that the export has', async () => {
  const source = generateScript({ pageCount: 30, language: 'ta' });

  expect((await createPageMap(source)).pageCount).toBe(
    (await layOut(source)).pageCount,
  );
});

it('gives the page of an offset', async () => {
  const source = 'One.\n\n===\n\nTwo.';
  const pageMap = await createPageMap(source);

  expect(pageMap.getPageNumber(source.indexOf('Two') - 1)).toBe(1);
  expect(pageMap.getPageNumber(source.indexOf('Two'))).toBe(2);
});

it('puts an empty script on page 1 of none', async () => {
  const pageMap = await createPageMap('');

  expect([pageMap.getPageNumber(0), pageMap.pageCount]).toEqual([1, 0]);
});

it('measures positions in fractions of a page', async () => {
  const source = `${createPadding(26)}Dust.`;
  const pageMap = await createPageMap(source);

  expect(pageMap.getPagePosition(source.indexOf('Dust'))).toBe(27 / 54);
  expect(pageMap.getPagePosition(source.length)).toBe(28 / 54);
});

it('puts a break inside a paragraph at its sentence, past any marks', async () => {
  const source = `${createPadding(51)}${'**word** '.repeat(14)}[[note]]end. Next${' word'.repeat(40)}`;

  expect((await createPageMap(source)).breaks).toEqual([
    { offset: source.indexOf('Next'), pageNumber: 2 },
  ]);
});

it('reuses the pages that an edit does not reach', async () => {
  const previous = await paginateSource(generateScript({ pageCount: 30 }));
  const { text } = previous.document;
  const from = previous.pages[15].offset - 2;
  const changes = ChangeSet.of({ from, insert: 'x' }, text.length);

  const { pages } = await updatePagination(
    previous,
    changes,
    changes.apply(text),
    context,
  );

  expect(pages[5].anchors).toBe(previous.pages[5].anchors);
  expect(pages[25].anchors).toBe(previous.pages[25].anchors);
});

it('gives the same pages after any edit as a full pagination', async () => {
  const edit = fc.record({
    position: fc.nat(),
    deletedLength: fc.constantFrom(0, 0, 1, 5, 400),
    insert: fc.constantFrom(
      ...['', 'x', '. ', '\n', '\n\n', ' ^\n', '/*', '*/', '[[', ']]'],
      ...[
        '\n\nINT. MILL\n\n',
        '\n\nCUT TO:\n\n',
        '\n\nANU\nNo.\n\n',
        '\n===\n',
      ],
    ),
  });

  await fc.assert(
    fc.asyncProperty(
      scriptArbitrary,
      fc.array(edit, { maxLength: 6 }),
      async (source, edits) => {
        let pagination = await paginateSource(source);
        for (const { position, deletedLength, insert } of edits) {
          const { text } = pagination.document;
          const from = position % (text.length + 1);
          const to = Math.min(from + deletedLength, text.length);
          const changes = ChangeSet.of({ from, to, insert }, text.length);
          const editedText = changes.apply(text);

          pagination = await updatePagination(
            pagination,
            changes,
            editedText,
            context,
          );

          const expected = await createPagination(editedText, context);
          expect(pagination.pages).toEqual(expected.pages);
        }
      },
    ),
    { seed: 4, numRuns: 40 },
  );
});
