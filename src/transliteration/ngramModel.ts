/**
 * A character n-gram model with backoff, as a trie in breadth-first order.
 * Each array has one entry per n-gram; node 0 is the empty n-gram.
 */
export interface NgramModel {
  /** The last symbol of the n-gram. Siblings are in ascending order. */
  symbols: Uint8Array;
  /** −ln P(last symbol | earlier symbols), in units of `COST_UNIT`. */
  costs: Uint8Array;
  /** The cost of continuing from `suffixNodes[node]`, in the same units. */
  backoffCosts: Uint8Array;
  /** The children of `node` are `firstChildren[node]` to `firstChildren[node + 1] - 1`. */
  firstChildren: Uint16Array;
  /** The n-gram without its first symbol. */
  suffixNodes: Uint16Array;
}

export const COST_UNIT = 0.1;
export const ROOT_NODE = 0;

/** A position in the model and the cost of reaching it. */
export interface NgramCursor {
  ngramNode: number;
  cost: number;
}

/**
 * Moves `cursor` over `symbol` and adds the symbol's cost, multiplied by
 * `weight`. The cost becomes infinite when the language has no such symbol.
 */
export function advanceCursor(
  model: NgramModel,
  cursor: NgramCursor,
  symbol: number,
  weight: number,
): void {
  const { symbols, firstChildren } = model;
  let node = cursor.ngramNode;
  let backoffCost = 0;
  for (;;) {
    let low = firstChildren[node];
    let high = firstChildren[node + 1] - 1;
    while (low <= high) {
      // eslint-disable-next-line no-bitwise -- Math.floor is a native call on Hermes.
      const middle = (low + high) >> 1;
      const middleSymbol = symbols[middle];
      if (middleSymbol === symbol) {
        cursor.ngramNode = middle;
        cursor.cost += (backoffCost + model.costs[middle]) * COST_UNIT * weight;
        return;
      }
      if (middleSymbol < symbol) {
        low = middle + 1;
      } else {
        high = middle - 1;
      }
    }
    if (node === ROOT_NODE) {
      cursor.cost = Infinity;
      return;
    }
    backoffCost += model.backoffCosts[node];
    node = model.suffixNodes[node];
  }
}
