import { standardKeymap } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import { EditorView, type KeyBinding, keymap } from '@codemirror/view';
import type { EditorCommand, SwitchableElement } from '../protocol';
import { deleteBracketPair, typeBracket } from './commands/brackets';
import { pressEnter } from './commands/enter';
import { cycleElement } from './commands/setElement';
import { commitComposition } from './composition';
import { dispatchIfPresent } from './runCommand';

/** In the order of their shortcuts, Mod-1 to Mod-6. */
const NUMBERED_ELEMENTS: readonly SwitchableElement[] = [
  'sceneHeading',
  'action',
  'character',
  'dialogue',
  'parenthetical',
  'transition',
];

const SHORTCUTS: Record<string, EditorCommand> = {
  'Shift-Enter': { name: 'insertLineBreak' },
  'Mod-Enter': { name: 'insertPageBreak' },
  'Mod-b': { name: 'toggleMarkup', markup: 'bold' },
  'Mod-i': { name: 'toggleMarkup', markup: 'italic' },
  'Mod-u': { name: 'toggleMarkup', markup: 'underline' },
  'Mod-/': { name: 'toggleMarkup', markup: 'boneyard' },
  'Mod-d': { name: 'toggleDualDialogue' },
  'Mod-z': { name: 'undo' },
  'Mod-Shift-z': { name: 'redo' },
  'Mod-y': { name: 'redo' },
  'Mod-g': { name: 'findNext' },
  'Mod-Shift-g': { name: 'findPrevious' },
};

/** One line of text that ends in Enter, as after an autocorrection. */
const TEXT_BEFORE_ENTER = /^([^\n]*)\n$/;

function bindKey(key: string, run: (view: EditorView) => void): KeyBinding {
  return {
    key,
    run(view) {
      run(view);
      return true;
    },
  };
}

function runEnter(view: EditorView): void {
  commitComposition(view);
  view.dispatch(pressEnter(view.state));
}

/** Handles the text of software keyboards, which send no usable key events. */
function handleInput(
  view: EditorView,
  from: number,
  to: number,
  text: string,
): boolean {
  if (view.composing) {
    return false;
  }
  const selection = view.state.selection.main;
  const isAtSelection = from === selection.from && to === selection.to;
  const insert = TEXT_BEFORE_ENTER.exec(text)?.[1];
  if (insert === undefined) {
    return (
      isAtSelection && dispatchIfPresent(view, typeBracket(view.state, text))
    );
  }
  if (insert !== '' || !isAtSelection) {
    view.dispatch({
      changes: { from, to, insert },
      selection: { anchor: from + insert.length },
      userEvent: 'input.type',
    });
  }
  runEnter(view);
  return true;
}

interface KeyboardActions {
  runCommand(command: EditorCommand): void;
  requestFind(): void;
}

export function createKeyboard({
  runCommand,
  requestFind,
}: KeyboardActions): Extension {
  return [
    keymap.of([
      bindKey('Enter', runEnter),
      bindKey('Tab', view => view.dispatch(cycleElement(view.state, 1))),
      bindKey('Shift-Tab', view => view.dispatch(cycleElement(view.state, -1))),
      bindKey('Mod-f', requestFind),
      ...Object.entries(SHORTCUTS).map(([key, command]) =>
        bindKey(key, () => runCommand(command)),
      ),
      ...NUMBERED_ELEMENTS.map((element, index) =>
        bindKey(`Mod-${index + 1}`, () =>
          runCommand({ name: 'setElement', element }),
        ),
      ),
      {
        key: 'Backspace',
        run: view => dispatchIfPresent(view, deleteBracketPair(view.state)),
      },
      ...standardKeymap,
    ]),
    EditorView.inputHandler.of(handleInput),
    EditorView.domEventHandlers({
      // The system's undo gestures, such as shaking an iPhone.
      beforeinput({ inputType }) {
        if (inputType !== 'historyUndo' && inputType !== 'historyRedo') {
          return false;
        }
        runCommand({ name: inputType === 'historyUndo' ? 'undo' : 'redo' });
        return true;
      },
    }),
  ];
}
