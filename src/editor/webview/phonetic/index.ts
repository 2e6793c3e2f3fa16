import { Prec, type EditorState, type Extension } from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';
import { suggestionSource, type Suggestion } from '../extensionApi';
import { isSameText } from './committedWords';
import { chooseReplacement, phoneticField } from './phoneticField';
import { PhoneticPlugin, type PhoneticChannel } from './PhoneticPlugin';

/**
 * Returns the candidates and the Latin word. A delimiter commits the first. The
 * labels come from the latest answer, so the strip is drawn once for each key.
 */
function suggestWords(
  state: EditorState,
  channel: PhoneticChannel,
): Suggestion[] {
  const { activeWord, lookup } = state.field(phoneticField);
  if (!activeWord || !lookup) {
    return [];
  }
  const { latin } = lookup;
  const candidates = lookup.candidates.map(candidate =>
    isSameText(candidate, latin) ? latin : candidate,
  );
  const labels = activeWord.isRestored
    ? [latin, ...candidates]
    : [...candidates, latin];
  return [...new Set(labels)].map(label => ({
    label,
    apply(view) {
      const word = label === latin ? activeWord.latin : label;
      channel.send({
        type: 'choose',
        latin: latin.toLowerCase(),
        word: label.toLowerCase(),
      });
      view.dispatch({ effects: chooseReplacement.of(`${word} `) });
    },
  }));
}

/** The keyboard would correct a phonetic spelling into an English word. */
const autocorrection = EditorView.contentAttributes.of(({ state }) =>
  state.field(phoneticField).scope === null
    ? null
    : { autocorrect: 'off', spellcheck: 'false' },
);

export function createPhoneticExtension(channel: PhoneticChannel): Extension {
  return [
    phoneticField,
    ViewPlugin.define(view => new PhoneticPlugin(view, channel)),
    Prec.high([
      suggestionSource.of(state => suggestWords(state, channel)),
      autocorrection,
    ]),
  ];
}
