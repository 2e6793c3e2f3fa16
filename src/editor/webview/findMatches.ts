import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { getComparisonKey } from '../../text/comparison';
import type { SearchQuery, TextRange } from '../protocol';

const PRINTABLE_ASCII = /^[ -~]*$/;

function getSearchKey(text: string, isCaseSensitive: boolean): string {
  // A lower-case sigma depends on its neighbours, and a key must not.
  return isCaseSensitive
    ? text.normalize('NFC')
    : getComparisonKey(text).replaceAll('ς', 'σ');
}

/** Maps each grapheme boundary in the key of `line` to its offset in `line`. */
function mapBoundaries(
  line: string,
  isCaseSensitive: boolean,
): Map<number, number> {
  const offsets = new Map([[0, 0]]);
  let keyOffset = 0;
  for (const { segment, index } of graphemeSegments(line)) {
    keyOffset += getSearchKey(segment, isCaseSensitive).length;
    offsets.set(keyOffset, index + segment.length);
  }
  return offsets;
}

/**
 * Returns a function that finds `query` in one line. Canonically equivalent
 * spellings match, and a match never splits a grapheme.
 */
export function createLineMatcher({
  text,
  isCaseSensitive,
}: SearchQuery): (line: string) => TextRange[] {
  const queryKey = getSearchKey(text, isCaseSensitive);
  return line => {
    const lineKey = getSearchKey(line, isCaseSensitive);
    let index = queryKey === '' ? -1 : lineKey.indexOf(queryKey);
    if (index === -1) {
      return [];
    }
    const offsets = PRINTABLE_ASCII.test(line)
      ? null
      : mapBoundaries(line, isCaseSensitive);
    const matches: TextRange[] = [];
    while (index !== -1) {
      const end = index + queryKey.length;
      const from = offsets ? offsets.get(index) : index;
      const to = offsets ? offsets.get(end) : end;
      const isMatch = from !== undefined && to !== undefined;
      if (isMatch) {
        matches.push({ from, to });
      }
      index = lineKey.indexOf(queryKey, isMatch ? end : index + 1);
    }
    return matches;
  };
}
