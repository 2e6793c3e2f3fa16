import { TestEditor } from '../testing/TestEditor';
import { deleteBracketPair } from './brackets';

test.each([
  ['|', 'a (', 'a (|)'],
  ['|', 'a (b) c', 'a (b) c|'],
  ['|word', '(', '(|word'],
  ['|', '[[', '[[|]]'],
  ['|', '[[b]] c', '[[b]] c|'],
])('in %j, typing %j gives %j', (before, keys, expected) => {
  expect(new TestEditor(before).type(keys).markedText).toBe(expected);
});

test('Backspace deletes an empty pair', () => {
  expect(new TestEditor('a [[|]]').run(deleteBracketPair).text).toBe('a ');
});
