import { Transaction } from '@codemirror/state';
import type { PhoneticScope } from '../../../phonetic/protocol';
import {
  mapCommittedWords,
  mapWord,
  restoreLiteralToken,
  type CommittedWord,
} from './committedWords';
import { findLatinWords, startsWithDelimiter } from './latinWords';
import { commitWord, type PhoneticState } from './phoneticState';

/** The user event of the transactions that apply a replacement. */
export const REPLACE_EVENT = 'input.complete.phonetic';

const ONLY_DELIMITER = /^(?:\n*|.)$/;

/** Returns the inserted text and the offset of the first change. */
function getInsertion({ changes, newDoc }: Transaction): {
  from: number;
  text: string;
} {
  const insertion = { from: newDoc.length, text: '' };
  changes.iterChanges((_fromA, _toA, fromB, _toB, inserted) => {
    insertion.from = Math.min(insertion.from, fromB);
    insertion.text += inserted.toString();
  });
  return insertion;
}

/** Android reports Backspace as typed input that inserts nothing. */
function isBackspace(transaction: Transaction, insertedText: string): boolean {
  return (
    insertedText === '' &&
    (transaction.isUserEvent('delete.backward') ||
      transaction.isUserEvent('input.type'))
  );
}

/** Whether `transaction` deletes the one delimiter that committed the last word. */
function deletesDelimiter(
  { isAfterCommit, committedWords }: PhoneticState,
  { startState, newDoc }: Transaction,
): boolean {
  const lastWord = committedWords[committedWords.length - 1];
  return (
    isAfterCommit &&
    lastWord !== undefined &&
    newDoc.length === startState.doc.length - 1 &&
    // Streamed or synced text can have arrived between the word and the caret.
    ONLY_DELIMITER.test(
      startState.sliceDoc(lastWord.to, startState.selection.main.head),
    )
  );
}

/** Backspace after a commit turns the word and its delimiter back into Latin. */
function restoreLastWord(
  previous: PhoneticState,
  transaction: Transaction,
): PhoneticState {
  const { committedWords } = previous;
  const { from: previousFrom, latin } =
    committedWords[committedWords.length - 1];
  const from = transaction.changes.mapPos(previousFrom, -1);
  const to = transaction.newSelection.main.head;
  return {
    ...previous,
    activeWord: { from, to, latin, isRestored: true },
    committedWords: [
      ...mapCommittedWords(committedWords.slice(0, -1), transaction),
      { from, to, latin, replacement: latin },
    ],
    isAfterCommit: false,
  };
}

/** A tapped candidate ends in a space, which gives way to a typed delimiter. */
function removeAutomaticSpace(
  words: readonly CommittedWord[],
): readonly CommittedWord[] {
  return words.map((word, index) =>
    index === words.length - 1 && word.replacement !== null
      ? { ...word, replacement: word.replacement.trimEnd() }
      : word,
  );
}

/** Commits the words that typed text finished, and finds the active word. */
function trackTypedText(
  mapped: PhoneticState,
  { state }: Transaction,
  from: number,
  scope: PhoneticScope,
): PhoneticState {
  const { head } = state.selection.main;
  const { activeWord: previousWord, lookup } = mapped;
  const words = findLatinWords(state, { from, to: head }, scope).filter(
    word =>
      // A word that only touches the typed text counts if it was being typed.
      (word.to > from || word.from === previousWord?.from) &&
      !(previousWord?.isRestored && word.to === previousWord.to),
  );
  const finishedWords = words.filter(
    ({ to }) => to < head && startsWithDelimiter(state.sliceDoc(to, to + 2)),
  );

  let committedWords = mapped.committedWords;
  for (const word of finishedWords) {
    committedWords = restoreLiteralToken(
      [...committedWords, commitWord(word, lookup)],
      state,
      word.to + (/\s/.test(state.sliceDoc(word.to, word.to + 1)) ? 0 : 1),
    );
  }
  const activeWord = words.find(({ to }) => to === head);
  const lastWord = committedWords[committedWords.length - 1];
  return {
    ...mapped,
    activeWord: activeWord ? { ...activeWord, isRestored: false } : null,
    committedWords,
    isAfterCommit: finishedWords.length > 0 && lastWord.to === head - 1,
  };
}

