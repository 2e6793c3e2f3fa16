/** Returns the single replacement that turns `previous` into `next`. */
export function findReplacement(
  previous: string,
  next: string,
): { from: number; to: number; insert: string } {
  const sharedLength = Math.min(previous.length, next.length);
  let from = 0;
  while (from < sharedLength && previous[from] === next[from]) {
    from += 1;
  }
  let suffixLength = 0;
  while (
    suffixLength < sharedLength - from &&
    previous[previous.length - 1 - suffixLength] ===
      next[next.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  return {
    from,
    to: previous.length - suffixLength,
    insert: next.slice(from, next.length - suffixLength),
  };
}
