import type { NgramModel } from './ngramModel';
import type { WordGraph } from './wordGraph';

export interface WordList {
  graph: WordGraph;
  model: NgramModel;
}

// The file is little-endian: the arc count and the n-gram count as 32-bit
// integers, then the arrays from the widest element type to the narrowest, so
// that each is aligned and can be used without parsing.
const HEADER_BYTE_COUNT = 8;

function getFileSize(arcCount: number, ngramCount: number): number {
  return HEADER_BYTE_COUNT + arcCount * 4 + ngramCount * 7 + 2;
}

function createViews(buffer: ArrayBuffer): WordList {
  const [arcCount, ngramCount] = new Uint32Array(buffer, 0, 2);
  const expectedSize = getFileSize(arcCount, ngramCount);
  if (buffer.byteLength !== expectedSize) {
    throw new Error(
      `Word list has ${buffer.byteLength} bytes; its header requires ${expectedSize}`,
    );
  }
  const getEnd = (view: ArrayBufferView) => view.byteOffset + view.byteLength;
  const graph = new Uint32Array(buffer, HEADER_BYTE_COUNT, arcCount);
  const firstChildren = new Uint16Array(buffer, getEnd(graph), ngramCount + 1);
  const suffixNodes = new Uint16Array(
    buffer,
    getEnd(firstChildren),
    ngramCount,
  );
  const symbols = new Uint8Array(buffer, getEnd(suffixNodes), ngramCount);
  const costs = new Uint8Array(buffer, getEnd(symbols), ngramCount);
  const backoffCosts = new Uint8Array(buffer, getEnd(costs), ngramCount);
  return {
    graph,
    model: { firstChildren, suffixNodes, symbols, costs, backoffCosts },
  };
}

export function decodeWordList(bytes: Uint8Array): WordList {
  // The copy starts at offset 0 of its own buffer, which aligns the views.
  return createViews(new Uint8Array(bytes).buffer);
}

export function encodeWordList({ graph, model }: WordList): Uint8Array {
  const buffer = new ArrayBuffer(
    getFileSize(graph.length, model.symbols.length),
  );
  new Uint32Array(buffer, 0, 2).set([graph.length, model.symbols.length]);
  const views = createViews(buffer);
  views.graph.set(graph);
  views.model.firstChildren.set(model.firstChildren);
  views.model.suffixNodes.set(model.suffixNodes);
  views.model.symbols.set(model.symbols);
  views.model.costs.set(model.costs);
  views.model.backoffCosts.set(model.backoffCosts);
  return new Uint8Array(buffer);
}
