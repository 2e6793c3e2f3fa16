import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '../../src/platform/types';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, "*") };</script>';

const iframeStyle = { flex: 1, width: '100%', border: 0 };

/** Dispatching a `terminate` event on the iframe simulates the end of the page's process. */
export function IframeWebView({
  ref,
  html,
  accessibilityLabel,
  style,
  onMessage,
  onTerminated,
}: WebViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: data =>
        iframeRef.current?.contentWindow?.postMessage(data, '*'),
      requestFocus: () => iframeRef.current?.contentWindow?.focus(),
    }),
    [],
  );

  useEffect(() => {
    const iframe = iframeRef.current;
    function forwardMessage(event: MessageEvent<string>): void {
      if (event.source === iframe?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', forwardMessage);
    iframe?.addEventListener('terminate', onTerminated);
    return () => {
      window.removeEventListener('message', forwardMessage);
      iframe?.removeEventListener('terminate', onTerminated);
    };
  }, [onMessage, onTerminated]);

  return (
    <View style={style}>
      <iframe
        ref={iframeRef}
        title={accessibilityLabel}
        srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
        style={iframeStyle}
      />
    </View>
  );
}
