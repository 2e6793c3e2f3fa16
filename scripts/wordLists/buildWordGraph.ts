import type { LanguageCode } from '../../src/transliteration/languages';
import { encodeSymbols } from '../../src/transliteration/symbols';
import {
  EMPTY_NODE,
  ROOT_ARC_INDEX,
  packArc,
  type WordGraph,
} from '../../src/transliteration/wordGraph';

/** Builds the minimal automaton of `frequencyClasses`, which is keyed by word. */
export function buildWordGraph(
  frequencyClasses: ReadonlyMap<string, number>,
  language: LanguageCode,
): WordGraph {
  const packPointer = (targetNode: number) =>
    packArc({ symbol: 0, isLast: true, frequencyClass: 0, targetNode });
  const arcs = [packPointer(EMPTY_NODE), packPointer(EMPTY_NODE)];
  const nodesByContent = new Map<string, number>([['', EMPTY_NODE]]);

  /** Adds the node for sorted `words`, which share their first `depth` characters. */
  function addNode(words: readonly string[], depth: number): number {
    const groups = new Map<string, string[]>();
    for (const word of words.filter(({ length }) => length > depth)) {
      const group = groups.get(word[depth]) ?? [];
      group.push(word);
      groups.set(word[depth], group);
    }
    const nodeArcs = [...groups].map(([character, group], index) =>
      packArc({
        symbol: encodeSymbols(character, language)[0],
        isLast: index === groups.size - 1,
        frequencyClass: frequencyClasses.get(group[0].slice(0, depth + 1)) ?? 0,
        targetNode: addNode(group, depth + 1),
      }),
    );
    const content = nodeArcs.join();
    const existingNode = nodesByContent.get(content);
    if (existingNode !== undefined) {
      return existingNode;
    }
    const node = arcs.length;
    nodesByContent.set(content, node);
    arcs.push(...nodeArcs);
    return node;
  }

  arcs[ROOT_ARC_INDEX] = packPointer(
    addNode([...frequencyClasses.keys()].sort(), 0),
  );
  return Uint32Array.from(arcs);
}
