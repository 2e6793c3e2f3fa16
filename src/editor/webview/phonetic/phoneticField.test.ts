import { StateEffect } from '@codemirror/state';
import fc from 'fast-check';
import type { PhoneticScope } from '../../../phonetic/protocol';
import { TestEditor } from '../testing/TestEditor';
import {
  chooseReplacement,
  phoneticField,
  receiveMessage,
} from './phoneticField';
import { findReplaceableWord, replaceWord } from './replaceWord';

const WORDS: Record<string, string> = {
  vaa: 'வா',
  po: 'போ',
  nila: 'நிலா',
  amma: 'அம்மா',
};

/** An editor whose host knows `WORDS`, has nothing for "zzz" and gives ஃ for the rest. */
class PhoneticEditor extends TestEditor {
  constructor(markedText: string, scope: PhoneticScope = 'dialogue') {
    super(markedText);
    this.run(() => ({ effects: StateEffect.appendConfig.of(phoneticField) }));
    this.run(() => ({
      effects: receiveMessage.of({ type: 'configure', scope }),
    }));
  }

  answerLookups() {
    const { activeWord, committedWords } = this.state.field(phoneticField);
    for (const word of [
      ...committedWords,
      ...(activeWord ? [activeWord] : []),
    ]) {
      const latin = word.latin.toLowerCase();
      const candidates = latin === 'zzz' ? [] : [WORDS[latin] ?? 'ஃ'];
      this.run(() => ({
        effects: receiveMessage.of({ type: 'candidates', latin, candidates }),
      }));
    }
    for (let word; (word = findReplaceableWord(this.state));) {
      const spec = replaceWord(this.state, word);
      this.run(() => spec);
    }
    return this;
  }

  /** Types with a host that answers after each key. */
  typeSlowly(text: string) {
    [...text].forEach(key => this.type(key).answerLookups());
    return this;
  }

  insert(text: string, userEvent: string) {
    return this.run(state => ({
      ...state.replaceSelection(text),
      userEvent,
    })).answerLookups();
  }

  pressBackspace(userEvent = 'delete.backward') {
    const { head } = this.state.selection.main;
    return this.run(() => ({
      changes: { from: head - 1, to: head },
      userEvent,
    })).answerLookups();
  }

  tapCandidate(word: string) {
    return this.run(() => ({
      effects: chooseReplacement.of(`${word} `),
    })).answerLookups();
  }
}

const openDialogue = (dialogue = '|') =>
  new PhoneticEditor(`@RAVI\n${dialogue}`);
const openEverything = (text = '|') => new PhoneticEditor(text, 'everything');

