import { vocabularies } from './scriptVocabulary';

export interface ScriptOptions {
  /** The approximate length, in US Letter pages. */
  pageCount: number;
  language?: keyof typeof vocabularies;
  seed?: number;
}

const SCENES_PER_SECTION = 15;
const RANDOM_MODULUS = 2_147_483_647;
const RANDOM_MULTIPLIER = 48_271;

/** Returns a Lehmer generator of numbers from 0 up to, and not including, 1. */
export function createRandom(seed: number): () => number {
  let state = (Math.abs(seed) % (RANDOM_MODULUS - 1)) + 1;
  return () => {
    state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return state / RANDOM_MODULUS;
  };
}

/** Returns a Fountain screenplay. Equal options give equal text. */
export function generateScript({
  pageCount,
  language = 'en',
  seed = 1,
}: ScriptOptions): string {
  const vocabulary = vocabularies[language];
  const random = createRandom(seed);

  function pickItem(items: readonly string[]): string {
    return items[Math.floor(random() * items.length)];
  }

  function createSentences(maxCount: number, create: () => string): string {
    const length = 1 + Math.floor(random() * maxCount);
    return Array.from({ length }, create).join(' ');
  }

  function createHeading(): string {
    const prefix = pickItem(['INT.', 'INT.', 'EXT.']);
    const location = pickItem(vocabulary.locations);
    return `${prefix} ${location} - ${pickItem(vocabulary.times)}`;
  }

  function createAction(): string {
    return createSentences(
      4,
      () =>
        `${pickItem(vocabulary.subjects)} ${pickItem(vocabulary.predicates)}`,
    );
  }

  function createSpeech(name: string): string {
    const lines = [random() < 0.05 ? `${name} (V.O.)` : name];
    if (random() < 0.12) {
      lines.push(`(${pickItem(vocabulary.parentheticals)})`);
    }
    const opening = random() < 0.4 ? `${pickItem(vocabulary.openings)} ` : '';
    lines.push(
      opening + createSentences(2, () => pickItem(vocabulary.statements)),
    );
    return lines.join('\n');
  }

  function createScene(): string[] {
    const firstSpeaker = pickItem(vocabulary.names);
    const speakers = [
      firstSpeaker,
      pickItem(vocabulary.names.filter(name => name !== firstSpeaker)),
    ];
    const body = Array.from(
      { length: 2 + Math.floor(random() * 14) },
      (_, index) =>
        random() < 0.3 ? createAction() : createSpeech(speakers[index % 2]),
    );
    const transition = random() < 0.15 ? ['CUT TO:'] : [];
    return [createHeading(), createAction(), ...body, ...transition];
  }

  const paragraphCount = Math.round(pageCount * vocabulary.elementsPerPage);
  const paragraphs: string[] = [];
  for (let index = 0; paragraphs.length < paragraphCount; index++) {
    if (index % SCENES_PER_SECTION === 0) {
      paragraphs.push(`# Sequence ${index / SCENES_PER_SECTION + 1}`);
    }
    paragraphs.push(...createScene());
  }
  const body = paragraphs.slice(0, paragraphCount).join('\n\n');
  return `Title: ${vocabulary.title}\n\n${body}\n`;
}
