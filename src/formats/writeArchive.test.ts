import { strFromU8, unzipSync } from 'fflate';
import { writeArchive } from './writeArchive';

test('holds one Fountain file for each script, also with equal titles', async () => {
  const { bytes } = await writeArchive('Scripts', [
    { title: 'ஆலை', text: 'One.' },
    { title: 'ஆலை', text: 'Two.' },
  ]);

  const entries = Object.entries(unzipSync(bytes));

  expect(entries.map(([name, data]) => [name, strFromU8(data)])).toEqual([
    ['ஆலை.fountain', 'Title: ஆலை\n\nOne.\n'],
    ['ஆலை (2).fountain', 'Title: ஆலை\n\nTwo.\n'],
  ]);
});
