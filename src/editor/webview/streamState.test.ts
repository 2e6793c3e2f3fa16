import type { StreamPlacement } from '../protocol';
import { appendToStream, finishStream, startStream } from './streamState';
import { TestEditor } from './testing/TestEditor';

function start(markedText: string, placement: Partial<StreamPlacement> = {}) {
  const offset = markedText.indexOf('|');
  return new TestEditor(markedText).run(() =>
    startStream({ offset, prefix: '\n\n', suffix: '', ...placement }),
  );
}

function append(editor: TestEditor, chunk: string): TestEditor {
  return editor.run(state => appendToStream(state, chunk));
}

function finish(editor: TestEditor, isComplete = true): TestEditor {
  const { transactions } = finishStream(editor.state, isComplete);
  editor.state = transactions[transactions.length - 1].state;
  return editor;
}

describe('a stream', () => {
  test('inserts its chunks between prefix and suffix', () => {
    const editor = start('One.|Four.', { suffix: '\n\n' });
    finish(append(append(editor, 'Two. '), 'Three.'));
    expect(editor.markedText).toBe('One.\n\nTwo. Three.|\n\nFour.');
  });

  test('is one undo step', () => {
    const editor = finish(append(append(start('One.|'), 'Two. '), 'Three.'));
    expect(editor.undo().text).toBe('One.');
  });

  test('without text changes nothing', () => {
    expect(finish(start('One.|')).text).toBe('One.');
  });

  test('stays contiguous while the writer types at its end', () => {
    const editor = append(append(start('One.|'), 'Tw').type(' Mine'), 'o.');
    expect(finish(editor.type('.')).markedText).toBe('One.\n\nTwo. Mine.|');
  });

  test('starts after text that is typed before its first chunk', () => {
    const editor = append(start('One.|').type(' Mine.'), 'Two.');
    expect(editor.text).toBe('One. Mine.\n\nTwo.');
  });

  test('is undone without the text that the writer typed meanwhile', () => {
    const editor = append(start('One.|', { suffix: '\n\n' }), 'Two.');
    append(editor.type(' Mine.').moveCaret(0).type('So. '), ' Three.');
    expect(finish(editor).undo().text).toContain('So. One. Mine.');
  });
});

describe('a stream with a target', () => {
  const speech = 'NILA\nOld.|\n\nRain.';
  const placement = { prefix: '\n', target: { from: 5, to: 9 } };

  test('replaces it on completion', () => {
    const editor = finish(append(start(speech, placement), 'New.'));
    expect(editor.markedText).toBe('NILA\nNew.|\n\nRain.');
  });

  test('brings it back with one undo', () => {
    const editor = finish(append(start(speech, placement), 'New.'));
    expect(editor.undo().text).toBe('NILA\nOld.\n\nRain.');
  });

  test('keeps it when stopped', () => {
    const editor = finish(append(start(speech, placement), 'Ne'), false);
    expect(editor.text).toBe('NILA\nOld.\nNe\n\nRain.');
  });

  test('keeps it when it was edited', () => {
    const editor = append(start(speech, placement), 'New.');
    finish(editor.moveCaret(8).type('er'));
    expect(editor.text).toBe('NILA\nOlder.\nNew.\n\nRain.');
  });

  test('keeps it when no text arrived', () => {
    expect(finish(start(speech, placement)).text).toBe('NILA\nOld.\n\nRain.');
  });

  test('replaces it after an edit elsewhere', () => {
    const editor = append(start(speech, placement), 'New.');
    finish(editor.moveCaret(0).type('A'));
    expect(editor.markedText).toBe('A|NILA\nNew.\n\nRain.');
  });
});
