import { StateEffect, StateField } from '@codemirror/state';
import type { PhoneticHostMessage } from '../../../phonetic/protocol';
import { isSameText } from './committedWords';
import { commitWord, INITIAL_STATE, type PhoneticState } from './phoneticState';
import { trackTyping } from './trackTyping';

export const receiveMessage = StateEffect.define<PhoneticHostMessage>();

/** Commits the active word with the given replacement. */
export const chooseReplacement = StateEffect.define<string>();

function applyMessage(
  previous: PhoneticState,
  message: PhoneticHostMessage,
): PhoneticState {
  if (message.type === 'configure') {
    const { committedWords } = previous;
    return { ...INITIAL_STATE, committedWords, scope: message.scope };
  }
  const { activeWord } = previous;
  return {
    ...previous,
    lookup:
      activeWord && isSameText(activeWord.latin, message.latin)
        ? { latin: activeWord.latin, candidates: message.candidates }
        : previous.lookup,
    committedWords: previous.committedWords.map(word =>
      word.replacement === null ? commitWord(word, message) : word,
    ),
  };
}

function applyChoice(
  previous: PhoneticState,
  replacement: string,
): PhoneticState {
  const { activeWord, committedWords } = previous;
  if (!activeWord) {
    return previous;
  }
  const { from, to, latin } = activeWord;
  return {
    ...previous,
    activeWord: null,
    lookup: null,
    committedWords: [
      ...committedWords.filter(word => word.from !== from),
      { from, to, latin, replacement },
    ],
    isAfterCommit: true,
  };
}

export const phoneticField = StateField.define<PhoneticState>({
  create: () => INITIAL_STATE,
  update(previous, transaction) {
    let next = trackTyping(previous, transaction);
    for (const effect of transaction.effects) {
      if (effect.is(receiveMessage)) {
        next = applyMessage(next, effect.value);
      } else if (effect.is(chooseReplacement)) {
        next = applyChoice(next, effect.value);
      }
    }
    return next;
  },
});
