/** "Cards from script": a card for each section and scene that has none. */
import { v4 as generateUuid, v5 as deriveUuid } from 'uuid';
import type { OutlineItem } from '../fountain';
import { fitTitle } from '../storage/limits';
import { truncateToLength } from '../text/graphemes';
import {
  type Beat,
  BEAT_COLORS,
  type BeatKind,
  MAX_BEAT_TITLE_LENGTH,
  MAX_NOTE_LENGTH,
} from './beat';
import {
  CARD_GAP,
  COLUMN_WIDTH,
  getCardHeight,
  getCardRect,
  roundPosition,
} from './cardLayout';
import { getBounds, type Point } from './geometry';
import type { Heading, HeadingIndex } from './HeadingIndex';

const ID_NAMESPACE = '6d1f1c52-8a0b-4c56-9a43-0e5f7b2d9c18';
const MIN_COLUMN_LENGTH = 8;
/** Cards in a column for each column, which gives a board a phone's shape. */
const GRID_RATIO = 2.5;
const COLORS = Object.values(BEAT_COLORS);

export interface GeneratedBeats {
  addedBeats: Beat[];
  /** Existing cards without a link, now linked to the heading of their title. */
  linkedBeats: Beat[];
}

function getKind(item: OutlineItem): BeatKind {
  if (item.kind === 'scene') {
    return 'scene';
  }
  return item.depth === 1 ? 'act' : 'chapter';
}

export function getCardTitle({ item }: Heading): string {
  return fitTitle(item.title, undefined, MAX_BEAT_TITLE_LENGTH);
}

/** Two devices that generate a card offline give it the same id. */
function deriveId({ item, anchor }: Heading): string {
  const name = `${item.kind}/${anchor.anchorOccurrence}/${anchor.sceneAnchor}`;
  return deriveUuid(name, ID_NAMESPACE);
}

/** Each act starts a column, and a long column continues in the next. */
function arrangeInColumns(beats: Beat[], origin: Point): Beat[] {
  const maxLength = Math.max(
    MIN_COLUMN_LENGTH,
    Math.sqrt(beats.length * GRID_RATIO),
  );
  let { x, y } = origin;
  let length = 0;
  return beats.map(beat => {
    if (length >= maxLength || (length > 0 && beat.kind === 'act')) {
      x += COLUMN_WIDTH;
      y = origin.y;
      length = 0;
    }
    const position = roundPosition({ x, y });
    y += getCardHeight(beat) + CARD_GAP;
    length += 1;
    return { ...beat, ...position };
  });
}

function findOrigin(beats: readonly Beat[]): Point {
  if (beats.length === 0) {
    return { x: 0, y: 0 };
  }
  const bounds = getBounds(beats.map(getCardRect));
  return { x: bounds.x + bounds.width + CARD_GAP, y: bounds.y };
}

/** Existing cards stay where they are; new ones go to their right. */
export function generateBeats(
  index: HeadingIndex,
  beats: readonly Beat[],
): GeneratedBeats {
  const usedIds = new Set(beats.map(beat => beat.id));
  const usedHeadings = new Set(beats.map(beat => index.findHeading(beat)));

  const linkedBeats: Beat[] = [];
  for (const beat of beats.filter(({ sceneAnchor }) => sceneAnchor === null)) {
    const heading = index.findHeading({ ...beat, sceneAnchor: beat.title });
    if (heading && !usedHeadings.has(heading)) {
      usedHeadings.add(heading);
      linkedBeats.push({ ...beat, ...heading.anchor });
    }
  }

  const addedBeats: Beat[] = [];
  let actCount = 0;
  for (const heading of index.headings) {
    const kind = getKind(heading.item);
    const title = getCardTitle(heading);
    actCount += kind === 'act' ? 1 : 0;
    if (!usedHeadings.has(heading) && title !== '') {
      const id = deriveId(heading);
      addedBeats.push({
        id: usedIds.has(id) ? generateUuid() : id,
        kind,
        title,
        note: truncateToLength(heading.item.synopsis, MAX_NOTE_LENGTH),
        x: 0,
        y: 0,
        color: COLORS[Math.max(0, actCount - 1) % COLORS.length],
        ...heading.anchor,
        deleted: false,
      });
    }
  }
  return {
    addedBeats: arrangeInColumns(addedBeats, findOrigin(beats)),
    linkedBeats,
  };
}
