/** Converts between keyed title page fields and the keyless page of FDX and TXT. */
import {
  getRunsText,
  type DraftTitleField,
  type TitlePageField,
} from '../fountain';
import { hasText, joinLines, type Runs } from './runs';

export type Alignment = 'left' | 'center' | 'right';

export interface TitlePageRow {
  alignment: Alignment;
  runs: Runs;
}

interface TitlePageBlock {
  alignment: Alignment;
  lines: Runs[];
}

const CENTERED_KEYS = ['title', 'credit', 'author', 'authors', 'source'];
const DATE_KEYS = ['draft date', 'date'];
const CREDIT = /^(?:\S+ ){0,3}by:?$/i;
const COPYRIGHT = /^(?:copyright|©|\(c\))/i;
const EMPTY_ROW: TitlePageRow = {
  alignment: 'left',
  runs: [],
};

function getAlignment(field: TitlePageField): Alignment {
  const key = field.key.toLowerCase();
  if (CENTERED_KEYS.includes(key)) {
    return 'center';
  }
  return DATE_KEYS.includes(key) ? 'right' : 'left';
}

function createEmptyRows(count: number): TitlePageRow[] {
  return Array<TitlePageRow>(Math.max(count, 0)).fill(EMPTY_ROW);
}

function createRows(fields: readonly TitlePageField[]): TitlePageRow[] {
  return fields
    .filter(field => field.lines.length > 0)
    .flatMap(field => [
      EMPTY_ROW,
      ...field.lines.map(({ runs }) => ({
        alignment: getAlignment(field),
        runs,
      })),
    ]);
}

/** Centres the title a third of the way down, with contact details at the foot. */
export function layOutTitleRows(
  fields: readonly TitlePageField[],
  pageRowCount: number,
): TitlePageRow[] {
  const centeredFields = CENTERED_KEYS.flatMap(key =>
    fields.filter(field => field.key.toLowerCase() === key),
  );
  const upperRows = [
    ...createEmptyRows(Math.floor(pageRowCount / 3)),
    ...createRows(centeredFields),
  ];
  const lowerRows = createRows(
    fields.filter(field => getAlignment(field) !== 'center'),
  );
  const gapRowCount =
    lowerRows.length > 0
      ? pageRowCount - upperRows.length - lowerRows.length
      : 0;
  return [...upperRows, ...createEmptyRows(gapRowCount), ...lowerRows];
}

function groupRows(rows: readonly TitlePageRow[]): TitlePageBlock[] {
  const blocks: TitlePageBlock[] = [];
  rows.forEach(({ alignment, runs }, index) => {
    if (!hasText(runs)) {
      return;
    }
    const previous: TitlePageRow | undefined = rows[index - 1];
    if (previous?.alignment === alignment && hasText(previous.runs)) {
      blocks[blocks.length - 1].lines.push(runs);
    } else {
      blocks.push({ alignment, lines: [runs] });
    }
  });
  return blocks;
}

function getBlockText(block: TitlePageBlock): string {
  return getRunsText(joinLines(block.lines)).trim();
}

/** Centred blocks run: title, credit, author, source. The credit may be absent. */
function getCenteredKeys(blocks: readonly TitlePageBlock[]): string[] {
  const matchIndex = blocks.findIndex(
    (block, index) => index > 0 && CREDIT.test(getBlockText(block)),
  );
  const creditIndex = matchIndex === -1 && blocks.length > 2 ? 1 : matchIndex;
  const authorIndex = Math.max(creditIndex + 1, 1);
  return blocks.map((_block, index) => {
    if (index === creditIndex) {
      return 'Credit';
    }
    if (index < authorIndex) {
      return 'Title';
    }
    return index === authorIndex ? 'Author' : 'Source';
  });
}

function getCornerKey(block: TitlePageBlock): string {
  if (COPYRIGHT.test(getBlockText(block))) {
    return 'Copyright';
  }
  return block.alignment === 'right' ? 'Draft date' : 'Contact';
}

/** Infers the field of each block of `rows` from its position. */
export function readTitleRows(
  rows: readonly TitlePageRow[],
): DraftTitleField[] {
  const blocks = groupRows(rows);
  const centeredBlocks = blocks.filter(block => block.alignment === 'center');
  const cornerBlocks = blocks.filter(block => block.alignment !== 'center');
  const keys = [
    ...getCenteredKeys(centeredBlocks),
    ...cornerBlocks.map(getCornerKey),
  ];
  const orderedBlocks = [...centeredBlocks, ...cornerBlocks];
  return [...new Set(keys)].map(key => ({
    key,
    runs: joinLines(
      orderedBlocks
        .filter((_block, index) => keys[index] === key)
        .flatMap(block => block.lines),
    ),
  }));
}
