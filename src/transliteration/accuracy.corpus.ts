import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the rank of each row's native word among its candidates, or -1. */
function rankCorpus(language: string): number[] {
  const rows = readFileSync(
    path.join(
      String(process.env.CORPUS_DIRECTORY),
      'transliteration',
      `${language}.csv`,
    ),
    'utf8',
  )
    .trim()
    .split(/\r?\n/)
    .map(row => row.split(','));
  const lines = execFileSync(
    'npm',
    ['run', '-s', 'transliterate:words', '--', language],
    {
      input: rows.map(([latin]) => latin).join('\n'),
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  ).split('\n');
  return rows.map(([, word], index) =>
    lines[index].split('\t').indexOf(word.normalize('NFC')),
  );
}

function getAccuracy(ranks: number[], candidateCount: number): number {
  const hits = ranks.filter(rank => rank >= 0 && rank < candidateCount);
  return (100 * hits.length) / ranks.length;
}

function formatAccuracy(ranks: number[]): string {
  return [1, 5].map(count => getAccuracy(ranks, count).toFixed(1)).join(' / ');
}

test.each([
  ['ta', 50, 65],
  ['te', 50, 65],
  ['kn', 50, 65],
  ['ml', 45, 60],
  ['hi', 35, 55],
])(
  '%s: top-1 accuracy is at least %d, top-5 at least %d',
  (language, top1, top5) => {
    const ranks = rankCorpus(language);
    // Rules and weights are developed on the first, third, … rows only.
    const heldOutRanks = ranks.filter((_, index) => index % 2 === 1);
    process.stdout.write(
      `${language}: all rows ${formatAccuracy(ranks)}, held-out rows ${formatAccuracy(heldOutRanks)}\n`,
    );

    expect(getAccuracy(ranks, 1)).toBeGreaterThanOrEqual(top1);
    expect(getAccuracy(ranks, 5)).toBeGreaterThanOrEqual(top5);
  },
);
