import { TestEditor } from '../testing/TestEditor';
import { toggleMarkup } from './markup';

test.each([
  ['bold', 'a |b| c', 'a **|b|** c'],
  ['bold', 'a **|b|** c', 'a |b| c'],
  ['italic', '**|b|**', '***|b|***'],
  ['italic', '|one \ntwo|', '*|one* \n*two|*'],
  ['underline', 'a |', 'a _|_'],
  ['underline', 'a _b|_', 'a _b_|'],
  ['note', 'a |', 'a [[|]]'],
  ['boneyard', '|a\n\nb|', '/*|a\n\nb|*/'],
] as const)('%s turns %j into %j', (markup, before, expected) => {
  const editor = new TestEditor(before);
  editor.run(state => toggleMarkup(state, markup));
  expect(editor.markedText).toBe(expected);
});
