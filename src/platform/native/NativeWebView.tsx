import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../types';

// A URL outside originWhitelist is opened in the browser. Allowing every origin
// routes each navigation to onShouldStartLoadWithRequest, which refuses it.
const ALL_ORIGINS = ['*'];

export function NativeWebView({
  ref,
  html,
  accessibilityLabel,
  style,
  onMessage,
  onTerminated,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: data => webViewRef.current?.postMessage(data),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={source}
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      style={styles.webView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => request.url === 'about:blank'}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onTerminated}
      onRenderProcessGone={onTerminated}
      allowFileAccess={false}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      dataDetectorTypes="none"
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      overScrollMode="never"
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      setSupportMultipleWindows={false}
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
