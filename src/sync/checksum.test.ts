import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { toText } from '../storage/text/toText';
import { ChecksumCache } from './checksum';

const line = fc.constantFrom('', 'Rain.', '🎬 go', 'மழைக்காலம்', 'שלום');
const lines = fc.array(line, { maxLength: 3000, size: 'max' });

test('equals the CRC-32 of the text in UTF-8, before and after an edit', () => {
  fc.assert(
    fc.property(lines, line, fc.nat(), (content, insertion, position) => {
      const cache = new ChecksumCache();
      const text = toText(content.join('\n'));
      const { from } = text.line(1 + (position % text.lines));
      const edited = text.replace(from, from, toText(`${insertion}\n`));

      expect(cache.getChecksum(text)).toBe(crc32(text.toString()));
      expect(cache.getChecksum(edited)).toBe(crc32(edited.toString()));
    }),
    { seed: 1, numRuns: 30 },
  );
});
