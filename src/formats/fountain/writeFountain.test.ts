import { exportText } from '../testing/conversion';

test('keeps the source as typed, with notes and boneyard', async () => {
  const text =
    'Title: Salt\n\n# Act\n\nINT. MILL #2#\n\n\n*Dust.* [[why?]]\n\n/* Old. */\n';

  expect(await exportText(text, 'fountain', { includeTitlePage: true })).toBe(
    text,
  );
});

test('adds a title page to a script that has none', async () => {
  expect(
    await exportText('Dust.', 'fountain', { includeTitlePage: true }),
  ).toBe('Title: The Mill\n\nDust.\n');
});

test('leaves out the title page on request', async () => {
  expect(await exportText('Title: Salt\n\nDust.', 'fountain')).toBe('Dust.\n');
});

test('writes only the title page of an empty script', async () => {
  expect(await exportText('', 'fountain')).toBe('Title: The Mill\n');
});

test.each([
  ['a heading with text under it', 'INT. A\nDust.', 'INT. A\n\nDust.'],
  ['a cue under a section', '# Act\nANU\nNo.', '# Act\n\nANU\nNo.'],
  ['caseless action', 'वह रुकती है।\nबारिश।', '!वह रुकती है।\nबारिश।'],
  ['action ending in TO:', 'Dust.\n\nGO TO:  ', 'Dust.\n\n!GO TO:  '],
  ['a non-ASCII cue', 'ZOË\nHi.', '@ZOË\nHi.'],
  ['a first line with a colon', 'FADE IN:\n\nDust.', '!FADE IN:\n\nDust.'],
])('makes %s unambiguous for other tools', async (_case, text, expected) => {
  expect(await exportText(text, 'fountain')).toBe(`${expected}\n`);
});
