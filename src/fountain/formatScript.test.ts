import fc from 'fast-check';
import { createPlainRuns } from './formatRuns';
import { formatPlainText, formatScript } from './formatScript';
import { getRunsText } from './inline';
import { getElementText, parseScript } from './script';
import { lineText, PROPERTY_OPTIONS } from './testing/arbitraries';
import { describeElements } from './testing/helpers';
import type { ElementType, TextRun } from './types';

const run = fc.record({
  text: lineText.map(text => text.replace(/\t/g, ' ')),
  bold: fc.boolean(),
  italic: fc.boolean(),
  underline: fc.boolean(),
});
const runs = fc
  .oneof(
    fc.array(run, { maxLength: 3 }),
    run.map(({ text }) => createPlainRuns(text)),
  )
  .filter(items => getRunsText(items).trim() !== '');

/** White space is left out, because its style is not kept. */
function listStyledCharacters(items: readonly TextRun[]): string[] {
  return items.flatMap(({ text, bold, italic, underline }) =>
    [...text.replace(/\s/g, '')].map(
      character => `${character} ${bold} ${italic} ${underline}`,
    ),
  );
}

function createElement(type: ElementType, text: string) {
  return { type, runs: createPlainRuns(text) };
}

test.each<ElementType>([
  'action',
  'character',
  'dialogue',
  'transition',
  'centered',
  'lyric',
  'section',
  'synopsis',
])('any styled text parses back as the same %s', type => {
  const cues = type === 'dialogue' ? [createElement('character', 'NILA')] : [];
  fc.assert(
    fc.property(runs, items => {
      const text = formatScript({
        elements: [
          ...cues,
          { type, runs: items },
          createElement('action', 'End */ ]]'),
        ],
      });
      const [element, ...rest] = parseScript(text).elements.slice(cues.length);
      expect([element.type, rest.length]).toEqual([type, 1]);
      expect(listStyledCharacters(element.lines[0].runs)).toEqual(
        listStyledCharacters(items),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each<[ElementType, string, string]>([
  ['sceneHeading', 'MILL ', ''],
  ['parenthetical', '(', ')'],
])('any text parses back as the same %s', (type, prefix, suffix) => {
  fc.assert(
    fc.property(lineText, middle => {
      const text = (
        prefix +
        middle.replace(/\t/g, ' ') +
        '\\#'[middle.length % 2] +
        suffix
      ).trim();
      const elements = [
        createElement('character', 'NILA'),
        createElement(type, text),
      ];
      expect(describeElements(formatScript({ elements }))[1]).toBe(
        `${type}: ${text}`,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('any lines of plain text parse back as action', () => {
  fc.assert(
    fc.property(fc.array(lineText, { maxLength: 5 }), lines => {
      const text = lines.join('\n');
      const { elements } = parseScript(formatPlainText('action', text));
      expect(elements.filter(({ type }) => type !== 'action')).toEqual([]);
      expect(elements.map(getElementText).join('').replace(/\s/g, '')).toBe(
        text.replace(/\s/g, ''),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('text that needs no mark gets none', () => {
  const elements = [
    createElement('sceneHeading', 'INT. MILL - DAY'),
    createElement('action', '2 * 3'),
    createElement('character', 'ANU'),
    createElement('dialogue', 'No.'),
    { ...createElement('character', 'RAVI'), isDual: true },
    createElement('dialogue', 'Yes.'),
    createElement('transition', 'CUT TO:'),
  ];
  expect(formatScript({ elements })).toBe(
    'INT. MILL - DAY\n\n2 * 3\n\nANU\nNo.\n\nRAVI ^\nYes.\n\nCUT TO:',
  );
});

test('dialogue without a cue becomes action', () => {
  const text = formatScript({
    elements: [createElement('dialogue', 'HI\nYou')],
  });
  expect(describeElements(text)).toEqual(['action: HI\nYou']);
});

test('a title page with an unknown first key is still a title page', () => {
  const text = formatScript({
    titlePage: [{ key: 'Series', runs: createPlainRuns('Salt') }],
    elements: [],
  });
  expect(parseScript(text).titlePage.map(getElementText)).toContain('Salt');
});

test('a note keeps its blank lines and brackets', () => {
  expect(describeElements(formatPlainText('note', 'a]]\n\nb]'))).toEqual([
    'note: a] ]\n\nb]',
  ]);
});
