import { getBlockInsertion } from './blockInsertion';
import { FountainDocument } from './FountainDocument';

function insertBlock(markedText: string) {
  const text = markedText.replace('|', '');
  const { offset, prefix, suffix } = getBlockInsertion(
    FountainDocument.parse(text),
    markedText.indexOf('|'),
  );
  return `${text.slice(0, offset)}${prefix}New.${suffix}${text.slice(offset)}`;
}

test.each([
  ['an empty script', '|', 'New.'],
  ['the end of a line', 'One.|', 'One.\n\nNew.'],
  ['the middle of a word', 'On|e.\n\nTwo.', 'One.\n\nNew.\n\nTwo.'],
  ['the start of an element', 'One.\n\n|Two.', 'One.\n\nNew.\n\nTwo.'],
  ['a blank line between elements', 'One.\n|\nTwo.', 'One.\n\nNew.\n\nTwo.'],
  ['an empty last line', 'One.\n\n|', 'One.\n\nNew.'],
  ['a line of a paragraph', 'One.|\nTwo.', 'One.\n\nNew.\n\nTwo.'],
  ['a cue', 'NILA|\n(softly)\nGo.', 'NILA\n(softly)\nGo.\n\nNew.'],
  ['the title page', '|Title: A\nAuthor: B', 'Title: A\nAuthor: B\n\nNew.'],
  ['a boneyard', '/* A|\n\nB */', '/* A\n\nB */\n\nNew.'],
])(
  'a block is inserted as its own element from %s',
  (_, markedText, expected) => {
    expect(insertBlock(markedText)).toBe(expected);
  },
);
