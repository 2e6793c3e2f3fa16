import { type EditorState, StateField } from '@codemirror/state';
import { CompletionIndex, getCompletions } from '../../fountain';
import { caretLineField } from './caretElement';
import { trackCueMark } from './cueMark';
import { type Suggestion, suggestionSource } from './extensionApi';
import { fountainField, getCaretLine } from './fountainState';

const completionIndexField = StateField.define<CompletionIndex>({
  create: state => CompletionIndex.build(state.field(fountainField)),
  update: (index, { state }) => index.update(state.field(fountainField)),
});

export function isKnownCharacter(state: EditorState, name: string): boolean {
  return state.field(completionIndexField).hasCharacter(name);
}

function suggestCompletions(state: EditorState): Suggestion[] {
  const { empty, head } = state.selection.main;
  if (!empty) {
    return [];
  }
  const { chosenElement } = state.field(caretLineField);
  const pendingType =
    getCaretLine(state).type === 'blank' && chosenElement !== 'action'
      ? chosenElement
      : null;
  return getCompletions(
    state.field(completionIndexField),
    head,
    pendingType ?? undefined,
  ).map(({ label, from, to, insert }) => ({
    label,
    apply: view =>
      view.dispatch({
        changes: { from, to, insert },
        selection: { anchor: from + insert.length },
        effects: insert.startsWith('@') ? trackCueMark.of(from) : [],
        userEvent: 'input.complete',
        scrollIntoView: true,
      }),
  }));
}

export const completions = [
  completionIndexField,
  suggestionSource.of(suggestCompletions),
];

/** Returns what the suggestion strip shows. */
export function getSuggestions(state: EditorState): readonly Suggestion[] {
  for (const suggest of state.facet(suggestionSource)) {
    const suggestions = suggest(state);
    if (suggestions.length > 0) {
      return suggestions;
    }
  }
  return [];
}
