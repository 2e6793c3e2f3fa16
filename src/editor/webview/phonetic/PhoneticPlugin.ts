import type { EditorView, PluginValue, ViewUpdate } from '@codemirror/view';
import type {
  PhoneticHostMessage,
  PhoneticPageMessage,
} from '../../../phonetic/protocol';
import type { ExtensionChannel } from '../../protocol';
import { commitComposition } from '../composition';
import { phoneticField, receiveMessage } from './phoneticField';
import { findReplaceableWord, replaceWord } from './replaceWord';

export type PhoneticChannel = ExtensionChannel<
  PhoneticHostMessage,
  PhoneticPageMessage
>;

/** Asks the host for candidates, and applies the replacements that are known. */
export class PhoneticPlugin implements PluginValue {
  private readonly unsubscribe: () => void;
  private readonly requestedWords = new Set<string>();
  private lookupFrameId = 0;

  constructor(
    private readonly view: EditorView,
    private readonly channel: PhoneticChannel,
  ) {
    this.unsubscribe = channel.subscribe(message => this.receive(message));
  }

  destroy(): void {
    cancelAnimationFrame(this.lookupFrameId);
    this.unsubscribe();
  }

  update({ state, startState }: ViewUpdate): void {
    const { activeWord, committedWords } = state.field(phoneticField);
    for (const word of committedWords) {
      if (word.replacement === null) {
        this.requestCandidates(word.latin);
      }
    }
    const latin = activeWord?.latin;
    if (latin !== startState.field(phoneticField).activeWord?.latin) {
      cancelAnimationFrame(this.lookupFrameId);
      if (latin !== undefined) {
        // The key is painted first, and the strip is drawn before the next key.
        this.lookupFrameId = requestAnimationFrame(() =>
          this.requestCandidates(latin),
        );
      }
    }
    if (findReplaceableWord(state)) {
      // A view cannot be updated from inside its own update.
      queueMicrotask(() => this.applyNextReplacement());
    }
  }

  private receive(message: PhoneticHostMessage): void {
    const { view } = this;
    const previousScope = view.state.field(phoneticField).scope;
    if (message.type === 'candidates') {
      this.requestedWords.delete(message.latin);
    } else {
      this.requestedWords.clear();
    }
    view.dispatch({ effects: receiveMessage.of(message) });
    const { scope } = view.state.field(phoneticField);
    if (scope !== previousScope && view.hasFocus) {
      // A keyboard reads the `autocorrect` attribute when the text gets focus.
      view.contentDOM.blur();
      view.focus();
    }
  }

  private requestCandidates(word: string): void {
    const latin = word.toLowerCase();
    if (!this.requestedWords.has(latin)) {
      this.requestedWords.add(latin);
      this.channel.send({ type: 'lookUp', latin });
    }
  }

  private applyNextReplacement(): void {
    const { view } = this;
    const word = findReplaceableWord(view.state);
    if (!word) {
      return;
    }
    const { doc, selection } = view.state;
    if (word.to === selection.main.head) {
      commitComposition(view);
    } else if (view.composing) {
      // The keyboard is composing the next word. Its end causes another update.
      return;
    }
    if (view.state.doc === doc) {
      view.dispatch(replaceWord(view.state, word));
    }
  }
}
