export interface Anchor {
  oldIndex: number;
  newIndex: number;
}

function groupIndexesByLine(lines: string[]): Map<string, number[]> {
  const indexesByLine = new Map<string, number[]>();
  lines.forEach((line, index) => {
    const indexes = indexesByLine.get(line);
    if (indexes) {
      indexes.push(index);
    } else if (line !== '') {
      indexesByLine.set(line, [index]);
    }
  });
  return indexesByLine;
}

/** Returns the longest subsequence of `anchors` whose `newIndex` increases. */
function findIncreasingSubsequence(anchors: Anchor[]): Anchor[] {
  // `tails[n]` ends the best subsequence of length `n + 1` found so far.
  const tails: number[] = [];
  const predecessors = anchors.map((anchor, index) => {
    let low = 0;
    let high = tails.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (anchors[tails[middle]].newIndex < anchor.newIndex) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    tails[low] = index;
    return low === 0 ? -1 : tails[low - 1];
  });
  const subsequence: Anchor[] = [];
  let index = tails.at(-1) ?? -1;
  while (index !== -1) {
    subsequence.push(anchors[index]);
    index = predecessors[index];
  }
  return subsequence.reverse();
}

/**
 * Pairs the occurrences of each non-empty line that both texts contain equally
 * often, and returns the most pairs that are in the same order in both.
 */
export function findAnchors(oldLines: string[], newLines: string[]): Anchor[] {
  const newIndexesByLine = groupIndexesByLine(newLines);
  const anchors: Anchor[] = [];
  groupIndexesByLine(oldLines).forEach((oldIndexes, line) => {
    const newIndexes = newIndexesByLine.get(line);
    if (newIndexes?.length === oldIndexes.length) {
      oldIndexes.forEach((oldIndex, occurrence) =>
        anchors.push({ oldIndex, newIndex: newIndexes[occurrence] }),
      );
    }
  });
  anchors.sort((left, right) => left.oldIndex - right.oldIndex);
  return findIncreasingSubsequence(anchors);
}
