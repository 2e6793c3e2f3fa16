import { v4 as generateUuid } from 'uuid';
import { FountainDocument, getOutline } from '../../fountain';
import { type Beat, BEAT_COLORS, NO_ANCHOR } from '../beat';
import { HeadingIndex } from '../HeadingIndex';

export function createBeat(fields: Partial<Beat> = {}): Beat {
  return {
    id: generateUuid(),
    kind: 'scene',
    title: 'Sold twice',
    note: '',
    x: 0,
    y: 0,
    color: BEAT_COLORS.green,
    ...NO_ANCHOR,
    deleted: false,
    ...fields,
  };
}

export function indexHeadings(text: string): HeadingIndex {
  return new HeadingIndex(getOutline(FountainDocument.parse(text)));
}
