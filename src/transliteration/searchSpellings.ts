import type { CompiledRules, Context, Step, Steps } from './compileRules';
import { advanceCursor, ROOT_NODE, type NgramCursor } from './ngramModel';
import { BOUNDARY_SYMBOL } from './symbols';
import {
  EVERYDAY_CLASS,
  followArc,
  getFrequencyClass,
  NO_ARC,
  ROOT_ARC_INDEX,
} from './wordGraph';
import type { WordList } from './wordList';

export interface ScoredWord {
  text: string;
  /** Lower is likelier. */
  cost: number;
}

/** A native spelling of the first letters of the Latin word. */
interface Hypothesis extends ScoredWord, NgramCursor {
  /** The part of `cost` that comes from the spelling rules. */
  ruleCost: number;
  context: Context;
  /** The last arc in the word graph, or `NO_ARC` when no listed word starts so. */
  arcIndex: number;
}

/** The hypotheses that have read the same number of Latin letters. */
interface Beam {
  hypotheses: Hypothesis[];
  costLimit: number;
}

const BEAM_WIDTH = 12;
/** A hypothesis that costs this much more than the best of its beam is dropped. */
const BEAM_MARGIN = 7;
const NGRAM_WEIGHT = 0.4;
const UNLISTED_COST = 3;
const FREQUENCY_CLASS_BONUS = 0.4;
// A word of everyday speech is scored by its spelling alone: it wins when the
// spelling is close, and does not displace a word that was spelled exactly.
const EVERYDAY_BONUS = 4;
const EVERYDAY_RULE_WEIGHT = 2;

function createBeam(): Beam {
  return { hypotheses: [], costLimit: Infinity };
}

function applyStep(
  { graph, model }: WordList,
  previous: Hypothesis,
  step: Step,
): Hypothesis {
  const next: Hypothesis = {
    text: previous.text + step.text,
    cost: previous.cost + step.cost,
    ruleCost: previous.ruleCost + step.cost,
    ngramNode: previous.ngramNode,
    context: step.nextContext,
    arcIndex: previous.arcIndex,
  };
  const { symbols } = step;
  for (let index = 0; index < symbols.length; index++) {
    advanceCursor(model, next, symbols[index], NGRAM_WEIGHT);
    if (next.arcIndex !== NO_ARC) {
      next.arcIndex = followArc(graph, next.arcIndex, symbols[index]);
      next.cost += next.arcIndex === NO_ARC ? UNLISTED_COST : 0;
    }
  }
  return next;
}

/** Adds to `target` each extension of `hypotheses` that is within its limit. */
function extendBeam(
  wordList: WordList,
  hypotheses: readonly Hypothesis[],
  steps: Steps,
  target: Beam,
): void {
  for (const hypothesis of hypotheses) {
    for (const step of steps[hypothesis.context]) {
      if (hypothesis.cost + step.cost >= target.costLimit) {
        break;
      }
      const next = applyStep(wordList, hypothesis, step);
      if (next.cost < target.costLimit) {
        target.hypotheses.push(next);
        target.costLimit = Math.min(target.costLimit, next.cost + BEAM_MARGIN);
      }
    }
  }
}

/** Returns the cheapest distinct hypotheses of `beam`, cheapest first. */
function pruneBeam({ hypotheses, costLimit }: Beam): Hypothesis[] {
  const sorted = hypotheses
    .filter(({ cost }) => cost < costLimit)
    .sort((a, b) => a.cost - b.cost);
  const keys = new Set<string>();
  const kept: Hypothesis[] = [];
  for (const hypothesis of sorted) {
    const key = hypothesis.text + hypothesis.context;
    if (!keys.has(key)) {
      keys.add(key);
      if (kept.push(hypothesis) === BEAM_WIDTH) {
        break;
      }
    }
  }
  return kept;
}

function scoreCompleteWord(
  { graph, model }: WordList,
  word: Hypothesis,
): ScoredWord {
  advanceCursor(model, word, BOUNDARY_SYMBOL, NGRAM_WEIGHT);
  if (word.arcIndex === NO_ARC) {
    return word;
  }
  const frequencyClass = getFrequencyClass(graph, word.arcIndex);
  if (frequencyClass === EVERYDAY_CLASS) {
    const cost = word.ruleCost * EVERYDAY_RULE_WEIGHT - EVERYDAY_BONUS;
    return { text: word.text, cost };
  }
  const listCost =
    frequencyClass === 0
      ? UNLISTED_COST
      : -frequencyClass * FREQUENCY_CLASS_BONUS;
  return { text: word.text, cost: word.cost + listCost };
}

/**
 * Returns native spellings of lower-case `latinWord`, unsorted and possibly
 * repeated. A beam search adds the costs of the rules, of the n-gram model and
 * of leaving the word list, and subtracts a bonus for common words.
 */
export function searchSpellings(
  latinWord: string,
  rules: CompiledRules,
  wordList: WordList,
): ScoredWord[] {
  const input = `^${latinWord}$`;
  const beams = Array.from({ length: input.length + 1 }, createBeam);
  const initial: Hypothesis = {
    text: '',
    cost: 0,
    ruleCost: 0,
    ngramNode: ROOT_NODE,
    context: 'start',
    arcIndex: ROOT_ARC_INDEX,
  };
  advanceCursor(wordList.model, initial, BOUNDARY_SYMBOL, 0);
  beams[0].hypotheses.push(initial);

  for (let start = 0; start < input.length; start++) {
    const hypotheses = pruneBeam(beams[start]);
    const maxEnd = Math.min(input.length, start + rules.maxLatinLength);
    for (let end = start + 1; end <= maxEnd; end++) {
      const steps = rules.stepsByLatin.get(input.slice(start, end));
      if (steps) {
        extendBeam(wordList, hypotheses, steps, beams[end]);
      }
    }
  }

  const words = createBeam();
  extendBeam(wordList, beams[input.length].hypotheses, rules.finalSteps, words);
  return words.hypotheses.map(word => scoreCompleteWord(wordList, word));
}
