import { FountainDocument } from '../fountain';
import { getPlacement } from './placement';
import type { GenerationMode } from './types';

/** One `|` marks the caret; two mark a selection. */
function place(markedText: string, mode: GenerationMode) {
  const [before, ...rest] = markedText.split('|');
  const text = before + rest.join('');
  const to = before.length + (rest.length === 2 ? rest[0].length : 0);
  const placement = getPlacement(
    FountainDocument.parse(text),
    { from: before.length, to },
    mode,
  );
  if (!placement) {
    return null;
  }
  const { offset, prefix, suffix, target } = placement;
  return {
    textWhileStreaming: `${text.slice(0, offset)}${prefix}New.${suffix}${text.slice(offset)}`,
    passage: target && text.slice(target.from, target.to),
  };
}

describe('continue', () => {
  test.each([
    ['after a speech starts a new element', 'NILA\nGo.|', 'NILA\nGo.\n\nNew.'],
    ['after a cue writes its dialogue', '@NILA|', '@NILA\nNew.'],
    ['on the line below a cue writes its dialogue', '@NILA\n|', '@NILA\nNew.'],
    [
      'after a parenthetical writes its dialogue',
      'NILA\n(softly|)',
      'NILA\n(softly)\nNew.',
    ],
  ])('%s', (_, markedText, expected) => {
    expect(place(markedText, 'continue')?.textWhileStreaming).toBe(expected);
  });
});

describe('rewrite', () => {
  test.each([
    [
      'the speech at the caret',
      'NILA\n(softly)\nG|o.\n\nRain.',
      '(softly)\nGo.',
    ],
    ['the speech of the cue at the caret', 'NI|LA\nGo.', 'Go.'],
    ['the speech that was just finished', 'NILA\nGo.\n\n|', 'Go.'],
    [
      'the selection, without surrounding spaces',
      'NILA\nGo| home |now.',
      'home',
    ],
  ])('takes %s', (_, markedText, expected) => {
    expect(place(markedText, 'rewrite')?.passage).toBe(expected);
  });

  test('streams below the original, in the same speech', () => {
    expect(place('NILA\nG|o.\n\nRain.', 'rewrite')?.textWhileStreaming).toBe(
      'NILA\nGo.\nNew.\n\nRain.',
    );
  });

  test.each(['Rain fal|ls.', '@NILA|', '|'])(
    'has no placement in %j',
    markedText => {
      expect(place(markedText, 'rewrite')).toBeNull();
    },
  );
});
