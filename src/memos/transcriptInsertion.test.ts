import fc from 'fast-check';
import { getElementText, parseScript } from '../fountain';
import { toText } from '../storage/text/toText';
import { getTranscriptInsertion } from './transcriptInsertion';

const SCRIPT =
  'Title: Rain\n\nINT. BARN - DAY\n\nHay.\n\nMEERA\n(low)\nHush.\n\nCUT TO:\n';
const TRANSCRIPTS = [
  'INT. KITCHEN - DAY',
  'CUT TO:',
  'MEERA',
  'Note: buy milk',
  '.45 on the table',
  '# 1 suspect',
  '@home',
  '> quote <',
  '= equal',
  '===',
  '~ roughly',
  '!important',
  'a *star* and [[brackets]] and /* more */',
  'நான் இறங்க மாட்டேன்.',
  'هو هنا',
];

function listElements(source: string) {
  return parseScript(source).elements.map(element => [
    element.type,
    getElementText(element),
  ]);
}

function insertTranscript(source: string, offset: number, transcript: string) {
  const text = toText(source);
  const { changes } = getTranscriptInsertion(text, offset, transcript);
  return changes.apply(text).toString();
}

test.each(TRANSCRIPTS)('%s is Action in an empty script', transcript => {
  expect(listElements(insertTranscript('', 0, transcript))).toEqual([
    ['action', transcript],
  ]);
});

test('at any caret, one Action is added and no other element changes', () => {
  fc.assert(
    fc.property(
      fc.nat(SCRIPT.length),
      fc.constantFrom(...TRANSCRIPTS),
      (offset, transcript) => {
        const elements = listElements(
          insertTranscript(SCRIPT, offset, transcript),
        );
        const others = elements.filter(
          ([type, text]) => type !== 'action' || text !== transcript,
        );
        expect(others).toEqual(listElements(SCRIPT));
        expect(elements).toHaveLength(others.length + 1);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
