import {
  createFdx,
  createParagraphXml as paragraph,
  importFile,
  importText,
  listElements,
} from '../testing/conversion';

function importContent(content: string, afterContent?: string) {
  return importText('script.fdx', createFdx(content, afterContent));
}

function createTitlePageXml(rows: string[][]) {
  const paragraphs = rows.map(([alignment, text]) =>
    paragraph('General', text, `Alignment="${alignment}"`),
  );
  return `<TitlePage><Content>${paragraphs.join('')}</Content></TitlePage>`;
}

const EMPTY_ROW = ['Left', ''];

test('reads each standard paragraph type', async () => {
  const content =
    paragraph('Scene Heading', 'INT. MILL - DAY') +
    paragraph('Action', 'Dust falls.') +
    paragraph('Character', 'NILA') +
    paragraph('Parenthetical', '(softly)') +
    paragraph('Dialogue', 'Go.') +
    paragraph('Transition', 'CUT TO:');

  expect(await importContent(content)).toBe(
    'INT. MILL - DAY\n\nDust falls.\n\nNILA\n(softly)\nGo.\n\nCUT TO:',
  );
});

test('marks the second cue of dual dialogue', async () => {
  const speeches =
    paragraph('Character', 'ANU') +
    paragraph('Dialogue', 'No.') +
    paragraph('Character', 'RAVI') +
    paragraph('Dialogue', 'Yes.');
  const content = `<Paragraph><DualDialogue>${speeches}</DualDialogue></Paragraph>`;

  expect(await importContent(content)).toBe('ANU\nNo.\n\nRAVI ^\nYes.');
});

test.each([
  ['Action', 'INT. NOT A HEADING', 'action'],
  ['Action', 'BANG\nA door shuts.', 'action'],
  ['Action', 'Title: not a title page', 'action'],
  ['Action', '2 * 3 * 4 [[five]] /* six */ _seven_', 'action'],
  ['Scene Heading', 'ஆலை - பகல்', 'sceneHeading'],
  ['Transition', 'FADE OUT.', 'transition'],
  ['Character', 'மீனா', 'character'],
  ['Shot', 'CLOSE ON THE KEY', 'action'],
  ['constructor', 'An unknown type.', 'action'],
  ['Dialogue', 'No cue comes first.', 'action'],
  ['Singing', 'La la la', 'lyric'],
])('reads %s %j as %s', async (type, text, expectedType) => {
  const imported = await importContent(paragraph(type, text));

  expect(listElements(imported)).toEqual([[expectedType, text]]);
});

test('joins runs untrimmed and keeps their styles', async () => {
  const content =
    '<Paragraph Type="Action"><Text>It is </Text><Text Style="Bold+Italic">very </Text><Text Style="">late.</Text></Paragraph>';

  expect(await importContent(content)).toBe('It is ***very*** late.');
});

test('capitalises the types that the file shows in capitals', async () => {
  const settings =
    '<ElementSettings Type="Character"><FontSpec Style="AllCaps"/></ElementSettings>';
  const content = paragraph('Character', 'niLA') + paragraph('Dialogue', 'Go.');

  expect(await importContent(content, settings)).toBe('NILA\nGo.');
});

test('keeps scene numbers, centring and page breaks', async () => {
  const content =
    paragraph('Scene Heading', 'INT. MILL', 'Number="12A"') +
    paragraph('Action', 'END', 'Alignment="Center" StartsNewPage="Yes"');

  expect(await importContent(content)).toBe(
    'INT. MILL #12A#\n\n===\n\n> END <',
  );
});

test('keeps sections and synopses', async () => {
  const content =
    paragraph('Outline 2', 'Arrival') +
    '<Paragraph Type="Scene Heading"><SceneProperties><Summary><Paragraph><Text>She waits.</Text></Paragraph></Summary></SceneProperties><Text>INT. MILL</Text></Paragraph>';

  expect(await importContent(content)).toBe(
    '## Arrival\n\nINT. MILL\n\n= She waits.',
  );
});

test('keeps notes inside and outside paragraphs', async () => {
  const createNote = (text: string) =>
    `<ScriptNote><Paragraph><Text>${text}</Text></Paragraph></ScriptNote>`;
  const imported = await importContent(
    `<Paragraph Type="Action">${createNote('Cut?')}<Text>Dust.</Text></Paragraph>`,
    `<ScriptNotes>${createNote('Ask Ravi.')}</ScriptNotes>`,
  );

  expect(imported).toBe('Dust.\n[[Cut?]]\n\n[[Ask Ravi.]]');
});

test('infers title page fields from their positions', async () => {
  const titlePage = createTitlePageXml([
    ['Center', 'The Mill'],
    EMPTY_ROW,
    ['Center', 'Written by'],
    EMPTY_ROW,
    ['Center', 'Nila'],
    ['Right', 'Second draft'],
    ['Left', 'nila@example.com'],
  ]);

  expect(await importFile('a.fdx', createFdx('', titlePage))).toEqual({
    title: 'The Mill',
    text: 'Title: The Mill\nCredit: Written by\nAuthor: Nila\nDraft date: Second draft\nContact: nila@example.com',
  });
});

test('keeps a second title page as a note', async () => {
  const titlePage = createTitlePageXml([
    ['Center', 'The Mill'],
    ...Array(60).fill(EMPTY_ROW),
    ['Center', 'For Amma.'],
  ]);

  expect(await importContent('', titlePage)).toBe(
    'Title: The Mill\n\n[[For Amma.]]',
  );
});
