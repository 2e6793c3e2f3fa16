import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { FountainDocument } from './FountainDocument';
import { getLineSpans } from './inline';
import { parseScript } from './script';
import { getLines } from './testing/helpers';
import type { ElementType } from './types';

const corpusDirectory = String(process.env.CORPUS_DIRECTORY);

function readCorpusFile(name: string): string {
  return readFileSync(path.join(corpusDirectory, name), 'utf8');
}

const TYPE_CODES: Record<ElementType, string> = {
  sceneHeading: 'H',
  action: 'A',
  character: 'C',
  parenthetical: 'P',
  dialogue: 'D',
  transition: 'T',
  centered: 'X',
  lyric: 'L',
  pageBreak: 'B',
  section: 'S',
  synopsis: 'Y',
  note: 'N',
};

/** The element types of each file, as `TYPE_CODES`. Spaces are for the reader. */
const EXPECTED_TYPES: Record<string, string> = {
  'reference/Boneyard': 'A A',
  'reference/CenteredText': 'X T X X',
  'reference/Dialogue': 'CD CD CPD CD CD CD CDP CD CD CDP A CD CPD',
  'reference/DualDialogue': 'CD CD',
  'reference/ForcedElements': 'A CD CL',
  'reference/Indenting': 'T H A CD CPD A',
  'reference/MultilineAction': 'A A A',
  'reference/Notes': 'A N N A',
  'reference/PageBreaks': 'A B A B A',
  'reference/SceneHeaders': 'HHHHHHHHHHHHHHH A HA A H',
  'reference/SceneNumbers': 'HHHHHHH',
  'reference/SectionHeaders': 'SSSSSSS',
  'reference/Sections-Complex': 'SY H SS H',
  'reference/Simple': 'A H A CPD B H A T X N Y S A S A H A A N A',
  'reference/Synopses': 'SY SY SY',
  'reference/Transitions': 'T T A T A T T',
  'screenplain/boneyard': 'A T H A',
  'screenplain/dialogue': 'CD CD',
  'screenplain/dialogue-character-extension': 'CD',
  'screenplain/dialogue-with-blank-line': 'CD',
  'screenplain/dual-dialogue': 'CD CD',
  'screenplain/extended-characters': 'A',
  'screenplain/forced-action': 'A',
  'screenplain/forced-transition': 'T',
  'screenplain/indentation': 'H AAAAA',
  'screenplain/notes': 'AAAAAA ANA ANA',
  'screenplain/page-break': 'A B H',
  'screenplain/parenthetical': 'CPD',
  'screenplain/scene-numbers': 'HA HA HA HA HA',
  'screenplain/sections': 'SY SY HY A S H A',
  'screenplain/simple': 'H A A CD CD CD',
  'screenplain/title-page': 'A A',
  'screenplain/utf-8-bom': 'H A A CD CD CD',
};

const syntaxNames = ['reference', 'screenplain'].flatMap(directory =>
  readdirSync(path.join(corpusDirectory, 'syntax', directory))
    .filter(name => name.endsWith('.fountain'))
    .map(name => `${directory}/${path.parse(name).name}`),
);

test.each(syntaxNames)('%s has the expected elements', name => {
  const { elements } = parseScript(readCorpusFile(`syntax/${name}.fountain`));
  expect(elements.map(({ type }) => TYPE_CODES[type]).join('')).toBe(
    EXPECTED_TYPES[name].replace(/ /g, ''),
  );
});

test('every form of scene number is read', () => {
  const { elements } = parseScript(
    readCorpusFile('syntax/reference/SceneNumbers.fountain'),
  );
  expect(elements.map(element => element.sceneNumber)).toEqual([
    '1',
    '1A',
    '1a',
    'A1',
    'I-1-A',
    '1.',
    '110A',
  ]);
});

describe('Big Fish', () => {
  const text = readCorpusFile('big-fish/script.fountain');

  test.each([
    ['character', 768],
    ['parenthetical', 97],
  ])('has the expected number of %s elements', (type, count) => {
    const { elements } = parseScript(text);
    expect(elements.filter(element => element.type === type)).toHaveLength(
      count,
    );
  });

  test('has every character in a span', () => {
    const document = FountainDocument.parse(text);
    const covered = getLines(document)
      .flatMap(getLineSpans)
      .map(span => document.text.sliceString(span.from, span.to))
      .join('');
    expect(covered.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
  });
});
