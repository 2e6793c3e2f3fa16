/**
 * The messages between phonetic typing's page extension and its host. Each
 * `latin` is in lower case.
 */

import type { EditorStatus } from '../editor/protocol';

export const PHONETIC_CHANNEL = 'phonetic';

export const PHONETIC_SCOPES = ['dialogue', 'everything'] as const;

export type PhoneticScope = (typeof PHONETIC_SCOPES)[number];

/** Reports whether the scope "dialogue" covers `element`. */
export function isSpokenElement(element: EditorStatus['element']): boolean {
  return element === 'dialogue' || element === 'lyric';
}

export type PhoneticHostMessage =
  /** A null `scope` turns phonetic typing off. */
  | { type: 'configure'; scope: PhoneticScope | null }
  | { type: 'candidates'; latin: string; candidates: readonly string[] };

export type PhoneticPageMessage =
  | { type: 'lookUp'; latin: string }
  | { type: 'choose'; latin: string; word: string };
