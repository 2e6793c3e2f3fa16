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
  ['bold', 'go ho|me now', 'go **ho|me** now'],
  ['bold', 'வா மீ|னா', 'வா **மீ|னா**'],
  ['bold', 'go **ho|me now**', 'go ho|me now'],
  ['bold', 'a |**b**| c', 'a |b| c'],
  ['bold', 'a **|**', 'a |'],
  ['italic', 'a **|**', 'a ***|***'],
  ['bold', 'a **b |**', 'a **b** |'],
  ['note', 'a [[b |]]', 'a [[b]] |'],
  ['note', 'a [[b|c]]', 'a b|c'],
  ['bold', '|INT. MILL #1#|', 'INT. **|MILL|** #1#'],
  ['bold', '|CUT TO:|', '>**|CUT TO:|**'],
  ['italic', '|@மீனா\n(low)|', '@*|மீனா*\n(*low|*)'],
  ['italic', '**one |**', '**one *|***'],
  ['boneyard', '/*a\n\nb|c\nd*/', 'a\n\nb|c\nd'],
  ['note', '|INT. A|', '[[|INT. A|]]'],
  ['bold', '|.THE MILL|', '.THE **|MILL|**'],
] as const)('%s turns %j into %j', (markup, before, expected) => {
  const editor = new TestEditor(before);
  editor.run(state => toggleMarkup(state, markup));
  expect(editor.markedText).toBe(expected);
});
