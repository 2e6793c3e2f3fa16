import { ChangeSet, Text, type ChangeSpec } from '@codemirror/state';
import type { DocumentChange } from '../storage/types';
import { ScriptVocabulary } from './ScriptVocabulary';

function openVocabulary(content: string) {
  let text = Text.of(content.split('\n'));
  let notify: (change: DocumentChange) => void;
  const vocabulary = new ScriptVocabulary({
    getText: () => text,
    subscribe(listener) {
      notify = listener;
      return () => {};
    },
  });
  function edit(spec: ChangeSpec) {
    const changes = ChangeSet.of(spec, text.length);
    const previousText = text;
    text = changes.apply(text);
    notify({ changes, previousText, text, origin: 'editor' });
  }
  return { vocabulary, edit };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('knows the words at the end of a long script', () => {
  const { vocabulary } = openVocabulary(`${'Rain.\n'.repeat(5000)}@நிலா`);
  jest.runAllTimers();

  expect(vocabulary.hasWord('நிலா')).toBe(true);
});

test('learns a word as it is typed, and not its first letters', () => {
  const { vocabulary, edit } = openVocabulary('நில');
  edit({ from: 3, insert: 'ா' });

  expect(['நில', 'நிலா'].filter(word => vocabulary.hasWord(word))).toEqual([
    'நிலா',
  ]);
});

test('keeps a word while one use of it remains', () => {
  const { vocabulary, edit } = openVocabulary('வா வா வா');
  edit([
    { from: 0, to: 2 },
    { from: 6, to: 8 },
  ]);

  expect(vocabulary.hasWord('வா')).toBe(true);
});

test('forgets a word that is deleted before the scan reaches it', () => {
  const padding = 'Rain.\n'.repeat(5000);
  const { vocabulary, edit } = openVocabulary(`${padding}வா`);
  edit({ from: padding.length, to: padding.length + 2 });
  jest.runAllTimers();

  expect(vocabulary.hasWord('வா')).toBe(false);
});
