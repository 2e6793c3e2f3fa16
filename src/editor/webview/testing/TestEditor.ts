import { undo } from '@codemirror/commands';
import { EditorState, type TransactionSpec } from '@codemirror/state';
import type { SwitchableElement } from '../../protocol';
import { autoFormat } from '../autoFormat';
import { getCaretElement } from '../caretElement';
import { typeBracket } from '../commands/brackets';
import { pressEnter } from '../commands/enter';
import { setElement } from '../commands/setElement';
import { createScriptState } from '../scriptState';

/** The page's state without a DOM. In its text, `|` marks each selection end. */
export class TestEditor {
  state: EditorState;

  constructor(markedText: string, maxLength = 10_000) {
    const anchor = markedText.indexOf('|');
    const head = markedText.lastIndexOf('|');
    this.state = EditorState.create({
      doc: markedText.replaceAll('|', ''),
      selection: { anchor, head: head === anchor ? head : head - 1 },
      extensions: createScriptState(maxLength),
    });
  }

  get text(): string {
    return this.state.doc.toString();
  }

  get markedText(): string {
    const { from, to, empty } = this.state.selection.main;
    const selected = empty ? '' : `${this.text.slice(from, to)}|`;
    return `${this.text.slice(0, from)}|${selected}${this.text.slice(to)}`;
  }

  get element(): SwitchableElement | null {
    return getCaretElement(this.state);
  }

  run(command: (state: EditorState) => TransactionSpec | null): this {
    const { state } = this.state.update(command(this.state) ?? {});
    this.state = autoFormat(state)?.state ?? state;
    return this;
  }

  /** `\n` presses Enter. */
  type(text: string): this {
    for (const key of text) {
      this.run(state =>
        key === '\n'
          ? pressEnter(state)
          : (typeBracket(state, key) ?? {
              ...state.replaceSelection(key),
              userEvent: 'input.type',
            }),
      );
    }
    return this;
  }

  choose(element: SwitchableElement): this {
    return this.run(state => setElement(state, element));
  }

  moveCaret(anchor: number): this {
    return this.run(() => ({ selection: { anchor }, userEvent: 'select' }));
  }

  undo(): this {
    undo({
      state: this.state,
      dispatch: transaction => {
        this.state = transaction.state;
      },
    });
    return this;
  }
}
