import { FountainDocument } from './FountainDocument';
import { filterOutline, findOutlineIndex, getOutline } from './outline';

const SCRIPT = `Rain.

## Act
= All of it.

INT. MILL - DAY #7#

= She waits.

NILA (V.O.)
Hi.

/* INT. CUT - DAY */

.ஆலை

@மீனா
வா.`;
const outline = getOutline(FountainDocument.parse(SCRIPT));

function filterTitles(query: string, characterKey: string | null = null) {
  return filterOutline(outline, { query, characterKey }).map(
    item => item.title,
  );
}

test('the outline lists sections and scenes outside the boneyard', () => {
  expect(outline).toMatchObject([
    { kind: 'section', title: 'Act', depth: 2, synopsis: 'All of it.' },
    { title: 'INT. MILL - DAY', sceneNumber: '7', synopsis: 'She waits.' },
    { title: 'ஆலை', ordinal: 2, to: SCRIPT.length },
  ]);
});

test.each([
  [0, -1],
  [SCRIPT.indexOf('INT. MILL'), 1],
  [SCRIPT.length, 2],
])('offset %i is in item %i', (offset, index) => {
  expect(findOutlineIndex(outline, offset)).toBe(index);
});

test.each(['mill', 'waits', 'nila', '7'])(
  'the query %s finds the scene',
  query => {
    expect(filterTitles(query)).toEqual(['INT. MILL - DAY']);
  },
);

test('a character filter keeps the scenes where that character speaks', () => {
  expect(filterTitles('', 'மீனா')).toEqual(['ஆலை']);
});
