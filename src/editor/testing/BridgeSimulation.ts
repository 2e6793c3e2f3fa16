import {
  ChangeSet,
  type ChangeSpec,
  EditorState,
  type Transaction,
  type TransactionSpec,
} from '@codemirror/state';
import { createMemoryFiles } from '../../../dev/standIns/memoryFiles';
import { createMemoryKeyValueStore } from '../../../dev/standIns/memoryKeyValueStore';
import { openStorage } from '../../storage/openStorage';
import type { ChangeOrigin, ScriptDocument } from '../../storage/types';
import { themes } from '../../theme/palettes';
import { EditorHost } from '../EditorHost';
import type { HostEnvelope, PageMessage } from '../protocol';
import { HostLink } from '../webview/HostLink';
import { createScriptState } from '../webview/scriptState';

/** A real host and the page's state, joined by queues that a test drains. */
export class BridgeSimulation {
  readonly toPage: string[] = [];
  readonly toHost: string[] = [];
  readonly host: EditorHost;
  state!: EditorState;
  link!: HostLink;

  constructor(readonly document: ScriptDocument) {
    this.host = new EditorHost(
      document,
      { postMessage: data => this.toPage.push(data), requestFocus() {} },
      {
        ...themes.light,
        fontSize: 16,
        bottomInset: 0,
        labels: { textArea: '', placeholder: '' },
      },
    );
    this.restartPage();
  }

  get pageText(): string {
    return this.state.doc.toString();
  }

  get hostText(): string {
    return this.document.getText().toString();
  }

  restartPage(): void {
    this.host.disconnect();
    this.toPage.length = 0;
    this.toHost.length = 0;
    this.post({ type: 'ready' });
    this.deliverAll();
  }

  dispatch(spec: TransactionSpec): void {
    this.apply(this.state.update(spec));
  }

  apply(transaction: Transaction): void {
    this.state = transaction.state;
    this.link.publish(this.state, [transaction]);
  }

  editOnHost(changes: ChangeSpec, origin: ChangeOrigin): void {
    const { length } = this.document.getText();
    this.document.applyChanges(ChangeSet.of(changes, length), origin);
  }

  deliverToHost(): void {
    this.toHost.splice(0, 1).forEach(data => this.host.receiveMessage(data));
  }

  deliverToPage(): void {
    this.toPage.splice(0, 1).forEach(data => this.receive(JSON.parse(data)));
  }

  deliverAll(): void {
    while (this.toHost.length + this.toPage.length > 0) {
      this.deliverToHost();
      this.deliverToPage();
    }
  }

  private post(message: PageMessage): void {
    this.toHost.push(JSON.stringify(message));
  }

  private receive({ message }: HostEnvelope): void {
    if (message.type === 'load') {
      this.state = EditorState.create({
        doc: message.text,
        selection: message.selection,
        extensions: createScriptState(message.maxLength),
      });
      this.link = new HostLink(this.state.doc, 0, item => this.post(item));
    } else if (message.type === 'requestSnapshot') {
      this.link.sendSnapshot(this.state);
    } else if (message.type === 'changes') {
      const { packet, isUndoable } = message;
      this.dispatch(
        this.link.receivePacket(this.state, packet, isUndoable) ?? {},
      );
    }
  }
}

export async function withBridge(
  text: string,
  run: (bridge: BridgeSimulation) => void,
): Promise<void> {
  const storage = await openStorage({
    profileId: 'profile',
    keyValueStore: createMemoryKeyValueStore(),
    files: createMemoryFiles(),
  });
  const { id } = storage.createScript({ title: 'Test', text });
  try {
    await storage.withDocument(id, document =>
      run(new BridgeSimulation(document)),
    );
  } finally {
    storage.dispose();
  }
}
