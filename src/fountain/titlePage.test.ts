import { FountainDocument } from './FountainDocument';
import { applyToString } from './testing/helpers';
import {
  readTitleValues,
  writeTitleValues,
  type TitleValues,
} from './titlePage';

function write(text: string, values: Partial<TitleValues>): string {
  const document = FountainDocument.parse(text);
  return applyToString(document, writeTitleValues(document, values));
}

test('values are read under any of their keys, with their markup', () => {
  const document = FountainDocument.parse(
    'TITLE: _Salt_\nAuthors:\n\tA\n\tB\n\nDate: no',
  );
  expect(readTitleValues(document)).toMatchObject({
    title: '_Salt_',
    author: 'A\nB',
    draftDate: '',
  });
});

test('the first value adds a title page', () => {
  expect(write('INT. MILL', { title: 'Salt' })).toBe(
    'Title: Salt\n\nINT. MILL',
  );
});

test('a new field takes its position in page order', () => {
  expect(write('Title: A\nContact: C', { author: 'B' })).toBe(
    'Title: A\nAuthor: B\nContact: C',
  );
});

test('other fields keep their text', () => {
  expect(write('title:  A\nSeries:\n\tS [[n]]\n\nRain.', { title: 'B' })).toBe(
    'title: B\nSeries:\n\tS [[n]]\n\nRain.',
  );
});

test('a blank line in a value does not end the title page', () => {
  expect(write('Title: A', { notes: 'One\n\nKey: two' })).toBe(
    'Title: A\nNotes:\n    One\n    Key: two',
  );
});

test('clearing the last value removes the title page', () => {
  expect(write('Title: A\n\nRain.', { title: ' ' })).toBe('Rain.');
});

test('clearing the title keeps an unknown key on the title page', () => {
  expect(write('Title: A\nSeries: S', { title: '' })).toBe('Title:\nSeries: S');
});
