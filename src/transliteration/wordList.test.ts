import fc from 'fast-check';
import { buildNgramModel } from '../../scripts/wordLists/buildNgramModel';
import { buildWordGraph } from '../../scripts/wordLists/buildWordGraph';
import { advanceCursor, ROOT_NODE } from './ngramModel';
import { BOUNDARY_SYMBOL, encodeSymbols } from './symbols';
import {
  followArc,
  getFrequencyClass,
  NO_ARC,
  ROOT_ARC_INDEX,
  type WordGraph,
} from './wordGraph';
import { decodeWordList, encodeWordList } from './wordList';

const words = fc.stringMatching(/^[கசடத]{1,5}$/);
const SAMPLE_WORDS = Array(5).fill(['கடல்', 'கடை', 'மடல்', 'மலை']).flat();

function lookUpClass(graph: WordGraph, word: string) {
  let arcIndex = ROOT_ARC_INDEX;
  for (const symbol of encodeSymbols(word, 'ta')) {
    arcIndex = followArc(graph, arcIndex, symbol);
    if (arcIndex === NO_ARC) {
      return 0;
    }
  }
  return getFrequencyClass(graph, arcIndex);
}

test('the graph holds exactly its words and their frequency classes', () => {
  const entries = fc.array(fc.tuple(words, fc.integer({ min: 1, max: 15 })));
  fc.assert(
    fc.property(entries, fc.array(words), (pairs, otherWords) => {
      const classes = new Map(pairs);
      const graph = buildWordGraph(classes, 'ta');
      for (const word of [...classes.keys(), ...otherWords]) {
        expect(lookUpClass(graph, word)).toBe(classes.get(word) ?? 0);
      }
    }),
    { seed: 1 },
  );
});

test('the probabilities of the next symbol add up to 1', () => {
  const model = buildNgramModel(SAMPLE_WORDS, 'ta');
  const context = { ngramNode: ROOT_NODE, cost: 0 };
  for (const symbol of [BOUNDARY_SYMBOL, ...encodeSymbols('கட', 'ta')]) {
    advanceCursor(model, context, symbol, 0);
  }

  const probabilities = Array.from({ length: 128 }, (_, symbol) => {
    const cursor = { ...context };
    advanceCursor(model, cursor, symbol, 1);
    return Math.exp(-cursor.cost);
  });

  expect(probabilities.reduce((sum, value) => sum + value)).toBeCloseTo(1, 1);
});

test('a word list survives encoding', () => {
  const wordList = {
    graph: buildWordGraph(new Map([['கடல்', 3]]), 'ta'),
    model: buildNgramModel(SAMPLE_WORDS, 'ta'),
  };

  expect(decodeWordList(encodeWordList(wordList))).toEqual(wordList);
});
