import { getLineTypes } from './testing/helpers';

describe('scene headings', () => {
  test.each([
    'INT. MILL - DAY',
    'ext mill',
    'EST. CITY',
    'INT./EXT. CAR',
    'INT/EXT CAR',
    'I/E. CAR',
    '.FLASHBACK',
    '.ஆலை - பகல்',
  ])('%s is a heading', text => {
    expect(getLineTypes(text)).toEqual(['sceneHeading']);
  });

  test.each(['INTERIOR DESIGN', '...and then', '.'])('%s is action', text => {
    expect(getLineTypes(text)).toEqual(['action']);
  });

  test('a heading needs a blank line before it, but none after it', () => {
    expect(getLineTypes('INT. MILL\nEXT. YARD')).toEqual([
      'sceneHeading',
      'action',
    ]);
  });

  test('a heading can directly follow a section', () => {
    expect(getLineTypes('# Act\nINT. MILL')).toEqual([
      'section',
      'sceneHeading',
    ]);
  });
});

describe('speeches', () => {
  test.each([
    'NILA',
    'ZOË',
    'R2D2',
    'RAVI (on phone)',
    'НИНА',
    '@மீனா',
    '@McKay',
    'RAVI ^',
  ])('%s before text is a cue', cue => {
    expect(getLineTypes(`${cue}\nHi.`)).toEqual(['character', 'dialogue']);
  });

  test.each(['वह रुकती है।', 'वह TV देखती है।', '23', 'Nila', 'NILA (30s) runs.'])(
    '%s before text is action',
    text => {
      expect(getLineTypes(`${text}\nबारिश होती है।`)).toEqual([
        'action',
        'action',
      ]);
    },
  );

  test('capitals with no text after them are action', () => {
    expect(getLineTypes('BANG\n\nSmoke.')[0]).toBe('action');
  });

  test('a note is not the text that makes a cue', () => {
    expect(getLineTypes('BANG\n[[louder?]]\n\nSmoke.')[0]).toBe('action');
  });

  test('a line in brackets is a parenthetical', () => {
    expect(getLineTypes('NILA\n(softly)\nGo.')[1]).toBe('parenthetical');
  });

  test.each(['  ', '~La la', '[[note]]', '/* cut */'])(
    '%j continues a speech',
    text => {
      expect(getLineTypes(`NILA\nOne.\n${text}\nTwo.`)[3]).toBe('dialogue');
    },
  );

  test.each(['#1 fan', '.45 calibre', '@home', '!!!'])(
    '%s stays dialogue',
    text => {
      expect(getLineTypes(`NILA\n${text}`)[1]).toBe('dialogue');
    },
  );
});

describe('other lines', () => {
  test.each([
    ['CUT TO:', 'transition'],
    ['CUT TO: ', 'action'],
    ['> Burn to white.', 'transition'],
    ['> THE END <', 'centered'],
    ['~La la', 'lyric'],
    ['===', 'pageBreak'],
    ['## Sequence', 'section'],
    ['= She leaves.', 'synopsis'],
    ['!INT. MILL', 'action'],
    ['FADE IN:', 'action'],
    ['[[note]]', 'note'],
    ['/* cut */', 'boneyard'],
  ])('%j is %s', (text, type) => {
    expect(getLineTypes(text)).toEqual([type]);
  });

  test('the title page ends at the first blank line', () => {
    expect(getLineTypes('Title: A\nGenre:\n  Drama\n\nNotes: b')).toEqual([
      'titleKey',
      'titleKey',
      'titleValue',
      'blank',
      'action',
    ]);
  });
});

describe('comments', () => {
  test('a boneyard spans blank lines', () => {
    expect(getLineTypes('/*\n\nINT. MILL\n*/')).toEqual(
      Array(4).fill('boneyard'),
    );
  });

  test('a blank line leaves a note unclosed', () => {
    expect(getLineTypes('[[One\n\ntwo]]')).toEqual([
      'action',
      'blank',
      'action',
    ]);
  });

  test('an unclosed boneyard hides nothing', () => {
    expect(getLineTypes('/* One\n\nINT. MILL')).toEqual([
      'action',
      'blank',
      'sceneHeading',
    ]);
  });

  test('a boneyard can stand between a transition and a heading', () => {
    expect(getLineTypes('CUT TO:\n/* cut */\nINT. MILL')).toEqual([
      'transition',
      'boneyard',
      'sceneHeading',
    ]);
  });
});
