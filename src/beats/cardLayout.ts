/**
 * A card's size follows from its content alone, so that hit testing, fitting
 * and placement also work for cards that are not mounted.
 */
import { type Beat, type BeatContent, MAX_COORDINATE } from './beat';
import {
  clampValue,
  expandRect,
  isOverlapping,
  type Point,
  type Rect,
} from './geometry';

export const CARD_WIDTH = 168;
export const CARD_PADDING = 12;
export const CARD_GAP = 20;
export const COLUMN_WIDTH = CARD_WIDTH + CARD_GAP;
export const LINE_HEIGHTS = { label: 18, title: 21, note: 18, link: 20 };

const MAX_LINE_COUNT = 3;
const TITLE_FONT_SIZE = 15;
const NOTE_FONT_SIZE = 13;
/** Average advances in em. Capitals and non-Latin letters count as wide. */
const NARROW_ADVANCE = 0.53;
const WIDE_ADVANCE = 0.72;
const SPACE_ADVANCE = 0.28;
const WIDE_CHARACTER = /[^ -@[-~]/g;

export interface CardRect extends Rect {
  id: string;
}

function estimateLineCount(text: string, fontSize: number): number {
  const lineWidth = (CARD_WIDTH - 2 * CARD_PADDING) / fontSize;
  let position = 0;
  for (const word of text.split(/\s+/, 40).filter(Boolean)) {
    const wideCount = word.match(WIDE_CHARACTER)?.length ?? 0;
    const width =
      wideCount * WIDE_ADVANCE + (word.length - wideCount) * NARROW_ADVANCE;
    const lineEnd = Math.ceil(position / lineWidth) * lineWidth;
    const start = position + SPACE_ADVANCE;
    position = (start + width > lineEnd ? lineEnd : start) + width;
  }
  return Math.min(MAX_LINE_COUNT, Math.ceil(position / lineWidth));
}

export function getLineCounts({ title, note }: BeatContent): {
  title: number;
  note: number;
} {
  return {
    title: estimateLineCount(title, TITLE_FONT_SIZE),
    note: estimateLineCount(note, NOTE_FONT_SIZE),
  };
}

export function getCardHeight(content: BeatContent): number {
  const lineCounts = getLineCounts(content);
  return (
    2 * CARD_PADDING +
    LINE_HEIGHTS.label +
    lineCounts.title * LINE_HEIGHTS.title +
    lineCounts.note * LINE_HEIGHTS.note +
    (content.sceneAnchor === null ? 0 : LINE_HEIGHTS.link)
  );
}

export function getCardRect(beat: Beat): CardRect {
  const { id, x, y } = beat;
  return { id, x, y, width: CARD_WIDTH, height: getCardHeight(beat) };
}

/** Returns the nearest position that a card can have, in whole points. */
export function roundPosition({ x, y }: Point): Point {
  return {
    x: Math.round(clampValue(x, -MAX_COORDINATE, MAX_COORDINATE)),
    y: Math.round(clampValue(y, -MAX_COORDINATE, MAX_COORDINATE)),
  };
}

/** Returns the first free position in `area`, by column, or else its centre. */
export function findFreePosition(
  rects: readonly Rect[],
  area: Rect,
  height: number,
): Point {
  const obstacles = rects
    .map(rect => expandRect(rect, CARD_GAP - 1))
    .filter(rect => isOverlapping(rect, area));
  const maxX = area.x + area.width - CARD_WIDTH;
  const maxY = area.y + area.height - height;
  for (let { x } = area; x <= maxX; x += COLUMN_WIDTH) {
    let { y } = area;
    while (y <= maxY) {
      const candidate = { x, y, width: CARD_WIDTH, height };
      const obstacle = obstacles.find(rect => isOverlapping(rect, candidate));
      if (!obstacle) {
        return roundPosition(candidate);
      }
      y = obstacle.y + obstacle.height + 1;
    }
  }
  // Successive cards are offset, so that none hides the one before it.
  const offset = (rects.length % 5) * CARD_PADDING;
  return roundPosition({
    x: (area.x + maxX) / 2 + offset,
    y: (area.y + maxY) / 2 + offset,
  });
}

/** Returns the cards column by column, each from top to bottom. */
export function groupIntoColumns(beats: readonly Beat[]): Beat[][] {
  const columns: Beat[][] = [];
  let columnX = -Infinity;
  for (const beat of [...beats].sort((left, right) => left.x - right.x)) {
    if (beat.x - columnX > CARD_WIDTH / 2) {
      columnX = beat.x;
      columns.push([]);
    }
    columns[columns.length - 1].push(beat);
  }
  return columns.map(column => column.sort((top, bottom) => top.y - bottom.y));
}
