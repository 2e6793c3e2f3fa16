import { redo, undo } from '@codemirror/commands';
import type { TransactionSpec } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import type {
  EditorCommand,
  EditorEvent,
  SwitchableElement,
} from '../protocol';
import { getCaretElement } from './caretElement';
import { insertLineBreak } from './commands/enter';
import { toggleMarkup } from './commands/markup';
import { setElement } from './commands/setElement';
import {
  insertPageBreak,
  toggleDualDialogue,
  toggleSceneNumber,
} from './commands/structure';
import { getSuggestions } from './completions';
import { replaceAllMatches, replaceMatch, selectMatch } from './search';

export function dispatchIfPresent(
  view: EditorView,
  spec: TransactionSpec | null,
): boolean {
  if (spec !== null) {
    view.dispatch(spec);
  }
  return spec !== null;
}

function switchElement(
  view: EditorView,
  element: SwitchableElement,
  emit: (event: EditorEvent) => void,
): void {
  const transaction = view.state.update(setElement(view.state, element));
  const result = getCaretElement(transaction.state);
  // Fountain has no heading that starts with punctuation, for example.
  // Dialogue without a speaker leaves the caret in a new cue.
  if (result !== element && element !== 'dialogue') {
    emit('elementUnavailable');
  } else {
    view.dispatch(transaction);
  }
}

/** Runs `command`, and reports through `emit` why it could not apply. */
export function runCommand(
  view: EditorView,
  command: EditorCommand,
  emit: (event: EditorEvent) => void,
): void {
  const { state } = view;
  switch (command.name) {
    case 'setElement':
      return switchElement(view, command.element, emit);
    case 'toggleMarkup':
      return view.dispatch(toggleMarkup(state, command.markup));
    case 'toggleDualDialogue':
      if (!dispatchIfPresent(view, toggleDualDialogue(state))) {
        emit('speechRequired');
      }
      return;
    case 'toggleSceneNumber':
      if (!dispatchIfPresent(view, toggleSceneNumber(state))) {
        emit('sceneRequired');
      }
      return;
    case 'insertPageBreak':
      return view.dispatch(insertPageBreak(state));
    case 'insertLineBreak':
      return view.dispatch(insertLineBreak(state));
    case 'acceptSuggestion':
      return getSuggestions(state)
        .find(suggestion => suggestion.label === command.label)
        ?.apply(view);
    case 'undo':
      undo(view);
      return;
    case 'redo':
      redo(view);
      return;
    case 'findNext':
      return view.dispatch(selectMatch(state, 'next'));
    case 'findPrevious':
      return view.dispatch(selectMatch(state, 'previous'));
    case 'replaceMatch':
      view.dispatch(replaceMatch(state, command.replacement));
      return view.dispatch(selectMatch(view.state, 'nearest'));
    case 'replaceAllMatches':
      return view.dispatch(replaceAllMatches(state, command.replacement));
  }
}
