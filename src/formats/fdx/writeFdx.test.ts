import { exportText, importText, listParagraphs } from '../testing/conversion';

async function exportParagraphs(text: string) {
  return listParagraphs(await exportText(text, 'fdx'));
}

test('gives each element its paragraph type', async () => {
  const text = 'INT. MILL - DAY\n\nDust.\n\n@மீனா\n(softly)\nவா.\n\nCUT TO:';

  expect(await exportParagraphs(text)).toEqual([
    ['Scene Heading', 'INT. MILL - DAY'],
    ['Action', 'Dust.'],
    ['Character', 'மீனா'],
    ['Parenthetical', '(softly)'],
    ['Dialogue', 'வா.'],
    ['Transition', 'CUT TO:'],
  ]);
});

test('writes consecutive action as separate paragraphs', async () => {
  expect(await exportParagraphs('Rain starts.\n\nRain stops.')).toEqual([
    ['Action', 'Rain starts.'],
    ['Action', 'Rain stops.'],
  ]);
});

test('keeps XML syntax in the script as text', async () => {
  const text = 'Tom & Jo type </Text><b a="1">]]>.';

  expect(await exportParagraphs(text)).toEqual([['Action', text]]);
});

test('drops characters that XML cannot hold', async () => {
  expect(await exportParagraphs('A\u0001b\ud800c🎬.')).toEqual([
    ['Action', 'Abc🎬.'],
  ]);
});

test('leaves out the boneyard', async () => {
  expect(await exportParagraphs('One.\n\n/*\nTwo.\n*/')).toEqual([
    ['Action', 'One.'],
  ]);
});

test('writes a lyric as italic dialogue', async () => {
  expect(await exportText('ANU\n~La la', 'fdx')).toContain(
    '<Paragraph Type="Dialogue"><Text Style="Italic">La la</Text></Paragraph>',
  );
});

test('numbers scenes on request and keeps typed numbers', async () => {
  const xml = await exportText('INT. A\n\nINT. B #7B#', 'fdx', {
    includeSceneNumbers: true,
  });

  expect(xml.match(/Number="\w+"/g)).toEqual(['Number="1"', 'Number="7B"']);
});

test('leaves out the title page on request', async () => {
  const xml = await exportText('Title: Salt\n\nDust.', 'fdx');

  expect(xml).not.toContain('Salt');
});

test('writes only the title page of an empty script', async () => {
  const xml = await exportText('', 'fdx');

  expect(await importText('a.fdx', xml)).toBe('Title: The Mill');
});

test.each([
  ['dual dialogue', 'ANU\nNo.\n\nRAVI ^\n(loud)\nYes.\nNow.\n\nA door shuts.'],
  ['emphasis', 'A **bold**, *italic* and _underlined_ word.'],
  ['an outline', '# Act one\n\n= Setup.\n\nINT. MILL #4#\n\n= She waits.'],
  ['a note', 'Dust.\n[[Cut?]]'],
  ['a page break', 'One.\n\n===\n\n> END <'],
  ['a pause in dialogue', 'ANU\nOne.\n  \nTwo.'],
  ['a title page', 'Title: Salt\nAuthor: Nila\nDraft date: May\n\nDust.'],
])('%s survives an export and an import', async (_feature, text) => {
  const includeTitlePage = text.startsWith('Title');
  const xml = await exportText(text, 'fdx', { includeTitlePage });

  expect(await importText('a.fdx', xml)).toBe(text);
});
