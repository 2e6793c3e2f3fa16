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

/** Returns the leading whole graphemes of `text` within `maxLength` code points. */
export function truncateToLength(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  let length = 0;
  for (const { index, segment } of graphemeSegments(text)) {
    length += [...segment].length;
    if (length > maxLength) {
      return text.slice(0, index);
    }
  }
  return text;
}