/** Commits for Enter and for a closing bracket, which have rules of their own. */
function commitActiveWord(
  mapped: PhoneticState,
  { state }: Transaction,
): PhoneticState {
  const { activeWord, committedWords, lookup } = mapped;
  if (!activeWord || activeWord.isRestored) {
    return { ...mapped, activeWord: null, lookup: null, isAfterCommit: false };
  }
  const gap = state.sliceDoc(activeWord.to, state.selection.main.head);
  return {
    ...mapped,
    activeWord: null,
    lookup: null,
    committedWords: restoreLiteralToken(
      [...committedWords, commitWord(activeWord, lookup)],
      state,
      activeWord.to,
    ),
    isAfterCommit: gap.trim() === '',
  };
}

function trackChanges(
  previous: PhoneticState,
  transaction: Transaction,
  scope: PhoneticScope,
): PhoneticState {
  const { from, text: insertedText } = getInsertion(transaction);
  const isDeletion = isBackspace(transaction, insertedText);
  if (isDeletion && deletesDelimiter(previous, transaction)) {
    return restoreLastWord(previous, transaction);
  }

  const { activeWord, committedWords } = previous;
  const mapped: PhoneticState = {
    ...previous,
    activeWord:
      activeWord && mapWord(activeWord, transaction, activeWord.latin),
    committedWords: mapCommittedWords(committedWords, transaction),
  };
  const isNewLine =
    transaction.isUserEvent('input') &&
    !transaction.isUserEvent('input.paste') &&
    insertedText.includes('\n');
  const isTyped = transaction.isUserEvent('input.type');
  if (
    previous.isAfterCommit &&
    (isNewLine || isTyped) &&
    startsWithDelimiter(insertedText)
  ) {
    mapped.committedWords = removeAutomaticSpace(mapped.committedWords);
  }

  if (isNewLine) {
    return commitActiveWord(mapped, transaction);
  }
  if (isDeletion) {
    // The shortened word stays active, as if its last letter had been typed.
    return activeWord
      ? trackTypedText(
          { ...mapped, activeWord: null },
          transaction,
          Math.max(0, from - 1),
          scope,
        )
      : { ...mapped, isAfterCommit: false };
  }
  if (isTyped) {
    return trackTypedText(mapped, transaction, from, scope);
  }
  const isWriterEdit =
    transaction.annotation(Transaction.userEvent) !== undefined &&
    !transaction.isUserEvent(REPLACE_EVENT);
  return isWriterEdit ? { ...mapped, isAfterCommit: false } : mapped;
}

/** Returns the state after the text and selection changes of `transaction`. */
export function trackTyping(
  previous: PhoneticState,
  transaction: Transaction,
): PhoneticState {
  const { startState, state } = transaction;
  if (!transaction.docChanged) {
    if (state.selection.eq(startState.selection)) {
      return previous;
    }
    // Enter and a closing bracket can step over text instead of inserting any.
    return transaction.isUserEvent('input')
      ? { ...commitActiveWord(previous, transaction), isAfterCommit: false }
      : { ...previous, activeWord: null, lookup: null, isAfterCommit: false };
  }
  if (previous.scope === null) {
    const committedWords = mapCommittedWords(
      previous.committedWords,
      transaction,
    );
    return { ...previous, committedWords };
  }
  const next = trackChanges(previous, transaction, previous.scope);
  const { activeWord } = next;
  return activeWord?.to === state.selection.main.head
    ? next
    : { ...next, activeWord: null, lookup: null };
}
