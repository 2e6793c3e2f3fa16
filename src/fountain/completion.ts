import { getComparisonKey } from '../text/comparison';
import type { CompletionIndex, Term, TermKind } from './CompletionIndex';
import { parseCue } from './cue';
import { formatPlainText } from './formatScript';
import type { FountainDocument } from './FountainDocument';
import { getPlainText } from './inline';
import { getLineLayout } from './lineLayout';
import { HEADING_SEPARATOR } from './sceneHeading';
import { SCENE_PREFIX } from './syntax';
import type { FountainLine, LineType, TextRange } from './types';

/** Replacing the range with `insert` leaves a line of the intended type. */
export interface Completion extends TextRange {
  readonly kind: TermKind | 'scenePrefix';
  readonly label: string;
  readonly insert: string;
}

type Label = Pick<Term, 'text' | 'key'>;

interface Query {
  readonly index: CompletionIndex;
  readonly line: FountainLine;
  /** The line's text after its forcing mark, up to the caret. */
  readonly typedText: string;
  readonly caretOffset: number;
}

const MAX_COMPLETION_COUNT = 8;
const MAX_SPEAKER_SEARCH_LINES = 100;

const DEFAULT_LABELS: Record<Completion['kind'], readonly string[]> = {
  scenePrefix: ['INT.', 'EXT.', 'INT./EXT.'],
  location: [],
  timeOfDay: [
    'DAY',
    'NIGHT',
    'CONTINUOUS',
    'LATER',
    'MORNING',
    'EVENING',
    'DAWN',
    'DUSK',
    'AFTERNOON',
    'MOMENTS LATER',
  ],
  character: [],
  extension: ['(V.O.)', '(O.S.)', "(CONT'D)", '(O.C.)', '(PRE-LAP)'],
  transition: [
    'CUT TO:',
    'DISSOLVE TO:',
    'SMASH CUT TO:',
    'MATCH CUT TO:',
    'FADE TO:',
    'FADE OUT.',
    'CUT TO BLACK.',
  ],
};

function createLabel(text: string): Label {
  return { text, key: getComparisonKey(text) };
}

/** Returns the speakers before `line` in its scene, the latest first. */
function getRecentSpeakers(
  document: FountainDocument,
  line: FountainLine,
): Label[] {
  const names = new Set<string>();
  const firstLine = Math.max(line.number - MAX_SPEAKER_SEARCH_LINES, 1);
  for (let number = line.number - 1; number >= firstLine; number--) {
    const type = document.getLineType(number);
    if (type === 'sceneHeading') {
      break;
    }
    if (type === 'character') {
      names.add(parseCue(getPlainText(document.getLine(number))).name);
    }
  }
  return [...names].filter(name => name !== '').map(createLabel);
}

/** Speakers alternate, so the latest one ranks second, after the one before. */
function rankSpeakers({ index, line }: Query): Label[] {
  const [latest, ...earlier] = getRecentSpeakers(index.document, line);
  const speakers = [...earlier, ...index.getTerms('character', line)];
  if (!latest) {
    return speakers;
  }
  const others = speakers.filter(speaker => speaker.key !== latest.key);
  return [...others.slice(0, 1), latest, ...others.slice(1)];
}

function getLabels(query: Query, kind: Completion['kind']): Label[] {
  if (kind === 'character') {
    return rankSpeakers(query);
  }
  const defaults = DEFAULT_LABELS[kind].map(createLabel);
  return kind === 'scenePrefix'
    ? defaults
    : [...query.index.getTerms(kind, query.line), ...defaults];
}

/** Completes `fragment`, the text before the caret, with the labels of `kind`. */
function completeFragment(
  query: Query,
  kind: Completion['kind'],
  fragment: string,
  getInsert: (label: string) => string = label => label,
): Completion[] {
  const fragmentKey = getComparisonKey(fragment);
  const seenKeys = new Set([fragmentKey]);
  const completions: Completion[] = [];
  for (const { text, key } of getLabels(query, kind)) {
    if (completions.length === MAX_COMPLETION_COUNT) {
      break;
    }
    if (key.startsWith(fragmentKey) && !seenKeys.has(key)) {
      seenKeys.add(key);
      completions.push({
        kind,
        label: text,
        from: query.caretOffset - fragment.length,
        to: query.caretOffset,
        insert: getInsert(text),
      });
    }
  }
  return completions;
}

