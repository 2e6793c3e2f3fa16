/* eslint-disable no-bitwise -- One 32-bit integer per arc keeps the five lists under 8 MB. */

/**
 * A word list as a minimal acyclic automaton that is searched in place. A node
 * is a run of arcs in ascending symbol order, identified by its first index.
 */
export type WordGraph = Uint32Array;

export interface Arc {
  symbol: number;
  isLast: boolean;
  /** 0 when no word ends at this arc; otherwise higher for commoner words. */
  frequencyClass: number;
  targetNode: number;
}

/** The highest frequency class, reserved for words of everyday speech. */
export const EVERYDAY_CLASS = 15;
/** Index 0 holds a padding arc that no symbol matches: the node without arcs. */
export const EMPTY_NODE = 0;
/** The arc at this index leads to the root node. */
export const ROOT_ARC_INDEX = 1;
export const NO_ARC = -1;

// Bits 0-6: symbol. Bit 7: isLast. Bits 8-11: frequencyClass. Bits 12-31: targetNode.
const SYMBOL_MASK = 0x7f;
const IS_LAST_MASK = 0x80;
const FREQUENCY_SHIFT = 8;
const FREQUENCY_MASK = 0xf;
const TARGET_SHIFT = 12;

export function packArc(arc: Arc): number {
  return (
    arc.symbol |
    (arc.isLast ? IS_LAST_MASK : 0) |
    (arc.frequencyClass << FREQUENCY_SHIFT) |
    (arc.targetNode << TARGET_SHIFT)
  );
}

/** Returns the index of the arc for `symbol` after `arcIndex`, or `NO_ARC`. */
export function followArc(
  graph: WordGraph,
  arcIndex: number,
  symbol: number,
): number {
  for (let index = graph[arcIndex] >>> TARGET_SHIFT; ; index++) {
    const arc = graph[index];
    const arcSymbol = arc & SYMBOL_MASK;
    if (arcSymbol === symbol) {
      return index;
    }
    if (arcSymbol > symbol || arc & IS_LAST_MASK) {
      return NO_ARC;
    }
  }
}

export function getFrequencyClass(graph: WordGraph, arcIndex: number): number {
  return (graph[arcIndex] >>> FREQUENCY_SHIFT) & FREQUENCY_MASK;
}
