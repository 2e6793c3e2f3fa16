import { EditorView } from '@codemirror/view';
import { EditorPage } from './EditorPage';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(data: string): void };
  }
}

// Android keyboards lose and repeat text with the EditContext API. CodeMirror
// reads this flag, but its types omit it.
Object.assign(EditorView, { EDIT_CONTEXT: false });

const page = new EditorPage(document.body, message =>
  window.ReactNativeWebView.postMessage(JSON.stringify(message)),
);

// iOS dispatches the event on `window` and Android on `document`. A capturing
// listener on `window` receives both.
window.addEventListener(
  'message',
  event => page.receiveEnvelope(JSON.parse(event.data)),
  { capture: true },
);

// Line heights are measured once, so the font must be loaded first.
void document.fonts
  .load('16px "Courier Prime"')
  .finally(() => page.announceReady());
