import { getComparisonKey } from '../text/comparison';
import { parseCue } from './cue';
import type { FountainDocument } from './FountainDocument';
import { getPlainText } from './inline';
import { parseSceneHeading } from './sceneHeading';
import type { FountainLine } from './types';

export type TermKind =
  'character' | 'extension' | 'location' | 'timeOfDay' | 'transition';

export interface Term {
  readonly text: string;
  readonly key: string;
  readonly count: number;
}

/** For each kind, the terms by their exact text. */
type TermTables = Readonly<Record<TermKind, ReadonlyMap<string, Term>>>;

const EXTENSION = /\([^()]+\)/g;

function getLineTerms(line: FountainLine): [TermKind, string][] {
  switch (line.type) {
    case 'character': {
      const { name, extension } = parseCue(getPlainText(line));
      const extensions: string[] = extension.match(EXTENSION) ?? [];
      return [
        ['character', name],
        ...extensions.map((text): [TermKind, string] => ['extension', text]),
      ];
    }
    case 'sceneHeading': {
      const { location, timeOfDay } = parseSceneHeading(getPlainText(line));
      return [
        ['location', location],
        ['timeOfDay', timeOfDay],
      ];
    }
    case 'transition':
      return [['transition', getPlainText(line)]];
    default:
      return [];
  }
}

/** Adds the terms of lines to `tables`, copying a table before its first change. */
class TermCounter {
  private readonly copies: Partial<Record<TermKind, Map<string, Term>>> = {};

  constructor(private readonly tables: TermTables) {}

  countLine(line: FountainLine, increment: 1 | -1): void {
    for (const [kind, text] of getLineTerms(line)) {
      const table = (this.copies[kind] ??= new Map(this.tables[kind]));
      const term = table.get(text);
      const count = (term?.count ?? 0) + increment;
      if (count > 0 && text !== '') {
        const key = term?.key ?? getComparisonKey(text);
        table.set(text, { text, key, count });
      } else {
        table.delete(text);
      }
    }
  }

  getTables(): TermTables {
    return { ...this.tables, ...this.copies };
  }
}

/** The names, locations and other terms that a script uses. Immutable. */
export class CompletionIndex {
  private constructor(
    readonly document: FountainDocument,
    private readonly tables: TermTables,
  ) {}

  static build(document: FountainDocument): CompletionIndex {
    const counter = new TermCounter({
      character: new Map(),
      extension: new Map(),
      location: new Map(),
      timeOfDay: new Map(),
      transition: new Map(),
    });
    document.forEachLine(line => counter.countLine(line, 1));
    return new CompletionIndex(document, counter.getTables());
  }

  /** `document` must be the result of one `update` of this index's document. */
  update(document: FountainDocument): CompletionIndex {
    if (document === this.document) {
      return this;
    }
    const { firstLine, lastLine, previousLastLine } = document.reparsedLines;
    const counter = new TermCounter(this.tables);
    document.forEachLine(
      line => counter.countLine(line, 1),
      firstLine,
      lastLine,
    );
    this.document.forEachLine(
      line => counter.countLine(line, -1),
      firstLine,
      previousLastLine,
    );
    return new CompletionIndex(document, counter.getTables());
  }

  /** Returns the terms of `kind`, most used first, not counting `ignoredLine`. */
  getTerms(kind: TermKind, ignoredLine?: FountainLine): Term[] {
    const ignoredTexts = (ignoredLine ? getLineTerms(ignoredLine) : [])
      .filter(([termKind]) => termKind === kind)
      .map(([, text]) => text);
    return [...this.tables[kind].values()]
      .filter(term => term.count > 1 || !ignoredTexts.includes(term.text))
      .sort((a, b) => b.count - a.count);
  }

  /** Returns the characters, most cues first, with equivalent spellings merged. */
  getCharacters(): Term[] {
    const characters = new Map<string, Term>();
    for (const term of this.getTerms('character')) {
      const { text, count } = characters.get(term.key) ?? { ...term, count: 0 };
      characters.set(term.key, { ...term, text, count: count + term.count });
    }
    return [...characters.values()].sort((a, b) => b.count - a.count);
  }

  /** Reports whether a cue, other than one on `ignoredLine`, has `name`. */
  hasCharacter(name: string, ignoredLine?: FountainLine): boolean {
    const key = getComparisonKey(name.trim());
    return this.getTerms('character', ignoredLine).some(
      term => term.key === key,
    );
  }
}
