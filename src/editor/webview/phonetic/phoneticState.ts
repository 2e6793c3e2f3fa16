import type { PhoneticScope } from '../../../phonetic/protocol';
import { isSameText, type CommittedWord } from './committedWords';
import type { LatinWord } from './latinWords';

export interface ActiveWord extends LatinWord {
  /** Backspace restored the word, so a delimiter now keeps it in Latin. */
  isRestored: boolean;
}

/**
 * Keystrokes always enter the text at once. This state records what each
 * finished word should become, and the replacement follows when the host has
 * answered, so a slow answer can neither drop nor reorder what is typed.
 */
export interface PhoneticState {
  /** Null while phonetic typing is off. */
  scope: PhoneticScope | null;
  /** The word that the writer is typing; it ends at the caret. */
  activeWord: ActiveWord | null;
  /** The latest answer, for the active word as it was typed a moment ago. */
  lookup: { latin: string; candidates: readonly string[] } | null;
  committedWords: readonly CommittedWord[];
  /** The writer has done nothing since finishing the last committed word. */
  isAfterCommit: boolean;
}

export const INITIAL_STATE: PhoneticState = {
  scope: null,
  activeWord: null,
  lookup: null,
  committedWords: [],
  isAfterCommit: false,
};

/** Returns `word` with what a delimiter turns it into, if that is known. */
export function commitWord(
  { from, to, latin }: LatinWord,
  lookup: PhoneticState['lookup'],
): CommittedWord {
  const replacement =
    lookup && isSameText(lookup.latin, latin)
      ? (lookup.candidates[0] ?? latin)
      : null;
  return { from, to, latin, replacement };
}
