import type { LanguageCode } from '../../src/transliteration/languages';
import {
  COST_UNIT,
  type NgramModel,
} from '../../src/transliteration/ngramModel';
import {
  BOUNDARY_SYMBOL,
  decodeSymbols,
  encodeSymbols,
} from '../../src/transliteration/symbols';

const MAX_ORDER = 6;
/** Node indices, and the index after the last node, are 16-bit integers. */
const MAX_NGRAM_COUNT = 0xffff;
const MIN_OCCURRENCE_COUNT = 2;
const DISCOUNT = 0.9;

/** Counts the n-grams of `words`, leaving out the rare ones. */
function countNgrams(words: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (let order = 1; order <= MAX_ORDER; order++) {
    const orderCounts = new Map<string, number>();
    for (const word of words) {
      // The opening boundary is a context only, never a predicted symbol.
      for (let end = Math.max(order, 2); end <= word.length; end++) {
        const ngram = word.slice(end - order, end);
        orderCounts.set(ngram, (orderCounts.get(ngram) ?? 0) + 1);
      }
    }
    for (const [ngram, count] of orderCounts) {
      if (count >= MIN_OCCURRENCE_COUNT) {
        counts.set(ngram, count);
      }
    }
  }
  return counts;
}

/**
 * Returns the commonest n-grams in breadth-first order. An n-gram is at most as
 * common as its prefix and its suffix, so the result contains both.
 */
function selectNgrams(counts: ReadonlyMap<string, number>): string[] {
  return [...counts]
    .sort(([a, countA], [b, countB]) => countB - countA || a.length - b.length)
    .slice(0, MAX_NGRAM_COUNT)
    .map(([ngram]) => ngram)
    .sort((a, b) => a.length - b.length || (a < b ? -1 : 1));
}

function quantizeCost(probability: number): number {
  return Math.min(0xff, Math.round(-Math.log(probability) / COST_UNIT));
}

/** Estimates a model of `words` by interpolated absolute discounting. */
export function buildNgramModel(
  words: readonly string[],
  language: LanguageCode,
): NgramModel {
  const boundary = decodeSymbols([BOUNDARY_SYMBOL], language);
  const counts = countNgrams(words.map(word => boundary + word + boundary));
  counts.set(
    '',
    words.reduce((sum, word) => sum + word.length + 1, 0),
  );
  const ngrams = selectNgrams(counts);
  const nodes = new Map(ngrams.map((ngram, node) => [ngram, node]));
  const getNode = (ngram: string) => nodes.get(ngram) ?? 0;
  const parents = ngrams.map(ngram => getNode(ngram.slice(0, -1)));
  const suffixNodes = ngrams.map(ngram => getNode(ngram.slice(1)));
  const nodeCounts = ngrams.map(ngram => counts.get(ngram) ?? 0);

  const getDiscountedShare = (node: number) =>
    (nodeCounts[node] - DISCOUNT) / nodeCounts[parents[node]];
  const backoffWeights = ngrams.map(() => 1);
  const childCounts = ngrams.map(() => 0);
  for (let node = 1; node < ngrams.length; node++) {
    backoffWeights[parents[node]] -= getDiscountedShare(node);
    childCounts[parents[node]] += 1;
  }

  const probabilities = [1 / childCounts[0]];
  for (let node = 1; node < ngrams.length; node++) {
    probabilities[node] =
      getDiscountedShare(node) +
      backoffWeights[parents[node]] * probabilities[suffixNodes[node]];
  }

  const firstChildren = [1];
  childCounts.forEach((count, node) =>
    firstChildren.push(firstChildren[node] + count),
  );

  return {
    symbols: Uint8Array.from(
      ngrams,
      ngram => encodeSymbols(ngram.slice(-1) || boundary, language)[0],
    ),
    costs: Uint8Array.from(probabilities, quantizeCost),
    backoffCosts: Uint8Array.from(backoffWeights, quantizeCost),
    firstChildren: Uint16Array.from(firstChildren),
    suffixNodes: Uint16Array.from(suffixNodes),
  };
}
