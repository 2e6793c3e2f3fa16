/** The card and its rules. The limits equal those of the server's schemas. */
import { z } from 'zod';
import { removeInvalidCodeUnits } from '../editor/validText';
import { cleanTitle } from '../storage/limits';

/** Lengths are in code points, as the server counts. */
export const MAX_BEAT_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 5_000;
export const MAX_ANCHOR_LENGTH = 500;
export const MAX_COORDINATE = 1_000_000;

export const BEAT_KINDS = ['act', 'chapter', 'scene'] as const;

export const BEAT_COLORS = {
  green: '#30D158',
  blue: '#0A84FF',
  purple: '#BF5AF2',
  orange: '#FF9F0A',
  red: '#FF6961',
  grey: '#8E8E93',
} as const;

const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);

function isWithin(maxLength: number): (text: string) => boolean {
  return text => [...text].length <= maxLength;
}

/** The messages of `title` and `note` are keys of the `beats` strings. */
export const beatSchema = z.object({
  /** Unique within a script. */
  id: z.guid(),
  kind: z.enum(BEAT_KINDS),
  title: z
    .string()
    .transform(cleanTitle)
    .refine(title => title !== '', 'titleEmpty')
    .refine(isWithin(MAX_BEAT_TITLE_LENGTH), 'titleTooLong'),
  note: z
    .string()
    .transform(removeInvalidCodeUnits)
    .refine(isWithin(MAX_NOTE_LENGTH), 'noteTooLong'),
  x: coordinateSchema,
  y: coordinateSchema,
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  /** The text of a scene heading, or of a section for an act or a chapter. */
  sceneAnchor: z.string().refine(isWithin(MAX_ANCHOR_LENGTH)).nullable(),
  /** The index of the linked heading among identical ones. */
  anchorOccurrence: z.int32().min(0),
  deleted: z.boolean(),
});

export const beatContentSchema = beatSchema.omit({
  id: true,
  x: true,
  y: true,
  deleted: true,
});

export type Beat = z.infer<typeof beatSchema>;
export type BeatKind = Beat['kind'];
/** The fields that the card form edits. */
export type BeatContent = z.infer<typeof beatContentSchema>;
export type BeatFields = Partial<Omit<Beat, 'id'>>;
export type Anchor = Pick<Beat, 'sceneAnchor' | 'anchorOccurrence'>;

export const NO_ANCHOR: Anchor = { sceneAnchor: null, anchorOccurrence: 0 };

/** The units of merging: the fields of a group change together. */
export const FIELD_GROUPS = [
  { name: 'kind', fields: ['kind'] },
  { name: 'title', fields: ['title'] },
  { name: 'note', fields: ['note'] },
  { name: 'position', fields: ['x', 'y'] },
  { name: 'color', fields: ['color'] },
  { name: 'anchor', fields: ['sceneAnchor', 'anchorOccurrence'] },
  { name: 'deleted', fields: ['deleted'] },
] as const;

export type FieldGroup = (typeof FIELD_GROUPS)[number];

/** Returns the groups that `after` holds with a value other than `before`'s. */
export function listChangedGroups(
  before: BeatFields,
  after: BeatFields,
): FieldGroup[] {
  return FIELD_GROUPS.filter(({ fields }) =>
    fields.some(field => field in after && after[field] !== before[field]),
  );
}

export function pickFields(
  source: BeatFields,
  groups: readonly FieldGroup[],
): BeatFields {
  return Object.fromEntries(
    groups.flatMap(({ fields }) => fields.map(field => [field, source[field]])),
  );
}
