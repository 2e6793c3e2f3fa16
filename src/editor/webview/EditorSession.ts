import {
  Compartment,
  EditorState,
  type Extension,
  type Transaction,
} from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { PHONETIC_CHANNEL } from '../../phonetic/protocol';
import { toText } from '../../storage/text/toText';
import { NamedListeners } from '../NamedListeners';
import type {
  EditorCommand,
  EditorEvent,
  ExtensionChannel,
  HostMessage,
  PageMessage,
  StreamPlacement,
} from '../protocol';
import { createAppearance } from './appearance';
import { autoFormat } from './autoFormat';
import { commitComposition } from './composition';
import { HostLink } from './HostLink';
import { createKeyboard } from './keyboard';
import { setPageBreaks } from './pageBreaks';
import { createPhoneticExtension } from './phonetic';
import { dispatchIfPresent, runCommand } from './runCommand';
import { createScriptState } from './scriptState';
import { selectMatch, setSearchQuery } from './search';
import { StreamWriter } from './StreamWriter';
import { styling } from './styling';
import { lengthLimitReached } from '../validText';
import { trackViewport } from './viewport';

type LoadMessage = Extract<HostMessage, { type: 'load' }>;

/** One script in one CodeMirror view, driven by the host's messages. */
export class EditorSession {
  private readonly view: EditorView;
  private readonly link: HostLink;
  private readonly appearance = new Compartment();
  private readonly extensionMessages = new NamedListeners<unknown>();
  private stream: StreamWriter | null = null;

  constructor(
    parent: HTMLElement,
    message: LoadMessage,
    private readonly post: (message: PageMessage) => void,
  ) {
    const { scrollOffset, selection } = message;
    const doc = toText(message.text);
    const extensions = this.createExtensions(message);
    this.link = new HostLink(doc, scrollOffset, post);
    this.view = new EditorView({
      parent,
      state: EditorState.create({ doc, selection, extensions }),
      scrollTo: EditorView.scrollIntoView(scrollOffset, { y: 'start' }),
      dispatchTransactions: transactions => this.apply(transactions),
    });
    this.link.publish(this.view.state);
  }

  destroy(): void {
    this.view.destroy();
  }

  receiveMessage(
    message: Exclude<HostMessage, LoadMessage>,
    receivedCount: number,
  ): void {
    const { view, link } = this;
    link.channel.acknowledge(receivedCount);
    switch (message.type) {
      case 'changes':
        if (message.isUndoable) {
          commitComposition(view);
        }
        dispatchIfPresent(
          view,
          link.receivePacket(view.state, message.packet, message.isUndoable),
        );
        return;
      case 'requestSnapshot':
        return link.sendSnapshot(view.state);
      case 'setAppearance':
        return view.dispatch({
          effects: this.appearance.reconfigure(
            createAppearance(message.appearance),
          ),
        });
      case 'setFocus':
        return this.setFocus(message.isFocused);
      case 'setCaret':
        return this.setCaret(message.offset, message.scroll);
      case 'setPageBreaks':
        return view.dispatch({
          effects: setPageBreaks.of(
            message.pageBreaks.map(({ offset, pageNumber }) => ({
              offset: link.channel.mapOffset(offset),
              pageNumber,
            })),
          ),
        });
      case 'setSearchQuery':
        view.dispatch({ effects: setSearchQuery.of(message.query) });
        return view.dispatch(selectMatch(view.state, 'nearest'));
      case 'command':
        return this.runCommand(message.command);
      case 'startStream':
        return this.startStream(message.streamId, message.placement);
      case 'appendStream':
        return this.getStream(message.streamId)?.append(message.text);
      case 'endStream':
        return this.getStream(message.streamId)?.end(message.isComplete);
      case 'extension':
        return this.extensionMessages.emit(message.name, message.payload);
    }
  }

  private createExtensions({ maxLength, appearance }: LoadMessage): Extension {
    return [
      createScriptState(maxLength),
      styling,
      createPhoneticExtension(this.openChannel(PHONETIC_CHANNEL)),
      this.appearance.of(createAppearance(appearance)),
      createKeyboard({
        runCommand: command => this.runCommand(command),
        requestFind: () => this.emit('findRequested'),
      }),
      trackViewport({
        isTyping: () => this.link.isFocused,
        onScroll: offset => {
          this.link.scrollOffset = offset;
          this.link.publish(this.view.state);
        },
      }),
      EditorView.domEventObservers({
        focus: () => {
          this.link.isFocused = true;
          this.link.publish(this.view.state);
        },
        // Applies the formatting that waited for the composition.
        compositionend: () => {
          setTimeout(() => this.view.dispatch({}));
        },
      }),
    ];
  }

  private openChannel<Incoming, Outgoing>(
    name: string,
  ): ExtensionChannel<Incoming, Outgoing> {
    return {
      send: payload => this.post({ type: 'extension', name, payload }),
      subscribe: listener =>
        this.extensionMessages.subscribe(name, payload =>
          listener(payload as Incoming),
        ),
    };
  }

  private apply(dispatched: readonly Transaction[]): void {
    const { state } = dispatched[dispatched.length - 1];
    const followUp = this.view.composing ? null : autoFormat(state);
    const transactions = followUp ? [...dispatched, followUp] : dispatched;
    // Published first, because an update listener may dispatch again.
    this.link.publish(followUp?.state ?? state, transactions);
    this.view.update(transactions);
    const effects = dispatched.flatMap(transaction => transaction.effects);
    if (effects.some(effect => effect.is(lengthLimitReached))) {
      this.emit('lengthLimitReached');
    }
  }

  private emit(event: EditorEvent): void {
    this.post({ type: 'event', event });
  }

  private setFocus(isFocused: boolean): void {
    this.link.isFocused = isFocused;
    if (isFocused) {
      this.view.focus();
    } else {
      this.view.contentDOM.blur();
    }
    this.link.publish(this.view.state);
  }

  private setCaret(hostOffset: number, scroll: 'start' | 'nearest'): void {
    commitComposition(this.view);
    const anchor = this.link.channel.mapOffset(hostOffset);
    this.view.dispatch({
      selection: { anchor },
      effects: EditorView.scrollIntoView(anchor, { y: scroll }),
    });
  }

  private runCommand(command: EditorCommand): void {
    commitComposition(this.view);
    if (command.name === 'undo' || command.name === 'redo') {
      const wasEmpty = this.stream?.isEmpty;
      this.stream?.interrupt();
      if (wasEmpty) {
        return;
      }
    }
    runCommand(this.view, command, event => this.emit(event));
  }

  private getStream(streamId: number): StreamWriter | null {
    return this.stream?.id === streamId ? this.stream : null;
  }

  private startStream(streamId: number, placement: StreamPlacement): void {
    commitComposition(this.view);
    this.stream?.interrupt();
    const { channel } = this.link;
    const target = placement.target && {
      from: channel.mapOffset(placement.target.from),
      to: channel.mapOffset(placement.target.to),
    };
    const offset = channel.mapOffset(placement.offset);
    this.stream = new StreamWriter(
      streamId,
      this.view,
      { ...placement, offset, target },
      outcome => {
        this.stream = null;
        this.post({ type: 'streamEnded', streamId, outcome });
      },
    );
  }
}
