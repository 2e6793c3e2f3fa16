import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../types';

// A URL outside originWhitelist is opened in the browser. Allowing every origin
// routes each navigation to onShouldStartLoadWithRequest, which refuses it.
const ALL_ORIGINS = ['*'];
// Only the iOS component wraps a string in an array; Android crashes on one.
const NO_DATA_DETECTORS: ['none'] = ['none'];

export function NativeWebView({
  ref,
  html,
  accessibilityLabel,
  style,
  onMessage,
  onTerminated,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const keyboardInputRef = useRef<TextInput>(null);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: data => webViewRef.current?.postMessage(data),
      requestFocus() {
        // Android's WebView opens the keyboard only after a touch on the page,
        // but takes over one that a native input has opened.
        if (!Keyboard.isVisible()) {
          keyboardInputRef.current?.focus();
        }
        webViewRef.current?.requestFocus();
      },
    }),
    [],
  );

  return (
    <>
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
        dataDetectorTypes={NO_DATA_DETECTORS}
        hideKeyboardAccessoryView
        keyboardDisplayRequiresUserAction={false}
        overScrollMode="never"
        // The screen resizes the view for the keyboard; WKWebView must not inset it too.
        removeIosKeyboardObserver
        scrollEnabled={false}
        setBuiltInZoomControls={false}
        setSupportMultipleWindows={false}
        textZoom={100}
      />
      {Platform.OS === 'android' && (
        <TextInput
          ref={keyboardInputRef}
          importantForAccessibility="no"
          style={styles.keyboardInput}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
  keyboardInput: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
