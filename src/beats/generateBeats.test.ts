import { generateScript } from '../../dev/generateScript';
import { type Beat, beatSchema } from './beat';
import { getCardRect, groupIntoColumns } from './cardLayout';
import { generateBeats } from './generateBeats';
import { isOverlapping } from './geometry';
import { createBeat, indexHeadings } from './testing/fixtures';

const SCRIPT = [
  '# One',
  'INT. CAR - DAY',
  '= They argue.',
  '# Two',
  '## Night',
  'INT. CAR - DAY',
].join('\n\n');

function generateFrom(text: string, beats: Beat[] = []) {
  return generateBeats(indexHeadings(text), beats);
}

test('each act heads a column of its chapters and scenes', () => {
  const columns = groupIntoColumns(generateFrom(SCRIPT).addedBeats);

  expect(columns.map(column => column.map(beat => beat.kind))).toEqual([
    ['act', 'scene'],
    ['act', 'chapter', 'scene'],
  ]);
});

test('a synopsis becomes the note', () => {
  expect(generateFrom(SCRIPT).addedBeats[1].note).toBe('They argue.');
});

test('a long synopsis is cut between graphemes', () => {
  const [beat] = generateFrom(`# One\n\n= அ${'கா'.repeat(20_000)}`).addedBeats;

  expect(beat.note).toMatch(/^அ(?:கா)+$/);
});

test('a second run adds nothing', () => {
  const { addedBeats } = generateFrom(SCRIPT);

  expect(generateFrom(SCRIPT, addedBeats).addedBeats).toEqual([]);
});

test('an unlinked card with the title of a heading is linked, not repeated', () => {
  const beat = createBeat({ kind: 'act', title: 'One' });

  expect(generateFrom('# One', [beat])).toEqual({
    addedBeats: [],
    linkedBeats: [{ ...beat, sceneAnchor: 'One' }],
  });
});

test('a generated card that was linked elsewhere is not overwritten', () => {
  const [beat] = generateFrom('# One').addedBeats;

  const { addedBeats } = generateFrom('# One', [
    { ...beat, sceneAnchor: 'Two' },
  ]);

  expect(addedBeats[0].id).not.toBe(beat.id);
});

test('a long heading and synopsis give a valid card', () => {
  const text = `.${'கோ'.repeat(400)}\n\n= ${'🎬'.repeat(6_000)}`;

  const [beat] = generateFrom(text).addedBeats;

  expect(beatSchema.safeParse(beat).success).toBe(true);
});

test('no new card covers another card', () => {
  const existing = createBeat({ x: 100, y: 60 });
  const { addedBeats } = generateFrom(generateScript({ pageCount: 60 }), [
    existing,
  ]);
  const rects = [existing, ...addedBeats].map(getCardRect);

  const coveredRects = rects.filter(rect =>
    rects.some(other => other !== rect && isOverlapping(rect, other)),
  );

  expect(addedBeats.length).toBeGreaterThan(20);
  expect(coveredRects).toEqual([]);
});
