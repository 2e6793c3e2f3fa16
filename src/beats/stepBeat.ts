/** Moves a card by one slot, for writers who do not drag. */
import type { Beat } from './beat';
import type { BeatPosition } from './Board';
import {
  CARD_GAP,
  COLUMN_WIDTH,
  getCardHeight,
  getCardRect,
  groupIntoColumns,
  roundPosition,
} from './cardLayout';
import { isOverlapping } from './geometry';

export type Direction = 'left' | 'up' | 'down' | 'right';

function createPosition(id: string, x: number, y: number): BeatPosition {
  return { id, ...roundPosition({ x, y }) };
}

/** The card goes below any cards that it would cover. */
function stepSideways(
  beats: readonly Beat[],
  beat: Beat,
  distance: number,
): BeatPosition {
  const rect = { ...getCardRect(beat), x: beat.x + distance };
  const others = beats.map(getCardRect).sort((top, bottom) => top.y - bottom.y);
  for (const other of others) {
    if (isOverlapping(other, rect)) {
      rect.y = other.y + other.height + CARD_GAP;
    }
  }
  return createPosition(beat.id, rect.x, rect.y);
}

/** Returns the new positions of `upper` and `lower`, which span the same height. */
function swapBeats(upper: Beat, lower: Beat): BeatPosition[] {
  const bottom = lower.y + getCardHeight(lower);
  return [
    createPosition(upper.id, upper.x, bottom - getCardHeight(upper)),
    createPosition(lower.id, lower.x, upper.y),
  ];
}

/** Up and down swap the card with its neighbour in the column, if it has one. */
export function stepBeat(
  beats: readonly Beat[],
  beat: Beat,
  direction: Direction,
): BeatPosition[] {
  const sign = direction === 'left' || direction === 'up' ? -1 : 1;
  if (direction === 'left' || direction === 'right') {
    return [stepSideways(beats, beat, sign * COLUMN_WIDTH)];
  }
  const column = groupIntoColumns(beats).find(cards => cards.includes(beat));
  const neighbor = column?.[column.indexOf(beat) + sign];
  if (!neighbor) {
    const distance = sign * (getCardHeight(beat) + CARD_GAP);
    return [createPosition(beat.id, beat.x, beat.y + distance)];
  }
  return direction === 'up'
    ? swapBeats(neighbor, beat)
    : swapBeats(beat, neighbor);
}
