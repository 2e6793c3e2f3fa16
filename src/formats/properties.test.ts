import fc from 'fast-check';
import { getElementText, isPrintedElement, parseScript } from '../fountain';
import { ImportError } from './ImportError';
import {
  createFdx,
  createParagraphXml,
  exportText,
  importFile,
  importText,
  listParagraphs,
} from './testing/conversion';

const SETTINGS = { seed: 4, numRuns: 300 };

function joinTokens(tokens: string[]) {
  return fc
    .array(fc.constantFrom(...tokens), { maxLength: 40, size: 'max' })
    .map(parts => parts.join(''));
}

const WORDS = [
  'ANU',
  'go',
  'மீனா',
  'דנה',
  '雨',
  'ZOË',
  '12',
  'INT. ',
  'CUT TO:',
];
const MARKS = [...'!@#=>~.^()*_\\: ', '[[', ']]', '/*', '*/', '==='];
const fountainText = joinTokens([
  ...WORDS,
  ...MARKS,
  ...['<', '&', 'Title:', '\n', '\n', '\n\n', '\n\n', '\n  \n', '\t'],
]);
const laidOutText = joinTokens([
  ...WORDS,
  ...['(MORE)', '2.', '(', ')', '\n', '\n', '\n\n', '\f', '\t'],
  ...[2, 8, 10, 20, 28, 55].map(count => ' '.repeat(count)),
]);
const paragraphText = joinTokens([...WORDS, ...MARKS]).map(text =>
  `A${text}`.trim(),
);

function listPrintedElements(text: string) {
  return parseScript(text)
    .elements.filter(isPrintedElement)
    .map(element => [element.type, getElementText(element)]);
}

async function expectScriptOrImportError(
  name: string,
  content: string | Uint8Array,
) {
  const result = await importFile(name, content).catch(error => error);

  expect(result instanceof ImportError || 'text' in result).toBe(true);
}

test.each(['a.fountain', 'a.txt', 'a.fdx'])(
  'any content of %s gives a script or an import error',
  name =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.uint8Array(), fountainText, laidOutText),
        content => expectScriptOrImportError(name, content),
      ),
      SETTINGS,
    ),
);

test('an FDX file with any part cut out gives a script or an import error', () =>
  fc.assert(
    fc.asyncProperty(
      fountainText,
      fc.nat(600),
      fc.nat(200),
      async (text, from, length) => {
        const xml = await exportText(text, 'fdx');
        const damagedXml = xml.slice(0, from) + xml.slice(from + length);
        await expectScriptOrImportError('a.fdx', damagedXml);
      },
    ),
    SETTINGS,
  ));

test('any script exports as FDX that imports', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fountainText, fc.string({ unit: 'binary' })),
      async text => {
        const xml = await exportText(text, 'fdx', { includeTitlePage: true });

        expect(await importText('a.fdx', xml)).toMatch(/^Title:/);
      },
    ),
    SETTINGS,
  ));

test('FDX paragraphs keep their type and text through Fountain', () => {
  const block = fc.oneof(
    fc
      .tuple(
        fc.constantFrom('Scene Heading', 'Action', 'Transition'),
        paragraphText,
      )
      .map(paragraph => [paragraph]),
    fc
      .tuple(paragraphText, paragraphText, paragraphText)
      .map(([cue, aside, dialogue]) => [
        ['Character', cue],
        ['Parenthetical', `(${aside})`],
        ['Dialogue', dialogue],
      ]),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(block, { minLength: 1 }), async blocks => {
      const paragraphs = blocks.flat();
      const content = paragraphs
        .map(([type, text]) => createParagraphXml(type, text))
        .join('');
      const text = await importText('a.fdx', createFdx(content));

      expect(listParagraphs(await exportText(text, 'fdx'))).toEqual(paragraphs);
    }),
    SETTINGS,
  );
});

test('a Fountain export prints the same elements as its source', () =>
  fc.assert(
    fc.asyncProperty(
      fountainText,
      fc.boolean(),
      async (text, includeTitlePage) => {
        const exported = await exportText(text, 'fountain', {
          includeTitlePage,
        });

        expect(listPrintedElements(exported)).toEqual(
          listPrintedElements(text),
        );
      },
    ),
    SETTINGS,
  ));

test('a TXT export holds every printed character', () => {
  const sortCharacters = (text: string) =>
    [...text.toUpperCase().replace(/\s/g, '')].sort();
  return fc.assert(
    fc.asyncProperty(fountainText, async body => {
      const text = `Dust.\n\n${body}`;
      const printedTexts = listPrintedElements(text).map(([, value]) => value);

      expect(sortCharacters(await exportText(text, 'txt'))).toEqual(
        sortCharacters(printedTexts.join('')),
      );
    }),
    SETTINGS,
  );
});
