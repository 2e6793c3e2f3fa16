import { graphemeSegments } from 'unicode-segmenter/grapheme';

export { countGraphemes } from 'unicode-segmenter/grapheme';

/** Returns the first `maxCount` user-perceived characters of `text`. */
export function truncateGraphemes(text: string, maxCount: number): string {
  let count = 0;
  for (const { index } of graphemeSegments(text)) {
    if (count === maxCount) {
      return text.slice(0, index);
    }
    count += 1;
  }
  return text;
}