describe('committing', () => {
  test.each([' ', '.', ',', '?', '!', '…', '-', '\n'])(
    '%j commits the word',
    key => {
      expect(openDialogue().typeSlowly(`vaa${key}`).text).toContain(
        `\nவா${key}`,
      );
    },
  );

  test('the word stays in Latin until it is finished', () => {
    expect(openDialogue().typeSlowly('vaa').markedText).toBe('@RAVI\nvaa|');
  });

  test('words that arrive in one input event are all committed', () => {
    expect(openDialogue().insert('amma vaa ', 'input.type').markedText).toBe(
      '@RAVI\nஅம்மா வா |',
    );
  });

  test('a word that was corrected with Backspace is committed', () => {
    const editor = openDialogue()
      .typeSlowly('pos')
      .pressBackspace()
      .typeSlowly(' ');

    expect(editor.text).toBe('@RAVI\nபோ ');
  });

  test('a word directly after a vowel sign is committed', () => {
    expect(openDialogue('நிலா|').typeSlowly('vaa ').text).toBe(
      '@RAVI\nநிலாவா ',
    );
  });

  test('lyrics count as dialogue', () => {
    expect(openDialogue().typeSlowly('~nila vaa ').text).toBe(
      '@RAVI\n~நிலா வா ',
    );
  });

  test('a word in emphasis or brackets is committed', () => {
    expect(openDialogue().typeSlowly('*vaa* (po)').text).toBe(
      '@RAVI\n*வா* (போ)',
    );
  });

  test('a late answer follows an edit before the word', () => {
    const editor = openDialogue().type('vaa ');
    editor.run(() => ({ changes: { from: 0, insert: 'Rain.\n\n' } }));

    expect(editor.answerLookups().markedText).toBe('Rain.\n\n@RAVI\nவா |');
  });

  test('a late answer leaves a word that was edited meanwhile', () => {
    const editor = openDialogue().type('amma ');
    editor.run(() => ({ changes: { from: 8, insert: 'X' } }));

    expect(editor.answerLookups().text).toBe('@RAVI\namXma ');
  });

  test('the text does not depend on when the host answers', () => {
    const pieces = fc.constantFrom(
      'vaa',
      'Po',
      'zzz',
      '7',
      ' ',
      ' ',
      '. ',
      ', ',
      '-',
      '.',
    );
    fc.assert(
      fc.property(
        fc.array(pieces, { maxLength: 12 }),
        fc.infiniteStream(fc.boolean()),
        (parts, answers) => {
          const keys = parts.join('');
          const editor = openDialogue();
          for (const key of keys) {
            editor.type(key);
            if (answers.next().value) {
              editor.answerLookups();
            }
          }

          expect(editor.answerLookups().markedText).toBe(
            openDialogue().typeSlowly(keys).markedText,
          );
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('text that stays as typed', () => {
  test.each([
    '12:30 ',
    '?! ',
    'mp3 ',
    '2nd ',
    'café ',
    'cafe\u0301 ',
    "don't ",
    'zzz ',
    'https://example.com/vaa?po=1 ',
    'ftp://example ',
    'www.example.com ',
    'my-site.example.org. ',
    'nila.amma@example.com ',
  ])('%j', text => {
    expect(openDialogue().typeSlowly(text).text).toBe(`@RAVI\n${text}`);
  });

  test('an existing word that a space is typed after', () => {
    expect(openDialogue('ticket|').typeSlowly(' ').text).toBe('@RAVI\nticket ');
  });

  test('a word that the caret has left', () => {
    const editor = openDialogue().typeSlowly('vaa').moveCaret(6).moveCaret(9);

    expect(editor.typeSlowly(' ').text).toBe('@RAVI\nvaa ');
  });

  test('pasted text', () => {
    expect(openDialogue().insert('amma vaa ', 'input.paste').text).toBe(
      '@RAVI\namma vaa ',
    );
  });

  test('action, cues and parentheticals, in the dialogue scope', () => {
    const editor = new PhoneticEditor('|').typeSlowly(
      'Rain falls.\nNILA\n(very low)\nvaa.',
    );

    expect(editor.text).toBe('Rain falls.\n\nNILA\n(very low)\nவா.');
  });
});

describe('Backspace after a commit', () => {
  test.each([' ', '.', '\n'])('restores the Latin word after %j', key => {
    expect(
      openDialogue().typeSlowly(`Vaa${key}`).pressBackspace().markedText,
    ).toBe('@RAVI\nVaa|');
  });

  test('restores it when Android reports the key as input', () => {
    expect(
      openDialogue().typeSlowly('vaa ').pressBackspace('input.type').text,
    ).toBe('@RAVI\nvaa');
  });

  test('restores it before the host has answered', () => {
    expect(openDialogue().type('vaa ').pressBackspace().text).toBe(
      '@RAVI\nvaa',
    );
  });

  test('restores it after a tapped candidate', () => {
    const editor = openDialogue().typeSlowly('nila').tapCandidate('நீலா');

    expect(editor.pressBackspace().markedText).toBe('@RAVI\nnila|');
  });

  test('a restored word is converted once it is changed', () => {
    const editor = openDialogue()
      .typeSlowly('amm ')
      .pressBackspace()
      .typeSlowly('a ');

    expect(editor.text).toBe('@RAVI\nஅம்மா ');
  });

  test('keeps text that was streamed in after the word', () => {
    const editor = openDialogue().typeSlowly('vaa ');
    editor.run(state => state.replaceSelection('Streamed.'));

    expect(editor.pressBackspace().text).toBe('@RAVI\nவா Streamed');
  });

  test('only deletes once the writer has typed on', () => {
    const editor = openDialogue()
      .typeSlowly('vaa p')
      .pressBackspace()
      .pressBackspace();

    expect(editor.text).toBe('@RAVI\nவா');
  });
});

describe('a tapped candidate', () => {
  test.each([
    ['vaa.', 'நீலா வா.'],
    ['!', 'நீலா!'],
    [' ', 'நீலா '],
    ['\n', 'நீலா\n\n'],
  ])('followed by %j gives %j', (keys, expected) => {
    const editor = openDialogue().typeSlowly('nila').tapCandidate('நீலா');

    expect(editor.typeSlowly(keys).markedText).toBe(`@RAVI\n${expected}|`);
  });

  test('replaces a restored word', () => {
    const editor = openDialogue().typeSlowly('nila ').pressBackspace();

    expect(editor.tapCandidate('நீலா').markedText).toBe('@RAVI\nநீலா |');
  });
});

describe('the scope "everything"', () => {
  test.each([
    ['nila vaa.', 'நிலா வா.'],
    ['NILA\nvaa.', '@நிலா\nவா.'],
    ['int. nila - day\n', 'INT. நிலா - DAY\n\n'],
    ['INT./EXT. nila ', 'INT./EXT. நிலா '],
    ['CUT TO:\n', 'CUT TO:\n\n'],
    ['Title: nila ', 'Title: நிலா '],
  ])('%j gives %j', (keys, expected) => {
    expect(openEverything().typeSlowly(keys).text).toBe(expected);
  });

  test('a cue keeps its extension in English', () => {
    const editor = openEverything()
      .choose('character')
      .typeSlowly('nila (v.o.)\nvaa.');

    expect(editor.text).toBe('@நிலா (V.O.)\nவா.');
  });

  test('a cue stays a cue when the answer comes after its dialogue', () => {
    expect(openEverything().type('NILA\nvaa.').answerLookups().text).toBe(
      '@நிலா\nவா.',
    );
  });
});