/** Completes the whole line, and replaces its forcing mark. */
function completeLine(
  query: Query,
  kind: Completion['kind'],
  getInsert: (label: string) => string,
): Completion[] {
  return completeFragment(query, kind, query.typedText, getInsert).map(
    completion => ({ ...completion, from: query.line.from }),
  );
}

function completeScenePrefix(query: Query): Completion[] {
  // A keyboard that accepts `int` as a word adds a space to it.
  const typedText = query.typedText.replace(/^(int|ext) $/i, '$1');
  return completeLine(
    { ...query, typedText },
    'scenePrefix',
    label => `${label} `,
  );
}

/** After a space or a known location, spares the writer the keyboard's dash. */
function offerTimesOfDay(query: Query, location: string): Completion[] {
  const hasSpace = location.endsWith(' ');
  const key = getComparisonKey(location);
  const isKnown = query.index
    .getTerms('location', query.line)
    .some(term => term.key === key);
  const dash = hasSpace ? '- ' : ' - ';
  return hasSpace || isKnown
    ? completeFragment(query, 'timeOfDay', '', label => dash + label)
    : [];
}

function completeTransition(query: Query): Completion[] {
  return completeLine(query, 'transition', label =>
    formatPlainText('transition', label),
  );
}

function completeName(query: Query): Completion[] {
  return completeLine(query, 'character', label =>
    formatPlainText('character', label),
  );
}

function completeSceneHeading(query: Query): Completion[] {
  const { typedText } = query;
  const prefix = SCENE_PREFIX.exec(typedText)?.[0] ?? '';
  const separator = [...typedText.matchAll(HEADING_SEPARATOR)].pop();
  const location = typedText.slice(prefix.length).trimStart();
  const space = prefix.endsWith('.') && typedText === prefix ? ' ' : '';
  const locations =
    typedText === ''
      ? []
      : completeFragment(
          query,
          'location',
          location,
          label => `${space}${label} - `,
        );
  if (!separator) {
    const prefixes = completeScenePrefix(query);
    return prefix
      ? [...locations, ...prefixes, ...offerTimesOfDay(query, location)]
      : [...prefixes, ...locations, ...offerTimesOfDay(query, location)];
  }
  const time = typedText.slice(separator.index + separator[0].length);
  const timeSpace = separator[0].endsWith(' ') ? '' : ' ';
  return [
    ...completeFragment(query, 'timeOfDay', time, label => timeSpace + label),
    ...locations,
  ];
}

function completeCue(query: Query): Completion[] {
  const { index, line, typedText, caretOffset } = query;
  const openExtension = /\([^()]*$/.exec(typedText)?.[0];
  if (openExtension) {
    const isClosed = line.text[caretOffset - line.from] === ')';
    return completeFragment(query, 'extension', openExtension).map(
      completion => ({ ...completion, to: caretOffset + (isClosed ? 1 : 0) }),
    );
  }
  const space = typedText.endsWith(' ') ? '' : ' ';
  const extensions = index.hasCharacter(typedText, line)
    ? completeFragment(query, 'extension', '', label => space + label)
    : [];
  return [...completeName(query), ...extensions];
}

/**
 * Returns the completions for a caret at the end of a line's text, best first.
 * `pendingType` overrides the type of a line that has no text yet.
 */
export function getCompletions(
  index: CompletionIndex,
  caretOffset: number,
  pendingType?: LineType,
): Completion[] {
  const { document } = index;
  const line = document.getLineAt(caretOffset);
  const { prefix, content } = getLineLayout(line);
  const column = caretOffset - line.from;
  const textAfterCaret = line.text.slice(column, content.to);
  if (column < (prefix?.to ?? 0) || !/^\)?$/.test(textAfterCaret)) {
    return [];
  }
  const typedText = line.text.slice(prefix?.to, column).trimStart();
  const query = { index, line, typedText, caretOffset };
  switch (pendingType ?? line.type) {
    case 'sceneHeading':
      return completeSceneHeading(query);
    case 'character':
      return completeCue(query);
    case 'transition':
      return completeTransition(query);
    case 'action':
      // Text that starts a paragraph can still become any other element.
      return !prefix && typedText !== '' && startsParagraph(document, line)
        ? [
            ...completeScenePrefix(query),
            ...completeName(query),
            ...completeTransition(query),
          ].slice(0, MAX_COMPLETION_COUNT)
        : [];
    default:
      return [];
  }
}

function startsParagraph(
  document: FountainDocument,
  line: FountainLine,
): boolean {
  return (
    line.number === 1 ||
    document.getLine(line.number - 1).nextContext !== 'paragraph'
  );
}
