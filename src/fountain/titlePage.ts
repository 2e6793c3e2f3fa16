import { ChangeSet } from '@codemirror/state';
import { formatTitleField, joinTitleFields } from './formatScript';
import { splitLines, type FountainDocument } from './FountainDocument';
import { getElementText, parseScript } from './script';
import type { TextRange } from './types';

/** The keys of each field, in title page order. A new field gets the first. */
const FIELD_KEYS = {
  title: ['Title'],
  credit: ['Credit'],
  author: ['Author', 'Authors'],
  source: ['Source'],
  draftDate: ['Draft date', 'Date'],
  contact: ['Contact', 'Contact info'],
  copyright: ['Copyright'],
  notes: ['Notes'],
};

export type TitleFieldName = keyof typeof FIELD_KEYS;

/** Each value is Fountain text: it keeps its emphasis markers and notes. */
export type TitleValues = Record<TitleFieldName, string>;

export const TITLE_FIELD_NAMES = Object.keys(FIELD_KEYS) as TitleFieldName[];

/** Returns each field's source text, and the range that the fields cover. */
function readFields(
  document: FountainDocument,
): TextRange & { fields: string[] } {
  const starts: number[] = [];
  let to = 0;
  for (let number = 1; number <= document.lineCount; number++) {
    const line = document.getLine(number);
    if (line.nextContext === 'titlePage') {
      to = line.to;
    } else if (line.nextContext !== 'start') {
      break;
    }
    if (line.type === 'titleKey') {
      starts.push(line.from);
    }
  }
  const fields = starts.map((start, index) =>
    document.text.sliceString(start, (starts[index + 1] ?? to + 1) - 1),
  );
  return { from: starts[0] ?? 0, to, fields };
}

function getKey(field: string): string {
  return field.slice(0, field.indexOf(':')).trim();
}

function findFieldIndex(fields: string[], name: TitleFieldName): number {
  const keys = FIELD_KEYS[name].map(key => key.toLowerCase());
  return fields.findIndex(field => keys.includes(getKey(field).toLowerCase()));
}

export function readTitleValues(document: FountainDocument): TitleValues {
  const { fields } = readFields(document);
  const entries = TITLE_FIELD_NAMES.map(name => {
    const field = fields[findFieldIndex(fields, name)] ?? '';
    const lines = splitLines(field.slice(field.indexOf(':') + 1));
    const value = lines.map(line => line.trim()).join('\n');
    return [name, value.trim()];
  });
  return Object.fromEntries(entries) as TitleValues;
}

/** Returns the index after the last field that precedes `name` in page order. */
function findInsertionIndex(fields: string[], name: TitleFieldName): number {
  const earlierNames = TITLE_FIELD_NAMES.slice(
    0,
    TITLE_FIELD_NAMES.indexOf(name),
  );
  return (
    Math.max(-1, ...earlierNames.map(other => findFieldIndex(fields, other))) +
    1
  );
}

/**
 * Sets the given fields; an empty value removes its key. All other fields,
 * unknown keys included, keep their text.
 */
export function writeTitleValues(
  document: FountainDocument,
  values: Partial<TitleValues>,
): ChangeSet {
  const { text } = document;
  const { from, to, fields } = readFields(document);
  const hadTitlePage = fields.length > 0;
  for (const name of TITLE_FIELD_NAMES) {
    const value = values[name];
    if (value === undefined) {
      continue;
    }
    const index = findFieldIndex(fields, name);
    const key = index < 0 ? FIELD_KEYS[name][0] : getKey(fields[index]);
    const field =
      value.trim() === '' ? [] : [formatTitleField(key, splitLines(value))];
    if (index < 0) {
      fields.splice(findInsertionIndex(fields, name), 0, ...field);
    } else {
      fields.splice(index, 1, ...field);
    }
  }

  const titlePage = joinTitleFields(fields);
  if (titlePage === text.sliceString(from, to)) {
    return ChangeSet.empty(text.length);
  }
  const separator = '\n\n';
  const removesSeparator =
    titlePage === '' &&
    text.sliceString(to, to + separator.length) === separator;
  return ChangeSet.of(
    {
      from,
      to: removesSeparator ? to + separator.length : to,
      insert: hadTitlePage ? titlePage : titlePage + separator,
    },
    text.length,
  );
}

/** Returns the printed text of a title value, without its markup. */
export function getTitleValueText(value: string): string {
  const [field] = parseScript(
    formatTitleField('Title', splitLines(value)),
  ).titlePage;
  return field ? getElementText(field) : '';
}
