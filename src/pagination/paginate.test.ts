import { FountainDocument } from '../fountain';
import { paginate } from './paginate';
import { TaskSlicer } from './task';
import { layOut, testFonts } from './testing/layOut';

it('can stop early in a script of nothing but dialogue', async () => {
  const onPage = jest.fn();

  await paginate({
    document: FountainDocument.parse('ANU\nNo.\n\nRAVI\nYes.\n\n'.repeat(100)),
    paperSize: 'letter',
    fonts: testFonts,
    slicer: new TaskSlicer(),
    onPage,
    shouldStop: () => onPage.mock.calls.length > 0,
  });

  expect(onPage).toHaveBeenCalledTimes(1);
});

it('keeps every pair of dual dialogue side by side', async () => {
  const { pages } = await layOut('ANU\nNo.\n\nRAVI ^\nYes.\n\n'.repeat(15));
  const cues = pages[0].lines.filter(line => line.kind === 'character');

  expect(new Set(cues.map(cue => cue.y)).size).toBe(15);
});
