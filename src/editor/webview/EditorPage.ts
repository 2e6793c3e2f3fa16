import type { HostEnvelope, PageMessage } from '../protocol';
import { EditorSession } from './EditorSession';

/** The WebView end of the bridge. Each `load` message starts a new session. */
export class EditorPage {
  private session: EditorSession | null = null;
  private lastMessageId = 0;

  constructor(
    private readonly parent: HTMLElement,
    private readonly post: (message: PageMessage) => void,
  ) {}

  announceReady(): void {
    this.post({ type: 'ready' });
  }

  receiveEnvelope({ id, receivedCount, message }: HostEnvelope): void {
    // Android can run the script that delivers a message twice.
    if (id <= this.lastMessageId) {
      return;
    }
    this.lastMessageId = id;
    if (message.type === 'load') {
      this.session?.destroy();
      this.session = new EditorSession(this.parent, message, this.post);
    } else {
      this.session?.receiveMessage(message, receivedCount);
    }
  }
}
