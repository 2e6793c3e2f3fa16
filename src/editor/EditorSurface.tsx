import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../platform';
import type { WebViewHandle } from '../platform/types';
import type { EditorHost } from './EditorHost';
import { editorPageHtml } from './editorPage.generated';

interface Props {
  host: EditorHost;
  webViewRef: Ref<WebViewHandle>;
}

/** The WebView with the editor page. It is mounted again when its process ends. */
export function EditorSurface({ host, webViewRef }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { WebView } = usePlatform();
  const [mountCount, setMountCount] = useState(0);

  const receiveMessage = useCallback(
    (data: string) => host.receiveMessage(data),
    [host],
  );
  const remount = useCallback(() => {
    host.disconnect();
    setMountCount(count => count + 1);
  }, [host]);

  return (
    <WebView
      key={mountCount}
      ref={webViewRef}
      html={editorPageHtml}
      accessibilityLabel={t('surface')}
      onMessage={receiveMessage}
      onTerminated={remount}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { flex: 1 },
});
