import {
  type ChangeSpec,
  EditorState,
  type Extension,
  StateEffect,
  type Transaction,
} from '@codemirror/state';

/** NUL and lone surrogates, which neither UTF-8 nor PostgreSQL can hold. */
export const INVALID_CODE_UNITS = /[\0\p{Cs}]/gu;

/** Replaces a transaction that would have passed the length limit. */
export const lengthLimitReached = StateEffect.define<null>();

export function removeInvalidCodeUnits(text: string): string {
  return text.replace(INVALID_CODE_UNITS, '');
}

/** Looks one code unit past each change, which may have split a pair. */
function findInvalidCodeUnits({ changes, newDoc }: Transaction): ChangeSpec[] {
  const deletions: ChangeSpec[] = [];
  changes.iterChangedRanges((_fromA, _toA, from, to) => {
    const start = Math.max(0, from - 2);
    const text = newDoc.sliceString(start, to + 2);
    for (const match of text.matchAll(INVALID_CODE_UNITS)) {
      const offset = start + match.index;
      if (offset >= from - 1 && offset <= to) {
        deletions.push({ from: offset, to: offset + 1 });
      }
    }
  });
  return deletions;
}

export function keepTextValid(maxLength: number): Extension {
  return EditorState.transactionFilter.of(transaction => {
    if (!transaction.docChanged) {
      return transaction;
    }
    if (transaction.newDoc.length > maxLength) {
      return { effects: lengthLimitReached.of(null) };
    }
    const changes = findInvalidCodeUnits(transaction);
    return changes.length === 0
      ? transaction
      : [transaction, { changes, sequential: true }];
  });
}
