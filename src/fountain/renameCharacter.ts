import { ChangeSet } from '@codemirror/state';
import { getComparisonKey } from '../text/comparison';
import { upperCaseLatin } from '../text/letterCase';
import { parseCue } from './cue';
import { createPlainRuns, formatRuns } from './formatRuns';
import type { FountainDocument } from './FountainDocument';
import { getLineSpans, getPlainText } from './inline';
import { preserveLineTypes } from './preserveLineTypes';
import { isUpperCase } from './syntax';
import type { FountainLine, TextRange } from './types';
import { findPhrase } from './words';

export interface NameOccurrences {
  /** For each cue, the parts of the name; markup can split a name. */
  cues: TextRange[][];
  /** The name in any other text outside the title page. */
  mentions: TextRange[];
}

const LOWER_CASE_START = /^\p{Ll}/u;

function getCueNameRanges(line: FountainLine): TextRange[] {
  const ranges: TextRange[] = [];
  for (const span of getLineSpans(line).filter(({ kind }) => kind === 'text')) {
    const text = line.text.slice(span.from - line.from, span.to - line.from);
    const { name, extension } = parseCue(text);
    if (name !== '') {
      const from = span.from + text.indexOf(name);
      ranges.push({ from, to: from + name.length });
    }
    if (extension !== '') {
      break;
    }
  }
  return ranges;
}

/** A lower-case word is no mention: `will` does not name WILL. */
export function findNameOccurrences(
  document: FountainDocument,
  name: string,
): NameOccurrences {
  const key = getComparisonKey(name);
  const occurrences: NameOccurrences = { cues: [], mentions: [] };
  document.forEachLine(line => {
    if (line.type === 'blank' || line.nextContext === 'titlePage') {
      return;
    }
    if (
      line.type === 'character' &&
      getComparisonKey(parseCue(getPlainText(line)).name) === key
    ) {
      occurrences.cues.push(getCueNameRanges(line));
      return;
    }
    for (const { from, to } of findPhrase(line.text, name)) {
      if (!LOWER_CASE_START.test(line.text.slice(from, to))) {
        occurrences.mentions.push({
          from: line.from + from,
          to: line.from + to,
        });
      }
    }
  });
  return occurrences;
}

/** Capitalises a name typed in one case, and keeps one such as `McKay`. */
function formatForProse(name: string): string {
  const lowerCaseName = name.toLowerCase();
  if (name !== lowerCaseName && !isUpperCase(name)) {
    return name;
  }
  return name.replace(/[\p{Script=Latin}\p{M}]+/gu, word => {
    return upperCaseLatin(word[0]) + word.slice(1).toLowerCase();
  });
}

/** Writes `newName` in capitals in cues, and in each mention's own case. */
export function renameCharacter(
  document: FountainDocument,
  { cues, mentions }: NameOccurrences,
  newName: string,
): ChangeSet {
  const { text } = document;
  const upperCaseName = formatRuns(createPlainRuns(upperCaseLatin(newName)));
  const proseName = formatRuns(createPlainRuns(formatForProse(newName)));
  const replacements = [
    ...cues.flatMap(parts =>
      parts.map((part, index) => ({
        ...part,
        insert: index === 0 ? upperCaseName : '',
      })),
    ),
    ...mentions.map(({ from, to }) => {
      const isCapitalised =
        isUpperCase(text.sliceString(from, to)) ||
        document.getLineAt(from).type === 'sceneHeading';
      return { from, to, insert: isCapitalised ? upperCaseName : proseName };
    }),
  ].sort((a, b) => a.from - b.from);
  return preserveLineTypes(document, ChangeSet.of(replacements, text.length));
}
