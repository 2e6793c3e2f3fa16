import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { shareFile } from './shareFile';

function createFile(name: string) {
  return { name, mimeType: 'text/plain', bytes: Uint8Array.of(65) };
}

function createPlatform() {
  return { files: createMemoryFiles(), share: { shareFile: jest.fn() } };
}

test('shares the file from the cache under its own name', async () => {
  const platform = createPlatform();
  const path = `${platform.files.cacheDirectory}/exports/ஆலை.txt`;

  await shareFile(platform, createFile('ஆலை.txt'));

  expect(platform.share.shareFile).toHaveBeenCalledWith({
    path,
    mimeType: 'text/plain',
  });
  expect(await platform.files.readText(path)).toBe('A');
});

test('keeps only the latest export', async () => {
  const platform = createPlatform();
  const { files } = platform;

  await shareFile(platform, createFile('first.txt'));
  await shareFile(platform, createFile('second.txt'));

  const entries = await files.listDirectory(`${files.cacheDirectory}/exports`);
  expect(entries.map(entry => entry.name)).toEqual(['second.txt']);
});
