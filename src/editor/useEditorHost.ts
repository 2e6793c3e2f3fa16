import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { WebViewHandle } from '../platform/types';
import { useSetting } from '../settings';
import type { ScriptDocument } from '../storage/types';
import { useTheme } from '../theme';
import { EditorHost } from './EditorHost';
import type { EditorAppearance } from './protocol';

/** Keeps the caret's line clear of the floating recorder button. */
const BOTTOM_INSET = 76;

function useEditorAppearance(): EditorAppearance {
  const { t } = useTranslation('editor');
  const { colors, isDark } = useTheme();
  const [scriptFontSize] = useSetting('scriptFontSize');
  const { fontScale } = useWindowDimensions();
  return useMemo(
    () => ({
      isDark,
      colors,
      fontSize: scriptFontSize * fontScale,
      bottomInset: BOTTOM_INSET,
      labels: { textArea: t('textArea'), placeholder: t('placeholder') },
    }),
    [colors, fontScale, isDark, scriptFontSize, t],
  );
}

/** Creates the props of an `EditorSurface`. `document` must not change. */
export function useEditorHost(document: ScriptDocument): {
  host: EditorHost;
  webViewRef: RefObject<WebViewHandle | null>;
} {
  const appearance = useEditorAppearance();
  const webViewRef = useRef<WebViewHandle>(null);
  const [host] = useState(
    () =>
      new EditorHost(
        document,
        {
          postMessage: data => webViewRef.current?.postMessage(data),
          requestFocus: () => webViewRef.current?.requestFocus(),
        },
        appearance,
      ),
  );

  useEffect(() => host.setAppearance(appearance), [host, appearance]);
  useEffect(() => () => host.disconnect(), [host]);

  return { host, webViewRef };
}
