import { toText } from '../../storage/text/toText';
import { compareVersions, markChangedWords } from './compareVersions';

const SCRIPT = 'INT. MILL - DAY\n\nDust.\n\nEXT. ROAD - DAY\n\nNILA\nGo now.';

test('equal texts have no rows', () => {
  expect(compareVersions(SCRIPT, toText(SCRIPT)).rows).toEqual([]);
});

test('a change is shown under its scene, with its context', () => {
  const { rows } = compareVersions(
    SCRIPT,
    toText(SCRIPT.replace('now', 'home')),
  );
  expect(rows).toEqual([
    { kind: 'scene', title: 'EXT. ROAD - DAY' },
    { kind: 'unchanged', text: 'NILA' },
    { kind: 'removed', text: 'Go now.', counterpart: 'Go home.' },
    { kind: 'added', text: 'Go home.', counterpart: 'Go now.' },
  ]);
});

test('added and removed lines are counted', () => {
  expect(compareVersions('a\nb', toText('a\nc\nd'))).toMatchObject({
    removedLineCount: 1,
    addedLineCount: 2,
  });
});

test('a changed Tamil word is marked whole', () => {
  expect(markChangedWords('நான் வருவேன்', 'நான் வந்தேன்')).toEqual([
    { text: 'நான் ', isChanged: false },
    { text: 'வருவேன்', isChanged: true },
  ]);
});
