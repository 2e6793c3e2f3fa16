import { FountainDocument } from './FountainDocument';
import { getStatistics } from './statistics';
import { countWords } from './words';

const statistics = getStatistics(
  FountainDocument.parse(`Title: Not counted

# Not counted

INT. MILL - NIGHT

NILA (V.O.)
(softly)
One two. [[not counted]]

EXT. YARD - CONTINUOUS

@மீனா
வா.

int. mill - day

@Nila
Three.`),
);

test('only printed words are counted', () => {
  expect(statistics.wordCount).toBe(18);
});

test('spoken words are counted by character, whatever the case or extension', () => {
  expect(statistics.characters).toEqual([
    { name: 'NILA', count: 3 },
    { name: 'மீனா', count: 1 },
  ]);
});

test('scenes are counted by location', () => {
  expect(statistics.locations).toEqual([
    { name: 'MILL', count: 2 },
    { name: 'YARD', count: 1 },
  ]);
});

test('scenes are counted by setting', () => {
  expect(statistics.settings).toMatchObject({ interior: 2, exterior: 1 });
});

test('a continuous scene has the daylight of the previous scene', () => {
  expect(statistics.daylight).toMatchObject({ night: 2, day: 1 });
});

test.each([
  ["Don't -- a ten-year-old, 1,200.", 4],
  ['क्षमा कीजिए।', 2],
  ['می\u200cروم', 1],
  ['你好。', 2],
])('%s has %i words', (text, count) => {
  expect(countWords(text)).toBe(count);
});
