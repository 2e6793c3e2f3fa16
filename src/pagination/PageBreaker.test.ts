import fc from 'fast-check';

import { getElementText, isPrintedElement, parseScript } from '../fountain';
import { scriptArbitrary } from './testing/arbitraries';
import {
  createPadding,
  getLineTexts,
  layOut,
  layOutTexts,
} from './testing/layOut';

// Two of these sentences do not fit on one line of dialogue.
const SENTENCES = [1, 2, 3, 4, 5, 6].map(n => `Sentence${n}${'x'.repeat(20)}.`);
const SPEECH = `ANU\n${SENTENCES.join(' ')}`;

/** Lays out `source` with `rowCount` rows left after its leading blank line. */
async function layOutWithRowsLeft(rowCount, source) {
  const pages = await layOutTexts(createPadding(53 - rowCount) + source);
  return pages.map(lines => lines.filter(text => text !== 'padding'));
}

it.each([
  ['letter', 54],
  ['a4', 58],
])('fits a %s page with %i lines', async (paperSize, lineCount) => {
  const pages = await layOutTexts(createPadding(100), { paperSize });

  expect(pages[0]).toHaveLength(lineCount);
});

describe('a speech', () => {
  it('moves whole with one row left', async () => {
    expect(await layOutWithRowsLeft(1, SPEECH)).toEqual([
      [],
      ['ANU', ...SENTENCES],
    ]);
  });

  it("splits with (MORE) and (CONT'D) with five rows left", async () => {
    expect(await layOutWithRowsLeft(5, SPEECH)).toEqual([
      ['ANU', ...SENTENCES.slice(0, 4), '(MORE)'],
      ["ANU (CONT'D)", ...SENTENCES.slice(4)],
    ]);
  });

  it('leaves two rows for the next page', async () => {
    const [, secondPage] = await layOutWithRowsLeft(6, SPEECH);

    expect(secondPage).toEqual(["ANU (CONT'D)", ...SENTENCES.slice(4)]);
  });

  it('takes a parenthetical to the next page with its dialogue', async () => {
    const [, secondPage] = await layOutWithRowsLeft(
      4,
      `ANU\n${SENTENCES[0]}\n${SENTENCES[1]}\n(softly)\n${SENTENCES[2]}\n${SENTENCES[3]}`,
    );

    expect(secondPage.slice(0, 2)).toEqual(["ANU (CONT'D)", '(softly)']);
  });

  it('moves whole when it has no sentence end', async () => {
    const [firstPage] = await layOutWithRowsLeft(5, SPEECH.replace(/\./g, ','));

    expect(firstPage).toEqual([]);
  });

  it('continues over as many pages as it needs', async () => {
    const pages = await layOutTexts(`ANU\n${'word '.repeat(1000)}`);

    expect(pages.map(lines => [lines[0], lines.at(-1) === '(MORE)'])).toEqual([
      ['ANU', true],
      ["ANU (CONT'D)", true],
      ["ANU (CONT'D)", false],
    ]);
  });
});

it.each(['.', '।', '؟', '。', '.»', '. »', '.“'])(
  'splits action after the sentence end %s, and wraps the rest again',
  async mark => {
    const pages = await layOutWithRowsLeft(
      4,
      `${'word '.repeat(14)}end${mark} ${'next '.repeat(60)}`,
    );

    expect(pages[0].at(-1)).toBe(`word word end${mark}`);
    expect(pages[1][0]).toBe('next '.repeat(12).trim());
  },
);

it.each(['Mr.', 'DR.', 'J.', 'U.S.'])(
  'does not split action after the abbreviation %s',
  async abbreviation => {
    const [firstPage] = await layOutWithRowsLeft(
      4,
      `${'word '.repeat(14)}${abbreviation} ${'next '.repeat(60)}`,
    );

    expect(firstPage).toEqual([]);
  },
);

it('prints every line of dual dialogue that fills many pages', async () => {
  const pages = await layOutTexts(
    `ANU\n${'no\n'.repeat(2100)}\nRAVI ^\n${'yes\n'.repeat(4100)}`,
  );

  expect(pages.flat().filter(text => text === 'no')).toHaveLength(2100);
  expect(pages.flat().filter(text => text === 'yes')).toHaveLength(4100);
});

it('moves a scene heading with the element after it', async () => {
  expect(await layOutWithRowsLeft(2, 'INT. MILL\n\nDust.')).toEqual([
    [],
    ['INT. MILL', 'Dust.'],
  ]);
});

it('moves the element before a transition with it', async () => {
  expect(await layOutWithRowsLeft(1, 'Dust.\n\nCUT TO:')).toEqual([
    [],
    ['Dust.', 'CUT TO:'],
  ]);
});

it('prints every line of a long text with no blank line', async () => {
  const pages = await layOutTexts(createPadding(5000));

  expect(pages.flat()).toHaveLength(5000);
  expect(pages).toHaveLength(93);
});

it('makes no empty page for repeated page breaks', async () => {
  const pages = await layOutTexts('===\n\nOne.\n\n===\n\n===\n\nTwo.\n\n===');

  expect(pages).toEqual([['One.'], ['Two.']]);
});

it.each(['INT. MILL\n\n', 'CUT TO:\n\n'])(
  'fills pages with nothing but %j',
  async element => {
    const pages = await layOutTexts(element.repeat(100));

    expect(pages.flat()).toHaveLength(100);
    expect(pages.length).toBeLessThanOrEqual(6);
  },
);

describe('any script', () => {
  function checkProperty(check) {
    return fc.assert(
      fc.asyncProperty(scriptArbitrary, async source =>
        check(await layOut(source), source),
      ),
      { seed: 4, numRuns: 40 },
    );
  }

  function sortCharacters(text) {
    return Array.from(text.replace(/\s/g, '')).sort().join('');
  }

  it('has each of its characters printed once', () =>
    checkProperty(({ pages }, source) => {
      const printedText = pages
        .filter(page => page.number !== null)
        .flatMap(page =>
          getLineTexts({
            lines: page.lines.filter(line => line.sourceOffset !== null),
          }),
        )
        .join('')
        .replaceAll("(CONT'D)", '');
      const sourceText = parseScript(source)
        .elements.filter(isPrintedElement)
        .map(getElementText)
        .join('');

      expect(sortCharacters(printedText)).toBe(sortCharacters(sourceText));
    }));

  it('stays above the bottom margin, apart from (MORE)', () =>
    checkProperty(({ pages }) => {
      const overflowingLines = pages
        .flatMap(page => page.lines)
        .filter(line => line.kind !== 'more' && line.y + line.height > 720);

      expect(overflowingLines).toEqual([]);
    }));

  it('has no page that ends on a heading, cue or parenthetical', () =>
    checkProperty(({ pages }) => {
      const lastKinds = pages.map(
        page => page.lines.findLast(line => line.kind !== 'more').kind,
      );

      expect(lastKinds.join()).not.toMatch(/Heading|character|parenthetical/);
    }));
});
