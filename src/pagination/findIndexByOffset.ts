/**
 * Returns the index of the last item whose offset is at most `offset`, or 0.
 * `items` must be in the order of their offsets.
 */
export function findIndexByOffset(
  items: readonly { offset: number }[],
  offset: number,
): number {
  let low = 0;
  let high = items.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (items[middle].offset <= offset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
