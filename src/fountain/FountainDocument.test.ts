import { ChangeSet } from '@codemirror/state';
import fc from 'fast-check';
import { generateScript } from '../../dev/generateScript';
import { CompletionIndex } from './CompletionIndex';
import { FountainDocument } from './FountainDocument';
import { parseScript, readScript } from './script';
import {
  insertedText,
  PROPERTY_OPTIONS,
  scriptText,
} from './testing/arbitraries';
import { getLines } from './testing/helpers';

interface Edit {
  position: number;
  deletedLength: number;
  insert: string;
}

function createEditSteps(maxDeletedLength: number) {
  const edit = fc.record({
    position: fc.nat(1_000_000),
    deletedLength: fc.nat(maxDeletedLength),
    insert: insertedText,
  });
  return fc.array(fc.array(edit, { minLength: 1, maxLength: 2 }), {
    minLength: 1,
    maxLength: 8,
  });
}

function applyEdits(
  document: FountainDocument,
  edits: Edit[],
): FountainDocument {
  const { length } = document.text;
  const changes = ChangeSet.of(
    edits.map(({ position, deletedLength, insert }) => {
      const from = position % (length + 1);
      return { from, to: Math.min(from + deletedLength, length), insert };
    }),
    length,
  );
  return document.update(changes, changes.apply(document.text));
}

function expectFullParse(text: string, steps: Edit[][]): void {
  let document = FountainDocument.parse(text);
  for (const edits of steps) {
    document = applyEdits(document, edits);
    expect(JSON.stringify(getLines(document))).toBe(
      JSON.stringify(getLines(FountainDocument.parse(document.text))),
    );
  }
}

test('range reparsing equals a full parse', () => {
  fc.assert(
    fc.property(scriptText, createEditSteps(4), expectFullParse),
    PROPERTY_OPTIONS,
  );
});

test('range reparsing equals a full parse after large edits to a long script', () => {
  const text = fc.constant(generateScript({ pageCount: 40 }));
  fc.assert(fc.property(text, createEditSteps(20_000), expectFullParse), {
    ...PROPERTY_OPTIONS,
    numRuns: 25,
  });
});

test('an updated completion index equals a rebuilt one', () => {
  function listTerms(index: CompletionIndex): string[] {
    return (['character', 'extension', 'location', 'transition'] as const)
      .flatMap(kind =>
        index.getTerms(kind).map(term => `${kind} ${term.text} ${term.count}`),
      )
      .sort();
  }
  fc.assert(
    fc.property(scriptText, createEditSteps(4), (text, steps) => {
      let index = CompletionIndex.build(FountainDocument.parse(text));
      for (const edits of steps) {
        index = index.update(applyEdits(index.document, edits));
      }
      expect(listTerms(index)).toEqual(
        listTerms(CompletionIndex.build(index.document)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('parseScript equals readScript of the parsed document', () => {
  fc.assert(
    fc.property(scriptText, text => {
      expect(parseScript(text)).toEqual(
        readScript(FountainDocument.parse(text)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['a script', '\n\n'],
  ['a script with no blank line', '\n'],
])('a keystroke in %s reparses only the lines around it', (_, separator) => {
  const text = generateScript({ pageCount: 120 })
    .replace(/^.*\n\n/, '')
    .replace(/\n\n/g, separator);
  const edit = { position: 50_000, deletedLength: 0, insert: 'a' };

  const { firstLine, lastLine } = applyEdits(FountainDocument.parse(text), [
    edit,
  ]).reparsedLines;

  expect(lastLine - firstLine).toBeLessThan(5);
});

test('CRLF and CR end a line', () => {
  expect(FountainDocument.parse('a\r\nb\rc').text.toString()).toBe('a\nb\nc');
});
