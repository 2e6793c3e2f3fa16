import {
  type FountainDocument,
  getElementText,
  readScript,
  type TextRun,
  type TitlePageField,
} from '../fountain';
import { upperCaseLatin } from '../text/letterCase';
import type { FontLibrary } from './fonts/FontLibrary';
import { ACTION_COLUMN, LINE_HEIGHT, type Paper, TOP_MARGIN } from './geometry';
import {
  countFittingRows,
  createParagraph,
  createPlainRun,
  type Paragraph,
  type ParagraphFormat,
  positionRows,
  type Row,
  sumRowHeights,
} from './paragraph';
import type { Page, PageLine } from './types';
import { wrapParagraph } from './wrapParagraph';

export interface TitlePage {
  title: string;
  author: string;
  /** More than one only when the fields overflow a page. */
  pages: Page[];
  missingCharacters: string[];
}

const TITLE_TOP = 18 * LINE_HEIGHT;
const AUTHOR_KEYS = ['author', 'authors'];
const CENTERED_GROUPS = [
  { keys: ['credit'], blankLinesBefore: 3 },
  { keys: AUTHOR_KEYS, blankLinesBefore: 1 },
  { keys: ['source'], blankLinesBefore: 3 },
];
const BOTTOM_KEYS = [
  'draft date',
  'date',
  'draft',
  'revision',
  'notes',
  'contact',
  'contact info',
  'copyright',
];
const BOTTOM_FORMAT: ParagraphFormat = {
  kind: 'titlePage',
  column: ACTION_COLUMN,
  frame: ACTION_COLUMN,
};

function readFields(document: FountainDocument): TitlePageField[] {
  let lastLine = 1;
  while (
    lastLine < document.lineCount &&
    document.getLine(lastLine).nextContext !== 'boundary'
  ) {
    lastLine += 1;
  }
  return readScript(document, 1, lastLine).titlePage.filter(
    field => field.lines.length > 0,
  );
}

function selectFields(
  fields: readonly TitlePageField[],
  keys: readonly string[],
): TitlePageField[] {
  return keys.flatMap(key =>
    fields.filter(field => field.key.toLowerCase() === key),
  );
}

function createFieldParagraphs(
  field: TitlePageField,
  format: ParagraphFormat,
  blankLinesBefore: number,
): Paragraph[] {
  const blankLines: TextRun[][] = Array(blankLinesBefore).fill([]);
  return [
    ...blankLines.map(runs => createParagraph(format, runs)),
    ...field.lines.map(line => createParagraph(format, line.runs, line.from)),
  ];
}

function createCenteredParagraphs(
  title: TitlePageField,
  fields: readonly TitlePageField[],
  paper: Paper,
): Paragraph[] {
  const column = {
    ...ACTION_COLUMN,
    left: (paper.width - ACTION_COLUMN.width) / 2,
    alignment: 'center' as const,
  };
  const format = { ...BOTTOM_FORMAT, column, frame: column };
  const titleParagraphs = title.lines.map(line =>
    createParagraph(
      format,
      line.runs.map(run => ({
        ...run,
        text: upperCaseLatin(run.text),
        underline: true,
      })),
    ),
  );
  return titleParagraphs.concat(
    CENTERED_GROUPS.flatMap(({ keys, blankLinesBefore }) =>
      selectFields(fields, keys).flatMap(field =>
        createFieldParagraphs(field, format, blankLinesBefore),
      ),
    ),
  );
}

function positionTitleRows(
  centeredRows: Row[],
  bottomRows: Row[],
  { bodyHeight }: Paper,
): PageLine[][] {
  const bottomTop = bodyHeight - sumRowHeights(bottomRows);
  const freeHeight = bottomTop - sumRowHeights(centeredRows);
  if (freeHeight >= 0) {
    return [
      [
        ...positionRows(
          centeredRows,
          TOP_MARGIN + Math.min(TITLE_TOP, freeHeight),
        ),
        ...positionRows(bottomRows, TOP_MARGIN + bottomTop),
      ],
    ];
  }
  const rows = centeredRows.concat(bottomRows);
  const maxRowCount = bodyHeight / LINE_HEIGHT;
  const pages = [];
  let start = 0;
  while (start < rows.length) {
    const nextRows = rows.slice(start, start + maxRowCount);
    const rowCount = countFittingRows(nextRows, bodyHeight);
    pages.push(positionRows(nextRows.slice(0, rowCount), TOP_MARGIN));
    start += rowCount;
  }
  return pages;
}

function joinFieldLines(fields: readonly TitlePageField[]): string {
  return fields.map(getElementText).join(' ').replace(/\n/g, ' ');
}

export async function layOutTitlePage(
  document: FountainDocument,
  fallbackTitle: string,
  paper: Paper,
  fonts: FontLibrary,
): Promise<TitlePage> {
  const fields = readFields(document);
  const title = selectFields(fields, ['title'])[0] ?? {
    key: 'Title',
    lines: [{ from: 0, runs: [createPlainRun(fallbackTitle)] }],
  };
  const centered = createCenteredParagraphs(title, fields, paper);
  const bottom = selectFields(fields, BOTTOM_KEYS).flatMap(field =>
    createFieldParagraphs(field, BOTTOM_FORMAT, 1),
  );
  const missingCharacters = await fonts.loadFontsForText(
    [...centered, ...bottom].map(paragraph => paragraph.text).join(' '),
  );
  const [centeredRows, bottomRows] = [centered, bottom].map(paragraphs =>
    paragraphs.flatMap(paragraph => wrapParagraph(paragraph, fonts)),
  );
  return {
    title: joinFieldLines([title]),
    author: joinFieldLines(selectFields(fields, AUTHOR_KEYS)),
    pages: positionTitleRows(centeredRows, bottomRows, paper).map(lines => ({
      number: null,
      lines,
      bookmarks: [],
    })),
    missingCharacters,
  };
}
