import { exportText, importText, listElements } from '../testing/conversion';

const LONG_SENTENCE =
  'The carriage sleeps under a blue light while the plains slide past, and one pen keeps moving.';

test('indents each element as a screenplay does', async () => {
  const text = `Dust.\n\nint. mill - day\n\nNILA\n(softly)\n${LONG_SENTENCE}\n\nCUT TO:`;

  expect((await exportText(text, 'txt')).split('\n')).toEqual([
    'Dust.',
    '',
    '',
    'INT. MILL - DAY',
    '',
    '                    NILA',
    '              (softly)',
    '          The carriage sleeps under a blue',
    '          light while the plains slide past,',
    '          and one pen keeps moving.',
    '',
    '                                                 CUT TO:',
    '',
  ]);
});

test('sets dual dialogue side by side', async () => {
  expect(await exportText('ANU\nNo.\n\nRAVI ^\nYes.', 'txt')).toBe(
    '        ANU                            RAVI\n' +
      'No.                            Yes.\n',
  );
});

test('prints no marks, notes or outline', async () => {
  const text = '# Act\n\n= Plan.\n\n!**BANG** [[why?]]\n\n/* Old. */';

  expect(await exportText(text, 'txt')).toBe('BANG\n');
});

test('starts no row of Chinese with a full stop', async () => {
  const text = `${'雨'.repeat(30)}。`;

  expect(await exportText(text, 'txt')).toBe(`${text}\n`);
});

test('counts a column for each Tamil vowel sign beside its letter', async () => {
  const rows = (await exportText('மாலா '.repeat(13), 'txt')).split('\n');

  expect(rows).toEqual(['மாலா '.repeat(12).trim(), 'மாலா', '']);
});

test('wraps Chinese at two columns a character', async () => {
  expect(await exportText('雨'.repeat(40), 'txt')).toBe(
    `${'雨'.repeat(30)}\n${'雨'.repeat(10)}\n`,
  );
});

describe.each([false, true])('with scene numbers %s', includeSceneNumbers => {
  test.each([
    ['wrapped text', `${LONG_SENTENCE}\n\nNILA\n${LONG_SENTENCE}`],
    ['short lines', 'One.\nTwo.\n\nNILA\nOne.\n  \nTwo.\nThree.'],
    ['a parenthetical', `NILA (V.O.)\nGo.\n(${LONG_SENTENCE})\nNow.`],
    ['dual dialogue', `ANU\n${LONG_SENTENCE}\n\nRAVI ^\n(loud)\nYes.`],
    ['alignment', '> THE END <\n\n===\n\nNILA\nGo.\n\n>FADE OUT.'],
    ['Tamil', '.ஆலை - பகல்\n\nமழை பெய்கிறது.\n\n@மீனா\nவா.'],
    ['Chinese', `${'雨'.repeat(70)}\n\n@小明\n${'好'.repeat(40)}`],
  ])('imports its own export of %s', async (_feature, body) => {
    const text = `INT. MILL - DAY\n\n${body}`;
    const options = { includeTitlePage: true, includeSceneNumbers };
    const exported = await exportText(text, 'txt', options);

    expect(listElements(await importText('a.txt', exported))).toEqual(
      listElements(text),
    );
  });
});

test.each([
  'Title: Salt',
  'Title: Salt\nCredit: Written by\nAuthor: Nila\nContact: Chennai\n\nDust.',
])('imports the title page of its own export of %j', async text => {
  const exported = await exportText(text, 'txt', { includeTitlePage: true });

  expect(await importText('a.txt', exported)).toBe(text);
});

test('rejoins a speech that a page break split', async () => {
  const text = [
    '          INT. MILL - DAY',
    '',
    '                              NILA',
    '                    One.',
    '                              (MORE)',
    `\f${' '.repeat(68)}2.`,
    '',
    "                              NILA (CONT'D)",
    '                    Two.',
  ].join('\n');

  expect(await importText('a.txt', text)).toBe(
    'INT. MILL - DAY\n\nNILA\nOne.\nTwo.',
  );
});

test('takes text with no layout as Fountain', async () => {
  const text = 'INT. MILL\n\n\n*Dust* falls.\n\n@மீனா\nவா.\n';

  expect(await importText('a.txt', text)).toBe(text);
});
