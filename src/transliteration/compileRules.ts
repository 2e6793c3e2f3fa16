import type { LanguageCode } from './languages';
import { HINDI_RULES } from './rules/hindi';
import { MALAYALAM_RULES } from './rules/malayalam';
import { TAMIL_RULES } from './rules/tamil';
import { TELUGU_KANNADA_RULES } from './rules/teluguKannada';
import type { LanguageRules } from './rules/types';
import { decodeSymbols } from './symbols';

/** What the text so far ends in. A consonant still has its vowel to come. */
export type Context = 'start' | 'consonant' | 'vowel';

/** One way to extend a word in a given context. */
export interface Step {
  symbols: readonly number[];
  text: string;
  cost: number;
  nextContext: Context;
}

/** The steps of each context, cheapest first. */
export type Steps = Record<Context, readonly Step[]>;

export interface CompiledRules {
  stepsByLatin: ReadonlyMap<string, Steps>;
  finalSteps: Steps;
  maxLatinLength: number;
}

type Spelling = Omit<Step, 'text'>;

const RULES: Record<LanguageCode, LanguageRules> = {
  ta: TAMIL_RULES,
  te: TELUGU_KANNADA_RULES,
  kn: TELUGU_KANNADA_RULES,
  ml: MALAYALAM_RULES,
  hi: HINDI_RULES,
};

const BLOCK_SIZE = 0x80;
const AYTHAM = 0x03;
const LETTER_A = 0x05;
const LETTER_AU = 0x14;
const LETTER_YA = 0x2f;
const LETTER_VA = 0x35;
const LETTER_HA = 0x39;
const NUKTA = 0x3c;
const SIGN_AU = 0x4c;
const VIRAMA = 0x4d;
const MALAYALAM_SIGN_AU = 0x57;
/** The costs of a glide that is written between two vowels but not typed. */
const Y_GLIDE_COST = 2.5;
const V_GLIDE_COST = 5;

const isVowel = (symbol: number) => symbol >= LETTER_A && symbol <= LETTER_AU;
const isConsonant = (symbol: number) =>
  (symbol > LETTER_AU && symbol <= LETTER_HA) || symbol === NUKTA;
/** Candrabindu, anusvara and visarga, which follow a vowel. */
const isModifier = (symbol: number) => symbol < LETTER_A;

/** Returns the sign that writes `vowel` after a consonant: none for "a". */
function getVowelSigns(vowel: number, language: LanguageCode): number[] {
  if (vowel === LETTER_A) {
    return [];
  }
  return vowel === LETTER_AU && language === 'ml'
    ? [MALAYALAM_SIGN_AU]
    : [vowel + SIGN_AU - LETTER_AU];
}

/** Returns the ways to write `reading` after text that ends in `context`. */
function spellReading(
  reading: readonly number[],
  context: Context,
  language: LanguageCode,
): Spelling[] {
  if (reading.length === 0) {
    return [{ symbols: [], cost: 0, nextContext: context }];
  }
  const [first, ...rest] = reading;
  const nextContext = isConsonant(reading[reading.length - 1])
    ? 'consonant'
    : 'vowel';
  const spell = (symbols: readonly number[], cost = 0): Spelling => ({
    symbols,
    cost,
    nextContext,
  });

  if (isVowel(first)) {
    const signs = [...getVowelSigns(first, language), ...rest];
    return {
      start: [spell(reading)],
      consonant: [spell(signs)],
      vowel: [
        spell(reading),
        spell([LETTER_YA, ...signs], Y_GLIDE_COST),
        spell([LETTER_VA, ...signs], V_GLIDE_COST),
      ],
    }[context];
  }
  if (first === VIRAMA) {
    return context === 'consonant' ? [spell(reading)] : [];
  }
  if (isModifier(first) && !(first === AYTHAM && language === 'ta')) {
    return context === 'vowel' ? [spell(reading)] : [];
  }
  return context === 'consonant'
    ? [
        spell([VIRAMA, ...reading]),
        spell(reading, RULES[language].medialSchwaCost),
      ]
    : [spell(reading)];
}

/** Returns the cost of each reading of each Latin key. */
function mergeTables(rules: LanguageRules): Map<string, Map<string, number>> {
  const merged = new Map([
    ['^', new Map([['-', 0]])],
    ['$', new Map([['-', 0]])],
  ]);
  for (const [latin, readings] of rules.tables.flatMap(Object.entries)) {
    const costs = merged.get(latin) ?? new Map<string, number>();
    for (const reading of readings.split(' ')) {
      const [text, cost = '0'] = reading.split(':');
      costs.set(text, Number(cost));
    }
    merged.set(latin, costs);
  }
  return merged;
}

function parseReading(text: string): number[] {
  return text === '-'
    ? []
    : Array.from(
        text.normalize('NFC'),
        character => character.charCodeAt(0) % BLOCK_SIZE,
      );
}

export function compileRules(language: LanguageCode): CompiledRules {
  const rules = RULES[language];
  const createSteps = (spell: (context: Context) => Spelling[]): Steps => {
    const createList = (context: Context) =>
      spell(context)
        .map(({ symbols, cost, nextContext }) => ({
          symbols,
          text: decodeSymbols(symbols, language),
          cost,
          nextContext,
        }))
        .sort((a, b) => a.cost - b.cost);
    return {
      start: createList('start'),
      consonant: createList('consonant'),
      vowel: createList('vowel'),
    };
  };

  const stepsByLatin = new Map<string, Steps>();
  for (const [latin, costs] of mergeTables(rules)) {
    const steps = createSteps(context =>
      [...costs].flatMap(([text, cost]) =>
        spellReading(parseReading(text), context, language).map(spelling => ({
          ...spelling,
          cost: spelling.cost + cost,
        })),
      ),
    );
    stepsByLatin.set(latin, steps);
  }

  const finalSpellings: Record<Context, Spelling[]> = {
    start: [],
    consonant: [
      { symbols: [VIRAMA], cost: rules.finalViramaCost, nextContext: 'vowel' },
      { symbols: [], cost: rules.finalSchwaCost, nextContext: 'vowel' },
    ],
    vowel: [{ symbols: [], cost: 0, nextContext: 'vowel' }],
  };
  return {
    stepsByLatin,
    finalSteps: createSteps(context => finalSpellings[context]),
    maxLatinLength: Math.max(
      ...[...stepsByLatin.keys()].map(key => key.length),
    ),
  };
}
